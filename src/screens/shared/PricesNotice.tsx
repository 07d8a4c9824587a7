import min from 'lodash/min';
import { useAppSelector } from '../../hooks/useStore';
import { selectQuoteFetchedAt } from '../../store/market/selectors';
import { ConnectionNotice } from './ConnectionNotice';

/** The connection notice of a screen that shows these symbols' prices, with the age of the oldest. */
export function PricesNotice({ symbols }: { symbols: readonly string[] }) {
  const fetchedAt = useAppSelector(state =>
    min(symbols.map(symbol => selectQuoteFetchedAt(state, symbol))),
  );
  return <ConnectionNotice fetchedAt={fetchedAt ?? null} />;
}
