import { periodStart, type Compression } from './calendar';
import type { Bar } from './market';

/** Joins daily bars, oldest first, into bars dated by their period's first day. */
export function rollUp(days: readonly Bar[], compression: Compression): Bar[] {
  const periods: Bar[] = [];
  let period: Bar | undefined;
  for (const day of days) {
    const date = periodStart(day.date, compression);
    if (period?.date !== date) {
      period = { ...day, date };
      periods.push(period);
      continue;
    }
    period.high = Math.max(period.high, day.high);
    period.low = Math.min(period.low, day.low);
    period.close = day.close;
    if (day.volume !== null) {
      period.volume = (period.volume ?? 0) + day.volume;
    }
  }
  return periods;
}
