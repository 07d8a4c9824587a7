import {
  DAY_MS,
  toCalendarDate,
  weekdayOf,
  type DayNumber,
} from '../../src/contract/calendar';
import type { Market } from '../../src/contract/market';

const MONDAY = 0;
const THURSDAY = 3;
const FRIDAY = 4;

/** Closed on this weekday, or any, when it falls from `MM-DD` to `MM-DD`. */
type Holiday = [from: string, to?: string, weekday?: number];

interface Exchange {
  name: string;
  suffix: string;
  currency: string;
  opensAtUtcHour: number;
  holidays: Holiday[];
}

const EVERYWHERE: Holiday[] = [['01-01'], ['12-25']];

/** Each market's usual exchange, with enough of its holidays to leave true-looking gaps. */
export const EXCHANGES: Record<Market, Exchange> = {
  US: {
    name: 'US',
    suffix: '',
    currency: 'USD',
    opensAtUtcHour: 14,
    holidays: [
      ['02-15', '02-21', MONDAY],
      ['05-25', '05-31', MONDAY],
      ['07-04'],
      ['09-01', '09-07', MONDAY],
      ['11-22', '11-28', THURSDAY],
    ],
  },
  CA: {
    name: 'TSX',
    suffix: '.TO',
    currency: 'CAD',
    opensAtUtcHour: 14,
    holidays: [['05-18', '05-24', MONDAY], ['07-01'], ['12-26']],
  },
  UK: {
    name: 'LSE',
    suffix: '.L',
    currency: 'GBp',
    opensAtUtcHour: 8,
    holidays: [
      ['05-01', '05-07', MONDAY],
      ['08-25', '08-31', MONDAY],
      ['12-26'],
    ],
  },
  DE: {
    name: 'XETRA',
    suffix: '.DE',
    currency: 'EUR',
    opensAtUtcHour: 8,
    holidays: [['05-01'], ['12-24', '12-26'], ['12-31']],
  },
  AU: {
    name: 'ASX',
    suffix: '.AX',
    currency: 'AUD',
    opensAtUtcHour: 0,
    holidays: [['01-26'], ['04-25'], ['12-26']],
  },
  IN: {
    name: 'NSE',
    suffix: '.NS',
    currency: 'INR',
    opensAtUtcHour: 4,
    holidays: [['01-26'], ['05-01'], ['08-15'], ['10-02']],
  },
};

export function isOpen(
  market: Market | null,
  day: DayNumber,
  date = toCalendarDate(day),
): boolean {
  const weekday = weekdayOf(day);
  const monthDay = date.slice(5);
  const holidays = EVERYWHERE.concat(market ? EXCHANGES[market].holidays : []);
  return (
    weekday <= FRIDAY &&
    !holidays.some(
      ([from, to = from, on = weekday]) =>
        on === weekday && monthDay >= from && monthDay <= to,
    )
  );
}

/** Days since 1970 on a clock that turns over at the market's opening bell, with the fraction. */
export function marketDays(market: Market | null, time: number): number {
  return time / DAY_MS - (market ? EXCHANGES[market].opensAtUtcHour / 24 : 0);
}
