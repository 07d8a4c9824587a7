import { launchApp } from './src/launchApp';
import { createPhoneServices } from './src/services/native';

// Babel writes these two in from the build's environment.
launchApp(
  createPhoneServices({
    backendUrl: process.env.BACKEND_URL,
    sentryDsn: process.env.SENTRY_DSN,
  }),
);
