import {
  createDeviceKnobs,
  type DeviceKnobs,
} from '../../standIns/deviceKnobs';
import type { Cell } from '../../../src/utils/createCell';

export const KNOB_KEY_PREFIX = 'knob:';

/** Knobs kept in browser storage: they outlive a reload, and the panel's and the app's move together. */
export function createStoredKnobs(): DeviceKnobs {
  const knobs = createDeviceKnobs();
  Object.entries(knobs).forEach(([name, knob]: [string, Cell<unknown>]) => {
    const key = KNOB_KEY_PREFIX + name;
    const load = () => {
      const stored = localStorage.getItem(key);
      if (stored !== null) {
        knob.set(JSON.parse(stored));
      }
    };
    load();
    window.addEventListener('storage', event => event.key === key && load());
    knob.subscribe(value => localStorage.setItem(key, JSON.stringify(value)));
  });
  return knobs;
}
