import { ZERO, type Exact } from './exact';
import { replay, type Replay } from './replay';
import { TRADES } from './terms';
import type { Entry, Side } from './types';

/** Everything about one symbol that does not depend on its price. */
export interface Holding extends Replay {
  /** What the open shares cost (long) or brought in (short). */
  basis: Record<Side, Exact>;
  /** From trading only. */
  realized: Exact;
  dividends: Exact;
}

export interface Held {
  symbol: string;
  holding: Holding;
}

/**
 * Each book keeps one moving average. A purchase's fee is part of its cost;
 * any other trade's fee comes off realized profit at once.
 */
export function buildHolding(entries: readonly Entry[]): Holding {
  const replayed = replay(entries);
  const basis = { long: ZERO, short: ZERO };
  let realized = ZERO;
  let dividends = ZERO;

  for (const { entry, traded, before, after } of replayed.steps) {
    if (entry.type === 'Dividend') {
      dividends = dividends.plus(entry.amount ?? 0).minus(entry.fee);
    }
    const trade = TRADES[entry.type];
    if (!trade) {
      continue;
    }

    const { side, opens } = trade;
    const gross = traded.times(entry.price);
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
  }
  return { ...replayed, basis, realized, dividends };
}

/** The profit on shares that were opened for `basis` and are now worth `worth`. */
export function gain(side: Side, basis: Exact, worth: Exact): Exact {
  return side === 'long' ? worth.minus(basis) : basis.minus(worth);
}

export function realizedIncome({ realized, dividends }: Holding): number {
  return realized.plus(dividends).toNumber();
}
