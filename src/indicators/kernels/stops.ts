import type { PriceColumns } from '../../types';
import { emptyColumn, firstValueAt, type Column } from './columns';
import { averageTrueRange, bands, midpoint } from './ranges';

/** Follows TA-Lib: the stop is held outside the last two bars before it is tested. */
export function parabolicStop(
  { high, low }: PriceColumns,
  { step, max }: Record<'step' | 'max', number>,
): Column {
  const { length } = high;
  const { max: greatest, min: least } = Math;
  const out = emptyColumn(length);
  let long = low[0] - low[1] <= greatest(high[1] - high[0], 0);
  let stop = long ? low[0] : high[0];
  let extreme = long ? high[1] : low[1];
  let pace = step;
  let lastHigh = high[1];
  let lastLow = low[1];
  for (let i = 1; i < length; i++) {
    const top = high[i];
    const bottom = low[i];
    if (long ? bottom <= stop : top >= stop) {
      long = !long;
      stop = long
        ? least(extreme, lastLow, bottom)
        : greatest(extreme, lastHigh, top);
      extreme = long ? top : bottom;
      pace = step;
    } else if (long ? top > extreme : bottom < extreme) {
      extreme = long ? top : bottom;
      pace = least(pace + step, max);
    }
    out[i] = stop;
    stop += pace * (extreme - stop);
    stop = long ? least(stop, lastLow, bottom) : greatest(stop, lastHigh, top);
    lastHigh = top;
    lastLow = bottom;
  }
  return out;
}

/** Each band only tightens until a close passes it. `direction` is +1 up, −1 down. */
export function supertrend(
  bars: PriceColumns,
  { period, multiplier }: Record<'period' | 'multiplier', number>,
): Record<'supertrend' | 'direction', Column> {
  const { close } = bars;
  const range = averageTrueRange(bars, period);
  const { upper, lower } = bands(midpoint(bars), range, multiplier);
  const line = emptyColumn(close.length);
  const direction = emptyColumn(close.length);
  const start = firstValueAt(range);
  let up = false;
  for (let i = start; i < close.length; i++) {
    if (i > start) {
      if (close[i - 1] <= upper[i - 1]) {
        upper[i] = Math.min(upper[i], upper[i - 1]);
      }
      if (close[i - 1] >= lower[i - 1]) {
        lower[i] = Math.max(lower[i], lower[i - 1]);
      }
      up = up ? close[i] >= lower[i] : close[i] > upper[i];
    }
    line[i] = up ? lower[i] : upper[i];
    direction[i] = up ? 1 : -1;
  }
  return { supertrend: line, direction };
}
