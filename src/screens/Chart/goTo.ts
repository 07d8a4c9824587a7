import moment from 'moment';
import { MAX_BARS, MIN_BARS } from '../../chart/view/viewport';
import {
  periodStart,
  toCalendarDate,
  toDayNumber,
  type CalendarDate,
  type Compression,
} from '../../contract/calendar';
import type { HistoryEdge, PriceSeries } from '../../types';
import { countBefore, lastDay } from '../../utils/series';

export const RANGES = [
  { label: '1M', months: 1 },
  { label: '6M', months: 6 },
  { label: '1Y', months: 12 },
  { label: '5Y', months: 60 },
  { label: 'Max', months: MAX_BARS - 1 },
];

const PERIODS = { D: 'day', W: 'isoWeek', M: 'month' } as const;

/** Calendar days to a bar, allowing for weekends and holidays. */
const DAYS_PER_BAR: Record<Compression, number> = { D: 1.5, W: 7, M: 31 };

/** One date to centre among `count` bars, or everything since a date. */
export type Destination =
  | { kind: 'date'; date: CalendarDate; count: number }
  | { kind: 'since'; date: CalendarDate };

type Step =
  | { kind: 'load'; date: CalendarDate }
  | { kind: 'compress'; compression: Compression }
  | { kind: 'show' };

/** Counts back from the newest bar, so a range is full even when the prices are old. */
export function rangeStart(
  series: PriceSeries,
  months: number,
  today: CalendarDate,
): CalendarDate {
  const newestEnds = moment
    .utc(toCalendarDate(lastDay(series)))
    .endOf(PERIODS[series.compression]);
  return moment
    .min(newestEnds, moment.utc(today))
    .subtract(months, 'months')
    .format('YYYY-MM-DD');
}

/** What has to happen next before a destination can be shown. */
export function nextStep(
  destination: Destination,
  series: PriceSeries,
  edge: HistoryEdge,
): Step {
  const { compression, day } = series;
  const goal = toDayNumber(periodStart(destination.date, compression));
  const lacks = (from: number) => edge !== 'start' && day[0] > from;
  const daysIn = (bars: number) => Math.ceil(bars * DAYS_PER_BAR[compression]);

  if (destination.kind === 'date') {
    const leftEdge = goal - daysIn(destination.count / 2);
    return lacks(leftEdge)
      ? { kind: 'load', date: toCalendarDate(leftEdge) }
      : { kind: 'show' };
  }

  const held = day.length - countBefore(series, goal);
  if (held > MAX_BARS && compression !== 'M') {
    const days =
      lastDay(series) - (lacks(goal) ? goal : Math.max(goal, day[0]));
    const fitsWeeks = compression === 'D' && days < MAX_BARS * DAYS_PER_BAR.W;
    return { kind: 'compress', compression: fitsWeeks ? 'W' : 'M' };
  }
  if (lacks(goal)) {
    // One more screenful tells whether the range fits, without fetching it all.
    const from = Math.max(goal, day[0] - daysIn(MAX_BARS));
    return { kind: 'load', date: toCalendarDate(from) };
  }
  return held < MIN_BARS && compression !== 'D'
    ? { kind: 'compress', compression: 'D' }
    : { kind: 'show' };
}
