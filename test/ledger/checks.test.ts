import {
  buildHolding,
  findProblem,
  findRemovalProblem,
  nextEntryStamp,
  sharesAround,
  sharesAt,
} from '../../src/ledger';
import { buy, cover, dividend, sell, short, split, TODAY } from './entries';
import { summarizeHolding } from './summary';

const JAN = '2024-01-02';
const FEB = '2024-02-01';
const MAR = '2024-03-01';

const reasonFor = (saved, candidate) =>
  findProblem(saved, candidate, TODAY)?.reason ?? null;

describe('an entry on its own', () => {
  test.each([
    ['INVALID_DATE', buy('2023-02-29', 0, -1)],
    ['INVALID_DATE', buy('3 Jan 2024', 1, 1)],
    ['FUTURE_DATE', buy('2024-06-04', 0, -1)],
    ['INVALID_QUANTITY', buy(FEB, -1, -1)],
    ['INVALID_QUANTITY', buy(FEB, NaN, 1)],
    ['INVALID_QUANTITY', sell(FEB, Infinity, 1)],
    ['INVALID_PRICE', buy(FEB, 1, NaN, { fee: -1 })],
    ['INVALID_FEE', buy(FEB, 1, 1, { fee: -1 })],
    ['INVALID_RATIO', split(FEB, 2, 0)],
    ['INVALID_RATIO', split(FEB, null, 1)],
    ['INVALID_AMOUNT', dividend(FEB, null)],
    ['INVALID_FEE', dividend(FEB, 5, { fee: 5 })],
    [null, buy(TODAY, 1, 0)],
    [null, sell(FEB, 1, 1, { fee: 9 })],
    [null, { ...split(FEB, 2, 1), quantity: -1, fee: -1 }],
  ])('%s: %j', (reason, candidate) => {
    expect(reasonFor([buy(JAN, 10, 100)], candidate)).toBe(reason);
  });

  test('a date ahead of this phone, from another time zone, still counts', () => {
    const saved = [buy('2024-06-04', 10, 100)];
    expect(summarizeHolding(saved, 100).value).toBe(1000);
    expect(reasonFor(saved, buy(TODAY, 1, 100))).toBeNull();
  });
});

describe('changing a ledger', () => {
  test('a purchase cannot be deleted from under a sale', () => {
    const saved = [buy(JAN, 10, 100), buy(JAN, 3, 100), sell(FEB, 8, 120)];
    expect(findRemovalProblem(saved, saved[0].id)).toEqual({
      reason: 'OVERSELL',
      entry: saved[2],
      available: 3,
    });
    expect(findRemovalProblem(saved, saved[1].id)).toBeNull();
  });

  test.each([
    ['made smaller', { quantity: 7 }],
    ['moved past it', { date: MAR }],
    ['turned into a short', { type: 'Short' }],
  ])('a purchase under a sale cannot be %s', (_, change) => {
    const saved = [buy(JAN, 10, 100), sell(FEB, 8, 120)];
    expect(findProblem(saved, { ...saved[0], ...change }, TODAY)).toMatchObject(
      {
        reason: 'OVERSELL',
        entry: saved[1],
      },
    );
  });

  test('a split cannot be deleted from under a cover', () => {
    const saved = [short(JAN, 5, 50), split(FEB, 2, 1), cover(MAR, 10, 20)];
    expect(findRemovalProblem(saved, saved[1].id).reason).toBe('OVERCOVER');
  });

  test('a valid sale is accepted when reopened for editing', () => {
    const saved = [buy(JAN, 10, 100), sell(JAN, 10, 120), buy(JAN, 5, 90)];
    expect(reasonFor(saved, saved[1])).toBeNull();
    expect(reasonFor(saved, { ...saved[1], price: 125 })).toBeNull();
    expect(reasonFor(saved, { ...saved[1], quantity: 11 })).toBe('OVERSELL');
  });

  test('a date takes one split, which can itself be edited', () => {
    const saved = [buy(JAN, 10, 100), split(FEB, 2, 1), split(MAR, 2, 1)];
    expect(reasonFor(saved, split(FEB, 3, 1))).toBe('DUPLICATE_SPLIT');
    expect(reasonFor(saved, { ...saved[1], ratioTo: 3 })).toBeNull();
    expect(reasonFor(saved, { ...saved[1], date: MAR })).toBe(
      'DUPLICATE_SPLIT',
    );
  });

  test('a dividend needs a purchase on or before its date', () => {
    const early = dividend(FEB, 5);
    const saved = [buy(FEB, 10, 100)];
    expect(reasonFor(saved, early)).toBeNull();
    expect(reasonFor(saved, dividend(JAN, 5))).toBe('DIVIDEND_WITHOUT_LONG');
  });

  test('a stranded dividend is named ahead of a stranded sale', () => {
    const saved = [buy(JAN, 10, 100), sell(FEB, 8, 120), dividend(MAR, 5)];
    expect(findRemovalProblem(saved, saved[0].id).entry).toBe(saved[2]);
  });

  test('an entry in another currency is refused', () => {
    const euros = buy(FEB, 1, 100, { currency: 'EUR' });
    expect(reasonFor([buy(JAN, 1, 100)], euros)).toBe('MIXED_CURRENCY');
  });
});

