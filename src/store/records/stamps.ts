import type { AppThunk } from '../types';
import { recordsOf, type StoredRecord, type Tables } from './table';

/** The phone's time, corrected by the server's as of the last sync. */
export const correctedNow =
  (): AppThunk<number> =>
  (_dispatch, getState, { services }) =>
    services.clock.now() + getState().account.clockOffsetMs;

/** A record that does not exist is older than any that does. */
export function timeOf(record: { updatedAt: string } | undefined): number {
  return record ? Date.parse(record.updatedAt) : -Infinity;
}

export function newestTransactionTime(
  tables: Tables,
  portfolioId: string,
): number {
  return recordsOf(tables, 'transaction')
    .filter(row => row.data.portfolioId === portfolioId && !row.deletedAt)
    .reduce((newest, row) => Math.max(newest, timeOf(row)), -Infinity);
}

/**
 * The earliest stamp that a write may carry, whatever the clock says. It must outrank the
 * version that it replaces, and a portfolio's deletion must not look older than the
 * transactions that it covers, which would bring the portfolio back.
 */
export function earliestTime(
  tables: Tables,
  write: { kind: string; id: string; deleted: boolean },
  replaced: { updatedAt: string } | undefined,
): number {
  const covered =
    write.kind === 'portfolio' && write.deleted
      ? newestTransactionTime(tables, write.id)
      : -Infinity;
  return Math.max(timeOf(replaced) + 1, covered);
}

/** The record as it travels, without what only this phone knows of it. */
export function unmarked(record: StoredRecord): StoredRecord {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  const { unsent, refusal, ...shared } = record;
  return shared;
}

export function markedUnsent(record: StoredRecord): StoredRecord {
  return { ...unmarked(record), unsent: true };
}

type Unstamped = Omit<StoredRecord, 'updatedAt' | 'deletedAt'>;

/** A new version of the record, written at `time` and waiting to be sent. */
export function stamped(
  record: Unstamped,
  time: number,
  deleted: boolean,
): StoredRecord {
  const updatedAt = new Date(time).toISOString();
  const deletedAt = deleted ? updatedAt : null;
  return markedUnsent({ ...record, updatedAt, deletedAt });
}

/**
 * A version that the app made by itself. It outranks only the one that it came from,
 * so it gives way to whatever the user has done on a phone that has not been heard yet.
 */
export function stampedAfter(
  record: Unstamped,
  origin: StoredRecord | undefined,
): StoredRecord {
  return stamped(record, origin ? timeOf(origin) + 1 : 0, false);
}
