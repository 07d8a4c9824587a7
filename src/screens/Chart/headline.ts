import { periodStart, toDayNumber } from '../../contract/calendar';
import type { Quote } from '../../contract/market';
import type { BarHistory } from '../../hooks/useBarHistory';
import { lastDay } from '../../utils/series';

type Headline = Pick<Quote, 'lastPrice' | 'changePct'>;
type Bars = Pick<BarHistory, 'series' | 'fetchedAt' | 'stale'>;

/** Longer than a delayed feed lags, and far shorter than a night. */
const SAME_SESSION_MS = 30 * 60_000;

/**
 * The price over the chart. Quotes and bars arrive moments apart, so where the
 * newest bar ends on the quote's own day its close stands in, and the screen
 * shows one last price. A week or a month does not say which day it ends on:
 * it counts only when it was fetched at about the quote's time.
 */
export function headlineOf(
  quote: Quote,
  { series, fetchedAt, stale }: Bars,
): Headline {
  const previousClose = quote.lastPrice - quote.change;
  if (!series || stale || !quote.tradingDate || previousClose <= 0) {
    return quote;
  }
  const { compression, close } = series;
  const together =
    Math.abs((fetchedAt ?? 0) - Date.parse(quote.quotedAt)) < SAME_SESSION_MS;
  const holdsDate =
    lastDay(series) ===
    toDayNumber(periodStart(quote.tradingDate, compression));
  const lastPrice = close[close.length - 1];
  return holdsDate && (compression === 'D' || together)
    ? { lastPrice, changePct: (lastPrice / previousClose - 1) * 100 }
    : quote;
}
