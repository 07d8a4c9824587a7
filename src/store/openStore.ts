import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { createRepositories } from '../repositories';
import type { Services } from '../services/types';
import { createGuardedStorage } from './persistence/guardedStorage';
import { persistConfig } from './persistence/persistConfig';
import { saveSettled } from './persistence/savingSlice';
import { rootReducer } from './rootReducer';
import type { AppStore, StoreHandle, ThunkExtra } from './types';

/** Builds the store. An entry point calls it once, and shares the handle with the background task. */
export function openStore(services: Services): StoreHandle {
  const repositories = createRepositories(services);
  const extra: ThunkExtra = { services, repositories, flush };
  const listeners = createListenerMiddleware({
    extra,
    onError: error => services.crashes.report(error),
  });
  const storage = createGuardedStorage(services.keyValue, failed =>
    store.dispatch(saveSettled({ failed })),
  );
  const persisted = persistReducer(persistConfig(storage), rootReducer);
  const store = configureStore({
    reducer: persisted as Reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        // Both checks walk every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  }) as AppStore;

  let persistor: Persistor | undefined;
  let loading: Promise<void> | undefined;

  // redux-persist answers a failed read by saving the empty state, so it starts only after a good one.
  async function rehydrate(): Promise<void> {
    await storage.open();
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
  }

  function load(): Promise<void> {
    loading ??= rehydrate().catch(error => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  async function flush(): Promise<void> {
    await persistor?.flush();
    await storage.settle();
  }

  return { store, repositories, load, flush };
}
