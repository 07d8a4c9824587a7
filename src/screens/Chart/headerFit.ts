import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

/** Average widths of the header's characters, as shares of their size. */
const CAPITAL = { usual: 0.66, wide: 0.95 };
const DIGIT = 0.56;
const SYMBOL_SIZE = { least: 12, most: 18 };
const PRICE_SIZE = { beside: 16, under: 14 };
const CHANGE_WIDTH = 58;
/** The least that the readout needs: its date and volume, and each character of a price. */
const READOUT = { fixed: 156, perCharacter: 12 };

interface Contents {
  symbol: string;
  /** Empty while there is no quote. */
  price: string;
  hasReadout: boolean;
}

interface HeaderFit {
  /** Whether the price goes under the symbol, in the name's place. */
  stacked: boolean;
  symbolSize: number;
  titleWidth: number;
  readoutWidth: number;
}

/** Shares out the header's `room`, so that the symbol and the figures are whole. The name gives way. */
export function fitHeader(
  { symbol, price, hasReadout }: Contents,
  room: number,
  fontScale: number,
): HeaderFit {
  const readoutWidth = hasReadout
    ? READOUT.fixed + price.length * READOUT.perCharacter
    : 0;
  const left = (room - readoutWidth) / fontScale;
  const letters = sumBy([...symbol], letter =>
    'MW'.includes(letter) ? CAPITAL.wide : CAPITAL.usual,
  );
  const digits = price.length * DIGIT;
  const beside = price ? Math.max(digits * PRICE_SIZE.beside, CHANGE_WIDTH) : 0;
  const stacked = beside > 0 && letters * SYMBOL_SIZE.most + beside > left;
  const under = stacked ? digits * PRICE_SIZE.under + CHANGE_WIDTH : 0;
  const symbolSize = clamp(
    Math.floor(Math.max(left, under) / letters),
    SYMBOL_SIZE.least,
    SYMBOL_SIZE.most,
  );
  const titleWidth = Math.min(
    room,
    Math.max(letters * symbolSize, under) * fontScale,
  );
  return { stacked, symbolSize, titleWidth, readoutWidth };
}
