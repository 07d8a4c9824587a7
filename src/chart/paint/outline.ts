import type { SkPathBuilder, SkPoint } from '@shopify/react-native-skia';
import type { Side } from './layers';

// These loops run once a bar, in an interpreter on a phone. They call no other
// worklet, since each such call unpacks its closure anew.

/** A run of slots, `end` left out. In its outline, x counts slots from `start`, and y `unit`s of level from `origin`. */
export interface Run {
  start: number;
  end: number;
  log: boolean;
  origin: number;
  unit: number;
}

/** Each slot's y, NaN where there is nothing to draw. Without `values`, all are zero. */
export function heightsOf(
  values: Float64Array | undefined,
  side: Side | undefined,
  run: Run,
): number[] {
  'worklet';
  const { start, end, log, origin, unit } = run;
  const heights = [];
  for (let slot = start; slot < end; slot++) {
    const value = values ? values[slot] : 0;
    let otherSide = false;
    if (side) {
      const gain = side.values[slot] - (side.over ? side.over[slot] : 0);
      const falling =
        gain === 0 ? side.values[slot] < side.values[slot - 1] : gain < 0;
      otherSide = falling === side.rising;
    }
    if (value === undefined || otherSide || (log && value <= 0)) {
      heights.push(NaN);
    } else {
      heights.push(((log ? Math.log(value) : value) - origin) / unit);
    }
  }
  return heights;
}

/** A line through the heights, or with `joined` off, a point at each. */
export function outlineLine(
  builder: SkPathBuilder,
  heights: number[],
  joined: boolean,
): void {
  'worklet';
  let penDown = false;
  for (let x = 0; x < heights.length; x++) {
    const y = heights[x];
    const drawn = y < Infinity;
    if (drawn && !penDown) {
      builder.moveTo(x, y);
    }
    if (drawn && (penDown || !joined)) {
      builder.lineTo(x, y);
    }
    penDown = drawn && joined;
  }
}

/** Two triangles a slot, for a box from one height to the other that `pad` widens and lengthens. */
export function outlineBoxes(
  from: number[],
  to: number[],
  pad: { width: number; height: number },
): { corners: SkPoint[]; triangles: number[] } {
  'worklet';
  const across = pad.width / 2;
  const corners: SkPoint[] = [];
  const triangles: number[] = [];
  for (let x = 0; x < from.length; x++) {
    if (from[x] < Infinity) {
      const beyond = (from[x] > to[x] ? pad.height : -pad.height) / 2;
      const near = from[x] + beyond;
      const far = to[x] - beyond;
      const first = corners.length;
      corners.push(
        { x: x - across, y: near },
        { x: x + across, y: near },
        { x: x - across, y: far },
        { x: x + across, y: far },
      );
      triangles.push(
        first,
        first + 1,
        first + 2,
        first + 1,
        first + 2,
        first + 3,
      );
    }
  }
  return { corners, triangles };
}

export function outlineBand(
  builder: SkPathBuilder,
  upper: number[],
  lower: number[],
  onlyAbove: boolean,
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
        upper[inside] + (upper[outside] - upper[inside]) * share,
      );
    }
  };
  let first = -1;
  for (let x = 0; x <= upper.length; x++) {
    const filled = upper[x] - lower[x] >= leastGap;
    if (filled && first < 0) {
      first = x;
      builder.moveTo(x, upper[x]);
    } else if (filled) {
      builder.lineTo(x, upper[x]);
    } else if (first >= 0) {
      toCrossing(x - 1, x);
      for (let back = x - 1; back >= first; back--) {
        builder.lineTo(back, lower[back]);
      }
      toCrossing(first, first - 1);
      builder.close();
      first = -1;
    }
  }
}
