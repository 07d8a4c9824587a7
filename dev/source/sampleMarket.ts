import { unknownSymbol } from '../../server/market/MarketSource';
import { readFolder } from './files/readFolder';
import { readSp500 } from './files/readSp500';
import { generatedPairs } from './generated/pairs';
import { generatedStocks } from './generated/stocks';
import type { Instrument } from './Instrument';
import { createTape, type Tape } from './tape';

export interface SampleMarketOptions {
  /** A folder of price files, each of which wins over a sample of the same symbol. */
  files?: string;
  /** False stills the newest bar and the quote. */
  moving?: boolean;
  now?: () => number;
}

export interface SampleMarket {
  instruments: ReadonlyMap<string, Instrument>;
  now(): number;
  /** Refuses an unknown symbol. */
  tapeOf(symbol: string): Tape;
  stocksInUse(): Tape[];
}

export function openSampleMarket({
  files,
  moving = true,
  now = Date.now,
}: SampleMarketOptions): SampleMarket {
  const all = [
    ...generatedStocks(now()),
    readSp500(),
    ...generatedPairs(),
    ...(files ? readFolder(files) : []),
  ];
  const instruments = new Map(
    all.map(instrument => [instrument.listing.symbol, instrument]),
  );
  const tapes = new Map<Instrument, Tape>();

  return {
    instruments,
    now,
    tapeOf(symbol) {
      const instrument = instruments.get(symbol);
      if (!instrument) {
        throw unknownSymbol(symbol);
      }
      const tape = tapes.get(instrument) ?? createTape(instrument, now, moving);
      tapes.set(instrument, tape);
      return tape;
    },
    stocksInUse: () =>
      Array.from(tapes).flatMap(([{ listing }, tape]) =>
        listing.type === 'stock' ? [tape] : [],
      ),
  };
}
