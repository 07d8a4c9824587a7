import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordKind } from '../../contract/records';
import type { Live } from '../../types';
import type { RootState } from '../types';
import {
  findRecord,
  tableOf,
  type Page,
  type StoredRecord,
  type Table,
} from './table';

/** Keyed by `data`, so that the server's receipt for a record does not look like an edit. */
const liveByData = new WeakMap<object, { id: string; updatedAt: string }>();

function toLive({ data, id, updatedAt }: StoredRecord): unknown {
  let live = liveByData.get(data);
  if (live?.updatedAt !== updatedAt || live.id !== id) {
    live = { ...data, id, updatedAt };
    liveByData.set(data, live);
  }
  return live;
}

const liveInPage = weakMapMemoize((page: Page) =>
  Object.values(page)
    .filter(record => record.deletedAt === null)
    .map(toLive),
);

// `concat` copies a page at a time, where `flatMap` would visit each row.
const liveInTable = weakMapMemoize((table: Table) =>
  ([] as unknown[]).concat(...table.map(page => liveInPage(page))),
);

/**
 * A kind's records that are not deleted, in the order that this phone first saw them.
 * The array changes only with that kind, and an unchanged record keeps its object.
 */
export function selectLive<K extends RecordKind>(
  state: RootState,
  kind: K,
): Live<K>[] {
  return liveInTable(tableOf(state.records, kind)) as Live<K>[];
}

export function selectRecord<K extends RecordKind>(
  state: RootState,
  kind: K,
  id: string,
): Live<K> | undefined {
  const record = findRecord(state.records, { kind, id });
  return record?.deletedAt === null ? (toLive(record) as Live<K>) : undefined;
}
