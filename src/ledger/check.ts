import { calendarDateSchema, type CalendarDate } from '../contract/calendar';
import { withEntry } from './order';
import { replayChanges } from './resume';
import { faultInTerms } from './terms';
import type { Entry, Problem, Reason } from './types';

/** These are named ahead of a shortage of shares, which they may have caused. */
const NAMED_FIRST: Reason[] = [
  'MIXED_CURRENCY',
  'DUPLICATE_SPLIT',
  'DIVIDEND_WITHOUT_LONG',
];

function faultInDate(date: string, today: CalendarDate): Reason | null {
  if (!calendarDateSchema.safeParse(date).success) {
    return 'INVALID_DATE';
  }
  return date > today ? 'FUTURE_DATE' : null;
}

/** Entries that failed already do not count, or a ledger with two could never be mended. */
function newProblem(
  saved: readonly Entry[],
  changed: readonly Entry[],
): Problem | null {
  const { problems } = replayChanges(changed);
  if (problems.length === 0) {
    return null;
  }
  const known = new Set(
    replayChanges(saved).problems.map(({ entry }) => entry),
  );
  const fresh = problems.filter(({ entry }) => !known.has(entry));
  const causes = NAMED_FIRST.flatMap(cause =>
    fresh.filter(({ reason }) => reason === cause),
  );
  return causes[0] ?? fresh[0] ?? null;
}

/**
 * Why `candidate` cannot join one symbol's saved entries, or null if it can.
 * A candidate with the id of a saved entry is an edit of it.
 */
export function findProblem(
  saved: readonly Entry[],
  candidate: Entry,
  today: CalendarDate,
): Problem | null {
  const reason = faultInDate(candidate.date, today) ?? faultInTerms(candidate);
  return reason
    ? { reason, entry: candidate }
    : newProblem(saved, withEntry(saved, candidate));
}

/** The entry that could not stand without the one with this id, or null. */
export function findRemovalProblem(
  saved: readonly Entry[],
  id: string,
): Problem | null {
  return newProblem(
    saved,
    saved.filter(entry => entry.id !== id),
  );
}
