import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { MAX_RECORD_BYTES } from '../../contract/account';
import { recordsPut } from '../records/reducers';
import { markedUnsent } from '../records/stamps';
import { allRecords, type Page, type StoredRecord } from '../records/table';
import type { AppThunk, RootState } from '../types';

/** In characters of JSON: about 1,400 transactions, and well inside the server's limits. */
const BATCH_LENGTH = 500_000;
const MAX_BYTES_PER_CHARACTER = 3;
const SAFE_RECORD_LENGTH = MAX_RECORD_BYTES / MAX_BYTES_PER_CHARACTER;

const unsentIn = weakMapMemoize((page: Page) =>
  Object.values(page).filter(record => record.unsent),
);

const refusedIn = weakMapMemoize((page: Page) =>
  Object.values(page).filter(record => record.refusal !== undefined),
);

const selectPages = createSelector(
  [(state: RootState) => state.records],
  tables => Object.values(tables).flat(),
);

export const selectUnsentCount = createSelector([selectPages], pages =>
  pages.reduce((count, page) => count + unsentIn(page).length, 0),
);

/** Records that the server would not take. They stay on the phone, and an edit sends them again. */
export const selectRefused = createSelector([selectPages], pages =>
  pages.flatMap(page => refusedIn(page)),
);

/** The next records to send. One that may be too large goes alone, since it would fail its whole request. */
export function selectBatch(state: RootState): StoredRecord[] {
  const batch: StoredRecord[] = [];
  let batchLength = 0;
  for (const page of selectPages(state)) {
    for (const record of unsentIn(page)) {
      const { length } = JSON.stringify(record);
      batchLength += length;
      if (length > SAFE_RECORD_LENGTH || batchLength > BATCH_LENGTH) {
        return batch.length > 0 ? batch : [record];
      }
      batch.push(record);
    }
  }
  return batch;
}

export const resendAll = (): AppThunk => (dispatch, getState) => {
  dispatch(recordsPut(allRecords(getState().records).map(markedUnsent)));
};

export const resendRefused = (): AppThunk => (dispatch, getState) => {
  dispatch(recordsPut(selectRefused(getState()).map(markedUnsent)));
};
