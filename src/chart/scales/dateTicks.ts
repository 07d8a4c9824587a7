import type { PriceSeries } from '../../types';
import {
  DAYS_PER_BAR,
  dayOfSlot,
  firstDayOfMonth,
  monthOf,
  slotOfDay,
} from '../view/timeline';
import { barsInView, xOfSlot, type Viewport } from '../view/viewport';
import { SHORT_MONTHS } from './labels';

const COMFORTABLE_GAP = 40;
/** Room for a character of a label, and a little between labels. */
const CHARACTER_WIDTH = 8.5;
/** History this much sparser than its compression suggests is spaced by its own dates. */
const SPARSE = 1.5;

/** Ways to cut the calendar, finest first: every so many months, on these days of the month. */
const CUTS = [
  { months: 1, days: [1, 8, 15, 22] },
  { months: 1, days: [1, 15] },
  ...[1, 2, 3, 6, 12, 24, 60, 120, 240].map(months => ({ months, days: [1] })),
];

const RANKS = ['year', 'month', 'day'] as const;

export interface DateTick {
  x: number;
  text: string;
  rank: (typeof RANKS)[number];
}

/** Names a slot by the largest part of the date that changes there. */
function tickAt(series: PriceSeries, slot: number, x: number): DateTick {
  'worklet';
  const day = dayOfSlot(series, slot);
  const month = monthOf(day);
  const monthBefore = monthOf(dayOfSlot(series, slot - 1));
  const year = Math.floor(month / 12);
  if (year !== Math.floor(monthBefore / 12)) {
    return { x, text: String(year), rank: 'year' };
  }
  return month !== monthBefore
    ? { x, text: SHORT_MONTHS[month % 12], rank: 'month' }
    : { x, text: String(day - firstDayOfMonth(month) + 1), rank: 'day' };
}

/** Ticks fall on the calendar's own cuts, so they stay on their bars while the view pans. */
export function dateTicks(
  series: PriceSeries,
  view: Viewport,
  width: number,
): DateTick[] {
  'worklet';
  const firstSlot = Math.max(0, Math.floor(view.right - view.count));
  const lastSlot = Math.max(firstSlot + 1, Math.ceil(view.right));
  const firstDay = dayOfSlot(series, firstSlot);
  const lastDay = dayOfSlot(series, lastSlot);
  const usual = DAYS_PER_BAR[series.compression];
  // Where sparse history gives way to dense, the dense part sets the cut.
  const middleSlot = Math.floor((firstSlot + lastSlot) / 2);
  const actual = Math.min(
    (lastDay - firstDay) / (lastSlot - firstSlot),
    (lastDay - dayOfSlot(series, middleSlot)) / (lastSlot - middleSlot),
  );
  const monthWidth =
    (width / view.count) *
    (DAYS_PER_BAR.M / (actual > usual * SPARSE ? actual : usual));
  const cut =
    CUTS.find(
      each => (monthWidth * each.months) / each.days.length >= COMFORTABLE_GAP,
    ) ?? CUTS[CUTS.length - 1];

  // Newest first, so that the year nearest before a month is the one that stays.
  const candidates: DateTick[] = [];
  const lastMonth = monthOf(lastDay);
  const firstMonth = Math.floor(monthOf(firstDay) / cut.months) * cut.months;
  for (let month = firstMonth; month <= lastMonth; month += cut.months) {
    for (const date of cut.days) {
      const slot = slotOfDay(series, firstDayOfMonth(month) + date - 2) + 1;
      const x = xOfSlot(view, width, slot);
      if (slot >= 0 && x >= 0 && x <= width) {
        candidates.unshift(tickAt(series, slot, x));
      }
    }
  }

  const ticks: DateTick[] = [];
  for (const rank of RANKS) {
    candidates.forEach(tick => {
      if (
        tick.rank === rank &&
        ticks.every(
          other =>
            Math.abs(other.x - tick.x) >=
            ((other.text.length + tick.text.length) * CHARACTER_WIDTH) / 2,
        )
      ) {
        ticks.push(tick);
      }
    });
  }
  return ticks;
}

/** What the ticks, highest rank first, leave unsaid of the dates in view: their years, or their month too. */
export function dateCaption(
  series: PriceSeries,
  view: Viewport,
  ticks: DateTick[],
): string | null {
  'worklet';
  if (ticks[0]?.rank === 'year') {
    return null;
  }
  const [first, last] = barsInView(view, series.day.length);
  const yearAt = (bar: number): string =>
    String(Math.floor(monthOf(series.day[bar]) / 12));
  if (ticks.length === 0 && yearAt(first) !== yearAt(last)) {
    return `${yearAt(first)}–${yearAt(last).slice(2)}`;
  }
  const middle = Math.round((first + last) / 2);
  return ticks[0]?.rank === 'day'
    ? `${SHORT_MONTHS[monthOf(series.day[middle]) % 12]} ${yearAt(middle)}`
    : yearAt(middle);
}
