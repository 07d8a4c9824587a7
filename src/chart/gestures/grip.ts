import { STRETCH } from '../view/motion';
import {
  clamp,
  clampCount,
  positionAt,
  withinLimits,
  type Extent,
  type Viewport,
} from '../view/viewport';

/** Fingers nearer than this side to side are pinching up and down, so their whole distance counts. */
const MIN_SIDEWAYS_SPREAD = 24;
const MIN_SPREAD = 4;
/** The share of the stretch past which a view is taken to have been pinched there, not pulled. */
const FULL_STRETCH = 0.99;

export interface Point {
  x: number;
  y: number;
}

/** What the fingers took hold of. It is taken anew whenever one lands or lifts, so nothing jumps. */
export interface Grip {
  /** The position under the finger, or midway between two. */
  position: number;
  /** Bars in view × the fingers' spread, which a pinch holds constant. */
  reach: number;
  upright: boolean;
  /** How far past its limits a pinch left the view. One finger drags on from there. */
  slack: number;
}

function middleOf(fingers: Point[]): number {
  'worklet';
  return fingers.length > 1 ? (fingers[0].x + fingers[1].x) / 2 : fingers[0].x;
}

function spreadOf(fingers: Point[], upright: boolean): number {
  'worklet';
  const down = upright ? fingers[0].y - fingers[1].y : 0;
  return Math.max(MIN_SPREAD, Math.hypot(fingers[0].x - fingers[1].x, down));
}

export function takeGrip(
  fingers: Point[],
  view: Viewport,
  extent: Extent,
  width: number,
): Grip {
  'worklet';
  const position = positionAt(view, width, middleOf(fingers));
  if (fingers.length > 1) {
    const upright = Math.abs(fingers[0].x - fingers[1].x) < MIN_SIDEWAYS_SPREAD;
    return {
      position,
      reach: view.count * spreadOf(fingers, upright),
      upright,
      slack: 0,
    };
  }
  // Undoes the resistance below, so that a stretched view is caught where it is.
  const most = view.count * STRETCH;
  const past = view.right - withinLimits(view, extent).right;
  const slack = Math.abs(past) > most * FULL_STRETCH ? past : 0;
  const stretched = past - slack;
  const pulled = (stretched * most) / (most - Math.abs(stretched));
  return {
    position: position + pulled - stretched,
    reach: 0,
    upright: false,
    slack,
  };
}

/** The view that keeps what was gripped under the fingers. */
export function followGrip(
  grip: Grip,
  fingers: Point[],
  view: Viewport,
  extent: Extent,
  width: number,
): Viewport {
  'worklet';
  const pinching = fingers.length > 1;
  const count = pinching
    ? clampCount(grip.reach / spreadOf(fingers, grip.upright))
    : view.count;
  const right = grip.position + count * (1 - middleOf(fingers) / width);
  if (pinching) {
    return { right, count };
  }
  const past = right - withinLimits({ right, count }, extent).right;
  const pulled =
    past - clamp(past, Math.min(grip.slack, 0), Math.max(grip.slack, 0));
  const most = count * STRETCH;
  const stretched =
    pulled * grip.slack > 0 ? 0 : (pulled * most) / (most + Math.abs(pulled));
  return { right: right - pulled + stretched, count };
}
