import memoize from 'lodash/memoize';
import { COLUMNS, toSeries } from '../../../src/utils/series';

const columnsOf = memoize(bars => toSeries(bars, 'D'));
columnsOf.cache = new WeakMap();

const bytesOf = column =>
  Buffer.from(column.buffer, column.byteOffset, column.byteLength);

/** Whether the series is exactly how this version of the history ends. */
function isTailOf(series, version) {
  const whole = columnsOf(version(series.compression));
  return COLUMNS.every(name =>
    bytesOf(whole[name].subarray(-series.day.length)).equals(
      bytesOf(series[name]),
    ),
  );
}

export function expectOneVersion(series, market) {
  const versions = market.versions.get('ACME');
  expect(versions.some(version => isTailOf(series, version))).toBe(true);
}

export function expectNewestVersion(series, market) {
  expect(isTailOf(series, market.versions.get('ACME').at(-1))).toBe(true);
}
