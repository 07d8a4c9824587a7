import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/types';
import { AdPlaceholder } from '../standIns/AdPlaceholder';
import { createDeviceStandIns } from '../standIns/device';
import type { DeviceKnobs } from '../standIns/deviceKnobs';
import { whileOnline } from '../standIns/network';
import { relayedBackend } from './relayedBackend';
import { ArticleFrame } from './standIns/ArticleFrame';
import { DateDialog } from './standIns/DateDialog';
import { createIndexedDbFiles } from './standIns/indexedDbFiles';
import { browserOnline, pageVisible } from './standIns/pageSignals';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

export function createBrowserServices(knobs: DeviceKnobs) {
  const online = browserOnline(knobs.online);
  return {
    ...createDeviceStandIns(knobs),
    online,
    visible: pageVisible(knobs.visible),
    backend: whileOnline(online, relayedBackend),
    files: createIndexedDbFiles(),
    keyValue: createAsyncStorage('longwick'),
    crashes: { report: (error: unknown) => console.error(error) },
    ArticleView: ArticleFrame,
    DateChooser: DateDialog,
    AdBanner: AdPlaceholder,
  } satisfies Services;
}
