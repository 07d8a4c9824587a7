import { clamp } from '../view/viewport';
import type { Nib } from './layers';

/** In device pixels. `height` is added to a mark's own, so that a flat bar is still a dash. `shift` moves it sideways. */
export interface NibSize {
  width: number;
  height: number;
  shift: number;
}

/** Shares of a bar's slot. */
const SHARE = { body: 0.74, wick: 0.2, ticks: 0.9, crowded: 0.85, dot: 0.7 };
/** Under this many pixels a bar, a body cannot stand out from its wick. */
const CROWDED_PIXELS = 3;
const DOT_POINTS = { least: 1.3, most: 4 };

/** Whole pixels, with bodies an even number wider than wicks: every candle is crisp, alike and centred. */
export function nibSizes(
  barPixels: number,
  pixelRatio: number,
): Record<Nib, NibSize> {
  'worklet';
  const crowded = barPixels < CROWDED_PIXELS;
  const wick = Math.round(
    clamp(
      crowded ? Math.ceil(barPixels * SHARE.crowded) : barPixels * SHARE.wick,
      1,
      pixelRatio,
    ),
  );
  const widestApart = Math.floor((barPixels - 1 - wick) / 2);
  const shoulder = crowded
    ? 0
    : clamp(Math.round((barPixels * SHARE.body - wick) / 2), 1, widestApart);
  const body = wick + 2 * shoulder;
  const tick = Math.max(
    shoulder,
    Math.floor((barPixels * SHARE.ticks - wick) / 2),
  );
  return {
    wick: { width: wick, height: 0, shift: 0 },
    body: { width: body, height: Math.round(pixelRatio), shift: 0 },
    column: { width: body, height: 0, shift: 0 },
    hollow: { width: body - 2 * wick, height: 0, shift: 0 },
    openTick: { width: tick + wick, height: wick, shift: -tick / 2 },
    closeTick: { width: tick + wick, height: wick, shift: tick / 2 },
  };
}

/** In points, for bars `barWidth` points apart. */
export function dotSize(barWidth: number, pixelRatio: number): number {
  'worklet';
  const points = clamp(barWidth * SHARE.dot, DOT_POINTS.least, DOT_POINTS.most);
  return Math.ceil(points * pixelRatio) / pixelRatio;
}
