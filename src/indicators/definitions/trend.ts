import { defineIndicator } from '../definition';
import { addScaled, later, project, subtract } from '../kernels/columns';
import { channel } from '../kernels/extremes';
import { averageTrueRange, midpoint } from '../kernels/ranges';
import { wilder, wilderWarmUp } from '../kernels/smoothing';
import { parabolicStop, supertrend } from '../kernels/stops';
import { barCount, multiplierOf, periodOf } from '../params';

/** A trailing stop forgets how it began after a few reversals, which this many bars allow for. */
const BARS_FOR_REVERSALS = 250;

const SHIFT = { min: 0, max: 100, minor: true };

export const trend = [
  defineIndicator({
    id: 'sar',
    name: 'Parabolic SAR',
    short: 'SAR',
    summary: 'Dots that trail the price and flip when it turns',
    pane: 'overlay',
    params: {
      step: { label: 'Step', initial: 0.02, min: 0.001, max: 1 },
      max: {
        label: 'Maximum',
        initial: 0.2,
        min: 0.001,
        max: 1,
        atLeast: 'step',
      },
    },
    compute: (bars, params) => ({ sar: parabolicStop(bars, params) }),
    warmUp: () => BARS_FOR_REVERSALS,
    plots: {
      sar: {
        shape: 'dots',
        trend: ({ sar }, bars) => subtract(midpoint(bars), sar),
      },
    },
  }),
  defineIndicator({
    id: 'ichimoku',
    name: 'Ichimoku Cloud',
    short: 'Ichimoku',
    summary: 'Trend, support and resistance, projected ahead',
    pane: 'overlay',
    params: {
      conversion: barCount('Conversion period', 9),
      base: barCount('Base period', 26),
      spanB: barCount('Span B period', 52),
      displacement: barCount('Displacement', 26, { ...SHIFT, min: 1 }),
    },
    compute(bars, params) {
      const middle = (period: number) => midpoint(channel(bars, period));
      const conversion = middle(params.conversion);
      const base = middle(params.base);
      // The displacement counts the current bar.
      const shift = params.displacement - 1;
      return {
        conversion,
        base,
        spanA: project(midpoint({ high: conversion, low: base }), shift),
        spanB: project(middle(params.spanB), shift),
        lagging: later(bars.close, shift),
      };
    },
    warmUp: ({ conversion, base, spanB, displacement }) =>
      Math.max(conversion, base, spanB) + displacement,
    plots: {
      conversion: { label: 'Conv', ink: 'cyan' },
      base: { label: 'Base', ink: 'pink' },
      spanA: { label: 'A', ink: 'green' },
      spanB: { label: 'B', ink: 'red' },
      lagging: { label: 'Lag', ink: 'slate' },
    },
    fill: { between: ['spanA', 'spanB'], ink: 'trend' },
  }),
  defineIndicator({
    id: 'supertrend',
    name: 'Supertrend',
    short: 'Supertrend',
    summary: 'A stop below a rising price, above a falling one',
    pane: 'overlay',
    params: { period: periodOf(10), multiplier: multiplierOf(3) },
    compute: supertrend,
    warmUp: ({ period }) => wilderWarmUp(period) + BARS_FOR_REVERSALS,
    plots: { supertrend: { trend: ({ direction }) => direction } },
  }),
  defineIndicator({
    id: 'chandelier',
    name: 'Chandelier Exit',
    short: 'CE',
    summary: 'Stops hung from the recent high and low',
    pane: 'overlay',
    params: { period: periodOf(22), multiplier: multiplierOf(3) },
    compute(bars, { period, multiplier }) {
      const { high, low } = channel(bars, period);
      const range = averageTrueRange(bars, period);
      return {
        long: addScaled(high, range, -multiplier),
        short: addScaled(low, range, multiplier),
      };
    },
    warmUp: ({ period }) => wilderWarmUp(period),
    plots: {
      long: { label: 'Long', ink: 'green' },
      short: { label: 'Short', ink: 'red' },
    },
  }),
  defineIndicator({
    id: 'alligator',
    name: 'Williams Alligator',
    short: 'Alligator',
    summary: 'Three shifted averages that part in a trend',
    pane: 'overlay',
    params: {
      jaw: barCount('Jaw period', 13),
      teeth: barCount('Teeth period', 8),
      lips: barCount('Lips period', 5),
      jawShift: barCount('Jaw shift', 8, SHIFT),
      teethShift: barCount('Teeth shift', 5, SHIFT),
      lipsShift: barCount('Lips shift', 3, SHIFT),
    },
    compute(bars, params) {
      const price = midpoint(bars);
      return {
        jaw: project(wilder(price, params.jaw), params.jawShift),
        teeth: project(wilder(price, params.teeth), params.teethShift),
        lips: project(wilder(price, params.lips), params.lipsShift),
      };
    },
    warmUp: ({ jaw, teeth, lips }) =>
      wilderWarmUp(Math.max(jaw, teeth, lips)) + SHIFT.max,
    plots: {
      jaw: { label: 'Jaw', ink: 'indigo' },
      teeth: { label: 'Teeth', ink: 'red' },
      lips: { label: 'Lips', ink: 'green' },
    },
  }),
];
