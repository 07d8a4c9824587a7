import { toDayNumber, type CalendarDate } from '../../contract/calendar';
import { lastDay } from '../../utils/series';
import type { BarFeed } from './BarFeed';

export interface LoadOptions {
  /** Hears the share of the way that is loaded, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/**
 * Resolves once the feed reaches `date` or the start of history, and when it is
 * closed or the signal aborts. Rejects when the bars cannot be fetched.
 */
export function loadBackTo(
  feed: BarFeed,
  date: CalendarDate,
  { onProgress, signal }: LoadOptions = {},
): Promise<void> {
  const goal = toDayNumber(date);
  feed.needSince(goal);

  return new Promise((resolve, reject) => {
    const unsubscribe = feed.subscribe(check);
    signal?.addEventListener('abort', check);
    check();

    function check(): void {
      const { series, status, edge } = feed.current();
      const isDone = signal?.aborted || (series && series.day[0] <= goal);
      const state = series ? edge : status;
      if (!isDone && state === 'loading') {
        const newest = series && lastDay(series);
        onProgress?.(newest ? (newest - series.day[0]) / (newest - goal) : 0);
        return;
      }
      unsubscribe();
      signal?.removeEventListener('abort', check);
      feed.needSince(Infinity);
      if (isDone || state === 'start' || state === 'more') {
        resolve();
      } else {
        reject(new Error(`Bars back to ${date} could not be loaded`));
      }
    }
  });
}
