import { defineIndicator } from '../definition';
import {
  addScaled,
  change,
  derive,
  earlier,
  percentAbove,
  percentChange,
  ratio,
  subtract,
  type Column,
} from '../kernels/columns';
import { signalAndHistogram } from '../kernels/oscillators';
import { midpoint } from '../kernels/ranges';
import { ema, emaWarmUp } from '../kernels/smoothing';
import { sma, wma } from '../kernels/windows';
import { barCount, fastAndSlow, periodOf, signalOf } from '../params';
import { HISTOGRAM, SIGNAL } from './looks';

export const momentum = [
  defineIndicator({
    id: 'macd',
    name: 'MACD',
    short: 'MACD',
    summary: 'The gap between a fast and a slow average',
    pane: 'sub',
    unit: 'price',
    params: { ...fastAndSlow(12, 26), signal: signalOf(9) },
    compute({ close }, { fast, slow, signal }) {
      const macd = subtract(ema(close, fast), ema(close, slow));
      return { macd, ...signalAndHistogram(macd, signal) };
    },
    warmUp: ({ slow, signal }) => emaWarmUp(slow) + emaWarmUp(signal),
    plots: { macd: {}, signal: SIGNAL, histogram: HISTOGRAM },
    guides: [0],
  }),
  defineIndicator({
    id: 'ppo',
    name: 'Percentage Price Oscillator',
    short: 'PPO',
    summary: 'MACD in percent, to compare across prices',
    pane: 'sub',
    params: { ...fastAndSlow(12, 26), signal: signalOf(9) },
    compute({ close }, { fast, slow, signal }) {
      const ppo = percentAbove(ema(close, fast), ema(close, slow));
      return { ppo, ...signalAndHistogram(ppo, signal) };
    },
    warmUp: ({ slow, signal }) => emaWarmUp(slow) + emaWarmUp(signal),
    plots: { ppo: {}, signal: SIGNAL, histogram: HISTOGRAM },
    guides: [0],
  }),
  defineIndicator({
    id: 'roc',
    name: 'Rate of Change',
    short: 'ROC',
    summary: 'The percentage change over a number of bars',
    pane: 'sub',
    params: { period: periodOf(12) },
    compute: ({ close }, { period }) => ({ roc: percentChange(close, period) }),
    warmUp: ({ period }) => period,
    plots: { roc: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'mom',
    name: 'Momentum',
    short: 'Mom',
    summary: 'The change in price over a number of bars',
    pane: 'sub',
    unit: 'price',
    params: { period: periodOf(10) },
    compute: ({ close }, { period }) => ({ mom: change(close, period) }),
    warmUp: ({ period }) => period,
    plots: { mom: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'trix',
    name: 'TRIX',
    short: 'TRIX',
    summary: 'The slope of an average smoothed three times',
    pane: 'sub',
    params: { period: periodOf(15), signal: signalOf(9) },
    compute({ close }, { period, signal }) {
      const trix = percentChange(ema(ema(ema(close, period), period), period));
      return { trix, signal: ema(trix, signal) };
    },
    warmUp: ({ period, signal }) => 2 * emaWarmUp(period) + emaWarmUp(signal),
    plots: { trix: {}, signal: SIGNAL },
    guides: [0],
  }),
  defineIndicator({
    id: 'tsi',
    name: 'True Strength Index',
    short: 'TSI',
    summary: 'Twice-smoothed momentum, from −100 to 100',
    pane: 'sub',
    params: {
      long: barCount('Long period', 25),
      short: barCount('Short period', 13),
      signal: signalOf(13),
    },
    compute({ close }, { long, short, signal }) {
      const smooth = (values: Column) => ema(ema(values, long), short);
      const moves = change(close);
      const travel = smooth(moves.map(Math.abs));
      const tsi = ratio(smooth(moves), travel, { scale: 100, neutral: 0 });
      return { tsi, signal: ema(tsi, signal) };
    },
    warmUp: ({ long, short, signal }) => emaWarmUp(long + short + signal),
    plots: { tsi: {}, signal: SIGNAL },
    guides: [0],
  }),
  defineIndicator({
    id: 'ao',
    name: 'Awesome Oscillator',
    short: 'AO',
    summary: 'Whether recent momentum is growing or fading',
    pane: 'sub',
    unit: 'price',
    params: fastAndSlow(5, 34),
    compute(bars, { fast, slow }) {
      const price = midpoint(bars);
      return { ao: subtract(sma(price, fast), sma(price, slow)) };
    },
    warmUp: ({ slow }) => slow,
    plots: { ao: { shape: 'columns', trend: ({ ao }) => change(ao) } },
    guides: [0],
  }),
  defineIndicator({
    id: 'kst',
    name: 'Know Sure Thing',
    short: 'KST',
    summary: 'Four rates of change blended into one',
    pane: 'sub',
    params: {
      roc1: barCount('ROC period 1', 10),
      roc2: barCount('ROC period 2', 15),
      roc3: barCount('ROC period 3', 20),
      roc4: barCount('ROC period 4', 30),
      sma1: barCount('Smoothing 1', 10, { minor: true }),
      sma2: barCount('Smoothing 2', 10, { minor: true }),
      sma3: barCount('Smoothing 3', 10, { minor: true }),
      sma4: barCount('Smoothing 4', 15, { minor: true }),
      signal: { ...signalOf(9), minor: true },
    },
    compute({ close }, params) {
      const [a, b, c, d] = ([1, 2, 3, 4] as const).map(n =>
        sma(percentChange(close, params[`roc${n}`]), params[`sma${n}`]),
      );
      const kst = derive(a, i => a[i] + 2 * b[i] + 3 * c[i] + 4 * d[i]);
      return { kst, signal: sma(kst, params.signal) };
    },
    warmUp: params => 3 * Math.max(...Object.values(params)),
    plots: { kst: {}, signal: SIGNAL },
    guides: [0],
  }),
  defineIndicator({
    id: 'coppock',
    name: 'Coppock Curve',
    short: 'Coppock',
    summary: 'Long-term momentum, meant for monthly bars',
    pane: 'sub',
    params: {
      period: periodOf(10),
      longRoc: barCount('Long ROC period', 14),
      shortRoc: barCount('Short ROC period', 11),
    },
    compute({ close }, { period, longRoc, shortRoc }) {
      const long = percentChange(close, longRoc);
      const short = percentChange(close, shortRoc);
      return { coppock: wma(addScaled(long, short, 1), period) };
    },
    warmUp: ({ period, longRoc, shortRoc }) =>
      period + Math.max(longRoc, shortRoc),
    plots: { coppock: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'dpo',
    name: 'Detrended Price Oscillator',
    short: 'DPO',
    summary: 'Price cycles with the trend taken out',
    pane: 'sub',
    unit: 'price',
    params: { period: periodOf(20) },
    compute({ close }, { period }) {
      const past = earlier(close, Math.floor(period / 2) + 1);
      return { dpo: subtract(past, sma(close, period)) };
    },
    warmUp: ({ period }) => period,
    plots: { dpo: {} },
    guides: [0],
  }),
];
