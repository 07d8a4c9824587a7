import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { shallowEqual } from 'react-redux';
import type { WatchItem, WatchList } from '../../types';
import type { DeviceState } from '../deviceSlice';
import { selectQuotes } from '../market/selectors';
import { byPosition, selectLive } from '../records';
import type { RootState } from '../types';

export type WatchSort = DeviceState['watchSort'];

const NO_ITEMS: WatchItem[] = [];

export const selectLists = createSelector(
  (state: RootState) => selectLive(state, 'list'),
  lists => [...lists].sort(byPosition),
);

/** The list that Watch shows: the chosen one, or the first when that is gone. */
export function selectCurrentList(state: RootState): WatchList | undefined {
  const lists = selectLists(state);
  return lists.find(list => list.id === state.device.listId) ?? lists[0];
}

/** Each list's items in their manual order. An empty list has no entry. */
export const selectItemsByList = createSelector(
  (state: RootState) => selectLive(state, 'item'),
  items =>
    new Map(Object.entries(groupBy([...items].sort(byPosition), 'listId'))),
);

export const selectItems = (state: RootState, listId: string): WatchItem[] =>
  selectItemsByList(state).get(listId) ?? NO_ITEMS;

export const selectIsInList = (
  state: RootState,
  listId: string,
  symbol: string,
): boolean => selectItems(state, listId).some(item => item.symbol === symbol);

export const selectWatchSort = (state: RootState): WatchSort =>
  state.device.watchSort;

/** Figures sort highest first, and symbols without a quote last. New quotes that move no row give the same array. */
export const selectSortedItems = createSelector(
  [selectItems, selectWatchSort, selectQuotes],
  (items, sort, quotes) => {
    if (sort === 'manual') {
      return items;
    }
    if (sort === 'symbol') {
      return sortBy(items, 'symbol');
    }
    const figure = sort === 'price' ? 'lastPrice' : 'changePct';
    return sortBy(items, item => -(quotes[item.symbol]?.[figure] ?? -Infinity));
  },
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);
