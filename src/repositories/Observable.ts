import type { Unsubscribe } from '../types';

/** A value that can be watched, in the shape that `useSyncExternalStore` takes. */
export class Observable<T> {
  private readonly listeners = new Set<(value: T, previous: T) => void>();

  constructor(private value: T) {}

  readonly current = (): T => this.value;

  readonly subscribe = (
    listener: (value: T, previous: T) => void,
  ): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected publish(value: T): void {
    const previous = this.value;
    if (value !== previous) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(value, previous));
    }
  }
}
