import chunk from 'lodash/chunk';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import {
  currencySchema,
  quoteSchema,
  symbolSchema,
  type Quote,
} from '../../src/contract/market';
import { SOURCE_BATCH, type MarketSource } from './MarketSource';
import { isPence, quoteInPounds } from './pence';
import { validRows } from './validRows';

const FRESH_MS = 5000;
const MAX_SYMBOLS = 20_000;

/** A halted symbol has no price, and still tells the unit of its bars. */
const unpricedSchema = z.object({
  symbol: symbolSchema,
  currency: currencySchema.nullish(),
  lastPrice: z.number().nonpositive().nullish(),
});
const rowSchema = z.union([quoteSchema, unpricedSchema]);
type Row = z.infer<typeof rowSchema>;

interface Entry {
  askedAt: number;
  /** The last good one. */
  quote?: Quote;
  /** As the source writes it, so pence stay apart from pounds. */
  unit?: string;
}

export interface QuoteBook {
  quotes(symbols: string[]): Promise<Quote[]>;
  /** The currency that the source prices a symbol in, if it has said. */
  unitOf(symbol: string): Promise<string | undefined>;
}

const isPriced = (row?: Row): row is Quote => (row?.lastPrice ?? 0) > 0;

function betterQuote(held: Quote | undefined, row?: Row): Quote | undefined {
  if (
    !isPriced(row) ||
    (held && Date.parse(row.quotedAt) < Date.parse(held.quotedAt))
  ) {
    return held;
  }
  return isPence(row.currency) ? quoteInPounds(row) : row;
}

/** Caches by symbol, so that lists which overlap share their source calls. */
export function createQuoteBook(
  source: MarketSource,
  now: () => number,
): QuoteBook {
  const entries = new LRUCache<string, Entry>({ max: MAX_SYMBOLS });
  const underWay = new Map<string, Promise<void>>();

  async function fetchBatch(symbols: string[]): Promise<void> {
    const rows = validRows(rowSchema, await source.quotes(symbols));
    const bySymbol = new Map(rows.map(row => [row.symbol, row]));
    for (const symbol of symbols) {
      const held = entries.get(symbol);
      const row = bySymbol.get(symbol);
      entries.set(symbol, {
        askedAt: now(),
        quote: betterQuote(held?.quote, row),
        unit: row?.currency ?? held?.unit,
      });
    }
  }

  function needsCall(symbol: string): boolean {
    const askedAt = entries.get(symbol)?.askedAt ?? -Infinity;
    return !underWay.has(symbol) && now() - askedAt >= FRESH_MS;
  }

  async function refresh(symbols: string[]): Promise<void> {
    for (const batch of chunk(symbols.filter(needsCall), SOURCE_BATCH)) {
      const call = fetchBatch(batch).finally(() =>
        batch.forEach(symbol => underWay.delete(symbol)),
      );
      batch.forEach(symbol => underWay.set(symbol, call));
    }
    await Promise.all(symbols.map(symbol => underWay.get(symbol)));
  }

  return {
    async quotes(symbols) {
      await refresh(symbols);
      return symbols.flatMap(symbol => entries.get(symbol)?.quote ?? []);
    },
    async unitOf(symbol) {
      await refresh([symbol]);
      return entries.get(symbol)?.unit;
    },
  };
}
