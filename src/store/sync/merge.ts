import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import { MAX_STAMP_LEAD_MS, type SyncReply } from '../../contract/account';
import {
  earliestTime,
  newestTransactionTime,
  stamped,
  stampedAfter,
  timeOf,
  unmarked,
} from '../records/stamps';
import {
  findRecord,
  recordsOf,
  type StoredRecord,
  type Tables,
} from '../records/table';

// Each function here gives the records to put in the store.

/** A record edited while its request was under way is a newer version, and is still to be sent. */
const isCurrent = (tables: Tables, sent: StoredRecord): boolean =>
  findRecord(tables, sent) === sent;

export function refusals(
  tables: Tables,
  sent: StoredRecord[],
  refusal: string,
): StoredRecord[] {
  return sent
    .filter(record => isCurrent(tables, record))
    .map(record => ({ ...unmarked(record), refusal }));
}

/** What the reply makes of each record sent: received, refused, or to be sent again with a sound stamp. */
export function receipts(
  tables: Tables,
  sent: StoredRecord[],
  reply: SyncReply,
): StoredRecord[] {
  const serverTime = Date.parse(reply.serverTime);
  const rejections = new Map(reply.rejected.map(row => [row.index, row]));
  const serverCopies = new Map(reply.records.map(row => [row.id, row]));

  function restamped(record: StoredRecord): StoredRecord {
    const deleted = record.deletedAt !== null;
    const earliest = earliestTime(
      tables,
      { ...record, deleted },
      serverCopies.get(record.id),
    );
    const time = clamp(earliest, serverTime, serverTime + MAX_STAMP_LEAD_MS);
    return stamped(record, time, deleted);
  }

  return sent.flatMap((record, index) => {
    const rejection = rejections.get(index);
    if (!isCurrent(tables, record)) {
      return [];
    }
    if (!rejection) {
      return [unmarked(record)];
    }
    return rejection.code === 'FUTURE_STAMP' && timeOf(record) > serverTime
      ? [restamped(record)]
      : refusals(tables, [record], rejection.message);
  });
}

/** The server's records that replace the phone's: the newer ones, and on a tie those that differ. */
export function arrivals(tables: Tables, reply: SyncReply): StoredRecord[] {
  return reply.records
    .filter(remote => {
      const local = findRecord(tables, remote);
      const lead = timeOf(remote) - timeOf(local);
      return lead > 0 || (lead === 0 && !isEqual(remote, local));
    })
    .map(unmarked);
}

/** Deleted portfolios in which another phone has since written a transaction. All phones write the same version. */
export function revivals(tables: Tables): StoredRecord[] {
  return recordsOf(tables, 'portfolio')
    .filter(
      portfolio =>
        portfolio.deletedAt &&
        newestTransactionTime(tables, portfolio.id) > timeOf(portfolio),
    )
    .map(portfolio => stampedAfter(portfolio, portfolio));
}
