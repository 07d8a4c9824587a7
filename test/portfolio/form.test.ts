import { findProblem, NO_TERMS } from '../../src/ledger';
import { explain, explainKnockOn } from '../../src/screens/Portfolio/explain';
import {
  blankValues,
  entrySchema,
  fieldAtFault,
  savedValues,
} from '../../src/screens/Portfolio/form/entryValues';
import { findPence } from '../../src/screens/Portfolio/form/findPence';
import { moneyIn } from '../../src/screens/Portfolio/helpers';
import {
  buy,
  dividend,
  entry,
  sell,
  short,
  split,
  TODAY,
} from '../ledger/entries';

const JAN = '2024-01-03';
const MAR = '2024-03-01';

const typed = values => ({ ...blankValues(JAN), ...values });
const read = values => entrySchema.parse(typed(values));

describe('reading the form', () => {
  test('"0,50" is half, and an empty fee is none', () => {
    expect(
      read({ quantity: '1.234,5', price: '0,50', fee: ' ' }),
    ).toMatchObject({
      quantity: 1234.5,
      price: 0.5,
      fee: 0,
    });
  });

  test('an empty price is not taken for free shares', () => {
    const { error } = entrySchema.safeParse(typed({ quantity: '1' }));
    expect(error.issues).toMatchObject([{ path: ['price'] }]);
  });

  test('fields that the type does not show are neither checked nor kept', () => {
    expect(read({ type: 'Split', quantity: 'many', fee: '5' })).toEqual({
      ...NO_TERMS,
      type: 'Split',
      date: JAN,
      note: '',
      ratioTo: 2,
      ratioFrom: 1,
    });
  });

  test('a dividend per share is saved as its exact total', () => {
    expect(
      read({ type: 'Dividend', shares: '3', perShare: '0.1' }).amount,
    ).toBe(0.3);
  });

  test('two negatives make no dividend', () => {
    const values = typed({ type: 'Dividend', shares: '-3', perShare: '-1' });
    expect(entrySchema.safeParse(values).error.issues).toMatchObject([
      { path: ['shares'] },
    ]);
  });

  test.each([
    buy(JAN, 0.00000001, 1250.125, { fee: 1.005 }),
    short(JAN, 1_000_000, 0),
    split(JAN, 1, 1000),
    dividend(JAN, 9.6, { quantity: 40, price: 0.24, fee: 1.44 }),
    dividend(JAN, 10),
  ])('a saved $type reads back unchanged', saved => {
    const transaction = { ...saved, note: 'Kept' };
    expect(transaction).toEqual(
      expect.objectContaining(entrySchema.parse(savedValues(transaction))),
    );
  });
});

describe('a refusal', () => {
  const saved = [buy(JAN, 10, 100), short(JAN, 1, 100), sell(MAR, 8, 120)];
  const problemWith = values =>
    findProblem(saved, entry(values.type, JAN, read(values)), TODAY);

  test.each([
    [
      { type: 'Sell', quantity: '15', price: '1' },
      'quantity',
      'You held 10 shares on 3 Jan 2024',
    ],
    [
      { type: 'Cover', quantity: '2', price: '1' },
      'quantity',
      'You had 1 share sold short on 3 Jan 2024',
    ],
    [{ type: 'Split', ratioTo: '1.5' }, 'ratioTo', 'Use whole numbers'],
    [{ type: 'Split', ratioFrom: '0' }, 'ratioFrom', 'Use whole numbers'],
    [{ type: 'Dividend', shares: '10', perShare: '0' }, 'perShare', 'above 0'],
    [
      { type: 'Dividend', paidAs: 'total', amount: '2', fee: '2' },
      'fee',
      'less than the dividend',
    ],
    [
      { type: 'Dividend', paidAs: 'total', amount: '2', date: '2024-01-02' },
      'root',
      'add it to that short’s fee',
    ],
  ])('of %j is shown at %s', (values, field, words) => {
    const problem = problemWith(values);
    expect(fieldAtFault(problem, typed(values).paidAs)).toBe(field);
    expect(explain(problem)).toContain(words);
  });

  test('names the later entry that would fail', () => {
    expect(
      explainKnockOn(problemWith({ type: 'Sell', quantity: '5', price: '1' })),
    ).toBe(
      'That would leave only 5 shares for the sale of 8 shares on 1 Mar 2024. Change or delete that first.',
    );
  });
});

describe('pence', () => {
  const doubt = (candidate, currency, lastPrice, ledger = []) =>
    findPence(candidate, { ledger, place: { currency }, lastPrice });

  test('are suspected above 20 times the last price, in pounds only', () => {
    expect(doubt(buy(JAN, 1, 200), 'GBP', 2)).toEqual({
      field: 'price',
      typed: 200,
    });
    expect(doubt(buy(JAN, 1, 40), 'GBP', 2)).toBeNull();
    expect(doubt(buy(JAN, 1, 200), 'USD', 2)).toBeNull();
  });

  test('are judged by the last trade when there is no quote', () => {
    expect(
      doubt(buy(MAR, 1, 200), 'GBP', undefined, [buy(JAN, 1, 2)]),
    ).not.toBeNull();
    expect(doubt(buy(MAR, 1, 200), 'GBP', undefined)).toBeNull();
  });

  test('are suspected in a dividend of over a quarter of the price', () => {
    expect(doubt(dividend(JAN, 53, { price: 5.3 }), 'GBP', 2).field).toBe(
      'perShare',
    );
    expect(doubt(dividend(JAN, 1, { price: 0.053 }), 'GBP', 2)).toBeNull();
    expect(doubt(dividend(JAN, 530), 'GBP', 2)).toBeNull();
  });
});

test('free shares show a profit without a percentage', () => {
  expect(moneyIn('USD', 'symbol').profit(1100, null)).toBe('+$1,100.00 (—)');
});
