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
    let stored: string | null = null;

    function follow(text: string | null) {
      stored = text;
      if (text !== null) {
        knob.set(JSON.parse(text));
      }
    }
    follow(localStorage.getItem(key));
    window.addEventListener(
      'storage',
      event => event.key === key && follow(event.newValue),
    );

    knob.subscribe(value => {
      // Writing back what another window just wrote would echo between the two.
      if (JSON.stringify(value) !== stored) {
        stored = JSON.stringify(value);
        localStorage.setItem(key, stored);
      }
    });
  });
  return knobs;
}
