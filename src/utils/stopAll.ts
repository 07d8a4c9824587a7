import type { Unsubscribe } from '../types';

/** One unsubscribe for several subscriptions. */
export function stopAll(stops: readonly Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}
