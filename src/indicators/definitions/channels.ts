import { defineIndicator } from '../definition';
import { channel } from '../kernels/extremes';
import {
  averageTrueRange,
  bands,
  bollingerBands,
  midpoint,
} from '../kernels/ranges';
import { ema, emaWarmUp, wilderWarmUp } from '../kernels/smoothing';
import { sma } from '../kernels/windows';
import { barCount, multiplierOf, periodOf } from '../params';
import { BANDS } from './looks';

export const BOLLINGER_PARAMS = {
  period: periodOf(20, 2),
  multiplier: multiplierOf(2),
};

export const channels = [
  defineIndicator({
    id: 'bollinger',
    name: 'Bollinger Bands',
    short: 'BB',
    summary: 'Bands that widen as closes scatter',
    pane: 'overlay',
    params: BOLLINGER_PARAMS,
    compute: bollingerBands,
    warmUp: ({ period }) => period,
    ...BANDS,
  }),
  defineIndicator({
    id: 'keltner',
    name: 'Keltner Channels',
    short: 'KC',
    summary: 'Bands set by the true range around an EMA',
    pane: 'overlay',
    params: {
      period: periodOf(20),
      atrPeriod: barCount('ATR period', 10),
      multiplier: multiplierOf(2),
    },
    compute: (bars, { period, atrPeriod, multiplier }) =>
      bands(
        ema(bars.close, period),
        averageTrueRange(bars, atrPeriod),
        multiplier,
      ),
    warmUp: ({ period, atrPeriod }) =>
      Math.max(emaWarmUp(period), wilderWarmUp(atrPeriod)),
    ...BANDS,
  }),
  defineIndicator({
    id: 'donchian',
    name: 'Donchian Channels',
    short: 'DC',
    summary: 'The highest high and lowest low of recent bars',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute(bars, { period }) {
      const range = channel(bars, period);
      return { upper: range.high, middle: midpoint(range), lower: range.low };
    },
    warmUp: ({ period }) => period,
    ...BANDS,
  }),
  defineIndicator({
    id: 'envelope',
    name: 'Moving Average Envelopes',
    short: 'ENV',
    summary: 'Bands a fixed percentage from an average',
    pane: 'overlay',
    params: {
      period: periodOf(20),
      percent: { label: 'Percent', initial: 2.5, min: 0.01, max: 90 },
    },
    compute({ close }, { period, percent }) {
      const middle = sma(close, period);
      return bands(middle, middle, percent / 100);
    },
    warmUp: ({ period }) => period,
    ...BANDS,
  }),
];
