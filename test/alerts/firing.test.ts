import {
  armAlert,
  deleteAlert,
  disarmAlert,
} from '../../src/store/alerts/edits';
import { startAlerts } from '../../src/store/alerts/startAlerts';
import {
  refreshQuotes,
  restoreQuotes,
} from '../../src/store/market/refreshQuotes';
import { selectQuote } from '../../src/store/market/selectors';
import { above, createPhone, launch, NOW } from './support';

async function openApp() {
  const phone = createPhone();
  const app = await launch(phone.services);
  app.dispatch(startAlerts());
  const notified = () => phone.knobs.notifications.current().map(n => n.id);
  return { ...phone, ...app, notified };
}

test('an alert fires once, and again only after it is re-armed', async () => {
  const { dispatch, alert, notified } = await openApp();
  dispatch(armAlert('a', above(109)));
  await dispatch(refreshQuotes());
  await dispatch(refreshQuotes());
  expect(notified()).toEqual(['a']);
  expect(alert('a')).toMatchObject({ state: 'triggered', triggeredAt: NOW });

  dispatch(armAlert('a', alert('a')));
  expect(alert('a')).toMatchObject({ state: 'active', triggeredAt: null });
  await Promise.all([dispatch(refreshQuotes()), dispatch(refreshQuotes())]);
  expect(notified()).toEqual(['a', 'a']);
});

test('only alerts that are active and met fire', async () => {
  const { dispatch, alert, notified } = await openApp();
  ['met', 'off', 'deleted'].forEach(id => dispatch(armAlert(id, above(109))));
  dispatch(armAlert('unmet', above(110)));
  const refreshing = dispatch(refreshQuotes());
  dispatch(disarmAlert('off'));
  dispatch(deleteAlert('deleted'));
  await refreshing;

  expect(notified()).toEqual(['met']);
  expect(alert('unmet').state).toBe('active');
  expect(alert('off').state).toBe('disabled');
  expect(alert('deleted')).toBeUndefined();
});

test('a cached quote fires nothing', async () => {
  const { dispatch, getState, services, alert } = await openApp();
  dispatch(armAlert('a', above(200)));
  await dispatch(refreshQuotes());
  services.online.set(false);
  dispatch(armAlert('a', above(109)));
  await dispatch(restoreQuotes());
  await dispatch(refreshQuotes());

  expect(selectQuote(getState(), 'AAPL').lastPrice).toBe(110);
  expect(alert('a').state).toBe('active');
});

test.each([
  ['of zero', { lastPrice: 0 }],
  ['that is missing', { lastPrice: null }],
  ['older than the last', { lastPrice: 90, quotedAt: '2024-04-30T15:00:00Z' }],
])('a price %s fires nothing', async (_name, quote) => {
  const { dispatch, market, notified } = await openApp();
  dispatch(armAlert('a', { ...above(100), condition: 'below' }));
  await dispatch(refreshQuotes());
  market.quote = quote;
  await dispatch(refreshQuotes());
  expect(notified()).toEqual([]);

  market.quote = { lastPrice: 90 };
  await dispatch(refreshQuotes());
  expect(notified()).toEqual(['a']);
});

test('with notifications denied an alert is still triggered', async () => {
  const { dispatch, knobs, alert, notified } = await openApp();
  knobs.permission.set('denied');
  dispatch(armAlert('a', above(109)));
  await dispatch(refreshQuotes());

  expect(alert('a').state).toBe('triggered');
  expect(notified()).toEqual([]);
});

test('a notification that fails is reported, and holds up no other', async () => {
  const { dispatch, services, alert, notified } = await openApp();
  const failure = new Error('No channel');
  jest.spyOn(services.notifier, 'notify').mockRejectedValueOnce(failure);
  dispatch(armAlert('a', above(108)));
  dispatch(armAlert('b', above(109)));
  await services.background.run();

  expect([alert('a').state, alert('b').state]).toEqual([
    'triggered',
    'triggered',
  ]);
  expect(notified()).toEqual(['b']);
  expect(services.crashes.reported).toEqual([failure]);
});
