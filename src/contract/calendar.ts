import { z } from 'zod';

/** A `YYYY-MM-DD` date on an exchange's calendar. It is never an instant. */
export type CalendarDate = string;

/** A calendar date counted in days from 1 Jan 1970, negative before it. */
export type DayNumber = number;

export const COMPRESSIONS = ['D', 'W', 'M'] as const;
export type Compression = (typeof COMPRESSIONS)[number];

export const calendarDateSchema = z.iso.date('must be a date like 2024-05-01');
export const instantSchema = z.iso.datetime({ offset: true });
export const compressionSchema = z.enum(COMPRESSIONS, 'must be D, W or M');

export const DAY_MS = 86_400_000;

export function toDayNumber(date: CalendarDate): DayNumber {
  return Date.parse(date) / DAY_MS;
}

export function toCalendarDate(day: DayNumber): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** 0 on Monday, 6 on Sunday. */
export function weekdayOf(day: DayNumber): number {
  'worklet';
  // Day 0 was a Thursday.
  return (((day + 3) % 7) + 7) % 7;
}

/** The first calendar day of the day, week or month that holds `date`. */
export function periodStart(
  date: CalendarDate,
  compression: Compression,
): CalendarDate {
  if (compression === 'W') {
    const day = toDayNumber(date);
    return toCalendarDate(day - weekdayOf(day));
  }
  return compression === 'M' ? `${date.slice(0, 8)}01` : date;
}
