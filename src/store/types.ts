import type {
  Action,
  Store,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { Repositories } from '../repositories';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** What every thunk and listener is handed. */
export interface ThunkExtra {
  services: Services;
  repositories: Repositories;
  /** Resolves once every change so far is in the phone's storage. Rejects if it could not be written. */
  flush(): Promise<void>;
}

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: ThunkExtra,
) => Result;

/** Spelled out, so that a thunk's `dispatch` knows of listeners as well as thunks. */
export interface AppDispatch {
  (addListener: Action<'listenerMiddleware/add'>): UnsubscribeListener;
  <Result>(thunk: AppThunk<Result>): Result;
  <Plain extends UnknownAction>(action: Plain): Plain;
}

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export interface StoreHandle {
  store: AppStore;
  repositories: Repositories;
  /** Reads the saved data, once. Rejects with `UnreadableData`; call it again to retry. */
  load(): Promise<void>;
  flush: ThunkExtra['flush'];
}
