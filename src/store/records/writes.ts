import {
  recordDataSchemas,
  type RecordData,
  type RecordKind,
} from '../../contract/records';
import type { AppThunk } from '../types';
import { recordsPut } from './reducers';
import { findRecord, type StoredRecord } from './table';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export type RecordDraft = {
  [K in RecordKind]: { kind: K; id: string; data: RecordData<K> };
}[RecordKind];

/** The phone's time, corrected by the server's as of the last sync. */
export const correctedNow =
  (): AppThunk<number> =>
  (_dispatch, getState, { services }) =>
    services.clock.now() + getState().account.clockOffsetMs;

/** A write always outranks the version that it replaces, even when the clock has gone back. */
function stampAfter(previous: StoredRecord | undefined, now: number): string {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : now;
  return new Date(Math.max(now, earliest)).toISOString();
}

/** The draft gives the fields that this release knows. Those that a newer release added stay. */
function dataOf(
  draft: RecordDraft,
  previous: StoredRecord | undefined,
): StoredRecord['data'] {
  const known = recordDataSchemas[draft.kind].shape;
  return Object.fromEntries([
    ...Object.entries(previous?.data ?? {}).filter(([key]) => !(key in known)),
    ...Object.entries(draft.data).filter(([key]) => key in known),
  ]);
}

/** Creates or replaces records, all in one step. Saving a deleted record brings it back. */
export const saveRecords =
  (drafts: readonly RecordDraft[]): AppThunk =>
  (dispatch, getState) => {
    const { records } = getState();
    const now = dispatch(correctedNow());
    const saved = drafts.map((draft): StoredRecord => {
      const previous = findRecord(records, draft);
      return {
        kind: draft.kind,
        id: draft.id,
        updatedAt: stampAfter(previous, now),
        deletedAt: null,
        data: dataOf(draft, previous),
        unsent: true,
      };
    });
    dispatch(recordsPut(saved));
  };

/** Marks records deleted. They stay in the store, so that other phones learn of it. */
export const deleteRecords =
  (keys: readonly RecordKey[]): AppThunk =>
  (dispatch, getState) => {
    const { records } = getState();
    const now = dispatch(correctedNow());
    const deleted = keys.flatMap((key): StoredRecord[] => {
      const previous = findRecord(records, key);
      if (previous?.deletedAt !== null) {
        return [];
      }
      const { kind, id, data } = previous;
      const stamp = stampAfter(previous, now);
      return [
        { kind, id, updatedAt: stamp, deletedAt: stamp, data, unsent: true },
      ];
    });
    dispatch(recordsPut(deleted));
  };
