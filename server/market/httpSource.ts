import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import { ApiError } from '../ApiError';
import { reasonOf } from '../faults';
import {
  sourceFailed,
  sourceRateLimited,
  sourceTimedOut,
  unknownSymbol,
  type MarketSource,
} from './MarketSource';

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;
const DEFAULT_PAUSE_SECONDS = 60;
const MAX_PAUSE_SECONDS = 600;

interface HttpSourceOptions {
  url: string;
  key?: string;
  timeoutMs?: number;
  now?: () => number;
}

type Query = Record<string, string | undefined>;

/** `Retry-After` holds either seconds or a date. */
function pauseSeconds(retryAfter: string | null, now: number): number {
  const text = retryAfter ?? '';
  const seconds = /^\d+$/.test(text)
    ? Number(text)
    : Math.ceil((Date.parse(text) - now) / 1000);
  return Number.isNaN(seconds)
    ? DEFAULT_PAUSE_SECONDS
    : clamp(seconds, 1, MAX_PAUSE_SECONDS);
}

async function readRows(response: Response): Promise<unknown[]> {
  let bytes = 0;
  const capped = new TransformStream<Uint8Array, Uint8Array>({
    transform(piece, stream) {
      bytes += piece.length;
      if (bytes > MAX_REPLY_BYTES) {
        throw sourceFailed(`sent more than ${MAX_REPLY_BYTES} bytes`);
      }
      stream.enqueue(piece);
    },
  });
  const rows: unknown = await new Response(
    response.body?.pipeThrough(capped),
  ).json();
  if (!Array.isArray(rows)) {
    throw sourceFailed('did not send a JSON array');
  }
  return rows;
}

/** The source at an address that answers the four market calls. */
export function createHttpSource({
  url,
  key,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  now = Date.now,
}: HttpSourceOptions): MarketSource {
  const headers = {
    Accept: 'application/json',
    ...(key && { Authorization: `Bearer ${key}` }),
  };
  let pausedUntil = 0;

  function addressOf(path: string, query: Query): URL {
    const address = new URL(url);
    address.pathname = address.pathname.replace(/\/$/, '') + path;
    for (const [name, value] of Object.entries(query)) {
      if (value) {
        address.searchParams.set(name, value);
      }
    }
    return address;
  }

  async function get(path: string, query: Query): Promise<unknown[]> {
    if (now() < pausedUntil) {
      throw sourceRateLimited(Math.ceil((pausedUntil - now()) / 1000));
    }
    const signal = AbortSignal.timeout(timeoutMs);
    let response: Response | undefined;
    try {
      response = await fetch(addressOf(path, query), {
        headers,
        signal,
        redirect: 'manual',
      });
      if (response.ok) {
        return await readRows(response);
      }
      await response.body?.cancel();
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      const what = response
        ? 'sent a reply that is not JSON'
        : 'could not be reached';
      throw signal.aborted
        ? sourceTimedOut()
        : sourceFailed(what, reasonOf((error as Error).cause ?? error));
    }
    const asked = query.symbol || query.symbols;
    if (response.status === 404 && asked) {
      throw unknownSymbol(asked);
    }
    if (response.status === 429) {
      const seconds = pauseSeconds(response.headers.get('Retry-After'), now());
      pausedUntil = now() + seconds * 1000;
      throw sourceRateLimited(seconds);
    }
    throw sourceFailed(`answered ${response.status}`);
  }

  /** A source may refuse a batch for one unknown symbol, so halve it until that one stands alone. */
  async function getKnown(path: string, symbols: string[]): Promise<unknown[]> {
    try {
      return await get(path, { symbols: symbols.join(',') });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) {
        throw error;
      }
      const halves =
        symbols.length > 1 ? chunk(symbols, Math.ceil(symbols.length / 2)) : [];
      return (
        await Promise.all(halves.map(half => getKnown(path, half)))
      ).flat();
    }
  }

  return {
    quotes: symbols => getKnown('/quotes', symbols),
    news: symbols => getKnown('/news', symbols),
    search: (q, market) => get('/search', { q, market }),
    dailyBars: (symbol, before) =>
      get('/bars', { symbol, compression: 'D', before }),
  };
}
