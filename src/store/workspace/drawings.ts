import type { RecordData } from '../../contract/records';
import type { Drawing } from '../../types';
import {
  deleteRecords,
  saveRecords,
  selectLive,
  selectRecord,
} from '../records';
import type { AppThunk, RootState } from '../types';

const MAX_DRAWINGS = 200;
const MAX_UNDO_STEPS = 100;

export type DrawingData = RecordData<'drawing'>;

/** Sets one drawing, or with null deletes it. */
export interface DrawingChange {
  id: string;
  data: DrawingData | null;
}

/** A fresh array each time, so compare it with `shallowEqual`. */
export function selectDrawings(state: RootState, symbol: string): Drawing[] {
  return selectLive(state, 'drawing').filter(
    drawing => drawing.symbol === symbol,
  );
}

/** Why a chart with these drawings cannot take another, or null when it can. */
export function refusalToDraw(drawings: readonly unknown[]): string | null {
  return drawings.length < MAX_DRAWINGS
    ? null
    : `A chart holds up to ${MAX_DRAWINGS} drawings. Delete one to add another.`;
}

/** The steps that can be undone, newest first, once `reversal` has joined them. */
export function withUndoStep(
  past: readonly DrawingChange[][],
  reversal: DrawingChange[],
): DrawingChange[][] {
  return [reversal, ...past].slice(0, MAX_UNDO_STEPS);
}

/** Makes the changes, and returns those that would reverse them. */
export const changeDrawings =
  (changes: readonly DrawingChange[]): AppThunk<DrawingChange[]> =>
  (dispatch, getState) => {
    const kind = 'drawing';
    const reversal = changes.map(({ id }) => ({
      id,
      data: selectRecord(getState(), kind, id) ?? null,
    }));
    dispatch(
      saveRecords(
        changes.flatMap(({ id, data }) => (data ? { kind, id, data } : [])),
      ),
    );
    dispatch(
      deleteRecords(
        changes.flatMap(({ id, data }) => (data ? [] : { kind, id })),
      ),
    );
    return reversal;
  };
