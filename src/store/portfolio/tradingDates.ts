import noop from 'lodash/noop';
import {
  toCalendarDate,
  toDayNumber,
  type CalendarDate,
} from '../../contract/calendar';
import type { Quote } from '../../contract/market';
import type { Held, Quotes } from '../../ledger';
import { runEnd } from '../../repositories/bars/run';
import type { AppThunk } from '../types';

/** No market stays shut for longer, so an older trade was made before any quote's trading date. */
const LONGEST_CLOSURE_DAYS = 10;

export type TradingDates = Partial<Record<string, CalendarDate>>;

/** Quotes that do not name their trading date, where a recent transaction makes it matter to the day change. */
export function undatedQuotes(
  positions: readonly Held[],
  quotes: Quotes,
): Quote[] {
  return positions.flatMap(({ symbol, holding: { steps } }) => {
    const quote = quotes[symbol];
    if (!quote || quote.tradingDate || steps.length === 0) {
      return [];
    }
    const idleDays =
      toDayNumber(quote.quotedAt.slice(0, 10)) -
      toDayNumber(steps[steps.length - 1].entry.date);
    return idleDays <= LONGEST_CLOSURE_DAYS ? quote : [];
  });
}

/** The date of each symbol's newest daily bar: a fresh one if it can be fetched, else the one held. */
export const findTradingDates =
  (quotes: readonly Quote[]): AppThunk<Promise<TradingDates>> =>
  async (_dispatch, _getState, { repositories }) => {
    const dates: TradingDates = {};
    for (const { symbol } of quotes) {
      dates[symbol] = await repositories.bars.using(symbol, async history => {
        await history.refresh('D').catch(noop);
        return history.held.consult(({ D }) => D && toCalendarDate(runEnd(D)));
      });
    }
    return dates;
  };

export function withTradingDates(
  quotes: readonly Quote[],
  dates: TradingDates,
): Quotes {
  return Object.fromEntries(
    quotes.map(quote => [
      quote.symbol,
      { ...quote, tradingDate: dates[quote.symbol] },
    ]),
  );
}
