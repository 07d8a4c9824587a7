import type { Ink } from '../theme';

/** One output of an indicator: aligned with bar 0, NaN where empty, longer than the bars where it projects. */
export interface Trace {
  /** Its name in the legend, such as "Signal". Empty for an indicator's only line. */
  label: string;
  values: Float64Array;
  /** A line breaks at each NaN. Columns rise from zero. */
  shape: 'line' | 'dots' | 'columns';
  ink: Ink;
  /** When given, replaces `ink`: the rising colour where this is zero or more, else the falling colour. */
  trend?: Float64Array;
}

/** A tint between two of a study's traces, given by their indexes. */
export interface Fill {
  between: [number, number];
  /** `trend` is the rising colour where the first trace is on top, else the falling colour. */
  ink: Ink | 'trend';
}

/** An indicator with its values worked out: all that the chart needs to draw it. */
export interface Study {
  /** Such as "RSI 14". */
  title: string;
  pane: 'overlay' | 'sub';
  /** How values read: with the price's decimals, as plain numbers, or shortened like 1.2M. */
  unit: 'price' | 'number' | 'volume';
  traces: Trace[];
  fills: Fill[];
  /** Levels marked across a sub-pane. */
  guides: number[];
  /** A fixed scale, for a bounded oscillator. */
  bounds: [number, number] | null;
  /** Shown in place of values, such as "Not enough data". */
  note: string | null;
}
