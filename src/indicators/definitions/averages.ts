import { defineIndicator } from '../definition';
import { derive } from '../kernels/columns';
import { typicalPrice } from '../kernels/ranges';
import {
  alma,
  ema,
  emaWarmUp,
  kama,
  kamaWarmUp,
  wilder,
  wilderWarmUp,
} from '../kernels/smoothing';
import { volumeWeighted } from '../kernels/volume';
import { sma, wma } from '../kernels/windows';
import { periodOf } from '../params';

export const averages = [
  defineIndicator({
    id: 'sma',
    name: 'Simple Moving Average',
    short: 'SMA',
    summary: 'The mean of recent closes',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute: ({ close }, { period }) => ({ sma: sma(close, period) }),
    warmUp: ({ period }) => period,
    plots: { sma: {} },
  }),
  defineIndicator({
    id: 'ema',
    name: 'Exponential Moving Average',
    short: 'EMA',
    summary: 'An average in which older closes fade away',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute: ({ close }, { period }) => ({ ema: ema(close, period) }),
    warmUp: ({ period }) => emaWarmUp(period),
    plots: { ema: {} },
  }),
  defineIndicator({
    id: 'wma',
    name: 'Weighted Moving Average',
    short: 'WMA',
    summary: 'An average that counts newer closes more',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute: ({ close }, { period }) => ({ wma: wma(close, period) }),
    warmUp: ({ period }) => period,
    plots: { wma: {} },
  }),
  defineIndicator({
    id: 'smma',
    name: 'Smoothed Moving Average',
    short: 'SMMA',
    summary: 'Wilder’s slow average, also called RMA',
    pane: 'overlay',
    params: { period: periodOf(14) },
    compute: ({ close }, { period }) => ({ smma: wilder(close, period) }),
    warmUp: ({ period }) => wilderWarmUp(period),
    plots: { smma: {} },
  }),
  defineIndicator({
    id: 'dema',
    name: 'Double EMA',
    short: 'DEMA',
    summary: 'An exponential average with less lag',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute({ close }, { period }) {
      const once = ema(close, period);
      const twice = ema(once, period);
      return { dema: derive(twice, i => 2 * once[i] - twice[i]) };
    },
    warmUp: ({ period }) => 2 * emaWarmUp(period),
    plots: { dema: {} },
  }),
  defineIndicator({
    id: 'tema',
    name: 'Triple EMA',
    short: 'TEMA',
    summary: 'An exponential average with very little lag',
    pane: 'overlay',
    params: { period: periodOf(20) },
    compute({ close }, { period }) {
      const once = ema(close, period);
      const twice = ema(once, period);
      const thrice = ema(twice, period);
      return {
        tema: derive(thrice, i => 3 * (once[i] - twice[i]) + thrice[i]),
      };
    },
    warmUp: ({ period }) => 2 * emaWarmUp(period),
    plots: { tema: {} },
  }),
  defineIndicator({
    id: 'hma',
    name: 'Hull Moving Average',
    short: 'HMA',
    summary: 'A smooth average that turns quickly',
    pane: 'overlay',
    params: { period: periodOf(20, 2) },
    compute({ close }, { period }) {
      const half = wma(close, Math.floor(period / 2));
      const full = wma(close, period);
      const led = derive(full, i => 2 * half[i] - full[i]);
      return { hma: wma(led, Math.floor(Math.sqrt(period))) };
    },
    warmUp: ({ period }) => period + Math.floor(Math.sqrt(period)),
    plots: { hma: {} },
  }),
  defineIndicator({
    id: 'kama',
    name: 'Kaufman Adaptive Moving Average',
    short: 'KAMA',
    summary: 'Quick in a trend, slow in a choppy market',
    pane: 'overlay',
    params: { period: periodOf(10) },
    compute: ({ close }, { period }) => ({ kama: kama(close, period) }),
    warmUp: ({ period }) => kamaWarmUp(period),
    plots: { kama: {} },
  }),
  defineIndicator({
    id: 'alma',
    name: 'Arnaud Legoux Moving Average',
    short: 'ALMA',
    summary: 'An average weighted along a bell curve',
    pane: 'overlay',
    params: {
      period: periodOf(9),
      offset: { label: 'Offset', initial: 0.85, min: 0, max: 1 },
      sigma: { label: 'Sigma', initial: 6, min: 0.1, max: 50 },
    },
    compute: ({ close }, params) => ({ alma: alma(close, params) }),
    warmUp: ({ period }) => period,
    plots: { alma: {} },
  }),
  defineIndicator({
    id: 'lsma',
    name: 'Least Squares Moving Average',
    short: 'LSMA',
    summary: 'The end of a linear regression on recent closes',
    pane: 'overlay',
    params: { period: periodOf(25, 2) },
    compute({ close }, { period }) {
      const plain = sma(close, period);
      const weighted = wma(close, period);
      return {
        lsma: derive(plain, i => plain[i] + 3 * (weighted[i] - plain[i])),
      };
    },
    warmUp: ({ period }) => period,
    plots: { lsma: {} },
  }),
  defineIndicator({
    id: 'vwma',
    name: 'Volume Weighted Moving Average',
    short: 'VWMA',
    summary: 'An average that counts busy bars more',
    pane: 'overlay',
    needsVolume: true,
    params: { period: periodOf(20) },
    compute: ({ close, volume }, { period }) => ({
      vwma: volumeWeighted(close, volume, period),
    }),
    warmUp: ({ period }) => period,
    plots: { vwma: {} },
  }),
  defineIndicator({
    id: 'vwap',
    name: 'Rolling VWAP',
    short: 'VWAP',
    summary: 'The typical price paid over recent bars',
    pane: 'overlay',
    needsVolume: true,
    params: { period: periodOf(14) },
    compute: (bars, { period }) => ({
      vwap: volumeWeighted(typicalPrice(bars), bars.volume, period),
    }),
    warmUp: ({ period }) => period,
    plots: { vwap: {} },
  }),
];
