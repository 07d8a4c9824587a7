import { shallowEqual } from 'react-redux';
import { isOutdated, type Quote } from '../contract/market';
import type { MarketApi } from '../services/marketApi';
import type { Clock } from '../services/types';
import type { CacheFiles } from './cache/CacheFiles';
import { ReplyCache, type Fetched } from './cache/ReplyCache';

/** Quotes that stay cached for symbols that were only looked at. */
const SPARE_QUOTES = 200;

export interface FreshQuotes {
  quotes: Quote[];
  fetchedAt: number;
}

interface QuoteUpdate {
  fresh: FreshQuotes;
  /** Stale quotes that are new to this phone. They are shown as cached ones are, and fire no alert. */
  lastGood: Fetched<Quote>[];
}

export class QuoteRepository {
  readonly cache: ReplyCache<Quote>;

  constructor(
    private readonly api: MarketApi,
    private readonly clock: Clock,
    files: CacheFiles,
  ) {
    this.cache = new ReplyCache(files, 'quotes', SPARE_QUOTES);
  }

  /** Leaves out a quote older than the one held. One that has not changed keeps its object. */
  async fetch(symbols: readonly string[]): Promise<QuoteUpdate> {
    const [held, replies] = await Promise.all([
      this.cache.open(),
      this.api.quotes(symbols),
    ]);
    const fetchedAt = this.clock.now();
    const quotes: Quote[] = [];
    const lastGood: Fetched<Quote>[] = [];
    for (const reply of replies) {
      const last = held.get(reply.symbol)?.value;
      if (last && isOutdated(reply, last, fetchedAt)) {
        continue;
      }
      if (!reply.stale) {
        const value = last && shallowEqual(last, reply) ? last : reply;
        held.set(value.symbol, { value, fetchedAt });
        quotes.push(value);
      } else if (reply.quotedAt !== last?.quotedAt) {
        const quotedAt = Math.min(Date.parse(reply.quotedAt), fetchedAt);
        const aged = { value: reply, fetchedAt: quotedAt };
        held.set(reply.symbol, aged);
        lastGood.push(aged);
      }
    }
    return { fresh: { quotes, fetchedAt }, lastGood };
  }
}
