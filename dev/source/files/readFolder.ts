import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, parse } from 'node:path';
import { z } from 'zod';
import { describeFault, reasonOf } from '../../../server/faults';
import {
  isCurrencyPair,
  listingSchema,
  MARKETS,
  symbolSchema,
  type Market,
} from '../../../src/contract/market';
import { EXCHANGES } from '../exchanges';
import type { Instrument } from '../Instrument';
import { readPriceFile } from './readPriceFile';

const MANIFEST = 'instruments.json';

const entrySchema = listingSchema.partial().extend({ file: z.string() });
type Entry = z.infer<typeof entrySchema>;

function readManifest(folder: string): Entry[] {
  const path = join(folder, MANIFEST);
  try {
    return existsSync(path)
      ? z
          .array(entrySchema)
          .parse(JSON.parse(new TextDecoder().decode(readFileSync(path))))
      : [];
  } catch (error) {
    const fault =
      error instanceof z.ZodError
        ? describeFault(error, 'its content')
        : reasonOf(error);
    throw new Error(`${MANIFEST}: ${fault}.`);
  }
}

/** `sap.de.csv` is `SAP.DE`, and `EURUSD.csv` or `EURUSD=X.csv` is `EUR/USD`. */
function symbolOfFile(file: string): string {
  const name = parse(file).name.toUpperCase();
  const halves = /^([A-Z]{3})[-_]?([A-Z]{3})(?:=X)?$/.exec(name)?.slice(1);
  if (
    halves?.every(half => Intl.supportedValuesOf('currency').includes(half))
  ) {
    return halves.join('/');
  }
  if (!symbolSchema.safeParse(name).success) {
    throw new Error(
      `${file}: name it after its symbol, like AAPL.csv, or list it in ${MANIFEST}.`,
    );
  }
  return name;
}

function marketOf(symbol: string): Market {
  const suffix = /\.\w+$/.exec(symbol)?.[0];
  return MARKETS.find(market => EXCHANGES[market].suffix === suffix) ?? 'US';
}

function toInstrument(folder: string, { file, ...given }: Entry): Instrument {
  const symbol = given.symbol ?? symbolOfFile(file);
  const market = isCurrencyPair(symbol) ? null : marketOf(symbol);
  const rows = readPriceFile(join(folder, file));
  return {
    listing: {
      symbol,
      name: symbol,
      exchange: market ? EXCHANGES[market].name : 'FX',
      type: market ? 'stock' : 'fx',
      currency: market ? EXCHANGES[market].currency : symbol.slice(-3),
      ...given,
    },
    market,
    trading: false,
    history: () => rows,
  };
}

/** A person's own price files. It stops at the first that it cannot read with certainty. */
export function readFolder(folder: string): Instrument[] {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`MARKET_FILES must be a folder, and ${folder} is not one.`);
  }
  const listed = readManifest(folder);
  const unlisted = readdirSync(folder)
    .filter(
      file =>
        /^[^.~].*\.[ct]sv$/i.test(file) &&
        !listed.some(entry => entry.file === file),
    )
    .map(file => ({ file }));

  const fileOf = new Map<string, string>();
  return [...listed, ...unlisted].map(entry => {
    const instrument = toInstrument(folder, entry);
    const { symbol } = instrument.listing;
    if (fileOf.has(symbol)) {
      throw new Error(
        `${fileOf.get(symbol)} and ${
          entry.file
        } both hold ${symbol}: keep one.`,
      );
    }
    fileOf.set(symbol, entry.file);
    return instrument;
  });
}
