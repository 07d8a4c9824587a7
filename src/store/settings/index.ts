import { createSelector } from '@reduxjs/toolkit';
import type { Market } from '../../contract/market';
import type { ChartType } from '../../contract/records';
import { isThemeName, type ThemeName } from '../../theme';
import type { CurrencyDisplay } from '../../types';
import { saveRecords, selectRecord, SETTINGS_ID } from '../records';
import type { AppThunk, RootState } from '../types';

/** The choices that follow the user from phone to phone. */
export interface Settings {
  defaultChartType: ChartType;
  theme: ThemeName;
  /** Null searches every market. */
  market: Market | null;
  currencyDisplay: CurrencyDisplay;
}

const selectChosen = (state: RootState) =>
  selectRecord(state, 'settings', SETTINGS_ID);

export const selectSettings = createSelector(
  [selectChosen],
  (chosen): Settings => ({
    defaultChartType: chosen?.defaultChartType ?? 'candle',
    theme: isThemeName(chosen?.theme) ? chosen.theme : 'light',
    market: chosen?.market ?? null,
    currencyDisplay: chosen?.currencyDisplay ?? 'symbol',
  }),
);

/** Stores only what the user chose, so a new phone's defaults never replace an account's settings. */
export const changeSettings =
  (patch: Partial<Settings>): AppThunk =>
  (dispatch, getState) => {
    const data = { ...selectChosen(getState()), ...patch };
    dispatch(saveRecords([{ kind: 'settings', id: SETTINGS_ID, data }]));
  };
