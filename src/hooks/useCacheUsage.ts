import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  clearCache,
  measureCache,
  type CacheUsage,
} from '../repositories/cacheUsage';
import { useRepositories } from './useStore';

interface CacheControls {
  /** Null until measured, and when the disk cannot be read. */
  usage: CacheUsage | null;
  clear(): Promise<void>;
}

export function useCacheUsage(): CacheControls {
  const repositories = useRepositories();
  const [usage, setUsage] = useState<CacheUsage | null>(null);
  const measure = useCallback(
    () => measureCache(repositories).then(setUsage, () => setUsage(null)),
    [repositories],
  );

  useFocusEffect(
    useCallback(() => {
      measure();
      return repositories.bars.budget.subscribe(measure);
    }, [repositories, measure]),
  );

  return { usage, clear: () => clearCache(repositories).finally(measure) };
}
