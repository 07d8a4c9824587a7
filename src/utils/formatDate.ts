import moment from 'moment';
import type { CalendarDate } from '../contract/calendar';

const DAY = 'D MMM';
const DATE = `${DAY} YYYY`;
const TIME = 'HH:mm';

/** `3 Jan 2024` */
export function formatDate(date: CalendarDate): string {
  return moment.utc(date).format(DATE);
}

/** The phone's own date at an instant. */
export function localDate(instant: number | string): CalendarDate {
  return moment(instant).format('YYYY-MM-DD');
}

/** In the phone's time: `15:04` today, `3 Jan, 15:04` this year, else `3 Jan 2024, 15:04`. */
export function formatInstant(instant: number | string, now: number): string {
  const time = moment(instant);
  const date = time.isSame(now, 'year') ? DAY : DATE;
  return time.format(time.isSame(now, 'day') ? TIME : `${date}, ${TIME}`);
}

/** `last updated 15:04` */
export function formatLastUpdated(fetchedAt: number, now: number): string {
  return `last updated ${formatInstant(fetchedAt, now)}`;
}
