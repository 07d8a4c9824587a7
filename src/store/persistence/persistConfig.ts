import type { PersistConfig, Storage } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { RootState } from '../types';
import { STORED_FORMAT } from './migrations';
import { SAVED_SLICES } from './sections';

/** `deserialize` is an option of redux-persist that its type declarations leave out. */
type Config = PersistConfig<RootState> & { deserialize: boolean };

export function persistConfig(storage: Storage): Config {
  return {
    key: 'root',
    version: STORED_FORMAT.version,
    storage,
    whitelist: SAVED_SLICES,
    // The storage takes objects, and makes text of only those that changed.
    serialize: false,
    deserialize: false,
    // A field added to a slice starts at its default.
    stateReconciler: autoMergeLevel2,
    // With a timeout, a slow read would count as no data.
    timeout: 0,
  };
}
