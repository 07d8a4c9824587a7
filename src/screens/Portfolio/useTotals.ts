import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  totalHoldings,
  type Held,
  type Quotes,
  type Totals,
} from '../../ledger';
import { useServices } from '../../services/ServicesContext';
import { selectQuotes } from '../../store/market/selectors';
import {
  findTradingDates,
  undatedQuotes,
  withTradingDates,
  type TradingDates,
} from '../../store/portfolio';
import { localDate } from '../../utils/formatDate';

export function useTotals(
  positions: readonly Held[],
  baseCurrency: string,
  quotes: Quotes,
): Totals {
  const dispatch = useAppDispatch();
  const today = localDate(useServices().clock.now());
  const undated = useAppSelector(
    state => undatedQuotes(positions, selectQuotes(state)),
    shallowEqual,
  );
  const [dates, setDates] = useState<TradingDates>({});

  useEffect(() => {
    if (undated.length > 0) {
      dispatch(findTradingDates(undated)).then(found =>
        setDates(known => ({ ...known, ...found })),
      );
    }
  }, [dispatch, undated]);

  return useMemo(() => {
    const dated = { ...quotes, ...withTradingDates(undated, dates) };
    return totalHoldings(positions, baseCurrency, dated, today);
  }, [positions, baseCurrency, quotes, undated, dates, today]);
}
