import {
  DAY_MS,
  weekdayOf,
  type Compression,
  type DayNumber,
} from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { buildSeries } from '../../utils/series';

export const MOST_DAYS_IN: Record<Compression, number> = { D: 1, W: 7, M: 31 };

function periodOf(day: DayNumber, compression: Compression): DayNumber {
  if (compression === 'M') {
    return day + 1 - new Date(day * DAY_MS).getUTCDate();
  }
  return compression === 'W' ? day - weekdayOf(day) : day;
}

/** The first day after the period that starts on `start`. */
export function nextPeriod(
  start: DayNumber,
  compression: Compression,
): DayNumber {
  return periodOf(start + MOST_DAYS_IN[compression], compression);
}

/**
 * The backend's roll-up, over columns. Unless the days reach the start of
 * history, a period that their first one cuts is left out.
 */
export function rollUpDays(
  days: PriceSeries,
  compression: Compression,
  atStart: boolean,
): PriceSeries | null {
  const { day, open, high, low, close, volume } = days;
  const dates: DayNumber[] = [];
  const starts: number[] = [];
  for (let index = 0, end = -Infinity; index < day.length; index++) {
    if (day[index] >= end) {
      const date = periodOf(day[index], compression);
      end = nextPeriod(date, compression);
      if (atStart || date >= day[0]) {
        dates.push(date);
        starts.push(index);
      }
    }
  }

  const periods = buildSeries(
    compression,
    () => new Float64Array(dates.length),
  );
  periods.day.set(dates);
  starts.forEach((start, period) => {
    const end = starts[period + 1] ?? day.length;
    let highest = high[start];
    let lowest = low[start];
    let traded = volume[start];
    for (let index = start + 1; index < end; index++) {
      highest = high[index] > highest ? high[index] : highest;
      lowest = low[index] < lowest ? low[index] : lowest;
      traded = volume[index] >= 0 ? (traded || 0) + volume[index] : traded;
    }
    periods.open[period] = open[start];
    periods.high[period] = highest;
    periods.low[period] = lowest;
    periods.close[period] = close[end - 1];
    periods.volume[period] = traded;
  });
  return dates.length > 0 ? periods : null;
}
