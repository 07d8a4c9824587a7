import type { NewsItem } from '../contract/market';
import type { Connection } from './Connection';
import type { Headlines, NewsRepository } from './NewsRepository';
import { Observable } from './Observable';

export interface NewsState {
  items: NewsItem[];
  /** It is `ready` whenever there is a reply to show, cached or fresh. */
  status: 'loading' | 'ready' | 'offline' | 'failed';
  fetchedAt: number | null;
  /** The last refresh failed though the phone had a network. */
  stale: boolean;
}

/** What one screen shows of the news: the cache at once, then each fresh reply. */
export class NewsFeed extends Observable<NewsState> {
  constructor(
    private readonly news: NewsRepository,
    private readonly connection: Connection,
    private readonly symbols: readonly string[],
  ) {
    super({ items: [], status: 'loading', fetchedAt: null, stale: false });
  }

  readonly refresh = async (): Promise<boolean> => {
    if (this.current().status !== 'ready') {
      if (this.connection.mayTry()) {
        this.publish({ ...this.current(), status: 'loading' });
      }
      this.show(await this.news.cached(this.symbols));
    }
    try {
      this.show(await this.news.fetch(this.symbols));
      return true;
    } catch {
      const state = this.current();
      const fault = this.connection.blame();
      this.publish(
        state.status === 'ready'
          ? { ...state, stale: fault === 'failed' }
          : { ...state, status: fault },
      );
      return false;
    }
  };

  private show(headlines: Headlines | null): void {
    if (headlines) {
      const { value: items, fetchedAt } = headlines;
      this.publish({ items, fetchedAt, status: 'ready', stale: false });
    }
  }
}
