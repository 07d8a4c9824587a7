import { createMarketApi, type MarketApi } from '../services/marketApi';
import type { Services } from '../services/types';
import type { Unsubscribe } from '../types';
import { BarRepository } from './bars/BarRepository';
import { KeptHistories } from './bars/KeptHistories';
import { Prefetcher } from './bars/Prefetcher';
import { CacheFiles } from './cache/CacheFiles';
import { Connection } from './Connection';
import { keepFresh, type Refresh } from './keepFresh';
import { NewsRepository } from './NewsRepository';
import { QuoteRepository } from './QuoteRepository';

export interface Repositories {
  connection: Connection;
  bars: BarRepository;
  kept: KeptHistories;
  prefetcher: Prefetcher;
  quotes: QuoteRepository;
  news: NewsRepository;
  search: MarketApi['search'];
  keepFresh(refresh: Refresh, everyMs?: number): Unsubscribe;
}

export function createRepositories(services: Services): Repositories {
  const { clock, visible } = services;
  const connection = new Connection(services);
  const files = new CacheFiles(services.files);
  const api = createMarketApi(call => connection.send(call));
  const quietApi = createMarketApi(call =>
    connection.send(call, { quiet: true }),
  );
  const bars = new BarRepository(api, quietApi, clock, files);

  return {
    connection,
    bars,
    kept: new KeptHistories(bars),
    prefetcher: new Prefetcher(bars, connection, quietApi, clock),
    quotes: new QuoteRepository(api, clock, files),
    news: new NewsRepository(api, clock, files),
    search: api.search,
    keepFresh: (refresh, everyMs) =>
      keepFresh(connection, visible, refresh, everyMs),
  };
}
