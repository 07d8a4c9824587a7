import { defineIndicator } from '../definition';
import { change, ratio, subtract } from '../kernels/columns';
import {
  averageTrueRange,
  bollingerBands,
  positionIn,
} from '../kernels/ranges';
import { wilderWarmUp } from '../kernels/smoothing';
import { deviation } from '../kernels/windows';
import { barCount, periodOf } from '../params';
import { BOLLINGER_PARAMS } from './channels';

export const volatility = [
  defineIndicator({
    id: 'atr',
    name: 'Average True Range',
    short: 'ATR',
    summary: 'How far the price moves in a usual bar',
    pane: 'sub',
    unit: 'price',
    params: { period: periodOf(14) },
    compute: (bars, { period }) => ({ atr: averageTrueRange(bars, period) }),
    warmUp: ({ period }) => wilderWarmUp(period),
    plots: { atr: {} },
  }),
  defineIndicator({
    id: 'stddev',
    name: 'Standard Deviation',
    short: 'StdDev',
    summary: 'How widely closes scatter around their mean',
    pane: 'sub',
    unit: 'price',
    params: { period: periodOf(20, 2) },
    compute: ({ close }, { period }) => ({ stddev: deviation(close, period) }),
    warmUp: ({ period }) => period,
    plots: { stddev: {} },
  }),
  defineIndicator({
    id: 'percentb',
    name: 'Bollinger %B',
    short: '%B',
    summary: 'The close: 0 at the lower band, 1 at the upper',
    pane: 'sub',
    params: BOLLINGER_PARAMS,
    compute(bars, params) {
      const { upper, lower } = bollingerBands(bars, params);
      return { percentb: positionIn({ high: upper, low: lower }, bars.close) };
    },
    warmUp: ({ period }) => period,
    plots: { percentb: {} },
    guides: [0, 1],
  }),
  defineIndicator({
    id: 'bbwidth',
    name: 'Bollinger BandWidth',
    short: 'BBW',
    summary: 'The gap between the bands, low in a squeeze',
    pane: 'sub',
    params: BOLLINGER_PARAMS,
    compute(bars, params) {
      const { upper, middle, lower } = bollingerBands(bars, params);
      const width = subtract(upper, lower);
      return { bbwidth: ratio(width, middle, { scale: 100, neutral: 0 }) };
    },
    warmUp: ({ period }) => period,
    plots: { bbwidth: {} },
  }),
  defineIndicator({
    id: 'hv',
    name: 'Historical Volatility',
    short: 'HV',
    summary: 'The spread of returns, in percent a year',
    pane: 'sub',
    params: {
      period: periodOf(20, 2),
      barsPerYear: barCount('Trading days a year', 252, {
        max: 366,
        minor: true,
        fixedOn: { W: 52, M: 12 },
      }),
    },
    compute({ close }, { period, barsPerYear }) {
      const spread = deviation(change(close.map(Math.log)), period);
      const toSample = period / (period - 1);
      const scale = 100 * Math.sqrt(toSample * barsPerYear);
      return { hv: spread.map(value => scale * value) };
    },
    warmUp: ({ period }) => period,
    plots: { hv: {} },
  }),
];
