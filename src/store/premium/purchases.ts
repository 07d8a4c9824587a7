import type { Billing } from '../../services/types';
import { deviceChanged } from '../deviceSlice';
import type { AppThunk } from '../types';
import { selectIsPremium } from './selectors';

export type PremiumRequest = keyof Pick<Billing, 'purchase' | 'restore'>;

/** `unchanged` is a cancelled purchase, or a restore that found nothing. */
export type PremiumOutcome = 'granted' | 'unchanged' | 'unconfirmed' | 'failed';

/** The only writer of the premium flag. When the app store gives no answer, the last one stands. */
export const refreshPremium =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const before = selectIsPremium(getState());
    const status = await services.billing?.getStatus().catch(() => null);
    // Only a change is written, so a slow "no" cannot undo a purchase made meanwhile.
    if (status && status.premium !== before) {
      dispatch(deviceChanged({ premium: status.premium }));
    }
  };

export const requestPremium =
  (request: PremiumRequest): AppThunk<Promise<PremiumOutcome>> =>
  async (dispatch, getState, { services }) => {
    const reply = await services.billing?.[request]().catch(() => null);
    if (!reply) {
      return 'failed';
    }
    if (!reply.premium) {
      return 'unchanged';
    }
    await dispatch(refreshPremium());
    return selectIsPremium(getState()) ? 'granted' : 'unconfirmed';
  };
