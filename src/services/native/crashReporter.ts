import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../types';
import { scrubCrashReport } from './scrubCrashReport';

/** Without a DSN, Sentry is never started and drops every report. */
export function createCrashReporter(dsn?: string): CrashReporter {
  if (dsn) {
    init({
      dsn,
      beforeSend: scrubCrashReport,
      // Native crashes bypass `beforeSend`, so nothing private is gathered in the first place.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableCaptureFailedRequests: false,
      enableMemoryIntrospection: false,
      enableAutoSessionTracking: false,
    });
  }
  return { report: error => captureException(error) };
}