describe('order', () => {
  test('a new entry comes last even when the clock was set back', () => {
    const saved = [buy(JAN, 1, 1, { createdAt: '2030-01-01T00:00:00.000Z' })];
    expect(nextEntryStamp(saved, Date.parse(TODAY))).toBe(
      '2030-01-01T00:00:00.001Z',
    );
  });

  test('stamps compare as instants, whatever their offset', () => {
    const saved = [
      sell(JAN, 5, 2, { createdAt: '2024-01-02T09:00:00Z' }),
      buy(JAN, 5, 1, { createdAt: '2024-01-02T18:00:00+10:00' }),
    ];
    expect(summarizeHolding(saved, 1).realized).toBe(5);
  });

  test('equal stamps go by id', () => {
    const createdAt = '2024-01-02T09:00:00Z';
    const saved = [
      sell(JAN, 5, 2, { createdAt, id: 'b' }),
      buy(JAN, 5, 1, { createdAt, id: 'a' }),
    ];
    expect(summarizeHolding(saved, 1).realized).toBe(5);
  });

  test('a split that meets no shares does nothing', () => {
    const saved = [split(JAN, 2, 1), buy(JAN, 10, 100)];
    expect(summarizeHolding(saved, 1).long.quantity).toBe(10);
  });

  test('an open short is enough to put a split first on its day', () => {
    const saved = [short(JAN, 4, 100), buy(FEB, 10, 50), split(FEB, 2, 1)];
    expect(summarizeHolding(saved, 50)).toMatchObject({
      long: { quantity: 10, averagePrice: 50 },
      short: { quantity: 8, averagePrice: 50 },
    });
  });
});

describe('closing a book', () => {
  test.each([
    [10, 3.33333333],
    [20, 6.66666667],
  ])('selling a third of %d as %d leaves no speck', (bought, sold) => {
    const { shares, basis, problems } = buildHolding([
      buy(JAN, bought, 0.1, { fee: 0.07 }),
      split(FEB, 1, 3),
      sell(MAR, sold, 1),
    ]);
    expect(problems).toEqual([]);
    expect([shares.long.toNumber(), basis.long.toNumber()]).toEqual([0, 0]);
  });

  test('the eighth decimal is a real quantity', () => {
    const saved = [buy(JAN, 1, 100)];
    expect(reasonFor(saved, sell(FEB, 1.00000001, 1))).toBe('OVERSELL');
    expect(
      summarizeHolding([...saved, sell(FEB, 0.99999999, 1)], 1).long.quantity,
    ).toBe(1e-8);
  });

  test('an empty book has nothing to sell, however little', () => {
    expect(reasonFor([], sell(FEB, 1e-9, 1))).toBe('OVERSELL');
  });
});

describe('entries merged from two devices', () => {
  const thrice = [
    buy(JAN, 10, 100),
    sell(FEB, 10, 120),
    sell(FEB, 10, 130),
    sell(FEB, 10, 140),
  ];

  test('the same shares are sold once', () => {
    const { realized, problems } = buildHolding(thrice);
    expect(realized.toNumber()).toBe(200);
    expect(problems.map(problem => problem.entry)).toEqual(thrice.slice(2));
  });

  test('the same split applies once', () => {
    const saved = [buy(JAN, 10, 100), split(FEB, 2, 1), split(FEB, 2, 1)];
    const { shares, problems } = buildHolding(saved);
    expect(shares.long.toNumber()).toBe(20);
    expect(problems).toEqual([{ reason: 'DUPLICATE_SPLIT', entry: saved[2] }]);
  });

  test('a skipped entry blocks neither other work nor its own repair', () => {
    expect(reasonFor(thrice, buy(MAR, 1, 100))).toBeNull();
    expect(findRemovalProblem(thrice, thrice[1].id)).toBeNull();
    expect(findRemovalProblem(thrice, thrice[3].id)).toBeNull();
    expect(reasonFor(thrice, { ...thrice[3], quantity: 9 })).toBe('OVERSELL');
  });

  test('impossible numbers are skipped, never divided by', () => {
    const saved = [buy(JAN, 10, 100), split(FEB, 2, 0), buy(MAR, -5, 1)];
    expect(summarizeHolding(saved, 110).value).toBe(1100);
    expect(buildHolding(saved).problems).toHaveLength(2);
  });
});

describe('previews', () => {
  const saved = [buy(JAN, 10, 100), buy(FEB, 5, 50), sell(MAR, 12, 60)];

  test('a split shows the shares that it meets', () => {
    expect(sharesAround(saved, split(FEB, 2, 1))).toEqual({
      before: { long: 10, short: 0 },
      after: { long: 20, short: 0 },
    });
  });

  test('an edited sale does not count against itself', () => {
    expect(sharesAt(saved, saved[2]).long).toBe(15);
    expect(sharesAt(saved, sell(MAR, 1, 1)).long).toBe(3);
  });
});
