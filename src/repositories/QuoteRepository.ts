import { shallowEqual } from 'react-redux';
import { isOutdated, type Quote } from '../contract/market';
import type { MarketApi } from '../services/marketApi';
import type { Clock } from '../services/types';
import type { CacheFiles } from './cache/CacheFiles';
import { ReplyCache } from './cache/ReplyCache';

/** Quotes that stay cached for symbols that were only looked at. */
const SPARE_QUOTES = 200;

export interface FreshQuotes {
  quotes: Quote[];
  fetchedAt: number;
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
  async fetch(symbols: readonly string[]): Promise<FreshQuotes> {
    const [held, replies] = await Promise.all([
      this.cache.open(),
      this.api.quotes(symbols),
    ]);
    const fetchedAt = this.clock.now();
    const quotes = replies.flatMap(reply => {
      const last = held.get(reply.symbol)?.value ?? reply;
      if (isOutdated(reply, last, fetchedAt)) {
        return [];
      }
      const value = shallowEqual(last, reply) ? last : reply;
      held.set(value.symbol, { value, fetchedAt });
      return value;
    });
    return { quotes, fetchedAt };
  }
}
