import { clamp } from '../view/viewport';
import type { Nib } from './layers';

/** In device pixels. `shift` moves the mark sideways from its bar's middle. */
export interface NibSize {
  width: number;
  height: number;
  shift: number;
}

const BODY_SHARE = 0.74;
const WICK_SHARE = 0.2;
const DOT_SHARE = 0.55;
/** Under this many pixels a bar, a body cannot stand out from its wick. */
const CROWDED_PIXELS = 4;
const DOT_POINTS = { least: 1, most: 3.5 };

/** Whole pixels, with bodies an even number wider than wicks: every candle is crisp, alike and centred. */
export function nibSizes(
  barPixels: number,
  pixelRatio: number,
): Record<Nib, NibSize> {
  'worklet';
  const crowded = barPixels < CROWDED_PIXELS;
  const wick = crowded
    ? Math.max(1, Math.round(barPixels * (1 - WICK_SHARE)))
    : Math.round(clamp(barPixels * WICK_SHARE, 1, pixelRatio));
  const shoulder = crowded
    ? 0
    : Math.min(
        Math.round((barPixels * BODY_SHARE - wick) / 2),
        Math.floor((barPixels - 1 - wick) / 2),
      );
  const body = wick + 2 * shoulder;
  const tick = Math.max(shoulder, Math.floor((barPixels * 0.9 - wick) / 2));
  const dot = Math.round(
    clamp(
      barPixels * DOT_SHARE,
      DOT_POINTS.least * pixelRatio,
      DOT_POINTS.most * pixelRatio,
    ),
  );
  return {
    wick: { width: wick, height: wick, shift: 0 },
    body: { width: body, height: wick, shift: 0 },
    hollow: { width: body - 2 * wick, height: 1, shift: 0 },
    openTick: { width: tick + wick, height: wick, shift: -tick / 2 },
    closeTick: { width: tick + wick, height: wick, shift: tick / 2 },
    dot: { width: dot, height: dot, shift: 0 },
  };
}
