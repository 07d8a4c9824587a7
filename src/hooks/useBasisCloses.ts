import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import {
  BasisFeed,
  keyOf,
  type BarAddress,
} from '../repositories/bars/BasisFeed';
import { useKeepFresh } from './useKeepFresh';
import { useRepositories } from './useStore';

/** The present close of each bar, on the price basis of the symbol's charts. It is null until known. */
export function useBasisCloses(
  symbol: string,
  bases: readonly BarAddress[],
): (number | null)[] {
  const { bars } = useRepositories();
  const feed = useMemo(() => new BasisFeed(bars, symbol), [bars, symbol]);
  const closes = useSyncExternalStore(feed.subscribe, feed.current);
  const json = JSON.stringify(bases, ['date', 'compression']);
  const asked = useMemo((): BarAddress[] => JSON.parse(json), [json]);

  useEffect(() => feed.open(), [feed]);
  useKeepFresh(useCallback(() => feed.follow(asked), [feed, asked]));

  return useMemo(
    () => asked.map(bar => closes[keyOf(bar)] ?? null),
    [asked, closes],
  );
}
