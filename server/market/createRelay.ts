import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import {
  listingSchema,
  newsItemSchema,
  type Listing,
  type Market,
  type NewsItem,
  type Quote,
} from '../../src/contract/market';
import { newestHeadlines } from '../../src/contract/news';
import { createBarCache, type ReadBars } from './barCache';
import { cacheCalls } from './cacheCalls';
import { SOURCE_BATCH, type MarketSource } from './MarketSource';
import { isPence } from './pence';
import { createQuoteBook } from './quoteBook';
import { validRows } from './validRows';

const SEARCH_FRESH_MS = 5 * 60_000;
const NEWS_FRESH_MS = 60_000;
const MAX_LISTINGS = 50;

/** A source's data, checked, cleaned and cached. */
export interface Relay {
  quotes(symbols: string[]): Promise<Quote[]>;
  bars: ReadBars;
  search(query: string, market?: Market): Promise<Listing[]>;
  news(symbols: string[]): Promise<NewsItem[]>;
}

export function createRelay(
  source: MarketSource,
  now: () => number = Date.now,
): Relay {
  const quoteBook = createQuoteBook(source, now);

  async function search(query: string, market?: Market): Promise<Listing[]> {
    const listings = validRows(
      listingSchema,
      await source.search(query, market),
    );
    return uniqBy(listings, 'symbol')
      .slice(0, MAX_LISTINGS)
      .map(listing =>
        isPence(listing.currency) ? { ...listing, currency: 'GBP' } : listing,
      );
  }

  async function news(symbols: string[]): Promise<NewsItem[]> {
    const batches = symbols.length > 0 ? chunk(symbols, SOURCE_BATCH) : [[]];
    const replies = await Promise.all(batches.map(batch => source.news(batch)));
    return newestHeadlines(validRows(newsItemSchema, replies.flat()));
  }

  return {
    quotes: quoteBook.quotes,
    bars: createBarCache(source, quoteBook, now),
    search: cacheCalls(search, SEARCH_FRESH_MS, now),
    news: cacheCalls(news, NEWS_FRESH_MS, now),
  };
}
