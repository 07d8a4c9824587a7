import type { PriceColumns } from '../../types';
import { addScaled, derive, type Column } from './columns';
import type { Range } from './extremes';
import { wilder } from './smoothing';
import { deviation, sma } from './windows';

type Bands = Record<'upper' | 'middle' | 'lower', Column>;

export function midpoint({ high, low }: Range): Column {
  return derive(high, i => (high[i] + low[i]) / 2);
}

export function typicalPrice({ high, low, close }: PriceColumns): Column {
  const { length } = close;
  const out = new Float64Array(length);
  for (let i = 0; i < length; i++) {
    out[i] = (high[i] + low[i] + close[i]) / 3;
  }
  return out;
}

/** Zero at the low, `top` at the high, and half way where the two are equal. */
export function positionIn(
  { high, low }: Range,
  values: Column,
  top = 1,
): Column {
  const { length } = values;
  const out = new Float64Array(length);
  for (let i = 0; i < length; i++) {
    const floor = low[i];
    const span = high[i] - floor;
    out[i] = span === 0 ? top / 2 : top * ((values[i] - floor) / span);
  }
  return out;
}

/** A bar's range, stretched to take in the close before it. */
export function trueRange({ high, low, close }: PriceColumns): Column {
  const { length } = close;
  const out = new Float64Array(length);
  for (let i = 0, before = close[0]; i < length; before = close[i++]) {
    const top = high[i];
    const bottom = low[i];
    out[i] =
      (top > before ? top : before) - (bottom < before ? bottom : before);
  }
  return out;
}

export function averageTrueRange(bars: PriceColumns, period: number): Column {
  return wilder(trueRange(bars), period);
}

export function bands(middle: Column, width: Column, factor: number): Bands {
  return {
    upper: addScaled(middle, width, factor),
    middle,
    lower: addScaled(middle, width, -factor),
  };
}

export function bollingerBands(
  { close }: PriceColumns,
  { period, multiplier }: Record<'period' | 'multiplier', number>,
): Bands {
  return bands(sma(close, period), deviation(close, period), multiplier);
}
