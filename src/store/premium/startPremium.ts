import type { Unsubscribe } from '../../types';
import { stopAll } from '../../utils/stopAll';
import type { AppThunk } from '../types';
import { refreshPremium } from './purchases';

/** A subscription starts and ends outside the app, so ask at launch, on each return and on reconnecting. */
export const startPremium =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, { services }) => {
    dispatch(refreshPremium());
    const stops = [services.visible, services.online].map(signal =>
      signal.subscribe(on => on && dispatch(refreshPremium())),
    );
    return stopAll(stops);
  };
