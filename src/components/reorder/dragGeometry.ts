import clamp from 'lodash/clamp';

/** How near an end of the list a held row must be to scroll it, in points. */
const EDGE = 48;
/** Points a millisecond, with the row at the very end. */
const SCROLL_SPEED = 0.6;
/** Scrolling gains its first speed again every second, so that a long list can be crossed. */
const SPEED_UP_MS = 1000;
const MOST_SPEED_UP = 6;

/** Where row `from` lands after moving `distance` points: it passes each row that it covers by half. */
export function dropIndex(
  heights: readonly number[],
  from: number,
  distance: number,
): number {
  const step = Math.sign(distance);
  let left = Math.abs(distance);
  let index = from;
  while (left > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    left -= heights[index];
  }
  return index;
}

/** Which way the row at `index` steps aside for a row moving from `from` to `to`. */
export function sidestep(index: number, from: number, to: number): -1 | 0 | 1 {
  if (index > from && index <= to) {
    return -1;
  }
  return index < from && index >= to ? 1 : 0;
}

/** How hard a held row presses on the list's top (down to -1) or bottom (up to 1). */
export function edgePressure(
  top: number,
  height: number,
  listHeight: number,
): number {
  const down = clamp((top + height - listHeight + EDGE) / EDGE, 0, 1);
  const up = clamp((EDGE - top) / EDGE, 0, 1);
  return down - up;
}

/** Points a millisecond that the list scrolls, after `heldMs` under that pressure. */
export function scrollSpeed(pressure: number, heldMs: number): number {
  return (
    pressure * SCROLL_SPEED * Math.min(MOST_SPEED_UP, 1 + heldMs / SPEED_UP_MS)
  );
}
