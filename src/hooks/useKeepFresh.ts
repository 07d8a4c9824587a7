import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Refresh } from '../repositories/keepFresh';
import { useRepositories } from './useStore';

/** Refreshes at once and then regularly, while the screen is focused and the app visible. */
export function useKeepFresh(refresh: Refresh, everyMs?: number): void {
  const { keepFresh } = useRepositories();
  useFocusEffect(
    useCallback(
      () => keepFresh(refresh, everyMs),
      [keepFresh, refresh, everyMs],
    ),
  );
}
