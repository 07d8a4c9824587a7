import { buildHolding, openBooks, totalHoldings } from '../../src/ledger';
import {
  buy,
  cover,
  dividend,
  quote,
  sell,
  short,
  split,
  TODAY,
} from './entries';

const JAN = '2024-01-02';
const FEB = '2024-02-01';
const EUR = { currency: 'EUR' };

function total(ledgers, quotes, base = 'USD') {
  const { figures, ...gaps } = totalHoldings(
    Object.entries(ledgers).map(([symbol, entries]) => ({
      symbol,
      holding: buildHolding(entries),
    })),
    base,
    Object.fromEntries(quotes.map(each => [each.symbol, each])),
    TODAY,
  );
  return { ...figures, ...gaps };
}

const whole = amount => ({ amount, partial: false });
const partial = amount => ({ amount, partial: true });

test('shorts are liabilities, and closed positions keep their income', () => {
  const ledgers = {
    AAPL: [buy(JAN, 10, 100, { fee: 5 })],
    TSLA: [short(JAN, 5, 50, { fee: 2 })],
    GONE: [buy(JAN, 4, 10), sell(FEB, 4, 15), dividend(FEB, 3, { fee: 0.5 })],
  };
  const quotes = [
    quote('AAPL', 110, { change: 2 }),
    quote('TSLA', 40, { change: 1 }),
  ];
  expect(total(ledgers, quotes)).toEqual({
    value: whole(900),
    cost: whole(755),
    unrealized: whole(145),
    realized: whole(18),
    dividends: whole(2.5),
    dayChange: whole(15),
    unpriced: [],
    unconverted: [],
  });
});

describe('currencies', () => {
  const ledgers = {
    AAPL: [buy(JAN, 10, 100)],
    'SAP.DE': [buy(JAN, 10, 100, EUR)],
  };
  const prices = [quote('AAPL', 110), quote('SAP.DE', 120, EUR)];

  test.each([quote('EUR/USD', 1.25), quote('USD/EUR', 0.8)])(
    'euros are converted at $symbol before they join dollars',
    pair => {
      expect(total(ledgers, [...prices, pair])).toMatchObject({
        value: whole(2600),
        cost: whole(2250),
        unrealized: whole(350),
      });
      expect(total(ledgers, [...prices, pair], 'EUR').value).toEqual(
        whole(2080),
      );
    },
  );

  test('without a rate, euros are left out and the total says so', () => {
    expect(total(ledgers, prices)).toMatchObject({
      value: partial(1100),
      cost: partial(1000),
      realized: whole(0),
      unconverted: ['EUR'],
    });
  });

  test('a price quoted in another currency than the purchase is converted', () => {
    const inDollars = { 'SAP.DE': [buy(JAN, 10, 100)] };
    expect(total(inDollars, prices).value).toEqual(partial(null));
    expect(total(inDollars, [...prices, quote('EUR/USD', 1.25)]).value).toEqual(
      whole(1500),
    );
  });
});

describe('a missing price', () => {
  const ledgers = { AAPL: [buy(JAN, 10, 100)], MSFT: [buy(JAN, 1, 300)] };

  test('is neither a value of zero nor a total loss', () => {
    expect(total(ledgers, [quote('AAPL', 110)])).toMatchObject({
      value: partial(1100),
      unrealized: partial(100),
      cost: whole(1300),
      unpriced: ['MSFT'],
    });
    expect(total(ledgers, []).value).toEqual(partial(null));
    expect(openBooks(buildHolding(ledgers.MSFT))[0]).toMatchObject({
      averagePrice: 300,
      value: null,
      unrealized: null,
    });
  });

  test('leaves the day change partial for a position closed today', () => {
    const closed = { AAPL: [buy(JAN, 10, 100), sell(TODAY, 10, 105)] };
    expect(total(closed, [])).toMatchObject({
      value: whole(0),
      dayChange: partial(null),
    });
  });
});

describe('a row’s percentage', () => {
  const percent = (entries, last) =>
    openBooks(buildHolding(entries), last)[0].unrealizedPct;

  test('is profit over what the book was opened for', () => {
    expect(percent([buy(JAN, 10, 100)], 110)).toBe(10);
    expect(percent([short(JAN, 5, 50)], 40)).toBe(20);
  });

  test('does not exist for free shares', () => {
    expect(percent([buy(JAN, 10, 0)], 110)).toBeNull();
  });
});

describe('day change, with the price down 5 to 95', () => {
  test.each([
    ['shares carried in', [buy(JAN, 10, 50)], -50],
    ['shares bought today at a gain', [buy(TODAY, 10, 90)], 50],
    ['both', [buy(JAN, 10, 50), buy(TODAY, 4, 90, { fee: 3 })], -30],
    ['shares sold today', [buy(JAN, 10, 50), sell(TODAY, 10, 98)], -20],
    ['a short carried in', [short(JAN, 10, 50)], 50],
    ['a short opened today', [short(TODAY, 10, 94)], -10],
    ['a round trip', [short(TODAY, 10, 99), cover(TODAY, 10, 97)], 20],
    [
      'a first purchase, then a split',
      [buy(TODAY, 5, 180), split(TODAY, 2, 1)],
      50,
    ],
  ])('%s', (_, entries, change) => {
    const quotes = [quote('AAPL', 95, { change: -5 })];
    expect(total({ AAPL: entries }, quotes).dayChange).toEqual(whole(change));
  });
});

test('a split today multiplies the shares that moved', () => {
  const ledgers = { AAPL: [buy(JAN, 10, 100), split(TODAY, 2, 1)] };
  const quotes = [quote('AAPL', 51, { change: 1 })];
  expect(total(ledgers, quotes).dayChange).toEqual(whole(20));
});

test('the day is the quote’s trading date, not the phone’s', () => {
  const friday = '2024-05-31';
  const quotes = [quote('AAPL', 95, { change: -5, tradingDate: friday })];
  expect(total({ AAPL: [buy(friday, 10, 90)] }, quotes).dayChange).toEqual(
    whole(50),
  );
});
