import type { SkPathBuilder } from '@shopify/react-native-skia';
import type { Layer, Side } from './layers';

// The loops here run once a bar, in an interpreter on a phone. They call no
// other worklet, since each such call unpacks its closure anew.

/** A run of slots, `end` left out. */
export interface Run {
  start: number;
  end: number;
  log: boolean;
}

/** The run's levels, NaN where there is nothing to draw. */
function levelsOf(values: Float64Array, side: Side | null, run: Run): number[] {
  'worklet';
  const { start, end, log } = run;
  const levels = [];
  for (let slot = start; slot < end; slot++) {
    const value = values[slot];
    const otherSide =
      side !== null &&
      side.values[slot] >= (side.over ? side.over[slot] : 0) !== side.rising;
    if (value === undefined || otherSide || (log && value <= 0)) {
      levels.push(NaN);
    } else {
      levels.push(log ? Math.log(value) : value);
    }
  }
  return levels;
}

/** The level nearest zero. Measured from it, none loses precision in Skia's 32-bit floats. */
function originOf(levels: number[]): number {
  'worklet';
  let origin = Infinity;
  for (let x = 0; x < levels.length; x++) {
    if (levels[x] * levels[x] < origin * origin) {
      origin = levels[x];
    }
  }
  return origin;
}

function outlineLine(
  builder: SkPathBuilder,
  levels: number[],
  origin: number,
): void {
  'worklet';
  let penDown = false;
  for (let x = 0; x < levels.length; x++) {
    const y = levels[x] - origin;
    const drawn = y < Infinity;
    if (drawn && penDown) {
      builder.lineTo(x, y);
    } else if (drawn) {
      builder.moveTo(x, y);
    }
    penDown = drawn;
  }
}

function outlineMarks(
  builder: SkPathBuilder,
  from: number[],
  to: number[] | null,
  origin: number,
): void {
  'worklet';
  for (let x = 0; x < from.length; x++) {
    const end = to ? to[x] : 0;
    if (from[x] < Infinity && (to || from[x] !== 0)) {
      builder.moveTo(x, from[x] - origin);
      builder.lineTo(x, end - origin);
    }
  }
}

function outlineBand(
  builder: SkPathBuilder,
  upper: number[],
  lower: number[],
  onlyAbove: boolean,
  origin: number,
): void {
  'worklet';
  const leastGap = onlyAbove ? 0 : -Infinity;
  /** Goes to where the lines cross between two neighbouring slots, if they do. */
  const toCrossing = (inside: number, outside: number): void => {
    const gap = upper[inside] - lower[inside];
    const share = gap / (gap - (upper[outside] - lower[outside]));
    if (share > 0) {
      builder.lineTo(
        inside + (outside - inside) * share,
        upper[inside] + (upper[outside] - upper[inside]) * share - origin,
      );
    }
  };
  let first = -1;
  for (let x = 0; x <= upper.length; x++) {
    const filled = upper[x] - lower[x] >= leastGap;
    if (filled && first < 0) {
      first = x;
      builder.moveTo(x, upper[x] - origin);
    } else if (filled) {
      builder.lineTo(x, upper[x] - origin);
    } else if (first >= 0) {
      toCrossing(x - 1, x);
      for (let back = x - 1; back >= first; back--) {
        builder.lineTo(back, lower[back] - origin);
      }
      toCrossing(first, first - 1);
      builder.close();
      first = -1;
    }
  }
}

/**
 * Outlines a run of a layer, with x in slots from the run's start and y in
 * levels from the origin that it returns. Null when there is nothing to draw.
 */
export function outline(
  builder: SkPathBuilder,
  layer: Layer,
  run: Run,
): number | null {
  'worklet';
  // What joins its points takes one more, to meet the next run.
  const reach = layer.shape === 'marks' ? run : { ...run, end: run.end + 1 };
  const levels = levelsOf(
    layer.values,
    'side' in layer ? layer.side : null,
    reach,
  );
  const origin = originOf(levels);
  if (origin === Infinity) {
    return null;
  }
  if (layer.shape === 'marks') {
    outlineMarks(
      builder,
      levels,
      layer.to && levelsOf(layer.to, null, reach),
      origin,
    );
  } else if (layer.shape === 'band') {
    outlineBand(
      builder,
      levels,
      levelsOf(layer.to, null, reach),
      layer.onlyAbove,
      origin,
    );
  } else {
    outlineLine(builder, levels, origin);
  }
  return origin;
}
