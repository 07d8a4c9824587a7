import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionState } from '../../repositories/Connection';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: 'online' as ConnectionState,
  reducers: {
    connectionChanged: (_state, { payload }: PayloadAction<ConnectionState>) =>
      payload,
  },
});

export const { connectionChanged } = connectionSlice.actions;
