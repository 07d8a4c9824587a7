import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/settings';
import { moneyIn, type Money } from './helpers';

export function useMoney(currency: string, symbol?: string): Money {
  const display = useAppSelector(
    state => selectSettings(state).currencyDisplay,
  );
  return moneyIn(currency, display, symbol);
}
