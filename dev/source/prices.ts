import type { SourceBar } from '../../server/market/cleanBars';
import type { Listing } from '../../src/contract/market';

const DIGITS: Record<Listing['type'], number> = { stock: 4, fx: 6 };

/** Rounds to cents, or finer where a small price needs more digits. */
export function toTick(price: number, type: Listing['type']): number {
  const scale =
    10 ** Math.max(2, DIGITS[type] - 1 - Math.floor(Math.log10(price)));
  return Math.round(price * scale) / scale;
}

/** Changes each price that the bar has. */
export function mapPrices(
  bar: SourceBar,
  change: (price: number) => number,
): SourceBar {
  return {
    date: bar.date,
    open: bar.open && change(bar.open),
    high: bar.high && change(bar.high),
    low: bar.low && change(bar.low),
    close: bar.close && change(bar.close),
    volume: bar.volume,
  };
}
