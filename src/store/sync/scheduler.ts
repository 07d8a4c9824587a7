import random from 'lodash/random';

/** Edits made within this time travel together. */
const EDIT_DELAY_MS = 1500;
const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 5 * 60_000;

interface Scheduler {
  /** Runs at once, or straight after the run that is under way. */
  now(): void;
  /** Runs shortly, unless a run or a retry is already due. */
  soon(): void;
  stop(): void;
}

/** The wait doubles, and is spread so that phones do not all return to a recovering server together. */
function retryDelay(failures: number): number {
  const longest = Math.min(
    FIRST_RETRY_MS * 2 ** (failures - 1),
    LONGEST_RETRY_MS,
  );
  return random(longest / 2, longest);
}

/** Runs `attempt` one at a time, and again with backoff for as long as it resolves false. */
export function createScheduler(attempt: () => Promise<boolean>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'running' | 'stopped' = 'idle';
  let askedMeanwhile: 'now' | 'soon' | null = null;
  let failures = 0;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function afterAttempt(succeeded: boolean): void {
    if (phase === 'stopped') {
      return;
    }
    const asked = askedMeanwhile;
    askedMeanwhile = null;
    phase = 'idle';
    failures = succeeded ? 0 : failures + 1;
    if (asked === 'now') {
      now();
    } else if (!succeeded) {
      timer = setTimeout(now, retryDelay(failures));
    } else if (asked === 'soon') {
      soon();
    }
  }

  function now(): void {
    if (phase === 'idle') {
      cancelTimer();
      phase = 'running';
      attempt().then(afterAttempt);
    } else {
      askedMeanwhile = 'now';
    }
  }

  function soon(): void {
    if (phase === 'idle') {
      timer ??= setTimeout(now, EDIT_DELAY_MS);
    } else {
      askedMeanwhile ??= 'soon';
    }
  }

  function stop(): void {
    phase = 'stopped';
    cancelTimer();
  }

  return { now, soon, stop };
}
