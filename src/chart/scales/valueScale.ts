/**
 * Maps values to heights in a pane. `low` and `high` are levels: the values
 * themselves, or their logarithms on a log scale.
 */
export interface ValueScale {
  log: boolean;
  low: number;
  high: number;
  /** The y of `high`. */
  top: number;
  /** The y of `low`. */
  bottom: number;
}

/** NaN for a value that a log scale cannot show. */
export function levelOf(value: number, log: boolean): number {
  'worklet';
  if (!log) {
    return value;
  }
  return value > 0 ? Math.log(value) : NaN;
}

export function pointsPerLevel(scale: ValueScale): number {
  'worklet';
  return (scale.bottom - scale.top) / (scale.high - scale.low);
}

export function yOfLevel(scale: ValueScale, level: number): number {
  'worklet';
  return scale.bottom - (level - scale.low) * pointsPerLevel(scale);
}

export function yOfValue(scale: ValueScale, value: number): number {
  'worklet';
  return yOfLevel(scale, levelOf(value, scale.log));
}

export function valueAt(scale: ValueScale, y: number): number {
  'worklet';
  const level = scale.low + (scale.bottom - y) / pointsPerLevel(scale);
  return scale.log ? Math.exp(level) : level;
}
