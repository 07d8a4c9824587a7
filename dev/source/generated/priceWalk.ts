import { toCalendarDate, type DayNumber } from '../../../src/contract/calendar';
import type { Bar, Market } from '../../../src/contract/market';
import { isOpen } from '../exchanges';
import { seededRandom } from './seededRandom';

/** Values at points in time, which is in years: 2020.5 is the middle of 2020. */
export type Course = [year: number, value: number][];

interface Walk {
  seed: string;
  market: Market | null;
  /** The prices that the walk is drawn towards. It starts at the first. */
  course: Course;
  /** The usual size of a day's move: 0.02 is 2%. */
  volatility: number;
  volume: number;
}

const DAYS_PER_YEAR = 365.2425;
const SESSIONS_PER_QUARTER = 63;
/** The share of its distance from the course that a price makes up each day. */
const PULL = 0.005;

/** Slumps that all stocks share, as a factor on their course. */
// prettier-ignore
const SLUMPS: Course = [
  [1987.76, 1], [1987.82, 0.66], [1989, 1], [2000.6, 1.1], [2002.8, 0.7], [2004.5, 1],
  [2007.8, 1.1], [2008.65, 0.95], [2008.9, 0.6], [2009.2, 0.55], [2010.5, 1],
  [2020.13, 1.05], [2020.22, 0.68], [2020.6, 1], [2022, 1.08], [2022.8, 0.8], [2023.6, 1],
];

/** The logarithm of a course's value, which is level past either end. */
function logLevel(course: Course, year: number): number {
  const next = course.findIndex(point => point[0] > year);
  if (next <= 0) {
    return Math.log(course[next === 0 ? 0 : course.length - 1][1]);
  }
  const from = course[next - 1];
  const to = course[next];
  return (
    Math.log(from[1]) +
    (Math.log(to[1] / from[1]) * (year - from[0])) / (to[0] - from[0])
  );
}

/**
 * Daily bars through `today`. The walk runs forward from a fixed seed, so a
 * later `today` only adds bars. Its variance follows GARCH(1,1), which makes
 * calm and wild spells; a slowly turning drift makes trends; and stocks gap on
 * their quarterly results.
 */
export function walkPrices(
  { seed, market, course, volatility, volume }: Walk,
  today: DayNumber,
): Bar[] {
  const { normal, uniform } = seededRandom(seed);
  const levelAt = (year: number) =>
    logLevel(course, year) + (market ? logLevel(SLUMPS, year) : 0);
  const wick = (spread: number) => spread * (0.04 + 0.38 * Math.abs(normal()));
  const resultsSession = Math.floor(uniform() * SESSIONS_PER_QUARTER);
  const [[firstYear]] = course;
  const bars: Bar[] = [];
  let level = levelAt(firstYear);
  let price = level;
  let variance = 1;
  let drift = 0;
  let interest = 0;

  for (
    let day = Math.ceil((firstYear - 1970) * DAYS_PER_YEAR);
    day <= today;
    day++
  ) {
    const date = toCalendarDate(day);
    if (!isOpen(market, day, date)) {
      continue;
    }
    const tide = levelAt(1970 + day / DAYS_PER_YEAR) - level;
    const spread = volatility * Math.sqrt(variance) + Math.abs(tide);
    const results =
      market !== null && bars.length % SESSIONS_PER_QUARTER === resultsSession;
    const gap = normal() * (results ? 2.5 : market ? 0.35 : 0.05);
    const body = normal() * 0.9;
    drift = 0.96 * drift + 0.025 * volatility * normal();
    interest = 0.95 * interest + 0.07 * normal();

    const open = price + gap * spread;
    const close = open + body * spread + tide + drift + PULL * (level - price);
    const surprise = Math.abs(gap) + Math.abs(body);
    const activity =
      (0.6 + (0.4 * surprise * spread) / volatility) *
      Math.exp(interest + 0.12 * normal());
    bars.push({
      date,
      open: Math.exp(open),
      high: Math.exp(Math.max(open, close) + wick(spread)),
      low: Math.exp(Math.min(open, close) - wick(spread)),
      close: Math.exp(close),
      volume: market ? Math.round((volume * activity) / 100) * 100 : null,
    });

    variance = Math.min(
      9,
      0.03 + variance * (0.88 + 0.09 * Math.min(9, (gap + body) ** 2)),
    );
    level += tide;
    price = close;
  }
  return bars;
}
