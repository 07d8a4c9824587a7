import isEqual from 'lodash/isEqual';
import type { Compression } from '../../contract/calendar';
import { isCurrencyPair } from '../../contract/market';
import type { ChartType, RecordData } from '../../contract/records';
import { isThemeName, type ThemeName } from '../../theme';
import { saveRecords, selectRecord, workspaceId } from '../records';
import { selectSettings } from '../settings';
import type { AppThunk, RootState } from '../types';

export type Workspace = Omit<RecordData<'workspace'>, 'symbol'>;

const UNTOUCHED: Workspace = {
  chartType: null,
  theme: null,
  compression: 'D',
  logScale: false,
  indicators: [],
};

/** How a symbol's chart is shown, once the defaults in Settings have filled the gaps. */
export interface ChartLook {
  chartType: ChartType;
  theme: ThemeName;
  /** Null while the chart follows the app's theme. */
  ownTheme: ThemeName | null;
  compression: Compression;
  logScale: boolean;
}

export function selectWorkspace(state: RootState, symbol: string): Workspace {
  return selectRecord(state, 'workspace', workspaceId(symbol)) ?? UNTOUCHED;
}

export function allowsChartType(symbol: string, type: ChartType): boolean {
  return !isCurrencyPair(symbol) || type === 'line' || type === 'area';
}

/** A fresh object each time, so compare it with `shallowEqual`. */
export function selectChartLook(state: RootState, symbol: string): ChartLook {
  const workspace = selectWorkspace(state, symbol);
  const settings = selectSettings(state);
  const chartType = workspace.chartType ?? settings.defaultChartType;
  const ownTheme = isThemeName(workspace.theme) ? workspace.theme : null;
  return {
    chartType: allowsChartType(symbol, chartType) ? chartType : 'line',
    theme: ownTheme ?? settings.theme,
    ownTheme,
    compression: workspace.compression,
    logScale: workspace.logScale ?? false,
  };
}

/** Choosing what is already chosen writes nothing, so it cannot outrank an edit on another phone. */
export const changeWorkspace =
  (symbol: string, patch: Partial<Workspace>): AppThunk =>
  (dispatch, getState) => {
    const before = selectWorkspace(getState(), symbol);
    const after = { ...before, ...patch };
    if (!isEqual(before, after)) {
      const data = { ...after, symbol };
      dispatch(
        saveRecords([{ kind: 'workspace', id: workspaceId(symbol), data }]),
      );
    }
  };

/** Resolves once every edit is in the phone's storage, and rejects if it could not be written. */
export const saveWorkspaces =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { flush }) =>
    flush();
