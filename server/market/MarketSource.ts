import type { CalendarDate } from '../../src/contract/calendar';
import type { Market } from '../../src/contract/market';
import { ApiError } from '../ApiError';

/**
 * Where prices come from. Rows take the shapes of the backend's own replies;
 * the relay checks and cleans them. A source fails with the errors below.
 */
export interface MarketSource {
  /** Leaves out the symbols that it does not know. */
  quotes(symbols: string[]): Promise<unknown[]>;
  /** The newest days before a date, in any number and order. None ends history. */
  dailyBars(symbol: string, before?: CalendarDate): Promise<unknown[]>;
  search(query: string, market?: Market): Promise<unknown[]>;
  /** General market news when there are no symbols. */
  news(symbols: string[]): Promise<unknown[]>;
}

/** The most symbols that the source is asked about in one call. */
export const SOURCE_BATCH = 100;

export function unknownSymbol(symbol: string): ApiError {
  return new ApiError(404, 'UNKNOWN_SYMBOL', `There is no symbol ${symbol}`);
}

export function sourceFailed(what: string, reason?: string): ApiError {
  return new ApiError(502, 'SOURCE_FAILED', `The market data source ${what}`, {
    reason,
  });
}

export function sourceTimedOut(): ApiError {
  return new ApiError(
    504,
    'SOURCE_TIMEOUT',
    'The market data source took too long to answer',
  );
}

export function sourceRateLimited(retryAfterSeconds: number): ApiError {
  return new ApiError(
    429,
    'RATE_LIMITED',
    'The market data source asked for a pause',
    { retryAfterSeconds },
  );
}
