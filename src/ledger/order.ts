import type { Entry } from './types';

function compareText(a = '', b = ''): number {
  return a < b ? -1 : Number(a > b);
}

/** By date, then order of entry. Ids break ties, so that every device agrees. */
export function byDateAndEntry(a: Entry, b: Entry): number {
  return (
    compareText(a.date, b.date) ||
    Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** A `createdAt` above all in the ledger, even when the clock has been set back. */
export function nextEntryStamp(saved: readonly Entry[], now: number): string {
  const stamp = saved.reduce(
    (latest, entry) => Math.max(latest, Date.parse(entry.createdAt) + 1),
    now,
  );
  return new Date(stamp).toISOString();
}

/** The ledger with `candidate` added, in place of the entry that has its id. */
export function withEntry(saved: readonly Entry[], candidate: Entry): Entry[] {
  const others = saved.filter(({ id }) => !id || id !== candidate.id);
  return [...others, candidate];
}
