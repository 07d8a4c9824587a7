import noop from 'lodash/noop';
import once from 'lodash/once';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundChecks, CrashReporter, Signal } from '../types';
import type { Connectivity } from './connectivity';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Call it as the bundle loads: a launch for a check alone mounts no screen. The latest task registered is the one run. */
export function createBackgroundChecks(
  visible: Signal,
  online: Connectivity,
  crashes: CrashReporter,
): BackgroundChecks {
  let registered: (() => Promise<void>) | undefined;

  async function run(taskId: string) {
    try {
      await online.recheck();
      await registered?.();
    } catch (error) {
      crashes.report(error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : run(taskId),
    );
  }

  const schedule = once(() =>
    // It rejects when the user has turned Background App Refresh off, which is their choice.
    BackgroundFetch.configure(SCHEDULE, run, BackgroundFetch.finish).catch(
      noop,
    ),
  );
  // Scheduling from Android's headless launch would replace the job that is running.
  if (Platform.OS === 'ios' || visible.current()) {
    schedule();
  } else {
    visible.subscribe(schedule);
  }

  return {
    register(task) {
      registered = task;
    },
  };
}
