import type { CalendarDate } from '../contract/calendar';
import { ONE, ZERO, type Exact } from './exact';
import { gain, type Holding } from './holding';
import { afterSplit, TRADES } from './terms';
import { SIDES, type Side } from './types';

/** A symbol's latest price, in its holding's currency. */
export interface Mark {
  lastPrice: number;
  /** Since the previous close. */
  change: number;
  tradingDate: CalendarDate;
}

/** An open book. What needs a price is null without one. */
export interface BookFigures {
  side: Side;
  quantity: number;
  averagePrice: number;
  /** Negative for a short, which is a liability. */
  value: number | null;
  unrealized: number | null;
  /** Also null for shares that cost nothing. */
  unrealizedPct: number | null;
}

/** Long less short. */
export function net({ long, short }: Record<Side, Exact>): Exact {
  return long.minus(short);
}

export function isClosed({ shares }: Holding): boolean {
  return shares.long.isZero() && shares.short.isZero();
}

export function valueOf(
  holding: Holding,
  lastPrice: number | null = null,
): Exact | null {
  if (isClosed(holding)) {
    return ZERO;
  }
  return lastPrice === null ? null : net(holding.shares).times(lastPrice);
}

/** Null when that book is empty. */
function valueBook(
  holding: Holding,
  side: Side,
  lastPrice: number | null = null,
): BookFigures | null {
  const quantity = holding.shares[side];
  if (quantity.isZero()) {
    return null;
  }
  const basis = holding.basis[side];
  const worth = lastPrice === null ? null : quantity.times(lastPrice);
  const profit = worth && gain(side, basis, worth);
  return {
    side,
    quantity: quantity.toNumber(),
    averagePrice: basis.div(quantity).toNumber(),
    value: worth && (side === 'long' ? worth : worth.negated()).toNumber(),
    unrealized: profit && profit.toNumber(),
    unrealizedPct:
      profit && !basis.isZero()
        ? profit.times(100).div(basis).toNumber()
        : null,
  };
}

export function openBooks(holding: Holding, lastPrice?: number): BookFigures[] {
  return SIDES.flatMap(side => valueBook(holding, side, lastPrice) ?? []);
}

/**
 * Shares carried into the trading date move from the previous close; shares
 * traded since then move from their own price. Only those last steps are read.
 */
export function dayChange({ steps, shares }: Holding, mark: Mark): Exact {
  let carried = net(shares);
  let fromTrades = ZERO;
  let laterSplits = ONE;

  for (let at = steps.length - 1; at >= 0; at--) {
    const { entry, traded } = steps[at];
    if (entry.date < mark.tradingDate) {
      break;
    }
    const trade = TRADES[entry.type];
    if (trade) {
      const signed = traded.times(trade.direction);
      const inPresentShares = signed.times(laterSplits);
      carried = carried.minus(inPresentShares);
      fromTrades = fromTrades
        .plus(inPresentShares.times(mark.lastPrice))
        .minus(signed.times(entry.price));
    } else if (entry.type === 'Split') {
      laterSplits = afterSplit(laterSplits, entry);
    }
  }
  return carried.times(mark.change).plus(fromTrades);
}
