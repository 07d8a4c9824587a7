import noop from 'lodash/noop';
import {
  eraseAccount,
  redeemCode,
  revokeToken,
} from '../../services/accountApi';
import { retrySave } from '../persistence';
import { recordsSwapped } from '../records/reducers';
import { resendAll } from '../sync/outbox';
import type { AppThunk } from '../types';
import { accountDeleted, signedIn, signedOut } from './accountSlice';
import { handOver } from './handOver';
import { withToken } from './withToken';

interface Credentials {
  /** As `emailSchema` gives it: trimmed and in lower case. */
  email: string;
  code: string;
  /** Whether another account's data on this phone is copied into this one. */
  bringAlong: boolean;
}

/** A token that stays behind is never used without an active session, and the next start discards it. */
export const discardToken =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { services }) =>
    services.tokens.clear().catch(error => services.crashes.report(error));

/** Works offline too. The records stay, and remain their owner's. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(signedOut());
    const token = await services.tokens.read().catch(() => null);
    await Promise.all([dispatch(discardToken()), dispatch(retrySave())]);
    if (token) {
      await revokeToken(services.backend, token).catch(noop);
    }
  };

export const signIn =
  ({ email, code, bringAlong }: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, flush }) => {
    const { token, userId } = await redeemCode(services.backend, email, code);
    if (getState().account.session === 'active') {
      await dispatch(signOut());
    }
    // Storage must say that the last session is over before the keychain holds the new token.
    // Otherwise a kill could leave one account's records with another's token.
    await flush();
    await services.tokens.save(token);

    // These go out with no wait between them, so they are stored in one write.
    const state = getState();
    const previous = state.account.owner;
    const owner = { userId, email };
    dispatch(recordsSwapped(handOver(state, previous, owner, bringAlong)));
    dispatch(signedIn(owner));
    await dispatch(retrySave());
  };

/** Removes the account from the server. The phone keeps its records, with no owner. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await dispatch(withToken(token => eraseAccount(services.backend, token)));
    dispatch(accountDeleted());
    dispatch(resendAll());
    await Promise.all([dispatch(discardToken()), dispatch(retrySave())]);
  };
