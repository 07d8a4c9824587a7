import type { Point } from '../gestures/grip';
import type { Size } from '../view/layout';
import type { NibSize } from './nibs';

// One outline, stamped a few times at small offsets, takes on any thickness
// without being cut again. The offsets here are in device pixels.

/** A ring of a radius under this would add nothing to a hairline. */
const LEAST_RADIUS = 0.25;
const LEAST_STAMPS = 3;
const STAMPS_PER_RADIUS = 4;

/**
 * Widens a smooth hairline. Skia gives hairlines to the GPU, but rasterises a
 * wider smooth stroke on the CPU, at several times the cost.
 */
export function ringStamps(width: number): Point[] {
  'worklet';
  const radius = (width - 1) / 2;
  const count =
    radius < LEAST_RADIUS
      ? 0
      : Math.max(LEAST_STAMPS, Math.ceil(radius * STAMPS_PER_RADIUS));
  const stamps = count === 0 || radius > 1 ? [{ x: 0, y: 0 }] : [];
  for (let stamp = 0; stamp < count; stamp++) {
    const angle = (2 * Math.PI * stamp) / count;
    stamps.push({ x: radius * Math.sin(angle), y: radius * Math.cos(angle) });
  }
  return stamps;
}

function covering(size: number, cut: number): number[] {
  'worklet';
  const spare = (size - cut) / 2;
  if (spare === 0) {
    return [0];
  }
  return size < 2 * cut ? [-spare, spare] : [-spare, 0, spare];
}

/** Makes boxes that were cut smaller overlap into exactly the nib's size. */
export function boxStamps(nib: NibSize, cut: Size): Point[] {
  'worklet';
  const rows = covering(nib.height, cut.height);
  return covering(nib.width, cut.width).flatMap(x =>
    rows.map(y => ({ x: x + nib.shift, y })),
  );
}
