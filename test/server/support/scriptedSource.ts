import { unknownSymbol } from '../../../server/market/MarketSource';
import {
  toCalendarDate,
  toDayNumber,
  weekdayOf,
} from '../../../src/contract/calendar';

export const quoteRow = (symbol, fields = {}) => ({
  symbol,
  name: `${symbol} Inc.`,
  exchange: 'NASDAQ',
  type: 'stock',
  currency: 'USD',
  lastPrice: 110,
  change: 1.2,
  changePct: 1.1,
  high52: 130,
  low52: 80,
  volume: 5100000,
  marketCap: 1.7e12,
  quotedAt: '2024-05-01T15:00:00Z',
  ...fields,
});

/** Weekday bars from Wednesday 4 Jan 1967. A greater count only adds bars. */
export function tradingDays(count, factor = 1) {
  const days = [];
  for (let day = toDayNumber('1967-01-04'); days.length < count; day++) {
    if (weekdayOf(day) < 5) {
      const close = (100 + ((days.length * 37) % 61)) * factor;
      days.push({
        date: toCalendarDate(day),
        open: close - factor,
        high: close + 2 * factor,
        low: close - 3 * factor,
        close,
        volume: 1000 + days.length,
      });
    }
  }
  return days;
}

/** A source whose rows the test sets and changes. Every quoted symbol has the same days. */
export function createScriptedSource(script = {}) {
  const source = {
    quoteRows: [quoteRow('AAPL')],
    days: tradingDays(30),
    listings: [],
    stories: [],
    pageSize: 500,
    onCall: () => {},
    calls: [],
    ...script,

    quotes: symbols =>
      answer('quotes', symbols, () =>
        source.quoteRows.filter(row => symbols.includes(row.symbol)),
      ),
    search: query => answer('search', query, () => source.listings),
    news: symbols => answer('news', symbols, () => source.stories),
    dailyBars: (symbol, before) =>
      answer('bars', before, () => {
        if (symbol === 'NOPE') {
          throw unknownSymbol(symbol);
        }
        return source.days
          .filter(day => !before || day.date < before)
          .slice(-source.pageSize);
      }),
  };

  async function answer(name, argument, rows) {
    source.calls.push(`${name} ${argument ?? ''}`.trim());
    await source.onCall(name);
    return rows();
  }
  return source;
}
