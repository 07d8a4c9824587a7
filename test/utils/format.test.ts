import fc from 'fast-check';
import {
  formatChange,
  formatCompact,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  priceDecimals,
  signOf,
} from '../../src/utils/format';
import {
  formatDate,
  formatLastUpdated,
  localDate,
} from '../../src/utils/formatDate';
import { writePrice } from '../../src/utils/formatQuote';

test.each([
  [182.314, '', '182.31'],
  [1.005, '', '1.01'],
  [612345.5, '', '612,345.50'],
  [0.5, '', '0.5000'],
  [0.00421, '', '0.004210'],
  [0, '', '0.00'],
  [1.08449, 'EUR/USD', '1.0845'],
  [1.6718, 'BARC.L', '1.6718'],
  [151.2344, 'USD/JPY', '151.234'],
])('the price %d of %s reads %s', (price, symbol, text) => {
  expect(formatPrice(price, priceDecimals(price, symbol))).toBe(text);
});

test('a gain or a loss shows its sign, and nothing shows none', () => {
  expect([1.2, -0.35, 0, -0.001].map(value => formatChange(value))).toEqual([
    '+1.20',
    '−0.35',
    '0.00',
    '0.00',
  ]);
  expect(formatPercent(-0.844)).toBe('−0.84%');
  expect([3, -3, 0.001].map(value => signOf(formatPercent(value)))).toEqual([
    1, -1, 0,
  ]);
});

test('money is written by sign or by code', () => {
  expect(formatMoney(1234.5, 'USD', 'symbol')).toBe('$1,234.50');
  expect(formatMoney(1234.5, 'USD', 'code')).toBe('1,234.50 USD');
  expect(formatMoney(-5, 'GBP', 'symbol')).toBe('−£5.00');
  expect(formatMoney(5, 'CHF', 'symbol', { signed: true })).toBe('+5.00 CHF');
});

test.each([
  [950, '950'],
  [999.6, '1.00K'],
  [999_999, '1.00M'],
  [5_100_000, '5.10M'],
  [-2.5e9, '−2.50B'],
  [1.7e12, '1.70T'],
  [2e15, '2,000.00T'],
])('%d is %s in short', (value, text) => {
  expect(formatCompact(value)).toBe(text);
});

test.each([
  [1200, '1,200'],
  [0, '0'],
  [0.1 + 0.2, '0.3'],
  [0.00000001, '0.00000001'],
  [123456789.1, '123,456,789.1'],
  [1e15, '1,000,000,000,000,000'],
])('the quantity %d reads %s', (value, text) => {
  expect(formatQuantity(value)).toBe(text);
});

test.each([null, undefined, NaN, Infinity])('%s is a dash', value => {
  for (const format of [
    formatPrice,
    formatChange,
    formatPercent,
    formatCompact,
    formatQuantity,
  ]) {
    expect(format(value)).toBe('—');
  }
});

test('thousandths round and group as Intl does', () => {
  const intl = new Intl.NumberFormat('en-US', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e10 }), thousandths => {
      expect(formatPrice(thousandths / 1000, 2)).toBe(
        intl.format(thousandths / 1000),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a fetch time has its date and year only when those are not today’s', () => {
  const fetched = new Date(2024, 0, 3, 23, 4).getTime();
  const hour = 3_600_000;
  expect(formatDate(localDate(fetched))).toBe('3 Jan 2024');
  expect(formatLastUpdated(fetched, fetched + hour / 2)).toBe(
    'last updated 23:04',
  );
  expect(formatLastUpdated(fetched, fetched + hour)).toBe(
    'last updated 3 Jan, 23:04',
  );
  expect(formatLastUpdated(fetched, new Date(2025, 0, 3).getTime())).toBe(
    'last updated 3 Jan 2024, 23:04',
  );
});

test('a typed price is not padded to the places of a quote', () => {
  const london = { symbol: 'AZN.L', currency: 'GBP', display: 'symbol' };
  expect(writePrice(36, london)).toBe('£36.000');
  expect(writePrice(36, london, 0)).toBe('£36.00');
  expect(writePrice(36.125, london, 3)).toBe('£36.125');
});
