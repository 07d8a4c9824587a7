import clamp from 'lodash/clamp';
import { isCurrencyPair } from '../contract/market';
import type { CurrencyDisplay } from '../types';

/** Stands where a figure is unknown. */
export const NO_VALUE = '—';

type Figure = number | null | undefined;

const MINUS = '−';
const MOST_DECIMALS = 8;
const EXACT_DIGITS = 15;
const NUDGE_PLACES = 6;
const SMALL_PRICE_DIGITS = 4;
/** Rates under this are quoted to four places (EUR/USD), the rest to three (USD/JPY). */
const LARGE_RATE = 20;
const COMPACT_UNITS = ['', 'K', 'M', 'B', 'T'];

const CURRENCY_SIGNS: Record<string, string | undefined> = {
  USD: '$',
  CAD: 'C$',
  AUD: 'A$',
  GBP: '£',
  EUR: '€',
  INR: '₹',
  JPY: '¥',
};

interface Dressing {
  signed?: boolean;
  prefix?: string;
  suffix?: string;
}

// The chart writes its figures on the UI thread, so what it calls here is a worklet.

function isKnown(value: Figure): value is number {
  'worklet';
  return Number.isFinite(value);
}

/** A figure that rounds to zero carries no sign. */
function write(value: Figure, decimals: number, dressing?: Dressing): string {
  'worklet';
  if (!isKnown(value)) {
    return NO_VALUE;
  }
  const { signed, prefix = '', suffix = '' } = dressing ?? {};
  // A half such as 1.005 is held as a hair less, and would round down without the nudge.
  const size = Math.abs(value) + 10 ** -(decimals + NUDGE_PLACES);
  const [whole, fraction] = size.toFixed(decimals).split('.');
  const digits =
    whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  const sign = value < 0 ? MINUS : signed ? '+' : '';
  return (/[1-9]/.test(digits) ? sign : '') + prefix + digits + suffix;
}

/** The places that a price of this size needs. Give the symbol, since currency pairs and London shares take more. */
export function priceDecimals(price: Figure, symbol = ''): number {
  'worklet';
  const size = Math.abs(price ?? 0);
  if (size > 0 && size < 1) {
    const leadingZeros = -Math.floor(Math.log10(size)) - 1;
    return Math.min(MOST_DECIMALS, leadingZeros + SMALL_PRICE_DIGITS);
  }
  // London prices are shown in pounds, but move in fractions of a penny.
  if (isCurrencyPair(symbol) || symbol.endsWith('.L')) {
    return size < LARGE_RATE ? 4 : 3;
  }
  return 2;
}

/** `1,234.50`, `0.004210` */
export function formatPrice(value: Figure, decimals?: number): string {
  'worklet';
  return write(value, decimals ?? priceDecimals(value));
}

/** `+1.20`, `−0.35` */
export function formatChange(value: Figure, decimals = 2): string {
  'worklet';
  return write(value, decimals, { signed: true });
}

/** `+1.10%` for 1.1. */
export function formatPercent(value: Figure): string {
  'worklet';
  return write(value, 2, { signed: true, suffix: '%' });
}

/** A currency without a well-known sign always shows its code. */
export function currencyMarks(
  currency: string,
  display: CurrencyDisplay,
): { prefix: string; suffix: string } {
  const sign = display === 'symbol' ? CURRENCY_SIGNS[currency] : undefined;
  return { prefix: sign ?? '', suffix: sign ? '' : ` ${currency}` };
}

/** `$1,234.50` or `1,234.50 USD` */
export function formatMoney(
  value: Figure,
  currency: string,
  display: CurrencyDisplay,
  { decimals = 2, signed }: { decimals?: number; signed?: boolean } = {},
): string {
  return write(value, decimals, {
    signed,
    ...currencyMarks(currency, display),
  });
}

/** `950`, `5.10M`, `1.70T` */
export function formatCompact(value: Figure): string {
  'worklet';
  if (!isKnown(value)) {
    return NO_VALUE;
  }
  let unit = 0;
  let scaled = Math.round(value);
  while (Math.abs(scaled) >= 999.995 && unit < COMPACT_UNITS.length - 1) {
    scaled /= 1000;
    unit += 1;
  }
  return write(scaled, unit === 0 ? 0 : 2, { suffix: COMPACT_UNITS[unit] });
}

/** `1,200`, `0.5`: up to eight places, without trailing zeros. */
export function formatQuantity(value: Figure): string {
  const wholeDigits = Math.abs(value ?? 0).toFixed(0).length;
  const decimals = clamp(EXACT_DIGITS - wholeDigits, 1, MOST_DECIMALS);
  return write(value, decimals).replace(/\.?0+$/, '');
}

/** Whether a signed figure, as written above, reads as a gain (1), a loss (-1) or neither (0). */
export function signOf(text: string): -1 | 0 | 1 {
  'worklet';
  return text.startsWith('+') ? 1 : text.startsWith(MINUS) ? -1 : 0;
}
