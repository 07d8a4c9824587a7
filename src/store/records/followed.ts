import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { RootState } from '../types';
import { selectLive } from './selectors';

/** An edit that adds or removes no symbol gives the same array again, so nothing refetches. */
const KEEP_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
};

const idsOf = (rows: { id: string }[]) => new Set(rows.map(row => row.id));

const symbolsOf = (rows: { symbol: string }[]): string[] =>
  [...new Set(rows.map(row => row.symbol))].sort();

/** Symbols in any list. A deleted list hides its items. */
export const selectWatchedSymbols = createSelector(
  [
    (state: RootState) => selectLive(state, 'list'),
    (state: RootState) => selectLive(state, 'item'),
  ],
  (lists, items) => {
    const listIds = idsOf(lists);
    return symbolsOf(items.filter(item => listIds.has(item.listId)));
  },
  KEEP_EQUAL_RESULT,
);

/** Symbols with a transaction in any portfolio, closed positions included. */
export const selectHeldSymbols = createSelector(
  [
    (state: RootState) => selectLive(state, 'portfolio'),
    (state: RootState) => selectLive(state, 'transaction'),
  ],
  (portfolios, transactions) => {
    const portfolioIds = idsOf(portfolios);
    return symbolsOf(
      transactions.filter(row => portfolioIds.has(row.portfolioId)),
    );
  },
  KEEP_EQUAL_RESULT,
);

export const selectAlertSymbols = createSelector(
  [(state: RootState) => selectLive(state, 'alert')],
  alerts => symbolsOf(alerts.filter(alert => alert.state === 'active')),
  KEEP_EQUAL_RESULT,
);
