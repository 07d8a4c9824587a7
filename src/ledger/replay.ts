import dropRightWhile from 'lodash/dropRightWhile';
import groupBy from 'lodash/groupBy';
import type { CalendarDate } from '../contract/calendar';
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
  /** The entries that could not take effect and were left out, by date. */
  problems: Problem[];
  shares: Shares;
  /** The first entry's, and so that of every step. */
  currency: string;
  /** A dividend needs one, dated on or before it. */
  firstBuy?: Entry;
}

const EMPTY: Replay = {
  steps: [],
  problems: [],
  shares: { long: ZERO, short: ZERO },
  currency: '',
};

/** Parts one day's entries, in order, from those that fail whatever is held. */
function screen(
  day: readonly Entry[],
  { currency, firstBuy }: Replay,
): [sound: Entry[], problems: Problem[]] {
  const sound: Entry[] = [];
  const problems: Problem[] = [];
  let hasSplit = false;

  function conflict(entry: Entry): Reason | null {
    if (entry.currency !== currency) {
      return 'MIXED_CURRENCY';
    }
    if (entry.type === 'Split' && hasSplit) {
      return 'DUPLICATE_SPLIT';
    }
    return entry.type === 'Dividend' && !firstBuy
      ? 'DIVIDEND_WITHOUT_LONG'
      : null;
  }

  for (const entry of day) {
    const reason = faultInTerms(entry) ?? conflict(entry);
    if (reason) {
      problems.push({ reason, entry });
    } else {
      sound.push(entry);
      hasSplit ||= entry.type === 'Split';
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

const isBuy = (entry: Entry): boolean =>
  entry.type === 'Buy' && !faultInTerms(entry);

/** The replay as it stood when this date began. */
export function rewind(replayed: Replay, date: CalendarDate): Replay {
  const isLater = ({ entry }: Step | Problem) => entry.date >= date;
  const steps = dropRightWhile(replayed.steps, isLater);
  const { currency, firstBuy } = replayed;
  return {
    steps,
    problems: dropRightWhile(replayed.problems, isLater),
    shares: steps[steps.length - 1]?.after ?? EMPTY.shares,
    currency,
    firstBuy: firstBuy && firstBuy.date < date ? firstBuy : undefined,
  };
}

/**
 * Counts one symbol's shares through its entries, which must all be dated after
 * those of `earlier`. A failing entry is skipped and reported: two devices can
 * each make a change that is valid on its own.
 */
export function replay(entries: readonly Entry[], earlier = EMPTY): Replay {
  const ordered = [...entries].sort(byDateAndEntry);
  const steps = earlier.steps.slice();
  const problems = earlier.problems.slice();
  const hasBegun = steps.length + problems.length > 0;
  const currency = hasBegun ? earlier.currency : ordered[0]?.currency;
  const replayed = { ...earlier, steps, problems, currency };

  for (const day of Object.values(groupBy(ordered, entry => entry.date))) {
    replayed.firstBuy ??= day.find(isBuy);
    const [sound, unsound] = screen(day, replayed);
    problems.push(...unsound);
    for (const entry of inRunningOrder(sound, replayed.shares)) {
      const outcome = apply(entry, replayed.shares);
      if ('reason' in outcome) {
        problems.push(outcome);
      } else {
        steps.push(outcome);
        replayed.shares = outcome.after;
      }
    }
  }
  return replayed;
}
