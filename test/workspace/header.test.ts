import { toDayNumber } from '../../src/contract/calendar';
import { fitHeader } from '../../src/screens/Chart/headerFit';
import { headlineOf } from '../../src/screens/Chart/headline';

const quote = {
  lastPrice: 110,
  change: 10,
  changePct: 10,
  tradingDate: '2024-02-14',
  quotedAt: '2024-02-14T15:00:00Z',
};

const endingOn = (date, compression, fetched = '2024-02-14T15:00:40Z') => ({
  series: {
    compression,
    day: [toDayNumber('2024-01-01'), toDayNumber(date)],
    close: [90, 125],
  },
  fetchedAt: Date.parse(fetched),
  stale: false,
});

describe('the price over the chart', () => {
  test.each([
    ['D', '2024-02-14'],
    ['W', '2024-02-12'],
    ['M', '2024-02-01'],
  ])(
    "on %s is the newest close, with the day's change",
    (compression, date) => {
      expect(headlineOf(quote, endingOn(date, compression))).toEqual({
        lastPrice: 125,
        changePct: 25,
      });
    },
  );

  test.each([
    ['no bars', { series: null }],
    ['bars that end earlier', endingOn('2024-02-13', 'D')],
    ['bars that end later', endingOn('2024-02-15', 'D')],
    [
      'bars that failed to refresh',
      { ...endingOn('2024-02-14', 'D'), stale: true },
    ],
    ['the week before', endingOn('2024-02-05', 'W')],
    [
      'a week cached yesterday',
      endingOn('2024-02-12', 'W', '2024-02-13T20:00:00Z'),
    ],
    [
      'a month fetched a day later',
      endingOn('2024-02-01', 'M', '2024-02-15T15:00:00Z'),
    ],
  ])('with %s is the quote', (_, bars) => {
    expect(headlineOf(quote, bars)).toBe(quote);
  });
});

test.each([
  ['AAPL', '182.31', 200, false, { stacked: false, symbolSize: 18 }],
  ['EUR/USD', '1.0841', 440, true, { stacked: false, symbolSize: 18 }],
  ['BAJAJ-AUTO.NS', '9,812.40', 200, false, { stacked: true, symbolSize: 18 }],
  ['BAJAJ-AUTO.NS', '612,345.67', 440, true, { stacked: true, symbolSize: 18 }],
  ['A'.repeat(24), '', 200, false, { stacked: false, symbolSize: 12 }],
])(
  '%s at %s fits a header of %i points',
  (symbol, price, room, hasReadout, expected) => {
    const fit = fitHeader({ symbol, price, hasReadout }, room, 1);
    expect(fit).toMatchObject(expected);
    expect(fit.titleWidth + fit.readoutWidth).toBeLessThanOrEqual(room);
  },
);
