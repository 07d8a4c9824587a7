import { refreshQuotes } from '../market/refreshQuotes';
import { retrySave } from '../persistence';
import { selectAlertSymbols } from '../records';
import type { AppThunk, StoreHandle } from '../types';
import { fireAlerts } from './fireAlerts';

/** With no active alert it leaves the radio off. */
export const checkAlerts =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectAlertSymbols(getState()).length > 0) {
      await dispatch(fireAlerts(await dispatch(refreshQuotes())));
    }
    await dispatch(retrySave());
  };

/**
 * One check for a process that may have no screen. The system can suspend the
 * process as soon as this settles. It rejects only when saved data is unreadable.
 */
export async function runBackgroundCheck(handle: StoreHandle): Promise<void> {
  await handle.load();
  await handle.store.dispatch(checkAlerts());
}
