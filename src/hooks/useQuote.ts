import { useEffect } from 'react';
import type { Quote } from '../contract/market';
import { symbolsHidden, symbolsShown } from '../store/market/quotesSlice';
import { selectQuote } from '../store/market/selectors';
import { useAppDispatch, useAppSelector } from './useStore';
import { useSymbolSet } from './useSymbolSet';

/** Keeps these symbols' quotes fresh while the caller is mounted. */
export function useFollowQuotes(symbols: readonly string[]): void {
  const dispatch = useAppDispatch();
  const shown = useSymbolSet(symbols);

  useEffect(() => {
    dispatch(symbolsShown(shown));
    return () => {
      dispatch(symbolsHidden(shown));
    };
  }, [dispatch, shown]);
}

export function useQuote(symbol: string): Quote | undefined {
  useFollowQuotes([symbol]);
  return useAppSelector(state => selectQuote(state, symbol));
}
