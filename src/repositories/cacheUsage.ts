import sumBy from 'lodash/sumBy';
import type { Repositories } from '.';

export interface CacheUsage {
  /** How many symbols have bars. */
  symbols: number;
  barBytes: number;
  quoteAndNewsBytes: number;
}

export async function measureCache({
  bars,
  quotes,
  news,
}: Repositories): Promise<CacheUsage> {
  const folders = await bars.budget.measure();
  return {
    symbols: folders.length,
    barBytes: sumBy(folders, 'bytes'),
    quoteAndNewsBytes:
      (await quotes.cache.bytes()) + (await news.cache.bytes()),
  };
}

/** Removes bars, quotes and news, and nothing that the user made. Kept histories then download again. */
export async function clearCache(repositories: Repositories): Promise<void> {
  const { bars, quotes, news, prefetcher, kept } = repositories;
  prefetcher.reset();
  await Promise.all([bars.clear(), quotes.cache.clear(), news.cache.clear()]);
  kept.resume();
}
