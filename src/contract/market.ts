import { z } from 'zod';
import {
  calendarDateSchema,
  DAY_MS,
  instantSchema,
  type CalendarDate,
} from './calendar';

export const BARS_PER_PAGE = 1000;
export const SYMBOLS_PER_REQUEST = 500;
export const MAX_QUERY_LENGTH = 60;

export const MARKETS = ['US', 'CA', 'UK', 'DE', 'AU', 'IN'] as const;
export const marketSchema = z.enum(MARKETS);
export type Market = z.infer<typeof marketSchema>;

/** Upper case, with its exchange (`SAP.DE`, `M&M.NS`); pairs read `EUR/USD`. */
export const symbolSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^[A-Z0-9^][A-Z0-9.&=_/-]{0,23}$/,
    'must be a symbol like AAPL, SAP.DE or EUR/USD',
  );

export const currencySchema = z
  .string()
  .regex(/^[A-Za-z]{3}$/, 'must be a three-letter currency code');

export function isCurrencyPair(symbol: string): boolean {
  'worklet';
  return /^[A-Z]{3}\/[A-Z]{3}$/.test(symbol);
}

export const listingSchema = z.object({
  symbol: symbolSchema,
  name: z.string(),
  exchange: z.string(),
  type: z.enum(['stock', 'fx']),
  currency: currencySchema.optional(),
});
/** A search result. */
export type Listing = z.infer<typeof listingSchema>;

const figure = z.number().nullish();

export const quoteSchema = listingSchema.extend({
  currency: currencySchema,
  lastPrice: z.number().positive(),
  change: z.number(),
  changePct: z.number(),
  high52: figure,
  low52: figure,
  volume: figure,
  marketCap: figure,
  quotedAt: instantSchema,
  open: figure,
  dayHigh: figure,
  dayLow: figure,
  tradingDate: calendarDateSchema.nullish(),
  /** The last good quote, given because the source now has no usable one. */
  stale: z.boolean().nullish(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** A held quote that is dated far ahead is a slip at the source, and must not shut out the true ones. */
export function isOutdated(reply: Quote, held: Quote, now: number): boolean {
  const heldAt = Date.parse(held.quotedAt);
  return Date.parse(reply.quotedAt) < heldAt && heldAt < now + DAY_MS;
}

/** Its prices are above 0. A volume that is unknown, as a pair's is, is null. */
export type Bar = {
  date: CalendarDate;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number | null;
};

export const newsItemSchema = z.object({
  id: z.string(),
  symbol: symbolSchema.nullable(),
  headline: z.string(),
  source: z.string(),
  summary: z.string(),
  url: z.string(),
  publishedAt: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;
