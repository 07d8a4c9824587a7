import { ApiError } from '../ApiError';
import type { HeldRecords, RecordRow, Usage } from './AccountStore';
import type { Upload, Write } from './admitRecords';

export interface AccountLimits {
  records: number;
  bytes: number;
  /** The most changes in one reply to a request that has `since`. */
  changesPerReply: number;
}

export const ACCOUNT_LIMITS: AccountLimits = {
  records: 200_000,
  bytes: 100 * 1024 * 1024,
  changesPerReply: 5000,
};

interface Merged {
  rows: RecordRow[];
  revision: number;
  more: boolean;
}

const byId = (rows: RecordRow[]) => new Map(rows.map(row => [row.id, row]));

/** A deletion's time is left out, so that a full account can still delete. */
const sizeOf = ({ body }: Write) =>
  Buffer.byteLength(
    body.replace(/"deletedAt":"[^"]{0,35}"/, '"deletedAt":null'),
  );

/** A record stamped too far ahead is among them, since its sender must restamp it above the stored copy. */
function contestedIds({ writes, rejected }: Upload): string[] {
  const early = rejected.filter(({ code }) => code === 'FUTURE_STAMP');
  return [...writes, ...early].flatMap(({ id }) => id ?? []);
}

function refuseGrowthPast(
  limits: AccountLimits,
  before: Usage,
  after: Usage,
): void {
  for (const measure of ['records', 'bytes'] as const) {
    if (after[measure] > Math.max(limits[measure], before[measure])) {
      throw new ApiError(
        413,
        'ACCOUNT_FULL',
        `The account would be over its limit of ${limits[measure]} ${measure}`,
      );
    }
  }
}

/**
 * Keeps the newer of each write and its stored row, and the stored row on a
 * tie. Gives those winners, with what changed after `since`, or with every row
 * when there is no `since`.
 */
export async function mergeRecords(
  held: HeldRecords,
  upload: Upload,
  since: number | null,
  limits: AccountLimits,
): Promise<Merged> {
  const before = held.usage;
  // A revision from the future was given by a database that has since been restored.
  const restored = since !== null && since > before.revision;
  const from = since === null || restored ? 0 : since;
  const changes =
    from < before.revision
      ? await held.changedSince(
          from,
          since === null ? before.records : limits.changesPerReply,
        )
      : [];
  const ids = contestedIds(upload);
  const winners = byId(ids.length > 0 ? await held.find(ids) : []);

  const usage = { ...before };
  for (const write of upload.writes) {
    const rival = winners.get(write.id);
    if (!rival || write.stamp > rival.stamp) {
      usage.revision += 1;
      usage.records += rival ? 0 : 1;
      usage.bytes += sizeOf(write) - (rival ? sizeOf(rival) : 0);
      winners.set(write.id, { ...write, revision: usage.revision });
    }
  }
  refuseGrowthPast(limits, before, usage);

  const winning = Array.from(winners.values());
  if (usage.revision > before.revision) {
    await held.save(
      winning.filter(row => row.revision > before.revision),
      usage,
    );
  }
  const reached = changes.at(-1)?.revision ?? before.revision;
  // The sender learns of a restore from the lower revision, so its own writes must not raise it yet.
  const more = reached < (restored ? usage : before).revision;
  return {
    rows: changes.filter(row => !winners.has(row.id)).concat(winning),
    revision: more ? reached : usage.revision,
    more,
  };
}
