import noop from 'lodash/noop';
import once from 'lodash/once';
import type { PlatformOSType } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundChecks, CrashReporter, Signal } from '../types';
import type { Connectivity } from './connectivity';

const INTERVAL_MINUTES = 15;

interface Phone {
  os: PlatformOSType;
  visible: Signal;
  online: Connectivity;
  crashes: CrashReporter;
}

/** Call it as the bundle loads: a launch for a check alone may mount no screen. The latest task registered is the one run. */
export function createBackgroundChecks(
  scheduler: typeof BackgroundFetch,
  { os, visible, online, crashes }: Phone,
): BackgroundChecks {
  let registered: (() => Promise<void>) | undefined;
  const finish = (taskId: string) => scheduler.finish(taskId);

  async function run(taskId: string) {
    try {
      await online.recheck();
      await registered?.();
    } catch (error) {
      crashes.report(error);
    } finally {
      finish(taskId);
    }
  }

  if (os === 'android') {
    scheduler.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
  }

  const schedule = once(() => {
    const settings = {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: scheduler.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    };
    // It rejects when the user has turned Background App Refresh off, which is their choice.
    scheduler.configure(settings, run, finish).catch(noop);
  });
  // Scheduling from Android's headless launch would replace the job that is running.
  if (os === 'ios' || visible.current()) {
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
