/** Only the end of a drag decides its speed, so a slow drag can end in a flick. */
const WINDOW_MS = 50;
/** A finger that has rested this long lets go with no speed. */
const RESTED_MS = 100;
/** Events that arrive in a burst still took about a frame to happen. */
const MIN_SPAN_MS = 12;

/** A finger's latest places, oldest first. */
export type Trail = { x: number; at: number }[];

export function extendTrail(trail: Trail, x: number, at: number): void {
  'worklet';
  trail.push({ x, at });
  while (trail.length > 2 && at - trail[1].at >= WINDOW_MS) {
    trail.shift();
  }
}

/** Points a millisecond, positive to the right. */
export function trailSpeed(trail: Trail, now: number): number {
  'worklet';
  const last = trail[trail.length - 1];
  return trail.length < 2 || now - last.at > RESTED_MS
    ? 0
    : (last.x - trail[0].x) / Math.max(last.at - trail[0].at, MIN_SPAN_MS);
}
