import pick from 'lodash/pick';
import { buildHolding, openBooks } from '../../src/ledger';
import { valueOf } from '../../src/ledger/valuation';

/** One symbol's transactions as plain numbers. An empty book is null. */
export function summarizeHolding(transactions, lastPrice) {
  const holding = buildHolding(transactions);
  const books = openBooks(holding, lastPrice).map(book => [
    book.side,
    pick(book, 'quantity', 'averagePrice', 'unrealized'),
  ]);
  return {
    long: null,
    short: null,
    ...Object.fromEntries(books),
    realized: holding.realized.toNumber(),
    dividends: holding.dividends.toNumber(),
    value: valueOf(holding, lastPrice)?.toNumber() ?? null,
  };
}
