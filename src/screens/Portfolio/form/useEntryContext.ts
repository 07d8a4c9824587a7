import { useMemo } from 'react';
import type { CalendarDate } from '../../../contract/calendar';
import { useQuote } from '../../../hooks/useQuote';
import { useAppSelector } from '../../../hooks/useStore';
import { nextEntryStamp, type Place } from '../../../ledger';
import { holdingOf, selectLedger, type Ledger } from '../../../store/portfolio';
import type { Transaction } from '../../../types';

/** Where the form's transaction belongs. */
export interface Target {
  symbol: string;
  portfolioId: string | undefined;
  edited: Transaction | undefined;
}

export interface EntryContext {
  ledger: Ledger;
  /** Where it would stand in the ledger. The currency is empty while unknown. */
  place: Place;
  /** Whether neither the ledger nor a quote settles the currency. */
  asksCurrency: boolean;
  lastPrice: number | undefined;
}

export function useEntryContext(
  { symbol, portfolioId, edited }: Target,
  date: CalendarDate,
  chosenCurrency: string,
): EntryContext {
  const quote = useQuote(symbol);
  const ledger = useAppSelector(state =>
    selectLedger(state, portfolioId, symbol),
  );
  const settled = ledger.some(row => row.id !== edited?.id);
  const currency = settled
    ? holdingOf(ledger).currency
    : chosenCurrency || (quote?.currency ?? '');
  const quoted = quote?.currency === currency;

  const place = useMemo(
    () => ({
      id: edited?.id,
      createdAt: edited?.createdAt ?? nextEntryStamp(ledger, 0),
      date,
      currency,
    }),
    [edited, ledger, date, currency],
  );
  return {
    ledger,
    place,
    asksCurrency: !settled && !quoted,
    lastPrice: quoted ? quote.lastPrice : undefined,
  };
}
