import type { Quote } from '../../contract/market';
import type { LocalNotification } from '../../services/types';
import type { CurrencyDisplay, PriceAlert } from '../../types';
import { formatPercent, formatQuantity } from '../../utils/format';
import { priceText, writePrice } from '../../utils/formatQuote';
import type { AlertRule } from './rules';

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
  const price = priceText(quote, display);
  return {
    id: alert.id,
    symbol: alert.symbol,
    title: `${alert.symbol}: ${describeRule(alert, quote.currency, display)}`,
    body: `Now ${price}, ${formatPercent(quote.changePct)} on the day`,
  };
}
