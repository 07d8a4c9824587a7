import chunk from 'lodash/chunk';
import { z, type ZodType } from 'zod';
import {
  toCalendarDate,
  type Compression,
  type DayNumber,
} from '../contract/calendar';
import {
  listingSchema,
  newsItemSchema,
  quoteSchema,
  SYMBOLS_PER_REQUEST,
  type Bar,
  type Listing,
  type Market,
  type NewsItem,
  type Quote,
} from '../contract/market';
import type { PriceSeries } from '../types';
import { toSeries } from '../utils/series';
import type { BackendCall } from './callBackend';

export interface MarketApi {
  quotes(symbols: readonly string[]): Promise<Quote[]>;
  /** The newest page, or the one that ends just short of `before`. Null when it is empty. */
  bars(
    symbol: string,
    compression: Compression,
    before?: DayNumber,
  ): Promise<PriceSeries | null>;
  search(query: string, market: Market | null): Promise<Listing[]>;
  /** With no symbols, general market news. */
  news(symbols: readonly string[]): Promise<NewsItem[]>;
}

/** A list in which a bad row is dropped and the rest are kept. */
function validRows<T>(row: ZodType<T>): ZodType<T[]> {
  return z
    .array(z.unknown())
    .transform(rows => rows.flatMap(each => row.safeParse(each).data ?? []));
}

const quotesReply = validRows(quoteSchema);
const listingsReply = validRows(listingSchema);
const newsReply = validRows(newsItemSchema);

/** One pass over the columns: a schema per bar would stall an interpreter in mid-scroll. */
function isSoundPage(page: PriceSeries, before = Infinity): boolean {
  const { day, open, high, low, close } = page;
  let next = before;
  for (let index = day.length - 1; index >= 0; index--) {
    const isPriced =
      open[index] > 0 && high[index] > 0 && low[index] > 0 && close[index] > 0;
    if (!isPriced || !(day[index] < next)) {
      return false;
    }
    next = day[index];
  }
  return true;
}

function pageReply(
  compression: Compression,
  before?: DayNumber,
): ZodType<PriceSeries | null> {
  return z
    .custom<Bar[]>(Array.isArray)
    .transform(bars => (bars.length > 0 ? toSeries(bars, compression) : null))
    .refine(page => page === null || isSoundPage(page, before));
}

export function createMarketApi(
  send: <T>(call: BackendCall<T>) => Promise<T>,
): MarketApi {
  async function inBatches<T>(
    path: string,
    symbols: readonly string[],
    reply: ZodType<T[]>,
  ): Promise<T[]> {
    const batches = chunk(symbols, SYMBOLS_PER_REQUEST).map(batch =>
      send({ path, query: { symbols: batch.join(',') }, reply }),
    );
    return (await Promise.all(batches)).flat();
  }

  return {
    quotes: symbols => inBatches('/quotes', symbols, quotesReply),
    bars: (symbol, compression, before) =>
      send({
        path: '/bars',
        query: {
          symbol,
          compression,
          before: before === undefined ? null : toCalendarDate(before),
        },
        reply: pageReply(compression, before),
      }),
    search: (q, market) =>
      send({ path: '/search', query: { q, market }, reply: listingsReply }),
    news: symbols =>
      symbols.length > 0
        ? inBatches('/news', symbols, newsReply)
        : send({ path: '/news', reply: newsReply }),
  };
}
