import {
  change,
  derive,
  emptyColumn,
  firstValueAt,
  ratio,
  type Column,
} from './columns';
import { sma } from './windows';

/** An average has settled once its seed counts for less than this share of it. */
const SETTLED_SHARE = 1e-4;

const emaWeight = (period: number): number => 2 / (period + 1);

/** Starts from the plain mean of the first `period` values. */
function exponential(values: Column, period: number, weight: number): Column {
  const { length } = values;
  const out = emptyColumn(length);
  const start = firstValueAt(values) + period - 1;
  if (start < length) {
    let average = sma(values.subarray(0, start + 1), period)[start];
    out[start] = average;
    for (let i = start + 1; i < length; i++) {
      out[i] = average += weight * (values[i] - average);
    }
  }
  return out;
}

function barsToSettle(period: number, weight: number): number {
  return period + Math.ceil(Math.log(SETTLED_SHARE) / Math.log(1 - weight));
}

export function ema(values: Column, period: number): Column {
  return exponential(values, period, emaWeight(period));
}

export function emaWarmUp(period: number): number {
  return barsToSettle(period, emaWeight(period));
}

export function wilder(values: Column, period: number): Column {
  return exponential(values, period, 1 / period);
}

export function wilderWarmUp(period: number): number {
  return barsToSettle(period, 1 / period);
}

const KAMA_FAST = emaWeight(2);
const KAMA_SLOW = emaWeight(30);

const kamaWeight = (efficiency: number): number =>
  (KAMA_SLOW + efficiency * (KAMA_FAST - KAMA_SLOW)) ** 2;

export function kama(values: Column, period: number): Column {
  const meanStep = sma(change(values).map(Math.abs), period);
  const efficiency = ratio(change(values, period).map(Math.abs), meanStep, {
    scale: 1 / period,
    neutral: 1,
  });
  let average = values[period - 1];
  return derive(
    efficiency,
    i => (average += kamaWeight(efficiency[i]) * (values[i] - average)),
  );
}

/** Allows for prices that trend about half as well as a random walk. */
export function kamaWarmUp(period: number): number {
  return barsToSettle(period, kamaWeight(0.5 / Math.sqrt(period)));
}

/** Gaussian weights have no running form, so each window is summed in full. */
export function alma(
  values: Column,
  { period, offset, sigma }: Record<'period' | 'offset' | 'sigma', number>,
): Column {
  const peak = offset * (period - 1);
  const weights = Float64Array.from({ length: period }, (_, k) =>
    Math.exp(-0.5 * (((k - peak) * sigma) / period) ** 2),
  );
  const totalWeight = weights.reduce((total, weight) => total + weight);
  const out = emptyColumn(values.length);
  for (let i = period - 1, oldest = 0; i < values.length; i++, oldest++) {
    const newest = values[i];
    let sum = 0;
    for (let k = 0; k < period; k++) {
      sum += weights[k] * (values[oldest + k] - newest);
    }
    out[i] = newest + sum / totalWeight;
  }
  return out;
}
