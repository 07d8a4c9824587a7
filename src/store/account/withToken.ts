import { Refusal } from '../../services/callBackend';
import type { AppThunk } from '../types';
import { sessionExpired } from './accountSlice';

const UNAUTHORIZED = 401;

/** The session ran out, or the user left it while a call was under way. */
export class SessionEnded extends Error {
  constructor() {
    super('Your session has ended. Sign in again.');
  }
}

/**
 * Runs `work` with the session's token, and marks the session expired if the token is
 * missing or refused. After each wait, `work` calls `assertCurrent`, which throws once the
 * session is over, so that a late reply never lands among another account's records.
 */
export const withToken =
  (
    work: (token: string, assertCurrent: () => void) => Promise<void>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    // Each sign-in makes a new owner object, even for the same account.
    const { owner } = getState().account;

    function assertCurrent(): void {
      const { account } = getState();
      if (account.session !== 'active' || account.owner !== owner) {
        throw new SessionEnded();
      }
    }

    function expire(): never {
      dispatch(sessionExpired());
      throw new SessionEnded();
    }

    const token = await services.tokens.read();
    assertCurrent();
    try {
      await work(token ?? expire(), assertCurrent);
    } catch (error) {
      assertCurrent();
      if (error instanceof Refusal && error.status === UNAUTHORIZED) {
        expire();
      }
      throw error;
    }
  };
