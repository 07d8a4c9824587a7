import { emptyColumn, firstValueAt, ROUNDING, type Column } from './columns';

function sumFrom(
  pivot: number,
  values: Column,
  start: number,
  end: number,
): number {
  let sum = 0;
  for (let k = start; k < end; k++) {
    sum += values[k] - pivot;
  }
  return sum;
}

/**
 * Each value's distance from the mean of the last `period`, as a multiple of
 * `unit` × their mean absolute deviation. It is zero where they are flat.
 *
 * The values below the mean account for half of the deviation. So the window is
 * kept sorted, with a sum of its lower part, which only the values that enter,
 * leave or cross the mean can change. Sums are of distances from a pivot, and
 * start again every `period` bars, so that no error carries on.
 */
export function deviationsFromMean(
  values: Column,
  period: number,
  unit: number,
): Column {
  const { length } = values;
  const out = emptyColumn(length);
  const first = firstValueAt(values) + period - 1;
  const sorted = values.slice(first - period + 1, first + 1).sort();
  const scale = period / 2 / unit;
  // A price lands near the one before it, so the search for its rank starts there.
  let rank = 0;
  let pivot = 0;
  let total = 0;
  let lower = 0;
  let lowerTotal = 0;
  let noise = 0;

  for (let i = first, restartAt = first; i < length; i++) {
    const value = values[i];
    if (i > first) {
      const oldest = values[i - period];
      const gap = sorted.indexOf(oldest);
      while (sorted[rank] < value) {
        rank++;
      }
      while (rank > 0 && sorted[rank - 1] > value) {
        rank--;
      }
      if (rank > gap) {
        sorted.copyWithin(gap, gap + 1, rank--);
      } else {
        sorted.copyWithin(rank + 1, rank, gap);
      }
      sorted[rank] = value;

      total += value - oldest;
      if (gap < lower) {
        lower--;
        lowerTotal -= oldest - pivot;
      }
      if (rank < lower) {
        lower++;
        lowerTotal += value - pivot;
      }
    }

    if (i === restartAt) {
      restartAt += period;
      pivot = value;
      noise = (sorted[period - 1] * ROUNDING * period) / 2;
      lowerTotal = sumFrom(pivot, sorted, 0, lower);
      total = lowerTotal + sumFrom(pivot, sorted, lower, period);
    }

    const centre = total / period;
    const mean = pivot + centre;
    while (sorted[lower] < mean) {
      lowerTotal += sorted[lower++] - pivot;
    }
    while (lower > 0 && sorted[lower - 1] >= mean) {
      lowerTotal -= sorted[--lower] - pivot;
    }
    const shortfall = lower * centre - lowerTotal;
    out[i] =
      shortfall > noise ? (scale * (value - pivot - centre)) / shortfall : 0;
  }
  return out;
}
