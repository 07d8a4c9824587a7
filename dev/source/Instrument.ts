import type { SourceBar } from '../../server/market/cleanBars';
import type { DayNumber } from '../../src/contract/calendar';
import type { Listing, Market } from '../../src/contract/market';

/** Something that the sample source can price. */
export interface Instrument {
  listing: Required<Listing>;
  /** Null for a currency pair, which belongs to every market. */
  market: Market | null;
  shares?: number;
  /** A generated instrument is still trading. A recorded one ends where its file does. */
  trading: boolean;
  /** Oldest first. A generated history runs through `today`. */
  history(today: DayNumber): SourceBar[];
}
