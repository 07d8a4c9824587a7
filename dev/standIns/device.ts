import { createManualBackgroundChecks } from './background';
import { createLocalBilling } from './billing';
import type { DeviceKnobs } from './deviceKnobs';
import { createRecordingNotifier } from './notifier';

/** The services that behave alike in the browser and in Node, each following its knobs. */
export function createDeviceStandIns(knobs: DeviceKnobs) {
  return {
    online: knobs.online,
    visible: knobs.visible,
    clock: { now: () => Date.now() + knobs.clockOffsetMs.current() },
    tokens: {
      read: async () => knobs.token.current(),
      save: async (token: string) => knobs.token.set(token),
      clear: async () => knobs.token.set(null),
    },
    notifier: createRecordingNotifier(knobs),
    background: createManualBackgroundChecks(),
    billing: createLocalBilling(knobs),
  };
}
