import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Owner {
  userId: string;
  email: string;
}

interface SyncProgress {
  /** The server's count of the owner's changes, up to which this phone holds them all. */
  revision: number;
  /** The server's time less the phone's. */
  clockOffsetMs: number;
  lastSyncAt: number | null;
}

export interface AccountState extends SyncProgress {
  /** Whose records these are. It outlasts a sign-out, and is null until the first sign-in. */
  owner: Owner | null;
  session: 'none' | 'active' | 'expired';
}

const initialState: AccountState = {
  owner: null,
  session: 'none',
  revision: 0,
  clockOffsetMs: 0,
  lastSyncAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload: owner }: PayloadAction<Owner>) {
      if (owner.userId !== state.owner?.userId) {
        state.lastSyncAt = null;
      }
      // The server may have been restored from a backup since the last session.
      state.revision = 0;
      state.owner = owner;
      state.session = 'active';
    },
    signedOut(state) {
      state.session = 'none';
    },
    sessionExpired(state) {
      state.session = 'expired';
    },
    accountDeleted: ({ clockOffsetMs }) => ({ ...initialState, clockOffsetMs }),
    syncProgressed(state, { payload }: PayloadAction<Partial<SyncProgress>>) {
      Object.assign(state, payload);
    },
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  accountDeleted,
  syncProgressed,
} = accountSlice.actions;
