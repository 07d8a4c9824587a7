import groupBy from 'lodash/groupBy';
import { Exact, ZERO } from './exact';
import { byDateAndEntry } from './order';
import { afterSplit, faultInTerms, TRADES } from './terms';
import type { Entry, Problem, Reason, Side } from './types';

/**
 * Quantities are typed with eight decimals, but a split can leave more. A sale
 * nearer than this to the open quantity closes it exactly.
 */
const SMALLEST_QUANTITY = 1e-8;

export type Shares = Record<Side, Exact>;

/** An entry that took effect. */
export interface Step {
  entry: Entry;
  /** The shares that changed hands. */
  traded: Exact;
  before: Shares;
  after: Shares;
}

export interface Replay {
  steps: Step[];
  /** The entries that could not take effect and were left out. */
  problems: Problem[];
  shares: Shares;
  /** The first entry's, and so that of every step. */
  currency: string;
}

/** Parts the entries, in order, from those that fail whatever is held. */
function screen(
  ordered: readonly Entry[],
  currency: string,
): [sound: Entry[], problems: Problem[]] {
  const firstBuy = ordered.find(
    entry => entry.type === 'Buy' && !faultInTerms(entry),
  );
  const sound: Entry[] = [];
  const problems: Problem[] = [];
  let lastSplit: Entry | undefined;

  function conflict(entry: Entry): Reason | null {
    if (entry.currency !== currency) {
      return 'MIXED_CURRENCY';
    }
    if (entry.type === 'Split' && entry.date === lastSplit?.date) {
      return 'DUPLICATE_SPLIT';
    }
    const bought = firstBuy && firstBuy.date <= entry.date;
    return entry.type === 'Dividend' && !bought
      ? 'DIVIDEND_WITHOUT_LONG'
      : null;
  }

  for (const entry of ordered) {
    const reason = faultInTerms(entry) ?? conflict(entry);
    if (reason) {
      problems.push({ reason, entry });
    } else {
      sound.push(entry);
      lastSplit = entry.type === 'Split' ? entry : lastSplit;
    }
  }
  return [sound, problems];
}

/**
 * A split takes effect before the market opens, so that day's trades are in new
 * shares. With nothing held it keeps its place, and so applies to a first
 * purchase entered before it under the same date.
 */
function inRunningOrder(day: Entry[], held: Shares): Entry[] {
  const split = day.find(entry => entry.type === 'Split');
  return !split || (held.long.isZero() && held.short.isZero())
    ? day
    : [split, ...day.filter(entry => entry !== split)];
}

function apply(entry: Entry, before: Shares): Step | Problem {
  const trade = TRADES[entry.type];
  if (!trade) {
    const after =
      entry.type === 'Split'
        ? {
            long: afterSplit(before.long, entry),
            short: afterSplit(before.short, entry),
          }
        : before;
    return { entry, traded: ZERO, before, after };
  }

  const open = before[trade.side];
  const quantity = new Exact(entry.quantity);
  const step = (traded: Exact, left: Exact): Step => ({
    entry,
    traded,
    before,
    after: { ...before, [trade.side]: left },
  });
  if (trade.opens) {
    return step(quantity, open.plus(quantity));
  }

  const left = open.minus(quantity);
  if (!open.isZero() && Math.abs(left.toNumber()) < SMALLEST_QUANTITY) {
    return step(open, ZERO);
  }
  if (left.isNegative()) {
    const reason = trade.side === 'long' ? 'OVERSELL' : 'OVERCOVER';
    return { reason, entry, available: open.toNumber() };
  }
  return step(quantity, left);
}

/**
 * Counts one symbol's shares through its entries. A failing entry is skipped
 * and reported: two devices can each make a change that is valid on its own.
 */
export function replay(entries: readonly Entry[]): Replay {
  const ordered = [...entries].sort(byDateAndEntry);
  const currency = ordered[0]?.currency;
  const [sound, problems] = screen(ordered, currency);
  const steps: Step[] = [];
  let shares: Shares = { long: ZERO, short: ZERO };

  for (const day of Object.values(groupBy(sound, entry => entry.date))) {
    for (const entry of inRunningOrder(day, shares)) {
      const outcome = apply(entry, shares);
      if ('reason' in outcome) {
        problems.push(outcome);
      } else {
        steps.push(outcome);
        shares = outcome.after;
      }
    }
  }
  return { steps, problems, shares, currency };
}
