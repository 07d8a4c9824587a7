import type { NewsItem } from '../contract/market';
import { newestHeadlines } from '../contract/news';
import type { MarketApi } from '../services/marketApi';
import type { Clock } from '../services/types';
import type { CacheFiles } from './cache/CacheFiles';
import { ReplyCache, type Fetched } from './cache/ReplyCache';

const SINGLE_SYMBOL_FEEDS = 20;
const MARKET_FEED = 'market';
/** Every set of symbols shares one entry, so that editing a list does not lose its news. */
const GROUP_FEED = 'group';

export type Headlines = Fetched<NewsItem[]>;

function feedOf(symbols: readonly string[]): string {
  return symbols.length > 1 ? GROUP_FEED : symbols[0] ?? MARKET_FEED;
}

/** Headlines for some symbols, or for the market when given none. */
export class NewsRepository {
  readonly cache: ReplyCache<NewsItem[]>;

  constructor(
    private readonly api: MarketApi,
    private readonly clock: Clock,
    files: CacheFiles,
  ) {
    this.cache = new ReplyCache(files, 'news', SINGLE_SYMBOL_FEEDS);
  }

  async cached(symbols: readonly string[]): Promise<Headlines | null> {
    const feeds = await this.cache.open();
    if (symbols.length <= 1 && feeds.has(feedOf(symbols))) {
      return feeds.get(feedOf(symbols)) ?? null;
    }
    const group = feeds.get(GROUP_FEED);
    const asked = new Set<string | null>(symbols);
    const value = group?.value.filter(item => asked.has(item.symbol)) ?? [];
    return group && value.length > 0 ? { ...group, value } : null;
  }

  async fetch(symbols: readonly string[]): Promise<Headlines> {
    const [feeds, items] = await Promise.all([
      this.cache.open(),
      this.api.news(symbols),
    ]);
    const headlines = {
      value: newestHeadlines(items),
      fetchedAt: this.clock.now(),
    };
    feeds.set(feedOf(symbols), headlines);
    this.cache.save([MARKET_FEED, GROUP_FEED]);
    return headlines;
  }
}
