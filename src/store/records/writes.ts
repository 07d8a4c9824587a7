import {
  recordDataSchemas,
  type RecordData,
  type RecordKind,
} from '../../contract/records';
import type { AppThunk } from '../types';
import { recordsPut } from './reducers';
import { correctedNow, earliestTime, stamped, stampedAfter } from './stamps';
import { findRecord, type StoredRecord } from './table';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export type RecordDraft = {
  [K in RecordKind]: { kind: K; id: string; data: RecordData<K> };
}[RecordKind] & {
  /** The app made this change by itself: the user did not ask for it. */
  automatic?: boolean;
};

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
      const { kind, id } = draft;
      const record = { ...previous, kind, id, data: dataOf(draft, previous) };
      if (draft.automatic) {
        return stampedAfter(record, previous);
      }
      const earliest = earliestTime(
        records,
        { kind, id, deleted: false },
        previous,
      );
      return stamped(record, Math.max(now, earliest), false);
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
      const earliest = earliestTime(
        records,
        { ...key, deleted: true },
        previous,
      );
      return [stamped(previous, Math.max(now, earliest), true)];
    });
    dispatch(recordsPut(deleted));
  };
