import noop from 'lodash/noop';
import type { Unsubscribe } from '../../types';
import type { AppThunk, RootState } from '../types';

/** Whether the newest changes are only in memory, because the phone refused to store them. */
export const selectSaveFailed = (state: RootState): boolean =>
  state.saving.failed;

/** Writes whatever is unsaved. It never rejects: `selectSaveFailed` tells how it went. */
export const retrySave =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { flush }) =>
    flush().catch(noop);

/** Saves as the app leaves the screen, where timers stop, and again on return, when space may have been freed. */
export const startSaving =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, { services }) =>
    services.visible.subscribe(() => dispatch(retrySave()));
