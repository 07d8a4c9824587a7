/**
 * Statistics of the last `period` values, at a cost that does not depend on it.
 *
 * A running sum that adds one value and takes one off drifts, and is left with
 * noise where it should be zero. So windows are taken in groups that share one
 * bar, the pivot. Distances from the pivot are summed outwards from it, back
 * and then forward, and each window joins one sum from either side. Nothing is
 * ever taken off, so no error carries on and a flat window is exactly flat.
 */
import { emptyColumn, firstValueAt, type Column } from './columns';

export function sma(values: Column, period: number): Column {
  const { length } = values;
  const out = emptyColumn(length);
  const sums = new Float64Array(period);
  for (let at = firstValueAt(values) + period - 1; at < length; at += period) {
    const pivot = values[at];
    for (let back = 1, sum = 0; back < period; back++) {
      sums[back] = sum += values[at - back] - pivot;
    }
    const end = Math.min(at + period, length);
    for (let i = at, back = period - 1, sum = 0; i < end; i++, back--) {
      sum += values[i] - pivot;
      out[i] = pivot + (sums[back] + sum) / period;
    }
  }
  return out;
}

/** Weights run from 1 on the oldest value to `period` on the newest. */
export function wma(values: Column, period: number): Column {
  const { length } = values;
  const out = emptyColumn(length);
  const sums = new Float64Array(period);
  const moments = new Float64Array(period);
  const totalWeight = (period * (period + 1)) / 2;
  for (let at = firstValueAt(values) + period - 1; at < length; at += period) {
    const pivot = values[at];
    for (let back = 1, sum = 0, moment = 0; back < period; back++) {
      const distance = values[at - back] - pivot;
      sums[back] = sum += distance;
      moments[back] = moment -= back * distance;
    }
    const end = Math.min(at + period, length);
    let sum = 0;
    let moment = 0;
    for (let i = at, back = period - 1; i < end; i++, back--) {
      const distance = values[i] - pivot;
      sum += distance;
      moment += (i - at) * distance;
      // Each weight is the pivot's, `back + 1`, plus the offset from the pivot.
      const weighted = (back + 1) * (sums[back] + sum) + moments[back] + moment;
      out[i] = pivot + weighted / totalWeight;
    }
  }
  return out;
}

/** Population standard deviation. */
export function deviation(values: Column, period: number): Column {
  const { length } = values;
  const { sqrt } = Math;
  const out = emptyColumn(length);
  const sums = new Float64Array(period);
  const squares = new Float64Array(period);
  for (let at = firstValueAt(values) + period - 1; at < length; at += period) {
    const pivot = values[at];
    for (let back = 1, sum = 0, square = 0; back < period; back++) {
      const distance = values[at - back] - pivot;
      sums[back] = sum += distance;
      squares[back] = square += distance * distance;
    }
    const end = Math.min(at + period, length);
    let sum = 0;
    let square = 0;
    for (let i = at, back = period - 1; i < end; i++, back--) {
      const distance = values[i] - pivot;
      sum += distance;
      square += distance * distance;
      const mean = (sums[back] + sum) / period;
      out[i] = sqrt((squares[back] + square) / period - mean * mean);
    }
  }
  return out;
}
