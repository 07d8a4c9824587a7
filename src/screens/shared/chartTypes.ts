import type { IconName } from '../../components';
import type { ChartType } from '../../contract/records';

export const CHART_TYPE_LABELS: Record<ChartType, string> = {
  line: 'Line',
  area: 'Area',
  candle: 'Candlestick',
  ohlc: 'OHLC',
};

export const CHART_TYPE_ICONS: Record<ChartType, IconName> = {
  line: 'chart-line-variant',
  area: 'chart-areaspline-variant',
  candle: 'chart-waterfall',
  ohlc: 'tune-vertical',
};
