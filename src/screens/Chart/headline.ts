import { toDayNumber } from '../../contract/calendar';
import type { Quote } from '../../contract/market';
import type { PriceSeries } from '../../types';

type Headline = Pick<Quote, 'lastPrice' | 'changePct'>;

/**
 * The price over the chart. Quotes and bars arrive moments apart, so where the
 * newest bar is the quote's own day its close stands in, and the screen shows
 * one last price.
 */
export function headlineOf(quote: Quote, series: PriceSeries | null): Headline {
  const previousClose = quote.lastPrice - quote.change;
  if (series?.compression !== 'D' || !quote.tradingDate || previousClose <= 0) {
    return quote;
  }
  const newest = series.day.length - 1;
  const lastPrice = series.close[newest];
  return series.day[newest] === toDayNumber(quote.tradingDate)
    ? { lastPrice, changePct: (lastPrice / previousClose - 1) * 100 }
    : quote;
}
