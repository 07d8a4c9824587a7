import { defineIndicator } from '../definition';
import { earlier, ratio, subtract, type Column } from '../kernels/columns';
import { directionalMovement } from '../kernels/oscillators';
import { barsSince, channel } from '../kernels/extremes';
import { trueRange } from '../kernels/ranges';
import { ema, emaWarmUp, wilderWarmUp } from '../kernels/smoothing';
import { sma } from '../kernels/windows';
import { periodOf } from '../params';

export const strength = [
  defineIndicator({
    id: 'adx',
    name: 'ADX and Directional Movement',
    short: 'ADX',
    summary: 'How strong a trend is, and its direction (DMI)',
    pane: 'sub',
    params: { period: periodOf(14, 2) },
    compute: (bars, { period }) => directionalMovement(bars, period),
    warmUp: ({ period }) => 2 * wilderWarmUp(period),
    plots: {
      adx: {},
      plusDi: { label: '+DI', ink: 'green' },
      minusDi: { label: '−DI', ink: 'red' },
    },
    guides: [25],
  }),
  defineIndicator({
    id: 'aroon',
    name: 'Aroon',
    short: 'Aroon',
    summary: 'How recent the highest high and lowest low are',
    pane: 'sub',
    params: { period: periodOf(14) },
    compute({ high, low }, { period }) {
      const recency = (age: number) => (100 * (period - age)) / period;
      return {
        up: barsSince('high', high, period + 1).map(recency),
        down: barsSince('low', low, period + 1).map(recency),
      };
    },
    warmUp: ({ period }) => period,
    plots: {
      up: { label: 'Up', ink: 'green' },
      down: { label: 'Down', ink: 'red' },
    },
    guides: [30, 70],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'vortex',
    name: 'Vortex Indicator',
    short: 'Vortex',
    summary: 'Two lines that cross when the trend changes',
    pane: 'sub',
    params: { period: periodOf(14) },
    compute(bars, { period }) {
      const { high, low } = bars;
      const range = sma(trueRange(bars), period);
      const swing = (from: Column, to: Column) => {
        const distance = subtract(to, earlier(from, 1)).map(Math.abs);
        return ratio(sma(distance, period), range, { neutral: 1 });
      };
      return { plus: swing(low, high), minus: swing(high, low) };
    },
    warmUp: ({ period }) => period,
    plots: {
      plus: { label: 'VI+', ink: 'green' },
      minus: { label: 'VI−', ink: 'red' },
    },
    guides: [1],
  }),
  defineIndicator({
    id: 'chop',
    name: 'Choppiness Index',
    short: 'Chop',
    summary: 'High when prices go sideways, low in a trend',
    pane: 'sub',
    params: { period: periodOf(14, 2) },
    compute(bars, { period }) {
      const { high, low } = channel(bars, period);
      const travel = sma(trueRange(bars), period);
      const crossings = ratio(travel, subtract(high, low), {
        scale: period,
        neutral: Math.sqrt(period),
      });
      return {
        chop: crossings.map(n => (100 * Math.log(n)) / Math.log(period)),
      };
    },
    warmUp: ({ period }) => period,
    plots: { chop: {} },
    guides: [38.2, 61.8],
  }),
  defineIndicator({
    id: 'elderray',
    name: 'Elder Ray',
    short: 'Elder Ray',
    summary: 'Bull and bear power: highs and lows against an EMA',
    pane: 'sub',
    unit: 'price',
    params: { period: periodOf(13) },
    compute({ high, low, close }, { period }) {
      const average = ema(close, period);
      return { bull: subtract(high, average), bear: subtract(low, average) };
    },
    warmUp: ({ period }) => emaWarmUp(period),
    plots: {
      bull: { label: 'Bull', shape: 'columns', ink: 'green' },
      bear: { label: 'Bear', shape: 'columns', ink: 'red' },
    },
    guides: [0],
  }),
];
