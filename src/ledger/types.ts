import type { RecordData } from '../contract/records';

/** What the ledger reads of a transaction. One that is not saved yet has no id. */
export type Entry = Omit<
  RecordData<'transaction'>,
  'portfolioId' | 'symbol' | 'note'
> & { id?: string };

/** Where an entry stands in its ledger. */
export type Place = Pick<Entry, 'id' | 'date' | 'createdAt' | 'currency'>;

/** An entry's type and numbers. */
export type Terms = Omit<Entry, keyof Place>;

export const SIDES = ['long', 'short'] as const;
export type Side = (typeof SIDES)[number];

/** Why an entry cannot stand, in the order of checking. */
export type Reason =
  | 'INVALID_DATE'
  | 'FUTURE_DATE'
  | 'INVALID_QUANTITY'
  | 'INVALID_PRICE'
  | 'INVALID_RATIO'
  | 'INVALID_AMOUNT'
  | 'INVALID_FEE'
  | 'MIXED_CURRENCY'
  | 'DUPLICATE_SPLIT'
  | 'DIVIDEND_WITHOUT_LONG'
  | 'OVERSELL'
  | 'OVERCOVER';

export interface Problem {
  reason: Reason;
  /** The entry that fails, which need not be the one that was changed. */
  entry: Entry;
  /** The shares that a failed Sell or Cover found open. */
  available?: number;
}
