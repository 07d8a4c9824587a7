import fc from 'fast-check';
import { alertFormSchema, explain } from '../../src/screens/Alerts/alertForm';
import { acceptsValue, isMet } from '../../src/store/alerts/rules';
import { describeRule, notificationFor } from '../../src/store/alerts/wording';
import { above, quoteOf } from './support';

const SEED = { seed: 7 };
const price = fc.double({ min: 1e-6, max: 1e7, noNaN: true });

describe('conditions', () => {
  test.each([
    ['above', 109, true],
    ['above', 110, false],
    ['above', -0.5, true],
    ['below', 111, true],
    ['below', 110, false],
    ['pctChange', 2.4, true],
    ['pctChange', 2.5, false],
  ])('%s %d at a price of 110, down 2.5%%, is %s', (condition, value, met) => {
    const quote = { lastPrice: 110, changePct: -2.5 };
    expect(isMet({ condition, value }, quote)).toBe(met);
  });

  test('a price is above a level, below it or at it, and never two of these', () => {
    fc.assert(
      fc.property(price, price, (value, lastPrice) => {
        const quote = { lastPrice, changePct: 0 };
        const answers = [
          isMet({ condition: 'above', value }, quote),
          isMet({ condition: 'below', value }, quote),
          value === lastPrice,
        ];
        expect(answers.filter(Boolean)).toHaveLength(1);
      }),
      SEED,
    );
  });

  test('a fall counts as much as a rise', () => {
    fc.assert(
      fc.property(price, price, (value, size) => {
        const met = changePct =>
          isMet({ condition: 'pctChange', value }, { lastPrice: 1, changePct });
        expect(met(-size)).toBe(met(size));
      }),
      SEED,
    );
  });

  test.each([
    ['above', 0, true],
    ['above', -0.9, true],
    ['above', Infinity, false],
    ['above', NaN, false],
    ['below', 0, false],
    ['below', 1e-8, true],
    ['pctChange', 0, false],
    ['pctChange', -5, false],
  ])('%s takes %d: %s', (condition, value, accepted) => {
    expect(acceptsValue(condition, value)).toBe(accepted);
  });
});

describe('the form', () => {
  const typed = fields => ({ ...above('100'), ...fields });

  test.each([
    ['12,5', 12.5],
    [' 1.234,50 ', 1234.5],
    ['1,234.50', 1234.5],
    ['-0.9', -0.9],
  ])('reads %j as %d', (value, expected) => {
    expect(alertFormSchema.parse(typed({ value }))).toEqual(above(expected));
  });

  test.each([
    [{ symbol: '' }, 'symbol', /Choose/],
    [{ value: '' }, 'value', /^Enter a number$/],
    [{ value: 'high', condition: 'below' }, 'value', /like 12/],
    [{ value: '0', condition: 'below' }, 'value', /above 0/],
    [{ value: '-5', condition: 'pctChange' }, 'value', /above 0/],
  ])('refuses %j at the %s field', (fields, name, message) => {
    const [first] = alertFormSchema.safeParse(typed(fields)).error.issues;
    expect(first.path).toEqual([name]);
    expect(first.message).toMatch(message);
  });

  test('warns of a condition that already holds', () => {
    expect(explain(above('109'), quoteOf())).toMatch(/already true/);
    expect(explain(above('111'), quoteOf())).toMatch(/^Fires once/);
    expect(explain(above('109'), undefined)).toMatch(/^Fires once/);
  });
});

describe('wording', () => {
  test.each([
    [above(190), 'USD', 'symbol', 'Price above $190.00'],
    [above(190), 'USD', 'code', 'Price above 190.00 USD'],
    [above(190), undefined, 'symbol', 'Price above 190.00'],
    [above(2.1575, 'BARC.L'), 'GBP', 'symbol', 'Price above £2.1575'],
    [above(1.08505, 'EUR/USD'), 'USD', 'symbol', 'Price above 1.08505'],
    [
      { ...above(10), condition: 'pctChange' },
      'USD',
      'symbol',
      'Day change beyond ±10%',
    ],
  ])('%j in %s by %s', (rule, currency, display, text) => {
    expect(describeRule(rule, currency, display)).toBe(text);
  });

  test('a level is never shown rounded', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.nat(8), (digits, places) => {
        const value = Number(`${digits}e-${places}`);
        const text = describeRule(above(value), 'USD', 'symbol');
        expect(Number(text.replace(/[^\d.]/g, ''))).toBe(value);
      }),
      SEED,
    );
  });

  test('a notification names the rule and the price that met it', () => {
    expect(
      notificationFor({ id: 'a', ...above(109) }, quoteOf(), 'symbol'),
    ).toEqual({
      id: 'a',
      symbol: 'AAPL',
      title: 'AAPL: Price above $109.00',
      body: 'Now $110.00, +1.10% on the day',
    });
  });
});
