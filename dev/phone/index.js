import { Platform } from 'react-native';
import { launchApp } from '../../src/launchApp';
import { createPhoneServices } from '../../src/services/native';
import { AdPlaceholder } from '../standIns/AdPlaceholder';
import { createLocalBilling } from '../standIns/billing';
import { createDeviceKnobs } from '../standIns/deviceKnobs';

/** Where an emulator or a simulator finds the backend of `npm run dev`. */
const DEV_BACKEND = Platform.select({
  android: 'http://10.0.2.2:3000',
  ios: 'http://localhost:3000',
});

launchApp({
  ...createPhoneServices({
    backendUrl: process.env.BACKEND_URL || DEV_BACKEND,
  }),
  crashes: { report: error => console.error(error) },
  billing: createLocalBilling(createDeviceKnobs()),
  AdBanner: AdPlaceholder,
});
