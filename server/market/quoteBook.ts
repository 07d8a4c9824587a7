import chunk from 'lodash/chunk';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import {
  currencySchema,
  isOutdated,
  quoteSchema,
  symbolSchema,
  type Quote,
} from '../../src/contract/market';
import { describeFault } from '../faults';
import { SOURCE_BATCH, sourceFailed, type MarketSource } from './MarketSource';
import { isPence, quoteInPounds } from './pence';
import { validRows } from './validRows';

const PRICE_FRESH_MS = 5000;
const UNIT_FRESH_MS = 60 * 60_000;
const MAX_SYMBOLS = 20_000;

/** The least that a row must say. Without a usable price, it still tells the unit of the symbol's bars. */
const rowSchema = z.looseObject({
  symbol: symbolSchema,
  currency: currencySchema.optional().catch(undefined),
});
const unpricedSchema = z
  .object({ lastPrice: z.number().nonpositive().nullish() })
  .optional();

interface Entry {
  askedAt: number;
  /** The last good one. */
  quote?: Quote;
  /** As the source writes it, so pence stay apart from pounds. */
  unit?: string;
  /** What was wrong with the latest row, if it had a price and could not be read. */
  fault?: string;
}

export interface QuoteBook {
  quotes(symbols: string[]): Promise<Quote[]>;
  /** The currency that the source prices a symbol in, if it has said. */
  unitOf(symbol: string): Promise<string | undefined>;
}

function judge(
  row: unknown,
  held: Quote | undefined,
  now: number,
): Pick<Entry, 'quote' | 'fault'> {
  const { data: sent, error } = quoteSchema.safeParse(row);
  const lastGood = held && { ...held, stale: true };
  if (error) {
    const unpriced = unpricedSchema.safeParse(row).success;
    return {
      quote: lastGood,
      fault: unpriced ? undefined : describeFault(error, 'row'),
    };
  }
  if (held && isOutdated(sent, held, now)) {
    return { quote: lastGood };
  }
  return { quote: isPence(sent.currency) ? quoteInPounds(sent) : sent };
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
        ...judge(row, held?.quote, now()),
        unit: row?.currency ?? held?.unit,
      });
    }
  }

  async function refresh(symbols: string[], freshMs: number): Promise<void> {
    const due = symbols.filter(symbol => {
      const askedAt = entries.get(symbol)?.askedAt ?? -Infinity;
      return !underWay.has(symbol) && now() - askedAt >= freshMs;
    });
    for (const batch of chunk(due, SOURCE_BATCH)) {
      const call = fetchBatch(batch).finally(() =>
        batch.forEach(symbol => underWay.delete(symbol)),
      );
      batch.forEach(symbol => underWay.set(symbol, call));
    }
    await Promise.all(symbols.map(symbol => underWay.get(symbol)));
  }

  return {
    async quotes(symbols) {
      await refresh(symbols, PRICE_FRESH_MS);
      const found = symbols.flatMap(symbol => entries.get(symbol) ?? []);
      const quotes = found.flatMap(({ quote }) => quote ?? []);
      const fault = found.find(entry => entry.fault)?.fault;
      if (quotes.length === 0 && fault) {
        throw sourceFailed('sent quotes of the wrong shape', fault);
      }
      return quotes;
    },
    async unitOf(symbol) {
      await refresh(
        [symbol],
        entries.get(symbol)?.unit ? UNIT_FRESH_MS : PRICE_FRESH_MS,
      );
      return entries.get(symbol)?.unit;
    },
  };
}
