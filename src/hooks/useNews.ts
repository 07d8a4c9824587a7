import { useMemo, useSyncExternalStore } from 'react';
import type { Refresh } from '../repositories/keepFresh';
import { NewsFeed, type NewsState } from '../repositories/NewsFeed';
import { useKeepFresh } from './useKeepFresh';
import { useRepositories } from './useStore';
import { useSymbolSet } from './useSymbolSet';

const NEWS_REFRESH_MS = 5 * 60_000;

/** Headlines for these symbols, or for the market when there are none. */
export function useNews(
  symbols: readonly string[],
): NewsState & { refresh: Refresh } {
  const { news, connection } = useRepositories();
  const asked = useSymbolSet(symbols);
  const feed = useMemo(
    () => new NewsFeed(news, connection, asked),
    [news, connection, asked],
  );
  const state = useSyncExternalStore(feed.subscribe, feed.current);
  useKeepFresh(feed.refresh, NEWS_REFRESH_MS);

  return { ...state, refresh: feed.refresh };
}
