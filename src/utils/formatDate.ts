import moment from 'moment';
import type { CalendarDate } from '../contract/calendar';

const DATE = 'D MMM YYYY';
const TIME = 'HH:mm';

/** `3 Jan 2024` */
export function formatDate(date: CalendarDate): string {
  return moment.utc(date).format(DATE);
}

/** The phone's own date at an instant. */
export function localDate(instant: number | string): CalendarDate {
  return moment(instant).format('YYYY-MM-DD');
}

/** In the phone's time: `15:04` today, `3 Jan 2024, 15:04` on any other day. */
export function formatInstant(instant: number | string, now: number): string {
  const time = moment(instant);
  return time.format(time.isSame(now, 'day') ? TIME : `${DATE}, ${TIME}`);
}

/** `last updated 15:04` */
export function formatLastUpdated(fetchedAt: number, now: number): string {
  return `last updated ${formatInstant(fetchedAt, now)}`;
}
