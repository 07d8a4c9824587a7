import { levelOf } from '../scales/valueScale';
import type { Viewport } from '../view/viewport';
import type { Pane } from './state';

const EASE_MS = 45;
/** While the scale eases, values may reach this share of the range into the pane's margin. */
const MOST_OVERFLOW = 0.04;
/** And the scale may be this many ranges too roomy at either end. */
const MOST_SLACK = 1;
const SETTLED_SHARE = 0.002;
/** Flat values are shown in a range of this share of their size, either way. */
const FLAT_SHARE = 0.01;
/** A range this small against its values is rounding noise. */
const NOISE = 1e-9;

function rangeInView(pane: Pane, view: Viewport): [number, number] {
  'worklet';
  if (pane.bounds) {
    return pane.bounds;
  }
  const floor = pane.scale.log ? 0 : -Infinity;
  const first = Math.max(0, Math.floor(view.right - view.count));
  let low = Infinity;
  let high = -Infinity;
  for (const values of pane.ranged) {
    const end = Math.min(values.length, Math.ceil(view.right));
    for (let slot = first; slot < end; slot++) {
      const value = values[slot];
      if (value > high) {
        high = value;
      }
      if (value < low && value > floor) {
        low = value;
      }
    }
  }
  const held = pane.holdsZero ? [0, ...pane.guides] : pane.guides;
  return low > high
    ? [low, high]
    : [Math.min(low, ...held), Math.max(high, ...held)];
}

/** Moves a pane's scale towards what is in view. True while it has further to go. */
export function fitScale(pane: Pane, view: Viewport, ms: number): boolean {
  'worklet';
  const { scale } = pane;
  let [least, most] = rangeInView(pane, view);
  const snaps = pane.empty;
  pane.empty = least > most;
  if (pane.empty) {
    return false;
  }
  if (most - least <= Math.abs(most) * NOISE) {
    const room = Math.abs(most) * FLAT_SHARE || 1;
    least -= room;
    most += room;
  }
  const low = levelOf(least, scale.log);
  const high = levelOf(most, scale.log);
  const range = high - low;
  const left = snaps ? 0 : Math.exp(-ms / EASE_MS);
  const roomLeft = (room: number): number =>
    Math.min(MOST_SLACK, Math.max(-MOST_OVERFLOW, (room * left) / range));
  const below = roomLeft(low - scale.low);
  const above = roomLeft(scale.high - high);
  const easing = Math.abs(below) + Math.abs(above) > SETTLED_SHARE;
  scale.low = easing ? low - below * range : low;
  scale.high = easing ? high + above * range : high;
  return easing;
}
