import type { Unsubscribe } from '../../src/types';

/** A value that the dev panel or a test turns and a stand-in follows. A `Knob<boolean>` is a `Signal`. */
export interface Knob<T> {
  current(): T;
  set(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createKnob<T>(initial: T): Knob<T> {
  let held = initial;
  const listeners = new Set<(value: T) => void>();
  return {
    current: () => held,
    set(value) {
      if (value !== held) {
        held = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
