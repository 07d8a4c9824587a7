import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { signedIn } from '../account/accountSlice';

interface SyncState {
  running: boolean;
  /** Why the last try failed, or null if it went through. */
  problem: string | null;
}

const initialState: SyncState = { running: false, problem: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.running = true;
    },
    syncEnded: (_state, { payload }: PayloadAction<string | null>) => ({
      running: false,
      problem: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, state => {
      state.problem = null;
    }),
  selectors: { selectSync: state => state },
});

export const { syncStarted, syncEnded } = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;

/** Asks for a sync now, without waiting out a delay. */
export const syncRequested = createAction('sync/requested');
