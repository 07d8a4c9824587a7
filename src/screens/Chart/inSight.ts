import type { ChartDrawing, VisibleRange } from '../../chart/types';
import { toDayNumber } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { countBefore, sliceSeries } from '../../utils/series';

/** A horizontal line is also in sight wherever the bars in view reach its price. */
export function isInSight(
  { tool, points }: ChartDrawing,
  series: PriceSeries,
  { first, last }: VisibleRange,
): boolean {
  if (points.some(({ date }) => date >= first && date <= last)) {
    return true;
  }
  const { low, high } = sliceSeries(
    series,
    countBefore(series, toDayNumber(first)),
    countBefore(series, toDayNumber(last)) + 1,
  );
  const [{ price }] = points;
  return (
    tool === 'horizontal' &&
    price >= Math.min(...low) &&
    price <= Math.max(...high)
  );
}
