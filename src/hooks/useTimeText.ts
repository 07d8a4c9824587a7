import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

/** Text that depends on what day it is. It is written again on return to the foreground. */
export function useTimeText<Text extends string | null>(
  write: (now: number) => Text,
): Text {
  const { clock, visible } = useServices();
  return useSyncExternalStore(visible.subscribe, () => write(clock.now()));
}
