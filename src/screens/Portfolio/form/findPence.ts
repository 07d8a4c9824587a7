import findLast from 'lodash/findLast';
import { TRADES } from '../../../ledger';
import { holdingOf } from '../../../store/portfolio';
import { mayBePence } from '../../../utils/pence';
import type { ReadEntry } from './entryValues';
import type { EntryContext } from './useEntryContext';

/** A usual dividend, as a share of the price. */
const USUAL_PAYMENT = 0.0125;

export interface PenceDoubt {
  field: 'price' | 'perShare';
  typed: number;
}

/** A figure a share that is so far above the going one that pence were probably meant. */
export function findPence(
  { type, price }: ReadEntry,
  { ledger, place, lastPrice }: EntryContext,
): PenceDoubt | null {
  const lastTrade = findLast(
    holdingOf(ledger).steps,
    ({ entry }) => entry.type in TRADES && entry.price > 0,
  );
  const going = lastPrice ?? lastTrade?.entry.price ?? 0;
  const [field, usual] =
    type === 'Dividend'
      ? (['perShare', going * USUAL_PAYMENT] as const)
      : (['price', going] as const);
  return mayBePence(price, place.currency, usual)
    ? { field, typed: price }
    : null;
}
