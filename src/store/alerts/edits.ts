import { selectCanArmAlert } from '../premium/selectors';
import { deleteRecords, saveRecords, selectRecord } from '../records';
import type { AppThunk } from '../types';
import type { AlertRule } from './rules';

export const canArmAlert =
  (id: string): AppThunk<boolean> =>
  (_dispatch, getState) =>
    selectCanArmAlert(getState(), id);

/** Creates, edits or re-arms an alert. At the limit it changes nothing and returns false. */
export const armAlert =
  (id: string, rule: AlertRule): AppThunk<boolean> =>
  dispatch => {
    if (!dispatch(canArmAlert(id))) {
      return false;
    }
    const data = { ...rule, state: 'active', triggeredAt: null } as const;
    dispatch(saveRecords([{ kind: 'alert', id, data }]));
    return true;
  };

export const disarmAlert =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const alert = selectRecord(getState(), 'alert', id);
    if (alert?.state === 'active') {
      const data = { ...alert, state: 'disabled' } as const;
      dispatch(saveRecords([{ kind: 'alert', id, data }]));
    }
  };

export const deleteAlert = (id: string): AppThunk =>
  deleteRecords([{ kind: 'alert', id }]);
