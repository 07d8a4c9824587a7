import omit from 'lodash/omit';
import { z } from 'zod';
import {
  MAX_RECORD_BYTES,
  MAX_RECORDS_PER_SYNC,
  MAX_STAMP_LEAD_MS,
  syncRecordSchema,
  type Rejection,
  type SyncRecord,
} from '../../src/contract/account';
import {
  RECORD_KINDS,
  recordDataSchemas,
  recordIdSchema,
} from '../../src/contract/records';
import { ApiError } from '../ApiError';
import { describeFault } from '../faults';
import type { RecordRow } from './AccountStore';

const MAX_NESTING = 32;
const DEVICE_ONLY_SETTINGS = ['premium', 'adsConsent', 'lastSyncAt'];

const envelopeSchema = syncRecordSchema.extend({
  kind: z.enum(RECORD_KINDS),
  // Only the id is stored as text, which can hold neither. Elsewhere they stay JSON escapes.
  id: recordIdSchema.refine(
    id => !id.includes('\0') && !/\p{Surrogate}/u.test(id),
    'must not hold a NUL or half of a surrogate pair',
  ),
});

export type Write = Omit<RecordRow, 'revision'>;

export interface Upload {
  writes: Write[];
  rejected: Rejection[];
}

type Fault = Pick<Rejection, 'code' | 'message'>;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (levels === 0 ||
      Object.values(value).some(inner => nestsDeeperThan(levels - 1, inner)))
  );
}

function shapeFault(sent: unknown): Fault | undefined {
  const envelope = envelopeSchema.safeParse(sent);
  const { error } = envelope.success
    ? recordDataSchemas[envelope.data.kind].safeParse(envelope.data.data)
    : envelope;
  return (
    error && { code: 'INVALID_RECORD', message: describeFault(error, 'record') }
  );
}

function stampFault({ updatedAt }: SyncRecord, now: number): Fault | undefined {
  if (Date.parse(updatedAt) <= now + MAX_STAMP_LEAD_MS) {
    return undefined;
  }
  return {
    code: 'FUTURE_STAMP',
    message: `updatedAt: is over ${
      MAX_STAMP_LEAD_MS / 60_000
    } minutes ahead of the server`,
  };
}

function refuseOversized(sent: unknown, name: string | number): void {
  const tooLarge = (limit: string) =>
    new ApiError(
      413,
      'RECORD_TOO_LARGE',
      `Record ${name} is over the limit of ${limit}`,
    );
  if (nestsDeeperThan(MAX_NESTING, sent)) {
    throw tooLarge(`${MAX_NESTING} levels of nesting`);
  }
  if (Buffer.byteLength(JSON.stringify(sent)) > MAX_RECORD_BYTES) {
    throw tooLarge(`${MAX_RECORD_BYTES} bytes`);
  }
}

/** Keeps the record as it was sent, not as it was parsed, so that fields from a newer app survive. */
function toWrite(record: SyncRecord): Write {
  const { kind, id, updatedAt, deletedAt = null, data } = record;
  const body = JSON.stringify({
    ...record,
    deletedAt,
    data: kind === 'settings' ? omit(data, DEVICE_ONLY_SETTINGS) : data,
  });
  return { id, stamp: Date.parse(updatedAt), body };
}

/** Parts an upload into the records fit to merge and those to send back. */
export function admitRecords(sent: unknown[], now: number): Upload {
  if (sent.length > MAX_RECORDS_PER_SYNC) {
    throw new ApiError(
      413,
      'BODY_TOO_LARGE',
      `The body is over the limit of ${MAX_RECORDS_PER_SYNC} records`,
    );
  }
  const writes: Write[] = [];
  const rejected: Rejection[] = [];
  (sent as SyncRecord[]).forEach((record, index) => {
    const id = recordIdSchema.safeParse(record?.id).data ?? null;
    refuseOversized(record, id ?? index);
    const fault = shapeFault(record) ?? stampFault(record, now);
    if (fault) {
      rejected.push({ index, id, ...fault });
    } else {
      writes.push(toWrite(record));
    }
  });
  return { writes, rejected };
}
