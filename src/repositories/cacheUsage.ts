import sumBy from 'lodash/sumBy';
import type { Repositories } from '.';
import { pathOf } from './bars/BarFolder';

export interface CacheUsage {
  /** How many symbols have bars. */
  symbols: number;
  barBytes: number;
  quoteAndNewsBytes: number;
  bytesOf(symbol: string): number;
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
    bytesOf: symbol =>
      folders.find(({ path }) => path === pathOf(symbol))?.bytes ?? 0,
  };
}

/** Removes bars, quotes and news, and nothing that the user made. Kept histories then download again. */
export async function clearCache(repositories: Repositories): Promise<void> {
  const { bars, quotes, news, prefetcher, kept } = repositories;
  prefetcher.reset();
  await Promise.all([bars.clear(), quotes.cache.clear(), news.cache.clear()]);
  kept.resume();
}
