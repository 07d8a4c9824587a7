import { clamp, withinLimits, type Extent, type Viewport } from './viewport';

/** How far past its limits the view can stretch, as a share of the plot. */
export const STRETCH = 0.08;

const GLIDE_DECAY_MS = 420;
/** Plot widths a millisecond under which a glide has stopped. */
const REST_SPEED = 0.00005;
/** No faster than pages of history can arrive on an ordinary connection. */
const MAX_BARS_PER_MS = 3;
/** While older bars are on their way, a glide stays this long away from their edge. */
const BRAKING_MS = 250;
const SPRING_MS = 55;
/** Plot widths from its limit under which the view has sprung back. */
const REST_DISTANCE = 0.0005;
const TRAVEL_MS = 200;

/** Movement that goes on with no finger down. Speeds are slots a millisecond. */
export type Motion =
  | { kind: 'glide'; speed: number }
  | { kind: 'spring'; speed: number }
  | { kind: 'travel'; from: Viewport; to: Viewport; elapsed: number };

interface Step {
  view: Viewport;
  motion: Motion | null;
}

function overshoot(view: Viewport, extent: Extent): number {
  'worklet';
  return view.right - withinLimits(view, extent).right;
}

/** What follows when the view is let go at `speed`. */
export function release(
  view: Viewport,
  extent: Extent,
  speed: number,
): Motion | null {
  'worklet';
  const past = overshoot(view, extent);
  const glidesBackIn =
    past * speed < 0 && Math.abs(speed) * GLIDE_DECAY_MS > Math.abs(past);
  if (past !== 0 && !glidesBackIn) {
    // A critically damped spring goes at most speed × SPRING_MS / e further.
    const room = Math.max(0, view.count * STRETCH - Math.abs(past));
    const most = (room * Math.E) / SPRING_MS;
    return { kind: 'spring', speed: clamp(speed, -most, most) };
  }
  return Math.abs(speed) > REST_SPEED * view.count || past !== 0
    ? { kind: 'glide', speed: clamp(speed, -MAX_BARS_PER_MS, MAX_BARS_PER_MS) }
    : null;
}

function glide(
  view: Viewport,
  extent: Extent,
  speed: number,
  ms: number,
  expectsOlder: boolean,
): Step {
  'worklet';
  const decay = Math.exp(-ms / GLIDE_DECAY_MS);
  let distance = speed * GLIDE_DECAY_MS * (1 - decay);
  const loadedAhead = view.right - view.count;
  if (expectsOlder && loadedAhead > 0) {
    distance = Math.max(distance, loadedAhead * Math.expm1(-ms / BRAKING_MS));
  }
  let next = { right: view.right + distance, count: view.count };
  const past = overshoot(next, extent);
  if (past * speed > 0) {
    // It has just met a limit. However long the frame was, the spring takes over from there.
    const most = view.count * REST_DISTANCE;
    next = { ...next, right: next.right - past + clamp(past, -most, most) };
  }
  return { view: next, motion: release(next, extent, speed * decay) };
}

function spring(
  view: Viewport,
  extent: Extent,
  speed: number,
  ms: number,
): Step {
  'worklet';
  const limit = withinLimits(view, extent);
  const past = view.right - limit.right;
  const pull = speed + past / SPRING_MS;
  const decay = Math.exp(-ms / SPRING_MS);
  const offset = (past + pull * ms) * decay;
  const nextSpeed = (speed - (pull * ms) / SPRING_MS) * decay;
  const isBack =
    Math.abs(offset) < view.count * REST_DISTANCE && offset * nextSpeed <= 0;
  return past === 0 || isBack
    ? { view: limit, motion: null }
    : {
        view: { right: limit.right + offset, count: view.count },
        motion: { kind: 'spring', speed: nextSpeed },
      };
}

export function advance(
  view: Viewport,
  extent: Extent,
  motion: Motion,
  ms: number,
  expectsOlder: boolean,
): Step {
  'worklet';
  if (motion.kind === 'glide') {
    return glide(view, extent, motion.speed, ms, expectsOlder);
  }
  if (motion.kind === 'spring') {
    return spring(view, extent, motion.speed, ms);
  }
  const { from, to } = motion;
  const elapsed = motion.elapsed + ms;
  if (elapsed >= TRAVEL_MS) {
    return { view: to, motion: release(to, extent, 0) };
  }
  // Both numbers move in step, which holds the zoom's fixed point still.
  const share = 1 - (1 - elapsed / TRAVEL_MS) ** 3;
  return {
    view: {
      right: from.right + (to.right - from.right) * share,
      count: from.count + (to.count - from.count) * share,
    },
    motion: { ...motion, elapsed },
  };
}
