import { isCurrencyPair, type Quote } from '../contract/market';
import type { CurrencyDisplay } from '../types';
import {
  formatChange,
  formatMoney,
  formatPercent,
  formatPrice,
  priceDecimals,
} from './format';

/** How a symbol's prices are written. The currency is unknown until it has a quote. */
interface PriceStyle {
  symbol: string;
  currency: string | undefined;
  display: CurrencyDisplay;
}

const MONEY_DECIMALS = 2;

/**
 * `$182.31`. A currency pair is a rate, and has no unit. A price that the user
 * typed keeps its places, and is not padded to a quote's: `£36.000` reads as thousands.
 */
export function writePrice(
  price: number,
  { symbol, currency, display }: PriceStyle,
  typedDecimals?: number,
): string {
  const decimals =
    typedDecimals === undefined
      ? priceDecimals(price, symbol)
      : Math.max(MONEY_DECIMALS, typedDecimals);
  return currency && !isCurrencyPair(symbol)
    ? formatMoney(price, currency, display, { decimals })
    : formatPrice(price, decimals);
}

export function priceText(quote: Quote, display: CurrencyDisplay): string {
  const { lastPrice, symbol, currency } = quote;
  return writePrice(lastPrice, { symbol, currency, display });
}

/** `+1.20 (+0.66%)` */
export function changeText(quote: Quote): string {
  const change = formatChange(
    quote.change,
    priceDecimals(quote.lastPrice, quote.symbol),
  );
  return `${change} (${formatPercent(quote.changePct)})`;
}
