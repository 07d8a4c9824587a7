import type { PriceColumns } from '../../types';
import { derive, noMoves, ratio, ROUNDING, type Column } from './columns';
import { positionIn, typicalPrice } from './ranges';
import { sma } from './windows';

export function moneyFlowIndex(bars: PriceColumns, period: number): Column {
  const price = typicalPrice(bars);
  const inflow = noMoves(price.length);
  const flow = noMoves(price.length);
  for (let i = 1; i < price.length; i++) {
    const move = price[i] - price[i - 1];
    if (Math.abs(move) > price[i] * ROUNDING) {
      flow[i] = price[i] * bars.volume[i];
      inflow[i] = move > 0 ? flow[i] : 0;
    }
  }
  return ratio(sma(inflow, period), sma(flow, period), {
    scale: 100,
    neutral: 50,
  });
}

/** All of a bar's volume when it closes at its high, and minus all at its low. */
export function moneyFlowVolume(bars: PriceColumns): Column {
  const position = positionIn(bars, bars.close);
  return derive(position, i => (2 * position[i] - 1) * bars.volume[i]);
}

/** Empty where the window has no volume. */
export function volumeWeighted(
  price: Column,
  volume: Column,
  period: number,
): Column {
  const turnover = derive(price, i => price[i] * volume[i]);
  return ratio(sma(turnover, period), sma(volume, period), { neutral: NaN });
}
