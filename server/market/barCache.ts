import { LRUCache } from 'lru-cache';
import type { CalendarDate, Compression } from '../../src/contract/calendar';
import { BARS_PER_PAGE, type Bar } from '../../src/contract/market';
import { pageOf, type History } from './history';
import { createHistoryReader } from './historyReader';
import {
  sourceFailed,
  sourceTimedOut,
  type MarketSource,
} from './MarketSource';
import { barInPounds, isPence } from './pence';
import type { QuoteBook } from './quoteBook';

/** No page, however old, is served this long after its history was last compared with the source. */
const FRESH_MS = 15_000;
/** A history is read again whole after this, for corrections too old to show in the newest page. */
const LIFETIME_MS = 60 * 60_000;
const MAX_SYMBOLS = 5000;
const MAX_DAYS = 1_000_000;

/** With a slow source, a short page is better than none. */
const PATIENCE_MS = 4000;
const SHORT_PAGE = 20;
const DEADLINE_MS = 12_000;
const MAX_RESTATEMENTS = 3;

interface Entry {
  history: History;
  inPence: boolean;
  startedAt: number;
  checkedAt: number;
}

export type ReadBars = (
  symbol: string,
  compression: Compression,
  before?: CalendarDate,
) => Promise<Bar[]>;

/** Keeps each symbol's days, and cuts every page of every compression from them. */
export function createBarCache(
  source: MarketSource,
  quoteBook: QuoteBook,
  now: () => number,
): ReadBars {
  const reader = createHistoryReader(source);
  const entries = new LRUCache<string, Entry>({
    max: MAX_SYMBOLS,
    maxSize: MAX_DAYS,
    sizeCalculation: entry => entry.history.days.length + 1,
  });
  const underWay = new Map<string, Promise<Entry | undefined>>();

  async function refreshed(symbol: string, entry?: Entry): Promise<Entry> {
    const checkedAt = now();
    const held =
      entry && checkedAt - entry.startedAt < LIFETIME_MS ? entry : undefined;
    const [history, unit] = await Promise.all([
      reader.withNewest(symbol, held?.history),
      quoteBook.unitOf(symbol),
    ]);
    if (!unit && symbol.endsWith('.L') && history.days.length > 0) {
      throw sourceFailed(
        `has no quote for ${symbol} to tell pence from pounds`,
      );
    }
    return {
      history,
      inPence: isPence(unit),
      startedAt: held?.startedAt ?? checkedAt,
      checkedAt,
    };
  }

  async function extended(
    symbol: string,
    entry: Entry,
  ): Promise<Entry | undefined> {
    const history = await reader.withOlder(symbol, entry.history);
    return history ? { ...entry, history } : undefined;
  }

  /** A symbol takes one step at a time, and every request that waits on it shares the outcome. */
  function step(
    symbol: string,
    take: () => Promise<Entry | undefined>,
  ): Promise<Entry | undefined> {
    const pending =
      underWay.get(symbol) ??
      take()
        .then(entry => {
          entries.set(symbol, entry);
          return entry;
        })
        .finally(() => underWay.delete(symbol));
    underWay.set(symbol, pending);
    return pending;
  }

  return async (symbol, compression, before) => {
    const askedAt = now();
    let restatements = 0;
    while (restatements <= MAX_RESTATEMENTS) {
      const entry = entries.get(symbol);
      const fresh = entry && askedAt - entry.checkedAt < FRESH_MS;
      const waited = now() - askedAt;
      if (fresh) {
        const page = pageOf(entry.history, compression, before);
        const enough = waited < PATIENCE_MS ? BARS_PER_PAGE : SHORT_PAGE;
        if (entry.history.complete || page.length >= enough) {
          return entry.inPence ? page.map(barInPounds) : page;
        }
      }
      if (waited >= DEADLINE_MS) {
        throw sourceTimedOut();
      }
      const kept = await step(symbol, () =>
        fresh ? extended(symbol, entry) : refreshed(symbol, entry),
      );
      restatements += kept ? 0 : 1;
    }
    throw sourceFailed(`keeps changing the history of ${symbol}`);
  };
}
