import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { toDayNumber } from '../../src/contract/calendar';

const CSV = '../../node_modules/vega-datasets/data/sp500-2000.csv';

/** Twenty years of the S&P 500. */
export const indexBars = parse(readFileSync(path.join(__dirname, CSV)), {
  columns: true,
});

/** The bars from which the reference values were made. */
export const referenceBars = indexBars.slice(-400);

export function seriesOf(bars, compression = 'D') {
  const column = name => Float64Array.from(bars, bar => bar[name] ?? NaN);
  return {
    compression,
    day: Float64Array.from(bars, (bar, i) =>
      bar.date ? toDayNumber(bar.date) : i,
    ),
    open: column('open'),
    high: column('high'),
    low: column('low'),
    close: column('close'),
    volume: column('volume'),
  };
}

export function flatBars(count, price, volume = 0) {
  return Array(count).fill({
    open: price,
    high: price,
    low: price,
    close: price,
    volume,
  });
}
