import type { Unsubscribe } from '../types';

/** A value whose listeners hear changes only. A `Cell<boolean>` is a `Signal`. */
export interface Cell<T> {
  current(): T;
  set(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createCell<T>(initial: T): Cell<T> {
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
