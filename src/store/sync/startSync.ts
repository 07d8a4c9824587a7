import { isAnyOf } from '@reduxjs/toolkit';
import { Refusal, Unreachable } from '../../services/callBackend';
import type { Unsubscribe } from '../../types';
import { stopAll } from '../../utils/stopAll';
import { signedIn } from '../account/accountSlice';
import { describeFailure } from '../account/describeFailure';
import { discardToken } from '../account/session';
import { SessionEnded } from '../account/withToken';
import { addAppListener } from '../listeners';
import { recordsPut } from '../records/reducers';
import type { AppThunk } from '../types';
import { selectUnsentCount } from './outbox';
import { createScheduler } from './scheduler';
import { syncRecords } from './syncRecords';
import { syncEnded, syncRequested, syncStarted } from './syncSlice';

const OFFLINE = 'You are offline.';

/** Resolves false when the sync should be tried again after a wait. */
const attemptSync =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    if (getState().account.session !== 'active') {
      return true;
    }
    if (!services.online.current()) {
      dispatch(syncEnded(OFFLINE));
      return true;
    }

    dispatch(syncStarted());
    try {
      await dispatch(syncRecords());
    } catch (error) {
      if (!(error instanceof SessionEnded)) {
        if (!(error instanceof Refusal || error instanceof Unreachable)) {
          services.crashes.report(error);
        }
        dispatch(syncEnded(describeFailure(error)));
        return false;
      }
    }
    dispatch(syncEnded(null));
    return true;
  };

/** Syncs at start, after edits, on return to the foreground and on reconnect. */
export const startSync =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { services }) => {
    if (getState().account.session !== 'active') {
      // iOS keeps the keychain through an uninstall.
      dispatch(discardToken());
    }

    const scheduler = createScheduler(() => dispatch(attemptSync()));
    const stops = [
      scheduler.stop,
      services.online.subscribe(scheduler.now),
      services.visible.subscribe(visible => {
        // Timers stop in the background, so waiting edits leave as the app does.
        if (visible || selectUnsentCount(getState()) > 0) {
          scheduler.now();
        }
      }),
      dispatch(
        addAppListener({
          matcher: isAnyOf(signedIn, syncRequested),
          effect: scheduler.now,
        }),
      ),
      dispatch(
        addAppListener({
          predicate: action =>
            recordsPut.match(action) &&
            action.payload.some(record => record.unsent),
          effect: scheduler.soon,
        }),
      ),
    ];
    scheduler.now();
    return stopAll(stops);
  };
