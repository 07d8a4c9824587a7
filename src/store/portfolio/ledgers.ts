import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { buildHolding, type Holding } from '../../ledger';
import type { Transaction } from '../../types';
import { selectLive } from '../records';
import type { RootState } from '../types';

/** One symbol's transactions in one portfolio, in no particular order. */
export type Ledger = readonly Transaction[];

const NO_TRANSACTIONS: Ledger = [];

const sameRows = (a: Ledger, b: Ledger): boolean =>
  a.length === b.length && a.every((row, index) => row === b[index]);

/** Regrouping makes every array anew. This hands back the last one while its rows are the same. */
const keeperOf = weakMapMemoize((_portfolioId: string, _symbol: string) =>
  lruMemoize((ledger: Ledger) => ledger, sameRows),
);

/** Replays a ledger once, however often it is asked for. */
export const holdingOf: (ledger: Ledger) => Holding =
  weakMapMemoize(buildHolding);

/** A portfolio's ledgers by symbol. An edit gives a new array for its own symbol only. */
export const selectLedgers = createSelector(
  [
    (state: RootState) => selectLive(state, 'transaction'),
    (_state: RootState, portfolioId: string) => portfolioId,
  ],
  (transactions, portfolioId): ReadonlyMap<string, Ledger> => {
    const own = transactions.filter(row => row.portfolioId === portfolioId);
    return new Map(
      Object.entries(groupBy(own, row => row.symbol)).map(([symbol, rows]) => [
        symbol,
        keeperOf(portfolioId, symbol)(rows),
      ]),
    );
  },
);

export function selectLedger(
  state: RootState,
  portfolioId: string | undefined,
  symbol: string,
): Ledger {
  const ledgers = portfolioId ? selectLedgers(state, portfolioId) : undefined;
  return ledgers?.get(symbol) ?? NO_TRANSACTIONS;
}
