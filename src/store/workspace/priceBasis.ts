import { toCalendarDate } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import type { DrawingData } from './drawings';

/** A close that has moved by a smaller share was corrected, not split: even 101:100 moves it twice as far. */
const SMALLEST_SPLIT = 0.005;

/** The newest finished bar. A split restates its close, which gives the factor. */
export function basisOf({
  day,
  close,
  compression,
}: PriceSeries): DrawingData['basis'] {
  const at = day.length - 2;
  return at < 0
    ? null
    : { date: toCalendarDate(day[at]), compression, close: close[at] };
}

/** A drawing's points at today's prices, given what its basis bar's close has become. */
export function restatedPoints(
  { points, basis }: DrawingData,
  presentClose: number | null | undefined,
): DrawingData['points'] {
  const factor = basis && presentClose ? presentClose / basis.close : 1;
  return Math.abs(factor - 1) < SMALLEST_SPLIT
    ? points
    : points.map(({ date, price }) => ({ date, price: price * factor }));
}
