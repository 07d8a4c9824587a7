import difference from 'lodash/difference';
import type { Unsubscribe } from '../../types';
import { stopAll } from '../../utils/stopAll';
import { addAppListener } from '../listeners';
import type { AppThunk, RootState } from '../types';
import { connectionChanged } from './connectionSlice';
import { fetchQuotes, restoreQuotes } from './refreshQuotes';
import {
  selectChartedSymbols,
  selectKeptSymbols,
  selectQuotedSymbols,
} from './selectors';

const onChange =
  <T>(
    select: (state: RootState) => T,
    react: (value: T, previous: T) => unknown,
  ): AppThunk<Unsubscribe> =>
  dispatch =>
    dispatch(
      addAppListener({
        predicate: (_action, state, before) => select(before) !== select(state),
        effect: (_action, { getState, getOriginalState }) => {
          react(select(getState()), select(getOriginalState()));
        },
      }),
    );

const followConnection: AppThunk<Unsubscribe[]> = (
  dispatch,
  _getState,
  { repositories: { connection } },
) => {
  const mirror = (): unknown =>
    dispatch(connectionChanged(connection.current()));
  mirror();
  return [connection.subscribe(mirror), connection.watch()];
};

const followQuotes: AppThunk<Unsubscribe[]> = (
  dispatch,
  getState,
  { repositories: { keepFresh } },
) => {
  dispatch(restoreQuotes());
  return [
    keepFresh(async () => {
      const symbols = selectQuotedSymbols(getState());
      return (await dispatch(fetchQuotes(symbols))) !== null;
    }),
    dispatch(
      onChange(selectQuotedSymbols, (symbols, previous) =>
        dispatch(fetchQuotes(difference(symbols, previous))),
      ),
    ),
  ];
};

const followBars: AppThunk<Unsubscribe[]> = (
  dispatch,
  getState,
  { repositories: { keepFresh, kept, prefetcher } },
) => {
  const prefetch = (): Promise<boolean> =>
    prefetcher.round(selectChartedSymbols(getState()));
  kept.keep(selectKeptSymbols(getState()));
  return [
    keepFresh(kept.resume),
    keepFresh(prefetch),
    dispatch(
      onChange(selectKeptSymbols, symbols => {
        kept.keep(symbols);
        kept.resume();
      }),
    ),
    dispatch(onChange(selectChartedSymbols, prefetch)),
    () => prefetcher.reset(),
  ];
};

/** Mirrors the connection into the store, and keeps quotes and offline charts fresh. */
export const startMarket = (): AppThunk<Unsubscribe> => dispatch => {
  const stops = [followConnection, followQuotes, followBars].flatMap(follow =>
    dispatch(follow),
  );
  return stopAll(stops);
};
