import sortBy from 'lodash/sortBy';
import {
  exchangeRate,
  isClosed,
  markIn,
  openBooks,
  type BookFigures,
  type Holding,
  type Quotes,
} from '../../ledger';
import type { DeviceState } from '../deviceSlice';
import type { Position } from './selectors';

export type PositionSort = DeviceState['positionSort'];

/** Rows that stay together. The manual order is by symbol, so there a long and a short move as one. */
export interface RowGroup {
  key: string;
  symbol: string;
  holding: Holding;
  books: BookFigures[];
}

const SORT_FIGURES = {
  value: 'value',
  profit: 'unrealized',
  profitPct: 'unrealizedPct',
} as const;

/** The open books, priced and in order. Amounts rank in the base currency: largest first, unknown last. */
export function arrangeOpenRows(
  positions: readonly Position[],
  quotes: Quotes,
  sort: PositionSort,
  baseCurrency: string,
): RowGroup[] {
  const groups = positions
    .filter(({ holding }) => !isClosed(holding))
    .map(({ symbol, holding }) => {
      const price = markIn(quotes, symbol, holding.currency)?.lastPrice;
      return { key: symbol, symbol, holding, books: openBooks(holding, price) };
    });
  if (sort === 'manual') {
    return groups;
  }
  if (sort === 'symbol') {
    return sortBy(groups, group => group.symbol);
  }

  const rows = groups.flatMap(group =>
    group.books.map(book => ({
      ...group,
      key: `${group.symbol} ${book.side}`,
      books: [book],
    })),
  );
  return sortBy(rows, ({ holding, books: [book] }) => {
    const figure = book[SORT_FIGURES[sort]];
    const rate =
      sort === 'profitPct'
        ? 1
        : exchangeRate(quotes, holding.currency, baseCurrency)?.toNumber();
    return figure !== null && rate ? -figure * rate : Infinity;
  });
}

/** By symbol, with those that need review first. */
export function arrangeClosed(positions: readonly Position[]): Position[] {
  return sortBy(
    positions.filter(({ holding }) => isClosed(holding)),
    [({ holding }) => holding.problems.length === 0, ({ symbol }) => symbol],
  );
}
