import {
  DAY_MS,
  weekdayOf,
  type Compression,
  type DayNumber,
} from '../../contract/calendar';
import type { PriceSeries } from '../../types';

/** Calendar days that one bar usually spans. */
export const DAYS_PER_BAR: Record<Compression, number> = {
  D: 1.45,
  W: 7,
  M: 30.44,
};

/** The Monday before day 0. */
const FIRST_MONDAY = -3;

/** Months since January of year 0. */
export function monthOf(day: DayNumber): number {
  'worklet';
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function firstDayOfMonth(month: number): DayNumber {
  'worklet';
  return Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;
}

/** Numbers the weekdays, weeks or months in order. A weekend counts as its Friday. */
function periodOf(day: DayNumber, compression: Compression): number {
  'worklet';
  if (compression === 'M') {
    return monthOf(day);
  }
  const week = Math.floor((day - FIRST_MONDAY) / 7);
  return compression === 'W' ? week : week * 5 + Math.min(weekdayOf(day), 4);
}

function firstDayOfPeriod(period: number, compression: Compression): DayNumber {
  'worklet';
  if (compression === 'M') {
    return firstDayOfMonth(period);
  }
  return (
    FIRST_MONDAY +
    (compression === 'W' ? period * 7 : period + Math.floor(period / 5) * 2)
  );
}

/** The slot that holds `day`. Beyond the loaded bars, each weekday, week or month gets one. */
export function slotOfDay(series: PriceSeries, day: DayNumber): number {
  'worklet';
  const days = series.day;
  let low = 0;
  let high = days.length - 1;
  if (day < days[low] || day > days[high]) {
    const end = day < days[low] ? low : high;
    const periods =
      periodOf(day, series.compression) -
      periodOf(days[end], series.compression);
    return end + periods;
  }
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (days[middle] <= day) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function dayOfSlot(series: PriceSeries, slot: number): DayNumber {
  'worklet';
  const { day, compression } = series;
  if (slot >= 0 && slot < day.length) {
    return day[slot];
  }
  const end = slot < 0 ? 0 : day.length - 1;
  return firstDayOfPeriod(
    periodOf(day[end], compression) + slot - end,
    compression,
  );
}
