import { armAlert, disarmAlert } from '../../src/store/alerts/edits';
import { runBackgroundCheck } from '../../src/store/alerts/runBackgroundCheck';
import { openStore } from '../../src/store/openStore';
import { startApp } from '../../src/store/startApp';
import { createMemoryKeyValue } from '../support/services';
import { above, createPhone, gate, launch, NOW, settle } from './support';

/** A phone with one alert that the market meets and one that it does not. The app is closed. */
async function phoneWithAlerts() {
  const phone = createPhone();
  const { dispatch, handle } = await launch(phone.services);
  dispatch(armAlert('met', above(109)));
  dispatch(armAlert('unmet', above(500, 'MSFT')));
  await handle.flush();
  return {
    ...phone,
    wake: () => runBackgroundCheck(openStore(phone.services)),
  };
}

/** What the next launch would find if the process were killed right now. */
const launchAfterKill = services =>
  launch({
    ...services,
    keyValue: createMemoryKeyValue(new Map(services.keyValue.contents)),
  });

test('from a cold store it sends one notification and saves the state', async () => {
  const { services, knobs, market, wake } = await phoneWithAlerts();
  await wake();
  const { alert } = await launchAfterKill(services);

  expect(market.asked).toEqual([['AAPL', 'MSFT']]);
  expect(knobs.notifications.current()).toMatchObject([{ symbol: 'AAPL' }]);
  expect(alert('met')).toMatchObject({ state: 'triggered', triggeredAt: NOW });
  expect(alert('unmet').state).toBe('active');

  await wake();
  expect(knobs.notifications.current()).toHaveLength(1);
});

test('beside the running app there is still one notification', async () => {
  const { services, knobs } = await phoneWithAlerts();
  const { dispatch, handle } = await launch(services);
  const stop = dispatch(startApp());
  await Promise.all([services.background.run(), runBackgroundCheck(handle)]);
  const { alert } = await launchAfterKill(services);
  stop();

  expect(knobs.notifications.current()).toHaveLength(1);
  expect(alert('met').state).toBe('triggered');
});

test('in a suspended app the task lasts until the notification is out', async () => {
  const { services } = await phoneWithAlerts();
  const [asked, shown] = [gate(), gate()];
  services.notifier.notify = () => {
    asked.open();
    return shown.opened;
  };
  services.visible.set(false);
  const { dispatch, handle } = await launch(services);
  const stop = dispatch(startApp());
  const finished = jest.fn();
  const task = services.background.run().then(finished);

  await asked.opened;
  await handle.flush();
  await settle();
  expect(finished).not.toHaveBeenCalled();
  shown.open();
  await task;
  stop();
});

test('a rate limit pauses the checks of later processes too', async () => {
  const { services, knobs, market, wake } = await phoneWithAlerts();
  market.status = 429;
  await wake();
  market.status = 200;
  services.clock.advance(59_000);
  await wake();
  expect(market.asked).toHaveLength(1);

  services.clock.advance(1000);
  await wake();
  expect(knobs.notifications.current()).toHaveLength(1);
});

test('with no active alert it makes no request', async () => {
  const { services, market, wake } = await phoneWithAlerts();
  const { dispatch, handle } = await launch(services);
  dispatch(disarmAlert('met'));
  dispatch(disarmAlert('unmet'));
  await handle.flush();
  await wake();
  expect(market.asked).toEqual([]);
});

test('when saved data cannot be read it writes and sends nothing', async () => {
  const { services, knobs, wake } = await phoneWithAlerts();
  const before = new Map(services.keyValue.contents);
  services.keyValue.getItem = () => Promise.reject(new Error('Locked'));

  await expect(wake()).rejects.toThrow();
  expect(services.keyValue.contents).toEqual(before);
  expect(knobs.notifications.current()).toEqual([]);
});
