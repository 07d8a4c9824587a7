import { createSelector } from '@reduxjs/toolkit';
import union from 'lodash/union';
import type { Quote } from '../../contract/market';
import type { ConnectionState } from '../../repositories/Connection';
import {
  selectAlertSymbols,
  selectHeldSymbols,
  selectWatchedSymbols,
} from '../records/followed';
import type { RootState } from '../types';
import type { QuotesState } from './quotesSlice';

export const selectConnection = (state: RootState): ConnectionState =>
  state.connection;

export const selectQuotes = (state: RootState): QuotesState['bySymbol'] =>
  state.quotes.bySymbol;

export const selectQuote = (
  state: RootState,
  symbol: string,
): Quote | undefined => state.quotes.bySymbol[symbol];

export const selectQuoteFetchedAt = (
  state: RootState,
  symbol: string,
): number | null => state.quotes.fetchedAt[symbol] ?? null;

/** Every symbol that a refresh asks for. */
export const selectQuotedSymbols = createSelector(
  selectWatchedSymbols,
  selectHeldSymbols,
  selectAlertSymbols,
  (state: RootState) => state.quotes.viewers,
  (watched, held, alerted, viewers) =>
    union(watched, held, alerted, Object.keys(viewers)),
);

export const selectKeptSymbols = (state: RootState): string[] =>
  state.device.keptSymbols;

/** Symbols whose charts must open with no network. */
export const selectChartedSymbols = createSelector(
  selectKeptSymbols,
  selectWatchedSymbols,
  selectHeldSymbols,
  (kept, watched, held) => union(kept, watched, held),
);
