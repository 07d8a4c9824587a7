import { createSlice } from '@reduxjs/toolkit';

export interface Owner {
  userId: string;
  email: string;
}

export interface AccountState {
  /** Whose records these are. It outlasts a sign-out, and is null until the first sign-in. */
  owner: Owner | null;
  session: 'none' | 'active' | 'expired';
  /** The server's count of the owner's changes, up to which this phone holds them all. */
  revision: number | null;
  /** The server's time less the phone's. */
  clockOffsetMs: number;
  lastSyncAt: number | null;
}

const initialState: AccountState = {
  owner: null,
  session: 'none',
  revision: null,
  clockOffsetMs: 0,
  lastSyncAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
});
