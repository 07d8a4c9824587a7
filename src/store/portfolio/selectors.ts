import { createSelector } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';
import type { Held } from '../../ledger';
import type { Portfolio } from '../../types';
import { selectShelvedSymbols } from '../account/selectors';
import { selectQuotedSymbols, selectQuotes } from '../market/selectors';
import { byPosition, nextPosition, positionId, selectLive } from '../records';
import type { RootState } from '../types';
import { holdingOf, selectLedgers } from './ledgers';

/** A holding with its place in the manual order. */
export interface Position extends Held {
  id: string;
  position: number;
}

export const selectPortfolios = createSelector(
  [(state: RootState) => selectLive(state, 'portfolio')],
  portfolios => [...portfolios].sort(byPosition),
);

/** The one last chosen on this phone, else the first. */
export function selectCurrentPortfolio(
  state: RootState,
): Portfolio | undefined {
  const portfolios = selectPortfolios(state);
  const chosen = portfolios.find(({ id }) => id === state.device.portfolioId);
  return chosen ?? portfolios[0];
}

/** Open and closed positions in manual order. It reads no quote, so a refresh replays nothing. */
export const selectPositions = createSelector(
  [
    selectLedgers,
    (state: RootState) => selectLive(state, 'position'),
    (_state: RootState, portfolioId: string) => portfolioId,
  ],
  (ledgers, places, portfolioId): Position[] => {
    const placed = new Map(places.map(({ id, position }) => [id, position]));
    const last = nextPosition(places);
    return Array.from(ledgers, ([symbol, ledger]) => {
      const id = positionId(portfolioId, symbol);
      const position = placed.get(id) ?? last;
      return { id, symbol, position, holding: holdingOf(ledger) };
    }).sort(byPosition);
  },
);

/** Every symbol that the phone can name without a search. Cached quotes must not give away what another account follows. */
export const selectKnownSymbols = createSelector(
  [selectQuotedSymbols, selectQuotes, selectShelvedSymbols],
  (followed, quotes, shelved) =>
    union(followed, difference(Object.keys(quotes), shelved)).sort(),
);
