import type { Quote } from '../../contract/market';
import type { PriceAlert } from '../../types';

export type AlertCondition = PriceAlert['condition'];
export type AlertRule = Pick<PriceAlert, 'symbol' | 'condition' | 'value'>;

/** Conditions are levels, not crossings: one that already holds is met. */
export function isMet(
  { condition, value }: Omit<AlertRule, 'symbol'>,
  { lastPrice, changePct }: Pick<Quote, 'lastPrice' | 'changePct'>,
): boolean {
  switch (condition) {
    case 'above':
      return lastPrice > value;
    case 'below':
      return lastPrice < value;
    case 'pctChange':
      return Math.abs(changePct) > value;
  }
}

export function acceptsValue(
  condition: AlertCondition,
  value: number,
): boolean {
  return Number.isFinite(value) && (condition === 'above' || value > 0);
}
