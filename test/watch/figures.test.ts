import { figuresOf } from '../../src/screens/Details/helpers';
import { toSeries } from '../../src/utils/series';

const QUOTE = {
  symbol: 'AAPL',
  exchange: 'NASDAQ',
  currency: 'USD',
  lastPrice: 110,
  change: 1.2,
  high52: 130,
  low52: 80,
  volume: 5_100_000,
  marketCap: 1.7e12,
};
const DAILY = toSeries(
  [
    { date: '2024-04-30', open: 1, high: 1, low: 1, close: 1, volume: 1 },
    {
      date: '2024-05-01',
      open: 109,
      high: 111,
      low: 108,
      close: 110,
      volume: 1,
    },
  ],
  'D',
);

const figures = (changes, daily, display = 'symbol') =>
  Object.fromEntries(
    figuresOf({ ...QUOTE, ...changes }, daily, display).map(
      ({ label, text }) => [label, text],
    ),
  );

test("the newest daily bar gives the day's figures that a quote lacks", () => {
  expect(figures({}, DAILY)).toEqual({
    Open: '109.00',
    'Previous close': '108.80',
    'Day range': '108.00 – 111.00',
    Volume: '5.10M',
    '52-week high': '130.00',
    '52-week low': '80.00',
    'Market cap': '$1.70T',
    Exchange: 'NASDAQ',
  });
});

test("the quote's own figures come first", () => {
  expect(
    figures({ open: 107, dayLow: 106, dayHigh: 112 }, DAILY),
  ).toMatchObject({
    Open: '107.00',
    'Day range': '106.00 – 112.00',
  });
});

test('what is unknown, or only known of an earlier day, is a dash', () => {
  const dashes = { Open: '—', 'Day range': '—' };
  expect(figures({ tradingDate: '2024-05-02' }, DAILY)).toMatchObject(dashes);
  expect(
    figures({ volume: null, marketCap: null, low52: 0 }, null),
  ).toMatchObject({
    ...dashes,
    Volume: '—',
    'Market cap': '—',
    '52-week low': '—',
  });
});

test('market cap follows the currency display', () => {
  expect(figures({}, null, 'code')['Market cap']).toBe('1.70T USD');
});
