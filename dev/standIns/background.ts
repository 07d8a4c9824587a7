import type { BackgroundChecks } from '../../src/services/types';

interface ManualBackgroundChecks extends BackgroundChecks {
  /** Wakes the registered task, as the system would. */
  run(): Promise<void>;
}

export function createManualBackgroundChecks(): ManualBackgroundChecks {
  let registered: () => Promise<void> = () =>
    Promise.reject(new Error('No background task is registered'));
  return {
    register(task) {
      registered = task;
    },
    run: () => registered(),
  };
}
