import sortedIndexBy from 'lodash/sortedIndexBy';
import {
  periodStart,
  type CalendarDate,
  type Compression,
} from '../../src/contract/calendar';
import { BARS_PER_PAGE, type Bar } from '../../src/contract/market';
import { rollUp } from '../../src/contract/rollUp';

/** One unbroken run of a symbol's days, on one price basis, that ends at its newest. */
export interface History {
  readonly days: readonly Bar[];
  /** The source has nothing older. */
  readonly complete: boolean;
  /** Weeks and months, kept once they have been asked for. */
  readonly rolled: Partial<Record<Compression, readonly Bar[]>>;
}

export function historyOf(days: readonly Bar[], complete: boolean): History {
  return { days, complete, rolled: { D: days } };
}

/** How many rows, sorted by date, come before a date. */
export function countBefore(
  rows: readonly { date: CalendarDate }[],
  date: CalendarDate,
): number {
  return sortedIndexBy(rows, { date }, 'date');
}

/**
 * Whether a fresh page overlaps the days held and repeats them. The newest day
 * held was still trading when it was fetched, so only its open is settled; it
 * is the evidence only when no other day is held.
 */
export function agrees(held: readonly Bar[], page: readonly Bar[]): boolean {
  if (held.length === 0 || page.length === 0) {
    return false;
  }
  const theirs = page.slice(countBefore(page, held[0].date));
  if (held.length === 1) {
    return theirs[0]?.date === held[0].date && theirs[0].open === held[0].open;
  }
  const ours = held
    .slice(countBefore(held, page[0].date), -1)
    .slice(0, theirs.length);
  return (
    ours.length > 0 &&
    ours.every(({ date, open, high, low, close }, index) => {
      const other = theirs[index];
      return (
        date === other.date &&
        open === other.open &&
        high === other.high &&
        low === other.low &&
        close === other.close
      );
    })
  );
}

/** The newest whole periods that start before a date, up to a page of them. */
export function pageOf(
  history: History,
  compression: Compression,
  before?: CalendarDate,
): Bar[] {
  const { days, complete, rolled } = history;
  const periods = (rolled[compression] ??= rollUp(days, compression));
  const startsWhole =
    complete || periodStart(days[0].date, compression) === days[0].date;
  const end = before ? countBefore(periods, before) : periods.length;
  return periods.slice(Math.max(startsWhole ? 0 : 1, end - BARS_PER_PAGE), end);
}
