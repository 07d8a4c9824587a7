import sortedIndex from 'lodash/sortedIndex';
import sumBy from 'lodash/sumBy';
import {
  toDayNumber,
  type Compression,
  type DayNumber,
} from '../contract/calendar';
import type { Bar } from '../contract/market';
import type { PriceSeries } from '../types';

export const COLUMNS = [
  'day',
  'open',
  'high',
  'low',
  'close',
  'volume',
] as const;
export type Column = (typeof COLUMNS)[number];

export function buildSeries(
  compression: Compression,
  column: (name: Column) => Float64Array,
): PriceSeries {
  return {
    compression,
    day: column('day'),
    open: column('open'),
    high: column('high'),
    low: column('low'),
    close: column('close'),
    volume: column('volume'),
  };
}

/** Turns bars, oldest first, into columns. */
export function toSeries(
  bars: readonly Bar[],
  compression: Compression,
): PriceSeries {
  const series = buildSeries(compression, () => new Float64Array(bars.length));
  const { day, open, high, low, close, volume } = series;
  for (let index = 0; index < bars.length; index++) {
    const bar = bars[index];
    day[index] = toDayNumber(bar.date);
    open[index] = bar.open;
    high[index] = bar.high;
    low[index] = bar.low;
    close[index] = bar.close;
    volume[index] = bar.volume ?? NaN;
  }
  return series;
}

/** Joins neighbouring runs, given oldest first, into fresh columns. */
export function joinSeries(...parts: PriceSeries[]): PriceSeries {
  const length = sumBy(parts, part => part.day.length);
  return buildSeries(parts[0].compression, name => {
    const column = new Float64Array(length);
    let offset = 0;
    for (const part of parts) {
      column.set(part[name], offset);
      offset += part.day.length;
    }
    return column;
  });
}

export function sliceSeries(
  series: PriceSeries,
  start: number,
  end?: number,
): PriceSeries {
  return buildSeries(series.compression, name =>
    series[name].slice(start, end),
  );
}

/** How many bars are dated before `day`, which is also that day's index. */
export function countBefore(series: PriceSeries, day: DayNumber): number {
  return sortedIndex(series.day, day);
}

export function lastDay(series: PriceSeries): DayNumber {
  return series.day[series.day.length - 1];
}
