import type { PriceColumns } from '../../types';
import {
  derive,
  emptyColumn,
  noMoves,
  ratio,
  ROUNDING,
  subtract,
  type Column,
} from './columns';
import { deviationsFromMean } from './meanDeviation';
import { trueRange, typicalPrice } from './ranges';
import { ema, wilder } from './smoothing';
import { sma } from './windows';

/** Scales CCI so that most values fall within ±100. */
const LAMBERT_CONSTANT = 0.015;

export function relativeStrength(values: Column, period: number): Column {
  const { length } = values;
  const out = emptyColumn(length);
  const decay = 1 - 1 / period;
  let gains = 0;
  let losses = 0;
  let strength = 50;
  for (let i = 1; i < length; i++) {
    const move = values[i] - values[i - 1];
    if (i > period) {
      gains *= decay;
      losses *= decay;
    }
    // With no move both sums shrink alike: dividing again would only add noise.
    if (move !== 0) {
      if (move > 0) {
        gains += move;
      } else {
        losses -= move;
      }
      strength = 100 * (gains / (gains + losses));
    }
    if (i >= period) {
      out[i] = strength;
    }
  }
  return out;
}

export function stochasticLines(
  position: Column,
  { smoothK, smoothD }: Record<'smoothK' | 'smoothD', number>,
): Record<'k' | 'd', Column> {
  const k = sma(position, smoothK);
  return { k, d: sma(k, smoothD) };
}

export function signalAndHistogram(
  line: Column,
  period: number,
): Record<'signal' | 'histogram', Column> {
  const signal = ema(line, period);
  return { signal, histogram: subtract(line, signal) };
}

export function commodityChannel(bars: PriceColumns, period: number): Column {
  return deviationsFromMean(typicalPrice(bars), period, LAMBERT_CONSTANT);
}

export function directionalMovement(
  bars: PriceColumns,
  period: number,
): Record<'adx' | 'plusDi' | 'minusDi', Column> {
  const { high, low } = bars;
  const { length } = high;
  const rises = noMoves(length);
  const falls = noMoves(length);
  for (let i = 1; i < length; i++) {
    const top = high[i];
    const rise = top - high[i - 1];
    const fall = low[i - 1] - low[i];
    if (rise > 0 && rise - fall > top * ROUNDING) {
      rises[i] = rise;
    } else if (fall > 0 && fall - rise > top * ROUNDING) {
      falls[i] = fall;
    }
  }
  const range = wilder(trueRange(bars).fill(NaN, 0, 1), period);
  const percent = { scale: 100, neutral: 0 };
  const plusDi = ratio(wilder(rises, period), range, percent);
  const minusDi = ratio(wilder(falls, period), range, percent);
  const spread = derive(plusDi, i => {
    const plus = plusDi[i];
    const minus = minusDi[i];
    return plus === minus ? 0 : 100 * (Math.abs(plus - minus) / (plus + minus));
  });
  return { adx: wilder(spread, period), plusDi, minusDi };
}
