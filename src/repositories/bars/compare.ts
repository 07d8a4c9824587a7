import type { PriceSeries } from '../../types';
import { COLUMNS, countBefore, lastDay, sliceSeries } from '../../utils/series';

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

/**
 * A source that serves only its last few years cuts its first week or month. So `newer` is
 * taken from its second, unless the first is the only finished bar that `older` shares with it.
 */
export function uncut(newer: PriceSeries, older: PriceSeries): PriceSeries {
  const sharesSecond = newer.day[1] < lastDay(older);
  return newer.compression !== 'D' && sharesSecond
    ? sliceSeries(newer, 1)
    : newer;
}

/** Whether `newer` repeats the finished bars that `older` ends with. */
export function repeats(newer: PriceSeries, older: PriceSeries): boolean {
  return continues(finishedBars(older), uncut(newer, older));
}
