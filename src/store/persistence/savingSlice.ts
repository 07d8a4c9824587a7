import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const savingSlice = createSlice({
  name: 'saving',
  initialState: { failed: false },
  reducers: {
    saveSettled(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.failed = payload.failed;
    },
  },
});

export const { saveSettled } = savingSlice.actions;
