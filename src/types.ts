import type { Compression } from './contract/calendar';
import type { RecordData, RecordKind } from './contract/records';

/** Bars as columns, oldest first. Prices are above 0, and a missing volume is NaN. */
export interface PriceColumns {
  open: Float64Array;
  high: Float64Array;
  low: Float64Array;
  close: Float64Array;
  volume: Float64Array;
}

/**
 * One unbroken run of a symbol's history, with at least one bar.
 *
 * The UI thread caches its copy of a typed array by identity, so a column is
 * never changed in place and is never a view into a larger buffer.
 */
export interface PriceSeries extends PriceColumns {
  compression: Compression;
  /** Each bar's date as a `DayNumber`. */
  day: Float64Array;
}

/** What lies before the oldest loaded bar. */
export type HistoryEdge = 'more' | 'loading' | 'start' | 'offline' | 'failed';

/** A user record that is not deleted, as screens read it. */
export type Live<K extends RecordKind> = RecordData<K> & {
  id: string;
  updatedAt: string;
};

export type WatchList = Live<'list'>;
export type WatchItem = Live<'item'>;
export type Portfolio = Live<'portfolio'>;
export type Transaction = Live<'transaction'>;
export type Drawing = Live<'drawing'>;
export type PriceAlert = Live<'alert'>;

export type CurrencyDisplay = NonNullable<
  RecordData<'settings'>['currencyDisplay']
>;
export type Unsubscribe = () => void;
