import { useSyncExternalStore } from 'react';
import type { KeptStates } from '../repositories/bars/KeptHistories';
import { useRepositories } from './useStore';

/** How far each kept symbol's download has come. */
export function useKeptHistories(): KeptStates {
  const { kept } = useRepositories();
  return useSyncExternalStore(kept.subscribe, kept.current);
}
