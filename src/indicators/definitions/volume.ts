import { defineIndicator } from '../definition';
import {
  change,
  derive,
  percentAbove,
  percentChange,
  ratio,
  runningTotal,
  subtract,
} from '../kernels/columns';
import { signalAndHistogram } from '../kernels/oscillators';
import { midpoint } from '../kernels/ranges';
import { ema, emaWarmUp } from '../kernels/smoothing';
import { moneyFlowIndex, moneyFlowVolume } from '../kernels/volume';
import { sma } from '../kernels/windows';
import { fastAndSlow, periodOf, signalOf } from '../params';
import { HISTOGRAM, SIGNAL } from './looks';

const FROM_VOLUME = { pane: 'sub', needsVolume: true } as const;

/** Older bars lift a running total by a constant, which leaves its shape alone. */
const RUNNING_TOTAL = {
  ...FROM_VOLUME,
  unit: 'volume',
  params: {},
  warmUp: () => 1,
} as const;

const EASE_VOLUME_UNIT = 100_000_000;

export const volumes = [
  defineIndicator({
    id: 'volume',
    name: 'Volume with average',
    short: 'Volume',
    summary: 'Shares traded, against the usual amount',
    ...FROM_VOLUME,
    unit: 'volume',
    params: { period: periodOf(20) },
    compute: ({ volume }, { period }) => ({
      volume: volume.slice(),
      average: sma(volume, period),
    }),
    warmUp: ({ period }) => period,
    plots: {
      volume: {
        shape: 'columns',
        trend: (_, { open, close }) => subtract(close, open),
      },
      average: { label: 'Avg' },
    },
  }),
  defineIndicator({
    id: 'obv',
    name: 'On Balance Volume',
    short: 'OBV',
    summary: 'Volume added on up bars, taken off on down bars',
    ...RUNNING_TOTAL,
    compute({ close, volume }) {
      const obv = volume.slice();
      for (let i = 1, { length } = obv, total = obv[0]; i < length; i++) {
        const move = close[i] - close[i - 1];
        if (move !== 0) {
          total += move > 0 ? volume[i] : -volume[i];
        }
        obv[i] = total;
      }
      return { obv };
    },
    plots: { obv: {} },
  }),
  defineIndicator({
    id: 'mfi',
    name: 'Money Flow Index',
    short: 'MFI',
    summary: 'Money flowing in against out, from 0 to 100',
    ...FROM_VOLUME,
    params: { period: periodOf(14) },
    compute: (bars, { period }) => ({ mfi: moneyFlowIndex(bars, period) }),
    warmUp: ({ period }) => period,
    plots: { mfi: {} },
    guides: [20, 80],
    bounds: [0, 100],
  }),
  defineIndicator({
    id: 'cmf',
    name: 'Chaikin Money Flow',
    short: 'CMF',
    summary: 'Whether busy bars close near their highs or lows',
    ...FROM_VOLUME,
    params: { period: periodOf(20) },
    compute(bars, { period }) {
      const flow = sma(moneyFlowVolume(bars), period);
      return { cmf: ratio(flow, sma(bars.volume, period), { neutral: 0 }) };
    },
    warmUp: ({ period }) => period,
    plots: { cmf: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'adl',
    name: 'Accumulation/Distribution',
    short: 'A/D',
    summary: 'A running total of buying and selling volume',
    ...RUNNING_TOTAL,
    compute: bars => ({ adl: runningTotal(moneyFlowVolume(bars)) }),
    plots: { adl: {} },
  }),
  defineIndicator({
    id: 'chaikinosc',
    name: 'Chaikin Oscillator',
    short: 'Chaikin',
    summary: 'The momentum of accumulation and distribution',
    ...FROM_VOLUME,
    unit: 'volume',
    params: fastAndSlow(3, 10),
    compute(bars, { fast, slow }) {
      const line = runningTotal(moneyFlowVolume(bars));
      return { chaikinosc: subtract(ema(line, fast), ema(line, slow)) };
    },
    warmUp: ({ slow }) => emaWarmUp(slow),
    plots: { chaikinosc: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'force',
    name: 'Elder Force Index',
    short: 'Force',
    summary: 'Each move in price multiplied by its volume',
    ...FROM_VOLUME,
    unit: 'volume',
    params: { period: periodOf(13) },
    compute({ close, volume }, { period }) {
      const force = change(close).map((move, i) => move * volume[i]);
      return { force: ema(force, period) };
    },
    warmUp: ({ period }) => emaWarmUp(period),
    plots: { force: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'emv',
    name: 'Ease of Movement',
    short: 'EMV',
    summary: 'How little volume it takes to move the price',
    ...FROM_VOLUME,
    params: { period: periodOf(14) },
    compute(bars, { period }) {
      const { high, low, volume } = bars;
      const moves = change(midpoint(bars));
      const swept = derive(moves, i => moves[i] * (high[i] - low[i]));
      const ease = ratio(swept, volume, {
        scale: EASE_VOLUME_UNIT,
        neutral: 0,
      });
      return { emv: sma(ease, period) };
    },
    warmUp: ({ period }) => period,
    plots: { emv: {} },
    guides: [0],
  }),
  defineIndicator({
    id: 'pvt',
    name: 'Price Volume Trend',
    short: 'PVT',
    summary: 'A running total of volume weighted by each return',
    ...RUNNING_TOTAL,
    compute({ close, volume }) {
      const percent = percentChange(close);
      const flow = derive(percent, i => (percent[i] / 100) * volume[i]);
      return { pvt: runningTotal(flow) };
    },
    plots: { pvt: {} },
  }),
  defineIndicator({
    id: 'pvo',
    name: 'Percentage Volume Oscillator',
    short: 'PVO',
    summary: 'Whether trading is picking up or drying out',
    ...FROM_VOLUME,
    params: { ...fastAndSlow(12, 26), signal: signalOf(9) },
    compute({ volume }, { fast, slow, signal }) {
      const pvo = percentAbove(ema(volume, fast), ema(volume, slow));
      return { pvo, ...signalAndHistogram(pvo, signal) };
    },
    warmUp: ({ slow, signal }) => emaWarmUp(slow) + emaWarmUp(signal),
    plots: { pvo: {}, signal: SIGNAL, histogram: HISTOGRAM },
    guides: [0],
  }),
];
