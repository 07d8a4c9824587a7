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

/**
 * Gaussian weights have no running form, so each window is summed in full: as its newest
 * value, less each move within it times the weight that lies before that move. A flat window
 * is then exactly flat, and four neighbouring windows can share each weight and move read.
 */
export function alma(
  values: Column,
  { period, offset, sigma }: Record<'period' | 'offset' | 'sigma', number>,
): Column {
  const { length } = values;
  const last = period - 1;
  let total = 0;
  const weightsBefore = Float64Array.from(
    { length: period },
    (_, k) =>
      (total += Math.exp(-0.5 * (((k - offset * last) * sigma) / period) ** 2)),
  ).map(weight => weight / total);
  const moves = change(values);
  const out = emptyColumn(length);
  for (let i = last; i < length; i += 4) {
    let next = i - last + 1;
    let moveA = moves[next++];
    let moveB = moves[next++];
    let moveC = moves[next++];
    let sumA = 0;
    let sumB = 0;
    let sumC = 0;
    let sumD = 0;
    for (let k = 0; k < last; k++) {
      const weight = weightsBefore[k];
      sumA += weight * moveA;
      sumB += weight * (moveA = moveB);
      sumC += weight * (moveB = moveC);
      sumD += weight * (moveC = moves[next++]);
    }
    // A typed array ignores a write past its end.
    out[i] = values[i] - sumA;
    out[i + 1] = values[i + 1] - sumB;
    out[i + 2] = values[i + 2] - sumC;
    out[i + 3] = values[i + 3] - sumD;
  }
  return out;
}
