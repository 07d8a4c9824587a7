import keyBy from 'lodash/keyBy';
import type { Quote } from '../../contract/market';
import { retrySave } from '../persistence';
import { saveRecords, selectLive } from '../records';
import { selectSettings } from '../settings';
import type { AppThunk } from '../types';
import { isMet } from './rules';
import { notificationFor } from './wording';

/**
 * Triggers each active alert that these freshly fetched quotes meet, and
 * resolves once its notification is out and its state is stored.
 *
 * The state changes before the first `await`, so two checks of the same quotes
 * cannot both find an alert active.
 */
export const fireAlerts =
  (quotes: readonly Quote[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const quoteOf = keyBy(quotes, 'symbol');
    const due = selectLive(getState(), 'alert').filter(
      alert =>
        alert.state === 'active' &&
        alert.symbol in quoteOf &&
        isMet(alert, quoteOf[alert.symbol]),
    );
    if (due.length === 0) {
      return;
    }

    const triggeredAt = new Date(services.clock.now()).toISOString();
    dispatch(
      saveRecords(
        due.map(alert => ({
          kind: 'alert',
          id: alert.id,
          data: { ...alert, state: 'triggered', triggeredAt },
          automatic: true,
        })),
      ),
    );

    const { currencyDisplay } = selectSettings(getState());
    await Promise.all([
      ...due.map(alert =>
        services.notifier
          .notify(
            notificationFor(alert, quoteOf[alert.symbol], currencyDisplay),
          )
          .catch(error => services.crashes.report(error)),
      ),
      dispatch(retrySave()),
    ]);
  };
