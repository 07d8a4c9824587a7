import type { StoreHandle } from '../../src/store/types';
import { saveRecords } from '../../src/store/records';
import type { DeviceKnobs } from '../standIns/deviceKnobs';
import type { BrowserServices } from './services';

export type SeedRecords = Parameters<typeof saveRecords>[0];

/** What the dev panel and the browser tests hold of the running app. */
export function createRemote(
  knobs: DeviceKnobs,
  services: BrowserServices,
  handle: StoreHandle,
) {
  return {
    knobs,
    services,
    handle,
    async seed(records: SeedRecords) {
      await handle.load();
      handle.store.dispatch(saveRecords(records));
      await handle.flush();
    },
    async finishWrites() {
      await Promise.allSettled([handle.flush()]);
      await services.files.idle();
    },
  };
}

declare global {
  interface Window {
    longwick: ReturnType<typeof createRemote>;
  }
}
