import { isCurrencyPair, type Quote } from '../../contract/market';
import type { LocalNotification } from '../../services/types';
import type { CurrencyDisplay, PriceAlert } from '../../types';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  priceDecimals,
} from '../../utils/format';
import type { AlertRule } from './rules';

/** How a symbol's prices are written. The currency is unknown until it has a quote. */
interface PriceStyle {
  symbol: string;
  currency: string | undefined;
  display: CurrencyDisplay;
}

function writePrice(
  price: number,
  { symbol, currency, display }: PriceStyle,
  fewestDecimals = 0,
): string {
  const decimals = Math.max(priceDecimals(price, symbol), fewestDecimals);
  return currency && !isCurrencyPair(symbol)
    ? formatMoney(price, currency, display, { decimals })
    : formatPrice(price, decimals);
}

export function describeLastPrice(
  quote: Quote,
  display: CurrencyDisplay,
): string {
  return writePrice(quote.lastPrice, { ...quote, display });
}

/** `Price above $190.00`, `Day change beyond ±2.5%`. It keeps every digit that was typed. */
export function describeRule(
  { symbol, condition, value }: AlertRule,
  currency: string | undefined,
  display: CurrencyDisplay,
): string {
  if (condition === 'pctChange') {
    return `Day change beyond ±${formatQuantity(value)}%`;
  }
  const [, typed = ''] = formatQuantity(value).split('.');
  const level = writePrice(value, { symbol, currency, display }, typed.length);
  return `Price ${condition} ${level}`;
}

/** It carries the alert's id, so a re-armed alert replaces its own last notification. */
export function notificationFor(
  alert: PriceAlert,
  quote: Quote,
  display: CurrencyDisplay,
): LocalNotification {
  const price = describeLastPrice(quote, display);
  return {
    id: alert.id,
    symbol: alert.symbol,
    title: `${alert.symbol}: ${describeRule(alert, quote.currency, display)}`,
    body: `Now ${price}, ${formatPercent(quote.changePct)} on the day`,
  };
}
