import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that belong to this phone. They are saved and never synced. */
export interface DeviceState {
  premium: boolean;
  adsConsent: boolean;
  listId: string | null;
  watchSort: 'manual' | 'symbol' | 'changePct' | 'price';
  portfolioId: string | null;
  positionSort: 'manual' | 'symbol' | 'value' | 'profit' | 'profitPct';
  newsScope: 'market' | 'watched';
  /** Symbols whose whole history stays on the phone. */
  keptSymbols: string[];
}

const initialState: DeviceState = {
  premium: false,
  adsConsent: false,
  listId: null,
  watchSort: 'manual',
  portfolioId: null,
  positionSort: 'manual',
  newsScope: 'market',
  keptSymbols: [],
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
