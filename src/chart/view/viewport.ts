export const MIN_BARS = 20;
export const MAX_BARS = 500;
export const DEFAULT_BARS = 100;

/** The share of the plot that may be empty at either end of history. */
export const EMPTY_SHARE = 0.4;
/** Where the latest bar rests, as a share of the plot from its right edge. */
const LATEST_INSET = 0.025;

/** What the plot shows, in slots. Bar `i` fills the slot from `i` to `i + 1`. */
export interface Viewport {
  /** The position at the plot's right edge. */
  right: number;
  /** How many slots fit the plot. */
  count: number;
}

export interface Extent {
  bars: number;
  /** The bars, plus the slots that indicators project past them. */
  slots: number;
}

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.max(low, Math.min(high, value));
}

export function clampCount(count: number): number {
  'worklet';
  return clamp(count, MIN_BARS, MAX_BARS);
}

export function positionAt(view: Viewport, width: number, x: number): number {
  'worklet';
  return view.right - view.count * (1 - x / width);
}

/** The x of a slot's middle. */
export function xOfSlot(view: Viewport, width: number, slot: number): number {
  'worklet';
  return width * (1 - (view.right - slot - 0.5) / view.count);
}

/** The nearest view that the chart may rest on. */
export function withinLimits(view: Viewport, extent: Extent): Viewport {
  'worklet';
  const filled = view.count * (1 - EMPTY_SHARE);
  const oldest = Math.min(extent.bars, filled);
  const newest = extent.slots - Math.min(extent.slots, filled) + view.count;
  return { right: clamp(view.right, oldest, newest), count: view.count };
}

export function latestView(count: number, extent: Extent): Viewport {
  'worklet';
  const inset = extent.bars - 0.5 + count * LATEST_INSET;
  const projected = Math.min(extent.slots, extent.bars + count * EMPTY_SHARE);
  return { right: Math.max(inset, projected), count };
}

/** The view from bar `first` to the latest, as far as the zoom limits allow. */
export function viewSince(first: number, bars: number): Viewport {
  'worklet';
  const count = Math.ceil((bars - 0.5 - first) / (1 - LATEST_INSET));
  const view = latestView(clampCount(count), { bars, slots: bars });
  // Starting on the first bar matters more than the exact inset.
  return { ...view, right: clamp(first + view.count, bars, view.right + 1) };
}

/** Zooms to `count` bars, leaving `position` where it is on screen. */
export function zoomedAbout(
  view: Viewport,
  position: number,
  count: number,
): Viewport {
  'worklet';
  const next = clampCount(count);
  return {
    right: position + ((view.right - position) * next) / view.count,
    count: next,
  };
}

/** The first and last bars whose middles are in view. */
export function barsInView(view: Viewport, bars: number): [number, number] {
  'worklet';
  return [
    clamp(Math.ceil(view.right - view.count - 0.5), 0, bars - 1),
    clamp(Math.floor(view.right - 0.5), 0, bars - 1),
  ];
}

export function showsLatest(view: Viewport, bars: number): boolean {
  'worklet';
  return view.right >= bars - 0.5;
}
