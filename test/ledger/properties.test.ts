import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  buildHolding,
  findProblem,
  findRemovalProblem,
  summarizeHolding,
} from '../../src/ledger';
import { entry, TODAY } from './entries';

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
