import { useMemo } from 'react';

/** The symbols sorted and without repeats, as the same array until one comes or goes. */
export function useSymbolSet(symbols: readonly string[]): string[] {
  const key = [...new Set(symbols)].sort().join(' ');
  return useMemo(() => key.split(' ').filter(Boolean), [key]);
}
