import { toCalendarDate } from '../../contract/calendar';
import type { RecordData } from '../../contract/records';
import type { Drawing, PriceSeries } from '../../types';
import {
  deleteRecords,
  saveRecords,
  selectLive,
  selectRecord,
} from '../records';
import type { AppThunk, RootState } from '../types';

const MAX_DRAWINGS = 200;
const MAX_UNDO_STEPS = 100;
/** A close that has moved by a smaller share was corrected, not split: even 101:100 moves it twice as far. */
const SMALLEST_SPLIT = 0.005;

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

/** The newest finished bar. A split restates its close, which gives the factor. */
export function basisOf({
  day,
  close,
  compression,
}: PriceSeries): DrawingData['basis'] {
  const at = day.length - 2;
  return at < 0
    ? null
    : { date: toCalendarDate(day[at]), compression, close: close[at] };
}

/** A drawing's points at today's prices, given what its basis bar's close has become. */
export function restatedPoints(
  { points, basis }: DrawingData,
  presentClose: number | null | undefined,
): DrawingData['points'] {
  const factor = basis && presentClose ? presentClose / basis.close : 1;
  return Math.abs(factor - 1) < SMALLEST_SPLIT
    ? points
    : points.map(({ date, price }) => ({ date, price: price * factor }));
}
