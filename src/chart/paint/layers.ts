import type { ChartType } from '../../contract/records';
import type { Fill, Study, Trace } from '../../indicators/study';
import type { Theme } from '../../theme';
import type { PriceSeries } from '../../types';
import { blend, tint } from './colors';

const PRICE_LINE_WIDTH = 1.65;
const STUDY_LINE_WIDTH = 1;
const VOLUME_OPACITY = { light: 0.24, dark: 0.24, highContrast: 0.45 };
const COLUMN_OPACITY = 0.7;
const BAND_OPACITY = 0.08;
const CLOUD_OPACITY = 0.16;

/** The tip that a mark is drawn with. Its size follows the zoom. */
export type Nib =
  | 'wick'
  | 'body'
  | 'hollow'
  | 'openTick'
  | 'closeTick'
  | 'column';

/** Picks the rising or the falling bars, by `values` against `over`, or else zero. A tie goes by the bar before. */
export interface Side {
  values: Float64Array;
  over?: Float64Array;
  rising: boolean;
}

/** One colour's worth of a pane. Every chart type and indicator is a few of these. */
export type Layer = {
  color: string;
  values: Float64Array;
  to?: Float64Array;
  side?: Side;
} & (
  | { shape: 'line'; width: number }
  | { shape: 'dots' }
  /** From the line down to the pane's foot, fading out. */
  | { shape: 'area' }
  /** A box a bar, from `values` to `to`, or else to zero. Its stamps overlap, so its colour is opaque. */
  | { shape: 'marks'; nib: Nib }
  /** Between two lines; with `onlyAbove`, only where `values` is the higher. */
  | { shape: 'band'; to: Float64Array; onlyAbove: boolean }
);

function bothSides(
  theme: Theme,
  values: Float64Array,
  over: Float64Array | undefined,
  layersOf: (side: Side, color: string) => Layer[],
): Layer[] {
  'worklet';
  return [
    ...layersOf({ values, over, rising: true }, theme.colors.up),
    ...layersOf({ values, over, rising: false }, theme.colors.down),
  ];
}

function marks(
  values: Float64Array,
  to: Float64Array | undefined,
  nib: Nib,
  side: Side | undefined,
  color: string,
): Layer {
  'worklet';
  return { shape: 'marks', values, to, nib, side, color };
}

export function priceLayers(
  series: PriceSeries,
  type: ChartType,
  theme: Theme,
): Layer[] {
  'worklet';
  const { open, high, low, close } = series;
  if (type === 'line' || type === 'area') {
    const color = theme.colors.accent;
    const line: Layer = {
      shape: 'line',
      values: close,
      width: PRICE_LINE_WIDTH,
      color,
    };
    return type === 'line'
      ? [line]
      : [{ shape: 'area', values: close, color }, line];
  }
  return bothSides(theme, close, open, (side, color) => {
    const wick = marks(high, low, 'wick', side, color);
    if (type === 'ohlc') {
      return [
        wick,
        marks(open, open, 'openTick', side, color),
        marks(close, close, 'closeTick', side, color),
      ];
    }
    const solid = [wick, marks(open, close, 'body', side, color)];
    return side.rising && theme.hollowRisingCandles
      ? [
          ...solid,
          marks(open, close, 'hollow', side, theme.colors.surface),
          marks(open, open, 'body', side, color),
          marks(close, close, 'body', side, color),
        ]
      : solid;
  });
}

export function volumeLayers(series: PriceSeries, theme: Theme): Layer[] {
  'worklet';
  return bothSides(theme, series.close, series.open, (side, color) => [
    marks(
      series.volume,
      undefined,
      'column',
      side,
      blend(color, theme.colors.surface, VOLUME_OPACITY[theme.name]),
    ),
  ]);
}

function layersOfFill(study: Study, fill: Fill, theme: Theme): Layer[] {
  'worklet';
  const first = study.traces[fill.between[0]].values;
  const second = study.traces[fill.between[1]].values;
  const band = (
    values: Float64Array,
    to: Float64Array,
    color: string,
  ): Layer => ({
    shape: 'band',
    values,
    to,
    color,
    onlyAbove: fill.ink === 'trend',
  });
  return fill.ink === 'trend'
    ? [
        band(first, second, tint(theme.colors.up, CLOUD_OPACITY)),
        band(second, first, tint(theme.colors.down, CLOUD_OPACITY)),
      ]
    : [band(first, second, tint(theme.inks[fill.ink], BAND_OPACITY))];
}

function layersOfTrace(trace: Trace, theme: Theme): Layer[] {
  'worklet';
  const { values, shape } = trace;
  const layersOf = (side: Side | undefined, color: string): Layer[] => {
    if (shape === 'line') {
      return [{ shape, values, width: STUDY_LINE_WIDTH, side, color }];
    }
    return shape === 'dots'
      ? [{ shape, values, side, color }]
      : [
          marks(
            values,
            undefined,
            'column',
            side,
            blend(color, theme.colors.surface, COLUMN_OPACITY),
          ),
        ];
  };
  return trace.trend
    ? bothSides(theme, trace.trend, undefined, layersOf)
    : layersOf(undefined, theme.inks[trace.ink]);
}

/** The studies' layers around `middle`: tints and columns behind it, lines and dots in front. */
export function studyLayers(
  studies: Study[],
  theme: Theme,
  middle: Layer[],
): Layer[] {
  'worklet';
  const traces = studies.flatMap(study => study.traces);
  const ofTraces = (columns: boolean): Layer[] =>
    traces
      .filter(trace => (trace.shape === 'columns') === columns)
      .flatMap(trace => layersOfTrace(trace, theme));
  const fills = studies.flatMap(study =>
    study.fills.flatMap(fill => layersOfFill(study, fill, theme)),
  );
  return [...fills, ...ofTraces(true), ...middle, ...ofTraces(false)];
}
