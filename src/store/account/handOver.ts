import type { Shelf } from '../records/reducers';
import { markedUnsent, timeOf } from '../records/stamps';
import {
  allRecords,
  findRecord,
  putRecords,
  type StoredRecord,
  type Tables,
} from '../records/table';
import type { Owner } from './accountSlice';

interface Holdings {
  records: Tables;
  shelf: Shelf;
}

/** What the user can see: nothing deleted, and nothing in a deleted list or portfolio. */
export function visibleRecords(tables: Tables): StoredRecord[] {
  const live = allRecords(tables).filter(record => !record.deletedAt);
  const liveIds = new Set<unknown>(live.map(record => record.id));
  return live.filter(({ data }) => {
    const parentId = data.listId ?? data.portfolioId;
    return parentId === undefined || liveIds.has(parentId);
  });
}

/**
 * The phone's records once `next` has signed in, all marked to be sent.
 *
 * Their own, and those with no owner, join `next`. Another person's go on the shelf, and with
 * `bringAlong` a copy joins too. People are told apart by address, since an account that was
 * deleted and made again has a new id, and the old id can never return for its records.
 */
export function handOver(
  { records, shelf }: Holdings,
  previous: Owner | null,
  next: Owner,
  bringAlong: boolean,
): Holdings {
  const { [next.email]: returning = {}, ...others } = shelf;
  const isAnothers = previous !== null && previous.email !== next.email;
  const copied = bringAlong ? visibleRecords(records) : [];
  const joining = (isAnothers ? copied : allRecords(records)).filter(
    record => timeOf(record) > timeOf(findRecord(returning, record)),
  );
  return {
    records: putRecords(
      returning,
      [...allRecords(returning), ...joining].map(markedUnsent),
    ),
    shelf: isAnothers ? { ...others, [previous.email]: records } : others,
  };
}
