import { useFollowQuotes } from '../../hooks/useQuote';
import { useAppSelector } from '../../hooks/useStore';
import { pairsBetween, type Held, type Quotes } from '../../ledger';
import { selectQuotes } from '../../store/market/selectors';

/** All quotes, with the exchange rates that these positions need kept fresh among them. */
export function useValuationQuotes(
  positions: readonly Held[],
  baseCurrency?: string,
): Quotes {
  const quotes = useAppSelector(selectQuotes);
  useFollowQuotes(
    positions.flatMap(({ symbol, holding: { currency } }) => [
      ...pairsBetween(quotes[symbol]?.currency ?? currency, currency),
      ...pairsBetween(currency, baseCurrency ?? currency),
    ]),
  );
  return quotes;
}
