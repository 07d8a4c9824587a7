import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { nanoid } from 'nanoid/non-secure';
import type { Compression, DayNumber } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { lastDay, sliceSeries } from '../../utils/series';

const BARS_PER_PIECE = 500;

/** A stretch of bars that never changes. It is one file. */
export interface Piece {
  name: string;
  count: number;
  first: DayNumber;
  last: DayNumber;
  /** Its bars, once they have been fetched or read. */
  series?: PriceSeries;
}

/** What is held of one compression: unbroken, and ending at the bar that was newest when fetched. */
export interface Run {
  compression: Compression;
  /** Oldest first, and at least one. */
  pieces: Piece[];
  /** It reaches back to the start of history. */
  atStart: boolean;
  /** When its newest bars were fetched. */
  fetchedAt: number;
  /** When every one of its bars was last seen at the source. An early cache does not say. */
  checkedAt?: number;
  /** Highest for the symbol's most recently refreshed run, whatever the clock has done. */
  edition: number;
}

/** A symbol's runs, which are all on one price basis. */
export type Runs = Partial<Record<Compression, Run>>;

/** The newest `count` bars, and at least all those from `since` on. */
export interface Span {
  count: number;
  since: DayNumber;
}

export function covers(series: PriceSeries, span: Span): boolean {
  return series.day.length >= span.count && series.day[0] <= span.since;
}

export function toPieces(bars: PriceSeries): Piece[] {
  return range(0, bars.day.length, BARS_PER_PIECE).map(start => {
    const series = sliceSeries(bars, start, start + BARS_PER_PIECE);
    return {
      name: nanoid(),
      count: series.day.length,
      first: series.day[0],
      last: lastDay(series),
      series,
    };
  });
}

/** The fewest of the newest pieces that cover the span, or all of them. */
export function piecesFor({ pieces }: Run, span: Span): Piece[] {
  let start = pieces.length - 1;
  let count = pieces[start].count;
  while (
    start > 0 &&
    (count < span.count || pieces[start].first > span.since)
  ) {
    count += pieces[--start].count;
  }
  return pieces.slice(start);
}

export const runStart = (run: Run): DayNumber => run.pieces[0].first;

export const runEnd = (run: Run): DayNumber =>
  run.pieces[run.pieces.length - 1].last;

export const runLength = (run: Run): number => sumBy(run.pieces, 'count');
