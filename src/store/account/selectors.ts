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
