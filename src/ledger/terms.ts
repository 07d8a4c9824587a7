import type { TransactionType } from '../contract/records';
import { Exact } from './exact';
import type { Reason, Side, Terms } from './types';

interface TradeRule {
  side: Side;
  /** Whether the trade adds to its book. */
  opens: boolean;
  /** 1 when shares come in for cash, −1 when they go out. */
  direction: 1 | -1;
}

export const TRADES: Partial<Record<TransactionType, TradeRule>> = {
  Buy: { side: 'long', opens: true, direction: 1 },
  Sell: { side: 'long', opens: false, direction: -1 },
  Short: { side: 'short', opens: true, direction: -1 },
  Cover: { side: 'short', opens: false, direction: 1 },
};

/** What an entry stores for the numbers that its type does not use. */
export const NO_TERMS: Omit<Terms, 'type'> = {
  quantity: 0,
  price: 0,
  fee: 0,
  ratioFrom: null,
  ratioTo: null,
  amount: null,
};

const isAtLeastZero = (value: number | null): value is number =>
  value !== null && Number.isFinite(value) && value >= 0;

const isAboveZero = (value: number | null): value is number =>
  isAtLeastZero(value) && value !== 0;

const isRatioPart = (value: number | null): boolean =>
  isAboveZero(value) && Number.isInteger(value);

/** Checks only the numbers that the entry's type uses. */
export function faultInTerms(terms: Terms): Reason | null {
  const { type, quantity, price, fee, amount, ratioFrom, ratioTo } = terms;
  if (type === 'Split') {
    return [ratioFrom, ratioTo].every(isRatioPart) ? null : 'INVALID_RATIO';
  }
  if (type === 'Dividend') {
    if (!isAboveZero(amount)) {
      return 'INVALID_AMOUNT';
    }
    return isAtLeastZero(fee) && fee < amount ? null : 'INVALID_FEE';
  }
  if (!isAboveZero(quantity)) {
    return 'INVALID_QUANTITY';
  }
  if (!isAtLeastZero(price)) {
    return 'INVALID_PRICE';
  }
  return isAtLeastZero(fee) ? null : 'INVALID_FEE';
}

export function afterSplit(shares: Exact, split: Terms): Exact {
  return shares.times(split.ratioTo ?? 1).div(split.ratioFrom ?? 1);
}

/** Quantity × price, free of binary noise: 3 × 0.1 is 0.3. */
export function grossAmount(quantity: number, price: number): number {
  return Exact.mul(quantity, price).toNumber();
}

/** The cash that an entry brings in after its fee. A payment is negative. */
export function cashFlow(terms: Terms): number {
  const trade = TRADES[terms.type];
  const gross = trade
    ? Exact.mul(terms.quantity, terms.price).times(-trade.direction)
    : new Exact(terms.amount ?? 0);
  return gross.minus(terms.fee).toNumber();
}
