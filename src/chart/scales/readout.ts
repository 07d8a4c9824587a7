import type { Study, Trace } from '../../indicators/study';
import type { PriceSeries } from '../../types';
import { formatPercent } from '../../utils/format';
import { dateLabel, valueLabel } from './labels';

export interface ReadoutCell {
  heading: string;
  figure: string;
}

/** In percent, from the close before. */
export function changeAt({ open, close }: PriceSeries, bar: number): number {
  'worklet';
  return (close[bar] / (bar > 0 ? close[bar - 1] : open[bar]) - 1) * 100;
}

/** A bar in words: its date over its change from the bar before, then its prices and volume. */
export function readBar(
  series: PriceSeries,
  bar: number,
  symbol: string,
): { change: number; cells: ReadoutCell[] } {
  'worklet';
  const close = series.close[bar];
  const change = changeAt(series, bar);
  const price = (heading: string, column: Float64Array): ReadoutCell => ({
    heading,
    figure: valueLabel(column[bar], 'price', close, symbol),
  });
  const cells = [
    { heading: dateLabel(series.day[bar]), figure: formatPercent(change) },
    price('Open', series.open),
    price('High', series.high),
    price('Low', series.low),
    price('Close', series.close),
  ];
  if (series.volume[bar] >= 0) {
    cells.push({
      heading: 'Volume',
      figure: valueLabel(series.volume[bar], 'volume', close, symbol),
    });
  }
  return { change, cells };
}

/** A study's values at a bar, each alone and with its line's name. */
export function readStudy(
  study: Study,
  series: PriceSeries,
  bar: number,
  symbol: string,
): { trace: Trace; figure: string; named: string }[] {
  'worklet';
  return study.traces
    .filter(trace => Number.isFinite(trace.values[bar]))
    .map(trace => {
      const figure = valueLabel(
        trace.values[bar],
        study.unit,
        series.close[bar],
        symbol,
      );
      return {
        trace,
        figure,
        named: trace.label ? `${trace.label} ${figure}` : figure,
      };
    });
}
