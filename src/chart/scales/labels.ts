import type { DayNumber } from '../../contract/calendar';
import type { Study } from '../../indicators/study';
import { formatCompact, formatPrice, priceDecimals } from '../../utils/format';
import { firstDayOfMonth, monthOf } from '../view/timeline';

export const SHORT_MONTHS =
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Price ticks under this keep their cents. */
const CENTS_BELOW = 1000;
/** Plain numbers from here up are shortened like volumes. */
const COMPACT_FROM = 1e6;
const MOST_DECIMALS = 12;

export function priceLabel(price: number, symbol: string): string {
  'worklet';
  return formatPrice(price, priceDecimals(price, symbol));
}

/** A value in price units takes the decimals of its bar's `close`. */
export function valueLabel(
  value: number,
  unit: Study['unit'],
  close: number,
  symbol: string,
): string {
  'worklet';
  if (unit === 'price') {
    return formatPrice(value, priceDecimals(close, symbol));
  }
  return unit === 'volume' || Math.abs(value) >= COMPACT_FROM
    ? formatCompact(value)
    : formatPrice(value, Math.max(2, priceDecimals(value) - 1));
}

function decimalsOf(round: number): number {
  'worklet';
  return round
    .toFixed(Math.abs(round) < 1 ? MOST_DECIMALS : 2)
    .replace(/^.*\.|0+$/g, '').length;
}

/** All the ticks of an even axis, whose largest value is `size`, take the decimals that its `step` needs. */
export function tickLabel(
  value: number,
  step: number | null,
  size: number,
  unit: Study['unit'],
): string {
  'worklet';
  if (
    unit !== 'price' &&
    size >= (unit === 'volume' ? CENTS_BELOW : COMPACT_FROM)
  ) {
    return formatCompact(value).replace(/\.?0+(?=[A-Z]$)/, '');
  }
  const cents =
    unit === 'price' && (step === null ? value : size) < CENTS_BELOW ? 2 : 0;
  return formatPrice(value, Math.max(cents, decimalsOf(step ?? value)));
}

/** `16 Feb 2024`, without the date library, which does not run on the UI thread. */
export function dateLabel(day: DayNumber): string {
  'worklet';
  const month = monthOf(day);
  return `${day - firstDayOfMonth(month) + 1} ${
    SHORT_MONTHS[month % 12]
  } ${Math.floor(month / 12)}`;
}
