/** One value a bar, oldest first. Kernels take columns whose empty (NaN) entries all come first. */
export type Column = Float64Array;

/** Sums of prices that differ by less than this share differ only by rounding. */
export const ROUNDING = 1e-14;

export function emptyColumn(length: number): Column {
  return new Float64Array(length).fill(NaN);
}

/** Zeros, for a measure of movement, which the first bar lacks. */
export function noMoves(length: number): Column {
  return new Float64Array(length).fill(NaN, 0, 1);
}

/** The index of the first value, or the length when there is none. */
export function firstValueAt(values: Column): number {
  let index = 0;
  while (index < values.length && Number.isNaN(values[index])) {
    index++;
  }
  return index;
}

/** A column that holds `valueAt` for each bar where `source` has a value. */
export function derive(
  source: Column,
  valueAt: (index: number) => number,
): Column {
  const { length } = source;
  const out = emptyColumn(length);
  for (let i = firstValueAt(source); i < length; i++) {
    out[i] = valueAt(i);
  }
  return out;
}

/** `base + factor × other`. */
export function addScaled(base: Column, other: Column, factor: number): Column {
  const { length } = base;
  const out = new Float64Array(length);
  for (let i = 0; i < length; i++) {
    out[i] = base[i] + factor * other[i];
  }
  return out;
}

export function subtract(from: Column, values: Column): Column {
  return addScaled(from, values, -1);
}

/** `scale × top / bottom`, and `neutral` where the bottom is zero. */
export function ratio(
  top: Column,
  bottom: Column,
  { scale = 1, neutral }: { scale?: number; neutral: number },
): Column {
  const { length } = top;
  const out = emptyColumn(length);
  for (let i = firstValueAt(top); i < length; i++) {
    const divisor = bottom[i];
    out[i] = divisor === 0 ? neutral : scale * (top[i] / divisor);
  }
  return out;
}

/** Moves values later, so that the column runs past the last bar. */
export function project(values: Column, bars: number): Column {
  const out = emptyColumn(values.length + bars);
  out.set(values, bars);
  return out;
}

/** At each bar, the value from `bars` earlier. */
export function earlier(values: Column, bars: number): Column {
  return project(values, bars).slice(0, values.length);
}

/** At each bar, the value from `bars` later. */
export function later(values: Column, bars: number): Column {
  const out = emptyColumn(values.length);
  out.set(values.subarray(bars));
  return out;
}

export function change(values: Column, bars = 1): Column {
  return subtract(values, earlier(values, bars));
}

export function percentAbove(values: Column, base: Column): Column {
  return ratio(subtract(values, base), base, { scale: 100, neutral: 0 });
}

export function percentChange(values: Column, bars = 1): Column {
  return percentAbove(values, earlier(values, bars));
}

export function runningTotal(values: Column): Column {
  let total = 0;
  return derive(values, i => (total += values[i]));
}
