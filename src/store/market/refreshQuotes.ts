import type { Quote } from '../../contract/market';
import type { AppThunk } from '../types';
import { quotesFetched, quotesRestored } from './quotesSlice';
import { selectQuotedSymbols } from './selectors';

export const restoreQuotes =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { repositories }) => {
    const held = await repositories.quotes.cache.open();
    dispatch(quotesRestored([...held.values()]));
  };

/** Resolves with null when the request failed. The connection state says why. */
export const fetchQuotes =
  (symbols: readonly string[]): AppThunk<Promise<Quote[] | null>> =>
  async (dispatch, getState, { repositories }) => {
    const update = await repositories.quotes.fetch(symbols).catch(() => null);
    if (!update) {
      return null;
    }
    const { fresh, lastGood } = update;
    if (fresh.quotes.length + lastGood.length > 0) {
      dispatch(quotesRestored(lastGood));
      dispatch(quotesFetched(fresh));
      await repositories.quotes.cache.save(selectQuotedSymbols(getState()));
    }
    return fresh.quotes;
  };

/** Fetches every followed symbol in one batch. Resolves with the fresh quotes, which are none after a failure. */
export const refreshQuotes =
  (): AppThunk<Promise<Quote[]>> => async (dispatch, getState) =>
    (await dispatch(fetchQuotes(selectQuotedSymbols(getState())))) ?? [];
