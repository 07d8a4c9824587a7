import type { RecordKind } from '../../src/contract/records';
import type { Services } from '../../src/services/types';
import { openStore } from '../../src/store/openStore';
import {
  deleteRecords,
  saveRecords,
  selectLive,
  type RecordDraft,
  type RecordKey,
} from '../../src/store/records';

/** One run of the app. Launching again on the same services is a restart. */
export async function launch<S extends Services>(services: S) {
  const { store, load, flush } = openStore(services);
  await load();
  const live = <K extends RecordKind>(kind: K) =>
    selectLive(store.getState(), kind);
  return {
    services,
    flush,
    live,
    dispatch: store.dispatch,
    state: store.getState,
    save: (...drafts: RecordDraft[]) => store.dispatch(saveRecords(drafts)),
    remove: (...keys: RecordKey[]) => store.dispatch(deleteRecords(keys)),
    listNames: () =>
      live('list')
        .map(row => row.name)
        .sort(),
  };
}
