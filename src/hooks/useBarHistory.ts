import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { CalendarDate, Compression } from '../contract/calendar';
import { BarFeed, type BarState } from '../repositories/bars/BarFeed';
import { loadBackTo, type LoadOptions } from '../repositories/bars/loadBackTo';
import { useKeepFresh } from './useKeepFresh';
import { useRepositories } from './useStore';

/** These stay the same functions until the symbol or compression changes. */
interface BarCommands {
  /** Asks for the series to hold at least this many bars. */
  needBars(total: number): void;
  loadBackTo(date: CalendarDate, options?: LoadOptions): Promise<void>;
  retry(): void;
}

export type BarHistory = BarState & BarCommands;

/** Each symbol and compression gets a feed of its own, so no render shows another's bars. */
export function useBarHistory(
  symbol: string,
  compression: Compression,
): BarHistory {
  const { bars, connection } = useRepositories();
  const feed = useMemo(
    () => new BarFeed(bars, connection, symbol, compression),
    [bars, connection, symbol, compression],
  );
  const commands = useMemo<BarCommands>(
    () => ({
      needBars: feed.needBars,
      loadBackTo: (date, options) => loadBackTo(feed, date, options),
      retry: feed.retry,
    }),
    [feed],
  );
  const state = useSyncExternalStore(feed.subscribe, feed.current);

  // What has been read stays in memory across a change of compression.
  useEffect(() => bars.watch(symbol), [bars, symbol]);
  useEffect(() => feed.open(), [feed]);
  useKeepFresh(feed.refresh);

  return useMemo(() => ({ ...state, ...commands }), [state, commands]);
}
