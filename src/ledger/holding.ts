import findLastIndex from 'lodash/findLastIndex';
import { ZERO, type Exact } from './exact';
import type { Replay, Step } from './replay';
import { replayChanges } from './resume';
import { TRADES } from './terms';
import type { Entry, Side } from './types';

interface Money {
  /** What the open shares cost (long) or brought in (short). */
  basis: Record<Side, Exact>;
  /** From trading only. */
  realized: Exact;
  dividends: Exact;
}

/** Everything about one symbol that does not depend on its price. */
export interface Holding extends Replay, Money {}

export interface Held {
  symbol: string;
  holding: Holding;
}

const NO_MONEY: Money = {
  basis: { long: ZERO, short: ZERO },
  realized: ZERO,
  dividends: ZERO,
};

const STEPS_PER_SUBTOTAL = 32;

/** The money up to and including a step. Two replays that share a step share all before it. */
const subtotals = new WeakMap<Step, Money>();

/**
 * Each book keeps one moving average. A purchase's fee is part of its cost;
 * any other trade's fee comes off realized profit at once.
 */
function moneyAfter(money: Money, step: Step): Money {
  const { entry, traded, before, after } = step;
  const trade = TRADES[entry.type];
  if (!trade) {
    return entry.type === 'Dividend'
      ? {
          ...money,
          dividends: money.dividends.plus(entry.amount ?? 0).minus(entry.fee),
        }
      : money;
  }

  const { side, opens } = trade;
  const gross = traded.times(entry.price);
  const basis = { ...money.basis };
  let { realized } = money;
  if (opens && side === 'long') {
    basis.long = basis.long.plus(gross).plus(entry.fee);
  } else if (opens) {
    basis.short = basis.short.plus(gross);
    realized = realized.minus(entry.fee);
  } else {
    // Working out what stays, not what goes, leaves exactly 0 in an emptied book.
    const kept = basis[side].times(after[side]).div(before[side]);
    const released = basis[side].minus(kept);
    basis[side] = kept;
    realized = realized.plus(gain(side, released, gross)).minus(entry.fee);
  }
  return { basis, realized, dividends: money.dividends };
}

export function buildHolding(entries: readonly Entry[]): Holding {
  const replayed = replayChanges(entries);
  const { steps } = replayed;
  const known = findLastIndex(steps, step => subtotals.has(step));
  let money = subtotals.get(steps[known]) ?? NO_MONEY;
  for (let at = known + 1; at < steps.length; at++) {
    money = moneyAfter(money, steps[at]);
    if (at % STEPS_PER_SUBTOTAL === 0) {
      subtotals.set(steps[at], money);
    }
  }
  return { ...replayed, ...money };
}

/** The profit on shares that were opened for `basis` and are now worth `worth`. */
export function gain(side: Side, basis: Exact, worth: Exact): Exact {
  return side === 'long' ? worth.minus(basis) : basis.minus(worth);
}

export function realizedIncome({ realized, dividends }: Holding): number {
  return realized.plus(dividends).toNumber();
}
