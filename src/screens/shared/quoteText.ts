import type { Quote } from '../../contract/market';
import type { CurrencyDisplay } from '../../types';
import {
  formatChange,
  formatMoney,
  formatPercent,
  formatPrice,
  priceDecimals,
} from '../../utils/format';

/** `$182.31`. A currency pair is a rate, and has no unit. */
export function priceText(quote: Quote, display: CurrencyDisplay): string {
  const decimals = priceDecimals(quote.lastPrice, quote.symbol);
  return quote.type === 'fx'
    ? formatPrice(quote.lastPrice, decimals)
    : formatMoney(quote.lastPrice, quote.currency, display, { decimals });
}

/** `+1.20 (+0.66%)` */
export function changeText(quote: Quote): string {
  const change = formatChange(
    quote.change,
    priceDecimals(quote.lastPrice, quote.symbol),
  );
  return `${change} (${formatPercent(quote.changePct)})`;
}
