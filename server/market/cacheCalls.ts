import { LRUCache } from 'lru-cache';

const MAX_RESULTS = 5000;
const MAX_CHARACTERS = 16_000_000;

/** Calls with the same arguments share one result while it is under way or fresh. Failures are not kept. */
export function cacheCalls<Args extends unknown[], Result extends object>(
  call: (...args: Args) => Promise<Result>,
  freshMs: number,
  now: () => number,
): (...args: Args) => Promise<Result> {
  const results = new LRUCache<string, Result, () => Promise<Result>>({
    max: MAX_RESULTS,
    maxSize: MAX_CHARACTERS,
    sizeCalculation: (result, key) =>
      key.length + JSON.stringify(result).length,
    ttl: freshMs,
    ttlResolution: 0,
    perf: { now },
    // A call that is evicted while under way still answers those who wait on it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => context(),
  });
  return (...args) =>
    results.forceFetch(JSON.stringify(args), { context: () => call(...args) });
}
