import type { ReactNode } from 'react';
import { useToast } from '../../components';
import { useAppDispatch } from '../../hooks/useStore';
import { addSymbol } from '../../store/watch';
import { usePremiumPrompt } from './PremiumPrompt';

const REFUSALS = {
  duplicate: 'Already in list',
  offline: 'Offline. Connect to add symbols.',
  noList: 'That list has been deleted',
};

interface SymbolAdder {
  /** The premium prompt, for a list that is full. */
  prompt: ReactNode;
  /** Returns whether the symbol was added. When it was not, the user is told why. */
  add(listId: string, symbol: string): boolean;
}

export function useAddSymbol(): SymbolAdder {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { prompt, show } = usePremiumPrompt();

  function add(listId: string, symbol: string): boolean {
    const outcome = dispatch(addSymbol(listId, symbol));
    if (outcome === 'full') {
      show('symbols');
    } else if (outcome !== 'added') {
      toast(REFUSALS[outcome]);
    }
    return outcome === 'added';
  }

  return { prompt, add };
}
