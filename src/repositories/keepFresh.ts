import type { Signal } from '../services/types';
import type { Unsubscribe } from '../types';
import { stopAll } from '../utils/stopAll';
import type { Connection } from './Connection';

const REFRESH_MS = 60_000;
const RETRY_MS = 15_000;

/** Resolves with whether it succeeded. */
export type Refresh = () => Promise<boolean>;

/**
 * Runs `refresh` while the app is visible: now, on a timer, on return to the
 * foreground and when the network comes back. After a failure it runs again
 * sooner, and as soon as any other request gets through.
 */
export function keepFresh(
  connection: Connection,
  visible: Signal,
  refresh: Refresh,
  everyMs = REFRESH_MS,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let newest: Promise<boolean> | null = null;
  let failed = false;
  let previous = connection.current();

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(run, delayMs);
  }

  function rest(): void {
    clearTimeout(timer);
    newest = null;
  }

  async function run(): Promise<void> {
    if (!visible.current()) {
      return rest();
    }
    failed = false;
    runIn(everyMs);
    const attempt = refresh();
    newest = attempt;
    if (!(await attempt) && attempt === newest) {
      failed = true;
      runIn(RETRY_MS);
    }
  }

  const stops = [
    visible.subscribe(run),
    connection.subscribe(state => {
      const wasOffline = previous === 'offline';
      previous = state;
      if (state === 'online' && (failed || wasOffline)) {
        run();
      }
    }),
    rest,
  ];
  run();
  return stopAll(stops);
}
