import { addListener } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import type { Unsubscribe } from '../../types';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { connectionChanged } from './connectionSlice';
import { fetchQuotes, restoreQuotes } from './refreshQuotes';
import { selectQuotedSymbols } from './selectors';

/** Mirrors the connection into the store and keeps quotes fresh. */
export const startMarket =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { repositories: { connection, keepFresh } }) => {
    dispatch(connectionChanged(connection.current()));
    dispatch(restoreQuotes());

    const stops = [
      connection.subscribe(state => dispatch(connectionChanged(state))),
      connection.watch(),
      keepFresh(
        async () =>
          (await dispatch(fetchQuotes(selectQuotedSymbols(getState())))) !==
          null,
      ),
      dispatch(
        addListener.withTypes<RootState, AppDispatch>()({
          predicate: (_action, state, before) =>
            selectQuotedSymbols(before) !== selectQuotedSymbols(state),
          effect: (_action, { getOriginalState }) => {
            const before = selectQuotedSymbols(getOriginalState());
            dispatch(
              fetchQuotes(difference(selectQuotedSymbols(getState()), before)),
            );
          },
        }),
      ),
    ];
    return () => stops.forEach(stop => stop());
  };
