import PQueue from 'p-queue';
import type { Unsubscribe } from '../../types';
import { addAppListener } from '../listeners';
import { quotesFetched } from '../market/quotesSlice';
import type { AppThunk } from '../types';
import { fireAlerts } from './fireAlerts';
import { checkAlerts } from './runBackgroundCheck';

/** Checks alerts against every fresh batch of quotes, and asks the system for background checks. */
export const startAlerts =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, { services }) => {
    const firing = new PQueue();

    services.background.register(async () => {
      await dispatch(checkAlerts());
      // The listener hears this check's quotes first, so the notifications are its to send.
      await firing.onIdle();
    });

    return dispatch(
      addAppListener({
        actionCreator: quotesFetched,
        effect: ({ payload }) =>
          firing.add(() => dispatch(fireAlerts(payload.quotes))),
      }),
    );
  };
