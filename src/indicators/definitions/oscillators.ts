import { defineIndicator } from '../definition';
import { change, derive, earlier, ratio } from '../kernels/columns';
import {
  commodityChannel,
  relativeStrength,
  stochasticLines,
} from '../kernels/oscillators';
import { channel } from '../kernels/extremes';
import { midpoint, positionIn, trueRange } from '../kernels/ranges';
import { wilder, wilderWarmUp } from '../kernels/smoothing';
import { sma } from '../kernels/windows';
import { barCount, periodOf } from '../params';
import { K_AND_D, SIGNAL } from './looks';

const STOCHASTIC_PARAMS = {
  period: periodOf(14),
  smoothK: barCount('%K smoothing', 3),
  smoothD: barCount('%D smoothing', 3),
};

/** Ehlers' constants. The transform is infinite at ±1, so a value past `edge` is set to `limit`. */
const FISHER = {
  gain: 0.66,
  carry: 0.67,
  edge: 0.99,
  limit: 0.999,
  warmUp: 40,
};

export const oscillators = [
  defineIndicator({
    id: 'rsi',
    name: 'Relative Strength Index',
    short: 'RSI',
    summary: 'Recent gains against losses, from 0 to 100',
    pane: 'sub',
    params: { period: periodOf(14, 2) },
    compute: ({ close }, { period }) => ({
      rsi: relativeStrength(close, period),
    }),
    warmUp: ({ period }) => wilderWarmUp(period),
    plots: { rsi: {} },
    guides: [30, 70],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'stoch',
    name: 'Stochastic Oscillator',
    short: 'Stoch',
    summary: 'Where the close sits in its recent range',
    pane: 'sub',
    params: STOCHASTIC_PARAMS,
    compute(bars, params) {
      const range = channel(bars, params.period);
      return stochasticLines(positionIn(range, bars.close, 100), params);
    },
    warmUp: ({ period, smoothK, smoothD }) => period + smoothK + smoothD,
    plots: K_AND_D,
    guides: [20, 80],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'stochrsi',
    name: 'Stochastic RSI',
    short: 'Stoch RSI',
    summary: 'Where RSI sits in its own recent range',
    pane: 'sub',
    params: {
      rsiPeriod: barCount('RSI period', 14, { min: 2 }),
      ...STOCHASTIC_PARAMS,
    },
    compute({ close }, params) {
      const rsi = relativeStrength(close, params.rsiPeriod);
      const range = channel({ high: rsi, low: rsi }, params.period);
      return stochasticLines(positionIn(range, rsi, 100), params);
    },
    warmUp: ({ rsiPeriod, period, smoothK, smoothD }) =>
      wilderWarmUp(rsiPeriod) + period + smoothK + smoothD,
    plots: K_AND_D,
    guides: [20, 80],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'kdj',
    name: 'KDJ',
    short: 'KDJ',
    summary: 'A stochastic with a third line that turns early',
    pane: 'sub',
    params: { period: periodOf(9), smooth: barCount('Smoothing', 3) },
    compute(bars, { period, smooth }) {
      const position = positionIn(channel(bars, period), bars.close, 100);
      const k = wilder(position, smooth);
      const d = wilder(k, smooth);
      return { k, d, j: derive(d, i => 3 * k[i] - 2 * d[i]) };
    },
    warmUp: ({ period, smooth }) => period + 2 * wilderWarmUp(smooth),
    plots: { ...K_AND_D, j: { label: '%J', ink: 'pink' } },
    guides: [20, 80],
  }),
  defineIndicator({
    id: 'willr',
    name: 'Williams %R',
    short: '%R',
    summary: 'How far the close is below its recent high',
    pane: 'sub',
    params: { period: periodOf(14) },
    compute(bars, { period }) {
      const { high, low } = channel(bars, period);
      return { willr: positionIn({ high: low, low: high }, bars.close, -100) };
    },
    warmUp: ({ period }) => period,
    plots: { willr: {} },
    guides: [-80, -20],
    bounds: [-100, 0],
  }),
  defineIndicator({
    id: 'cci',
    name: 'Commodity Channel Index',
    short: 'CCI',
    summary: 'How unusual the price is against its average',
    pane: 'sub',
    params: { period: periodOf(20, 2) },
    compute: (bars, { period }) => ({ cci: commodityChannel(bars, period) }),
    warmUp: ({ period }) => period,
    plots: { cci: {} },
    guides: [-100, 100],
  }),
  defineIndicator({
    id: 'ultosc',
    name: 'Ultimate Oscillator',
    short: 'UO',
    summary: 'Buying pressure over three spans of time',
    pane: 'sub',
    params: {
      short: barCount('Short period', 7),
      medium: barCount('Medium period', 14, { above: 'short' }),
      long: barCount('Long period', 28, { above: 'medium' }),
    },
    compute(bars, { short, medium, long }) {
      const { low, close } = bars;
      const before = earlier(close, 1);
      const buying = derive(
        before,
        i => close[i] - Math.min(low[i], before[i]),
      );
      const range = trueRange(bars);
      const [a, b, c] = [short, medium, long].map(period =>
        ratio(sma(buying, period), sma(range, period), { neutral: 0.5 }),
      );
      return {
        ultosc: derive(c, i => (100 * (4 * a[i] + 2 * b[i] + c[i])) / 7),
      };
    },
    warmUp: ({ long }) => long,
    plots: { ultosc: {} },
    guides: [30, 70],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'cmo',
    name: 'Chande Momentum Oscillator',
    short: 'CMO',
    summary: 'Net movement as a share of all movement',
    pane: 'sub',
    params: { period: periodOf(14) },
    compute({ close }, { period }) {
      const moves = change(close);
      const travel = sma(moves.map(Math.abs), period);
      return {
        cmo: ratio(sma(moves, period), travel, { scale: 100, neutral: 0 }),
      };
    },
    warmUp: ({ period }) => period,
    plots: { cmo: {} },
    guides: [-50, 50],
    bounds: [-100, 100],
  }),
  defineIndicator({
    id: 'fisher',
    name: 'Fisher Transform',
    short: 'Fisher',
    summary: 'Sharpens the turns at price extremes',
    pane: 'sub',
    params: { period: periodOf(9, 2) },
    compute(bars, { period }) {
      const price = midpoint(bars);
      const range = channel({ high: price, low: price }, period);
      const position = positionIn(range, price);
      let value = 0;
      let line = 0;
      const fisher = derive(position, i => {
        value = FISHER.gain * (position[i] - 0.5) + FISHER.carry * value;
        if (Math.abs(value) > FISHER.edge) {
          value = Math.sign(value) * FISHER.limit;
        }
        return (line = Math.atanh(value) + line / 2);
      });
      return { fisher, trigger: earlier(fisher, 1) };
    },
    warmUp: ({ period }) => period + FISHER.warmUp,
    plots: { fisher: {}, trigger: { ...SIGNAL, label: 'Trigger' } },
    guides: [-1.5, 1.5],
  }),
];
