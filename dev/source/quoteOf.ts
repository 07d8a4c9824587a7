import round from 'lodash/round';
import { countBefore } from '../../server/market/history';
import { isPence } from '../../server/market/pence';
import { toCalendarDate, toDayNumber } from '../../src/contract/calendar';
import type { Bar, Quote } from '../../src/contract/market';
import type { Instrument } from './Instrument';

const DAYS_IN_52_WEEKS = 364;

/** The quote that agrees with an instrument's recent bars. */
export function quoteOf(
  listing: Instrument['listing'],
  bars: Bar[],
  shares: number | undefined,
  quotedAt: number,
): Quote {
  const { date, open, high, low, close, volume } = bars[bars.length - 1];
  const previousClose = bars.at(-2)?.close ?? open;
  const year = bars.slice(
    countBefore(bars, toCalendarDate(toDayNumber(date) - DAYS_IN_52_WEEKS)),
  );
  const wholeUnits = isPence(listing.currency) ? close / 100 : close;
  return {
    ...listing,
    lastPrice: close,
    change: round(close - previousClose, 9),
    changePct: round((close / previousClose - 1) * 100, 4),
    high52: Math.max(...year.map(bar => bar.high)),
    low52: Math.min(...year.map(bar => bar.low)),
    volume,
    marketCap: shares ? Math.round(shares * wholeUnits) : null,
    quotedAt: new Date(quotedAt).toISOString(),
    open,
    dayHigh: high,
    dayLow: low,
    tradingDate: date,
  };
}
