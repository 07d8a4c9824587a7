import type { Unsubscribe } from '../types';
import { stopAll } from '../utils/stopAll';
import { startAlerts } from './alerts/startAlerts';
import { startMarket } from './market/startMarket';
import { startSaving } from './persistence/saving';
import { startPremium } from './premium/startPremium';
import { startSync } from './sync/startSync';
import type { AppThunk } from './types';

/** Starts everything that runs while the app is open. Call it after the store has loaded. */
export const startApp = (): AppThunk<Unsubscribe> => dispatch => {
  const stops = [
    dispatch(startSaving()),
    // Alerts listen first, so that they hear the first quotes.
    dispatch(startAlerts()),
    dispatch(startMarket()),
    dispatch(startPremium()),
    dispatch(startSync()),
  ];
  return stopAll(stops);
};
