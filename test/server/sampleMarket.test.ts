import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import { openSampleMarket } from '../../dev/source/sampleMarket';
import { searchListings } from '../../dev/source/searchListings';
import { cleanBars } from '../../server/market/cleanBars';
import { MARKETS, quoteSchema } from '../../src/contract/market';

const marketAt = time => openSampleMarket({ now: () => Date.parse(time) });
const market = marketAt('2026-07-08T16:00:00Z');

test('SPX is the real index, under its true dates', () => {
  const rows = market.tapeOf('SPX').rows();
  expect(rows).toHaveLength(5105);
  expect(rows[0]).toMatchObject({ date: '2000-01-03', close: 1455.219971 });
  expect(market.tapeOf('SPX').quote()).toMatchObject({
    tradingDate: '2020-04-17',
    lastPrice: 2874.560059,
  });
});

test.each(['AAPL', 'PNNY', 'NEWL', 'INR/GBP'])(
  '%s has clean bars up to today, and a quote that agrees',
  symbol => {
    const { rows, quote } = market.tapeOf(symbol);
    expect(JSON.stringify(cleanBars(symbol, rows()).bars)).toBe(
      JSON.stringify(rows()),
    );
    const { lastPrice, change, tradingDate } = quoteSchema.parse(quote());
    expect(rows().at(-1)).toMatchObject({
      date: '2026-07-08',
      close: lastPrice,
    });
    expect(tradingDate).toBe('2026-07-08');
    expect(lastPrice - change).toBeCloseTo(rows().at(-2).close, 8);
  },
);

test('the newest bar moves, and finished bars stay the same from day to day', () => {
  const rowsAt = time => marketAt(time).tapeOf('PNNY').rows();
  const rows = market.tapeOf('PNNY').rows();
  expect(rowsAt('2026-07-08T16:01:00Z').at(-1).close).not.toBe(
    rows.at(-1).close,
  );
  expect(rowsAt('2027-03-01T16:00:00Z').slice(0, rows.length - 1)).toEqual(
    rows.slice(0, -1),
  );
});

test('a history has holidays, wild spells, and volume that follows moves', () => {
  const rows = market.tapeOf('AAPL').rows();
  const dates = rows.map(row => row.date);
  expect(dates[0]).toBe('1985-01-02');
  expect(dates[dates.indexOf('2025-07-03') + 1]).toBe('2025-07-07');

  const moveOn = day =>
    Math.abs(Math.log(rows[day].close / rows[day - 1].close));
  const days = sortBy(
    rows.slice(1, -1).map(({ volume }, index) => ({
      volume,
      move: moveOn(index + 1),
      next: moveOn(index + 2),
    })),
    'move',
  );
  const wildOverCalm = field =>
    mean(days.slice(-500).map(day => day[field])) /
    mean(days.slice(0, 5000).map(day => day[field]));
  expect(wildOverCalm('volume')).toBeGreaterThan(1.5);
  expect(wildOverCalm('next')).toBeGreaterThan(1.2);
});

test('rates agree by any route', () => {
  const rate = symbol => market.tapeOf(symbol).rows().at(-2).close;
  expect(rate('INR/GBP') * rate('GBP/USD') * rate('USD/INR')).toBeCloseTo(1, 4);
});

test('search ranks symbols first, reads pairs as typed, and keeps to a market', () => {
  const find = (query, within) =>
    searchListings(Array.from(market.instruments.values()), query, within).map(
      ({ symbol }) => symbol,
    );
  expect(
    ['eurusd', 'eur/usd', 'apple', 's&p 500', 'ko'].map(
      query => find(query)[0],
    ),
  ).toEqual(['EUR/USD', 'EUR/USD', 'AAPL', 'SPX', 'KO']);
  expect(MARKETS.flatMap(within => find('bank', within))).toEqual([
    'RY.TO',
    'CBA.AX',
    'HDFCBANK.NS',
  ]);
});
