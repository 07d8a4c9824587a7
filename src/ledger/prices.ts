import type { Quote } from '../contract/market';
import { Exact, ONE } from './exact';
import type { Mark } from './valuation';

export type Quotes = Readonly<Partial<Record<string, Quote>>>;

/** The pair that converts `from` into `to`, then its inverse: a source may quote only one. */
export function pairsBetween(from: string, to: string): string[] {
  return from === to ? [] : [`${from}/${to}`, `${to}/${from}`];
}

/** What one unit of `from` is worth in `to`, or null without a quote. */
export function exchangeRate(
  quotes: Quotes,
  from: string,
  to: string,
): Exact | null {
  if (from === to) {
    return ONE;
  }
  const [direct, inverse] = pairsBetween(from, to).map(pair => quotes[pair]);
  if (direct) {
    return new Exact(direct.lastPrice);
  }
  return inverse ? ONE.div(inverse.lastPrice) : null;
}

/** A symbol's price in the currency that its transactions were recorded in. */
export function markIn(
  quotes: Quotes,
  symbol: string,
  currency: string,
): Mark | null {
  const quote = quotes[symbol];
  const rate =
    quote && exchangeRate(quotes, quote.currency, currency)?.toNumber();
  if (!quote || !rate) {
    return null;
  }
  return {
    lastPrice: quote.lastPrice * rate,
    change: quote.change * rate,
    tradingDate: quote.tradingDate ?? quote.quotedAt.slice(0, 10),
  };
}
