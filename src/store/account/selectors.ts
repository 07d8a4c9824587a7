import { createSelector } from '@reduxjs/toolkit';
import { allRecords } from '../records/table';
import type { RootState } from '../types';
import type { AccountState } from './accountSlice';
import { visibleRecords } from './handOver';

export const selectAccount = (state: RootState): AccountState => state.account;

/** The address of whoever owns the data on this phone, when that is not `email` and there is some. */
export function selectOtherOwner(
  state: RootState,
  email: string,
): string | null {
  const { owner } = state.account;
  return owner &&
    owner.email !== email &&
    visibleRecords(state.records).length > 0
    ? owner.email
    : null;
}

/** Symbols in the records that other accounts have set aside on this phone. */
export const selectShelvedSymbols = createSelector(
  [(state: RootState) => state.shelf],
  shelf =>
    Object.values(shelf)
      .flatMap(allRecords)
      .map(({ data }) => data.symbol)
      .filter(symbol => typeof symbol === 'string'),
);
