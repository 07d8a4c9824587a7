import type { Bar, Quote } from '../../src/contract/market';

/** Letter case matters: `GBP` is pounds. */
export function isPence(currency: string | undefined): boolean {
  return currency === 'GBp' || currency === 'GBX';
}

/** Fifteen digits drop the division's binary noise, and nothing else. */
const toPounds = (pence: number) => Number((pence / 100).toPrecision(15));

export function quoteInPounds(quote: Quote): Quote {
  const optional = (pence?: number | null) => pence && toPounds(pence);
  return {
    ...quote,
    currency: 'GBP',
    lastPrice: toPounds(quote.lastPrice),
    change: toPounds(quote.change),
    high52: optional(quote.high52),
    low52: optional(quote.low52),
    open: optional(quote.open),
    dayHigh: optional(quote.dayHigh),
    dayLow: optional(quote.dayLow),
  };
}

export function barInPounds(bar: Bar): Bar {
  return {
    ...bar,
    open: toPounds(bar.open),
    high: toPounds(bar.high),
    low: toPounds(bar.low),
    close: toPounds(bar.close),
  };
}
