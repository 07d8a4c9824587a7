import type { PriceSeries } from '../../types';
import { COLUMNS, countBefore, sliceSeries } from '../../utils/series';

/** Whether the two share at least one bar, and agree on all from there to the end of `older`. */
export function continues(older: PriceSeries, newer: PriceSeries): boolean {
  const from = Math.max(older.day[0], newer.day[0]);
  const olderStart = countBefore(older, from);
  const newerStart = countBefore(newer, from);
  const shared = older.day.length - olderStart;
  for (const name of COLUMNS) {
    const left = older[name];
    const right = newer[name];
    for (let index = 0; index < shared; index++) {
      const held = left[olderStart + index];
      const other = right[newerStart + index];
      // `Object.is` matches two missing volumes, and is too slow to go first.
      if (held !== other && !Object.is(held, other)) {
        return false;
      }
    }
  }
  return shared > 0;
}

export function sameBars(left: PriceSeries, right: PriceSeries): boolean {
  return (
    left === right ||
    (left.day.length === right.day.length &&
      left.day[0] === right.day[0] &&
      continues(left, right))
  );
}

/** A bar is finished once a later one exists. The newest may still move. */
export function finishedBars(series: PriceSeries): PriceSeries {
  return sliceSeries(series, 0, -1);
}
