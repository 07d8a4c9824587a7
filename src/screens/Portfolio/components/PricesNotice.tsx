import min from 'lodash/min';
import { useAppSelector } from '../../../hooks/useStore';
import { selectQuoteFetchedAt } from '../../../store/market/selectors';
import { ConnectionNotice } from '../../shared/ConnectionNotice';

/** A total is as old as the oldest price in it. */
export function PricesNotice({ symbols }: { symbols: readonly string[] }) {
  const fetchedAt = useAppSelector(state =>
    min(symbols.map(symbol => selectQuoteFetchedAt(state, symbol))),
  );
  return <ConnectionNotice fetchedAt={fetchedAt ?? null} />;
}
