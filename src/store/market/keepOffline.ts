import union from 'lodash/union';
import without from 'lodash/without';
import { deviceChanged } from '../deviceSlice';
import type { AppThunk } from '../types';
import { selectKeptSymbols } from './selectors';

/** Turning it off stops a download and deletes nothing: the bars become ordinary cache. */
export const keepOffline =
  (symbol: string, keep: boolean): AppThunk =>
  (dispatch, getState) => {
    const kept = selectKeptSymbols(getState());
    const keptSymbols = keep ? union(kept, [symbol]) : without(kept, symbol);
    dispatch(deviceChanged({ keptSymbols }));
  };
