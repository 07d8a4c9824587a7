import { toDayNumber } from '../../contract/calendar';
import type { Quote } from '../../contract/market';
import type { CurrencyDisplay, PriceSeries } from '../../types';
import {
  currencyMarks,
  formatCompact,
  formatPrice,
  NO_VALUE,
  priceDecimals,
} from '../../utils/format';

interface Figure {
  label: string;
  text: string;
}

export function hasDayFigures({ open, dayLow, dayHigh }: Quote): boolean {
  return Boolean(open && dayLow && dayHigh);
}

/** The newest daily bar, unless it is known to be of an earlier day than the quote. */
function barOfTheDay(quote: Quote, daily: PriceSeries | null) {
  if (!daily) {
    return undefined;
  }
  const last = daily.day.length - 1;
  return quote.tradingDate && daily.day[last] < toDayNumber(quote.tradingDate)
    ? undefined
    : { open: daily.open[last], low: daily.low[last], high: daily.high[last] };
}

/** What Details lists. Daily bars stand in for the day's figures where the quote lacks them. */
export function figuresOf(
  quote: Quote,
  daily: PriceSeries | null,
  display: CurrencyDisplay,
): Figure[] {
  const decimals = priceDecimals(quote.lastPrice, quote.symbol);
  const price = (value?: number | null) =>
    value && value > 0 ? formatPrice(value, decimals) : NO_VALUE;
  const bar = barOfTheDay(quote, daily);
  const low = quote.dayLow || bar?.low;
  const high = quote.dayHigh || bar?.high;
  const { prefix, suffix } = currencyMarks(quote.currency, display);

  return [
    { label: 'Open', text: price(quote.open || bar?.open) },
    { label: 'Previous close', text: price(quote.lastPrice - quote.change) },
    { label: 'Volume', text: formatCompact(quote.volume) },
    {
      label: 'Day range',
      text: low && high ? `${price(low)} – ${price(high)}` : NO_VALUE,
    },
    { label: '52-week high', text: price(quote.high52) },
    { label: '52-week low', text: price(quote.low52) },
    {
      label: 'Market cap',
      text: quote.marketCap
        ? prefix + formatCompact(quote.marketCap) + suffix
        : NO_VALUE,
    },
    { label: 'Exchange', text: quote.exchange || NO_VALUE },
  ];
}
