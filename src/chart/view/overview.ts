import { clamp, type Viewport } from './viewport';

const MIN_WINDOW_WIDTH = 12;

/** The slots that the overview strip shows. */
export interface Span {
  start: number;
  length: number;
}

/** Where the view lies on a strip `width` points wide. */
export function windowOn(
  span: Span,
  view: Viewport,
  width: number,
): { x: number; width: number } {
  'worklet';
  const xOf = (position: number): number =>
    clamp(((position - span.start) / span.length) * width, 0, width);
  const left = xOf(view.right - view.count);
  const right = xOf(view.right);
  const size = Math.max(MIN_WINDOW_WIDTH, right - left);
  return {
    x: Math.round(clamp((left + right - size) / 2, 0, width - size)),
    width: Math.round(size),
  };
}
