export interface Size {
  width: number;
  height: number;
}

export interface PlotPlace extends Size {
  /** How far up the price pane any buttons over it reach. */
  buttonRoom?: number;
}

export interface Band {
  top: number;
  height: number;
}

/** Where things go, in points. The plot starts at the canvas's top left corner. */
export interface Layout {
  plot: Size;
  valueAxisWidth: number;
  /** The price pane, then each sub-pane. */
  panes: Band[];
  buttonRoom: number;
  pixelRatio: number;
}

export const DATE_AXIS_HEIGHT = 22;
export const LABEL_SIZE = 11;
export const AXIS_PADDING = 5;

/** The font's digits are all 0.6 em wide. */
const DIGIT_WIDTH = LABEL_SIZE * 0.6;
const MIN_AXIS_DIGITS = 6;
const MAX_SUB_PANE_HEIGHT = 110;
const MAX_SUB_PANE_SHARE = 0.26;
const MAX_SUB_PANES_SHARE = 0.56;
const MAX_BUTTON_SHARE = 1 / 3;

/**
 * The axis is as wide as the latest price needs, whatever is in view, so that
 * neither panning nor older pages can shift the bars.
 */
export function layOut(
  size: PlotPlace,
  subPanes: number,
  latestPrice: string,
  pixelRatio: number,
): Layout {
  const digits = Math.max(latestPrice.length, MIN_AXIS_DIGITS);
  const valueAxisWidth = Math.ceil(digits * DIGIT_WIDTH) + 2 * AXIS_PADDING;
  const height = Math.floor(size.height) - DATE_AXIS_HEIGHT;
  const subHeight = Math.floor(
    Math.min(
      MAX_SUB_PANE_HEIGHT,
      height * Math.min(MAX_SUB_PANE_SHARE, MAX_SUB_PANES_SHARE / subPanes),
    ),
  );
  const priceHeight = height - subPanes * subHeight;
  return {
    plot: { width: Math.floor(size.width) - valueAxisWidth, height },
    valueAxisWidth,
    panes: [
      { top: 0, height: priceHeight },
      ...Array.from({ length: subPanes }, (_, index) => ({
        top: priceHeight + index * subHeight,
        height: subHeight,
      })),
    ],
    buttonRoom: Math.min(size.buttonRoom ?? 0, priceHeight * MAX_BUTTON_SHARE),
    pixelRatio,
  };
}
