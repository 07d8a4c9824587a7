import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {
  buildHolding,
  findProblem,
  findRemovalProblem,
} from '../../src/ledger';
import { buy, entry, sell, TODAY } from './entries';
import { summarizeHolding } from './summary';

const SETTINGS = { seed: 20240603, numRuns: 300 };

const scaled = (min, max, unit) => fc.integer({ min, max }).map(n => n / unit);
const price = scaled(0, 50_000, 100);
const fee = scaled(0, 999, 100);
const ratioPart = fc.integer({ min: 1, max: 7 });
const trade = (...types) =>
  fc.record({
    type: fc.constantFrom(...types),
    quantity: fc.oneof(scaled(1, 4, 1), scaled(1, 5e8, 1e8)),
    price,
    fee,
  });

// A few dates only, so that entries often share one.
const anyEntry = fc
  .tuple(
    fc.integer({ min: 1, max: 6 }),
    fc.oneof(
      trade('Buy', 'Short'),
      trade('Buy', 'Sell'),
      trade('Sell', 'Cover'),
      fc.record({ type: fc.constant('Dividend'), amount: price, fee }),
      fc.record({
        type: fc.constant('Split'),
        ratioTo: ratioPart,
        ratioFrom: ratioPart,
      }),
    ),
  )
  .map(([day, terms]) => entry(terms.type, `2024-01-0${day}`, terms));

/** A ledger as the app builds one: adds, edits and deletes, less those refused. */
const anyLedger = fc
  .array(
    fc.tuple(
      fc.constantFrom('add', 'add', 'add', 'add', 'edit', 'delete'),
      anyEntry,
      fc.nat(),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map(changes =>
    changes.reduce((saved, [action, fresh, pick]) => {
      const target = action === 'add' ? null : saved[pick % saved.length];
      const others = saved.filter(each => each !== target);
      if (target && action === 'delete') {
        return findRemovalProblem(saved, target.id) ? saved : others;
      }
      const candidate = target
        ? { ...fresh, id: target.id, createdAt: target.createdAt }
        : fresh;
      return findProblem(saved, candidate, TODAY)
        ? saved
        : [...others, candidate];
    }, []),
  );

const CASH_DIRECTION = { Buy: -1, Cover: -1, Sell: 1, Short: 1 };

const netCash = entries =>
  sumBy(
    entries,
    each =>
      (CASH_DIRECTION[each.type] ?? 0) * each.quantity * each.price +
      (each.amount ?? 0) -
      each.fee,
  );

function expectBalanced(entries, counted, lastPrice) {
  const { long, short, realized, dividends, value } = summarizeHolding(
    entries,
    lastPrice,
  );
  const unrealized = (long?.unrealized ?? 0) + (short?.unrealized ?? 0);
  expect(realized + unrealized + dividends).toBeCloseTo(
    value + netCash(counted),
    5,
  );
}

test('realized + unrealized + dividends equals value + net cash flow', () => {
  fc.assert(
    fc.property(anyLedger, price, (saved, lastPrice) => {
      expect(buildHolding(saved).problems).toEqual([]);
      expectBalanced(saved, saved, lastPrice);
    }),
    SETTINGS,
  );
});

const anyMerge = fc.array(anyEntry, { maxLength: 30, size: 'max' });

test('any merge balances over the entries that it does not skip', () => {
  fc.assert(
    fc.property(anyMerge, price, (merged, lastPrice) => {
      const { problems, shares } = buildHolding(merged);
      const counted = merged.filter(
        each => !problems.some(problem => problem.entry === each),
      );
      expectBalanced(merged, counted, lastPrice);
      expect(shares.long.gte(0) && shares.short.gte(0)).toBe(true);
    }),
    SETTINGS,
  );
});

test('the order in which entries arrive changes nothing', () => {
  fc.assert(
    fc.property(anyMerge, merged => {
      expect(summarizeHolding([...merged].reverse(), 7)).toEqual(
        summarizeHolding(merged, 7),
      );
    }),
    SETTINGS,
  );
});

test('a ledger that is replayed from each change equals one replayed whole', () => {
  const oddEntry = fc
    .tuple(anyEntry, fc.constantFrom({ currency: 'EUR' }, { fee: -1 }))
    .map(([usual, oddity]) => ({ ...usual, ...oddity }));
  const change = fc.record({
    back: fc.oneof(fc.nat(2), fc.nat(100)),
    removed: fc.nat(2),
    added: fc.array(fc.oneof(anyEntry, anyEntry, oddEntry), { maxLength: 2 }),
    isSaved: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.array(anyEntry), fc.array(anyEntry, { minLength: 60 })),
      fc.array(change, { maxLength: 8 }),
      (first, changes) => {
        let saved = first;
        for (const { back, removed, added, isSaved } of changes) {
          const at = Math.max(0, saved.length - back);
          const changed = saved.toSpliced(at, removed, ...added);
          const unseen = changed.map(each => ({ ...each }));
          expect(JSON.stringify(buildHolding(changed))).toBe(
            JSON.stringify(buildHolding(unseen)),
          );
          saved = isSaved ? changed : saved;
        }
      },
    ),
    SETTINGS,
  );
});

test('a new last entry is checked and booked without pricing the early ones again', () => {
  const saved = times(100, () => buy('2024-01-02', 1, 10));
  buildHolding(saved);
  const readPrice = jest.fn(() => 10);
  Object.defineProperty(saved[50], 'price', { get: readPrice });

  const sale = sell(TODAY, 100, 11);
  expect(findProblem(saved, sale, TODAY)).toBeNull();
  expect(buildHolding([...saved, { ...sale }]).realized.toNumber()).toBe(100);
  expect(readPrice).not.toHaveBeenCalled();
});
