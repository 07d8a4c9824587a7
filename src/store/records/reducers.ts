import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { putRecords, type StoredRecord, type Tables } from './table';

/** Records set aside while another account uses the phone, by their owner's address. */
export type Shelf = Readonly<Record<string, Tables>>;

export const recordsPut = createAction<StoredRecord[]>('records/put');

export const recordsSwapped = createAction<{ records: Tables; shelf: Shelf }>(
  'records/swapped',
);

// These are plain reducers because Immer would visit and freeze every record that a load or a sync brings.

export function recordsReducer(
  state: Tables = {},
  action: UnknownAction,
): Tables {
  if (recordsPut.match(action) && action.payload.length > 0) {
    return putRecords(state, action.payload);
  }
  return recordsSwapped.match(action) ? action.payload.records : state;
}

export function shelfReducer(state: Shelf = {}, action: UnknownAction): Shelf {
  return recordsSwapped.match(action) ? action.payload.shelf : state;
}
