import type { WatchItem, WatchList } from '../../types';
import { deviceChanged } from '../deviceSlice';
import { selectConnection } from '../market/selectors';
import { selectCanAddSymbol } from '../premium/selectors';
import {
  deleteRecords,
  itemId,
  newId,
  nextPosition,
  positionsAfterMove,
  saveRecords,
  selectRecord,
} from '../records';
import type { AppThunk } from '../types';
import { selectIsInList, selectItems, selectLists } from './selectors';

type AddOutcome = 'added' | 'duplicate' | 'full' | 'offline' | 'noList';

/** Adds a list at the end, shows it on Watch, and returns its id. */
export const createList =
  (name: string): AppThunk<string> =>
  (dispatch, getState, { services }) => {
    const id = newId();
    const data = {
      name,
      position: nextPosition(selectLists(getState())),
      createdAt: new Date(services.clock.now()).toISOString(),
    };
    dispatch(saveRecords([{ kind: 'list', id, data }]));
    dispatch(deviceChanged({ listId: id }));
    return id;
  };

export const renameList = (list: WatchList, name: string): AppThunk =>
  saveRecords([{ kind: 'list', id: list.id, data: { ...list, name } }]);

export const deleteList =
  (listId: string): AppThunk =>
  (dispatch, getState) => {
    const items = selectItems(getState(), listId).map(({ id }) => ({
      kind: 'item' as const,
      id,
    }));
    dispatch(deleteRecords([{ kind: 'list', id: listId }, ...items]));
  };

export const addSymbol =
  (listId: string, symbol: string): AppThunk<AddOutcome> =>
  (dispatch, getState) => {
    const state = getState();
    if (!selectRecord(state, 'list', listId)) {
      return 'noList';
    }
    if (selectIsInList(state, listId, symbol)) {
      return 'duplicate';
    }
    if (selectConnection(state) === 'offline') {
      return 'offline';
    }
    if (!selectCanAddSymbol(state, listId)) {
      return 'full';
    }
    const position = nextPosition(selectItems(state, listId));
    const data = { listId, symbol, position };
    dispatch(saveRecords([{ kind: 'item', id: itemId(listId, symbol), data }]));
    return 'added';
  };

export const removeItem = ({ id }: WatchItem): AppThunk =>
  deleteRecords([{ kind: 'item', id }]);

/** Saves items as they are given. A removed one returns to its old place. */
export const putItems = (items: WatchItem[]): AppThunk =>
  saveRecords(items.map(item => ({ kind: 'item', id: item.id, data: item })));

export const moveItem =
  (listId: string, from: number, to: number): AppThunk =>
  (dispatch, getState) => {
    const items = selectItems(getState(), listId);
    dispatch(
      saveRecords(
        positionsAfterMove(items, from, to).map(item => ({
          kind: 'item',
          id: item.id,
          data: item,
          automatic: item.id !== items[from].id,
        })),
      ),
    );
  };
