import { createBackgroundChecks } from '../../src/services/native/backgroundChecks';
import { runBackgroundCheck } from '../../src/store/alerts/runBackgroundCheck';
import { openStore } from '../../src/store/openStore';
import { saveRecords } from '../../src/store/records';
import { createTestServices } from '../support/services';

/** Launched by the system, with no screen showing. */
function wake(os, services = createTestServices()) {
  services.visible.set(false);
  const scheduler = {
    configure: jest.fn(async () => {}),
    finish: jest.fn(),
    registerHeadlessTask(task) {
      this.headless = task;
    },
  };
  const online = { ...services.online, recheck: async () => {} };
  const checks = createBackgroundChecks(scheduler, { ...services, os, online });
  return { ...services, scheduler, checks };
}

test('iOS is asked for checks at once, even behind other apps', () => {
  expect(wake('ios').scheduler.configure).toHaveBeenCalledTimes(1);
});

test('Android is asked for checks once, when the app first shows', () => {
  const { scheduler, visible } = wake('android');
  expect(scheduler.configure).not.toHaveBeenCalled();

  [true, false, true].forEach(on => visible.set(on));

  expect(scheduler.configure).toHaveBeenCalledTimes(1);
  expect(scheduler.configure.mock.calls[0][0]).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    enableHeadless: true,
  });
});

test('a check that fails is reported, and still handed back to the system', async () => {
  const { scheduler, checks, crashes } = wake('android');
  const failure = new Error('unreadable');
  checks.register(() => Promise.reject(failure));

  await scheduler.headless({ taskId: 'job', timeout: false });

  expect(crashes.reported).toEqual([failure]);
  expect(scheduler.finish.mock.calls).toEqual([['job']]);
});

test('a check whose time is up is handed back without running', async () => {
  const { scheduler, checks } = wake('android');
  const task = jest.fn();
  checks.register(task);

  await scheduler.headless({ taskId: 'job', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(scheduler.finish.mock.calls).toEqual([['job']]);
});

describe('with timers stopped, as Android stops them behind another app', () => {
  afterEach(() => jest.useRealTimers());

  test('a check notifies and finishes', async () => {
    const quote = {
      symbol: 'AAPL',
      name: 'Apple Inc.',
      exchange: 'NASDAQ',
      type: 'stock',
      currency: 'USD',
      lastPrice: 110,
      change: 1,
      changePct: 1,
      quotedAt: new Date().toISOString(),
    };
    const fetch = async () => Response.json([quote]);
    const services = createTestServices({ backend: { url: '', fetch } });
    services.knobs.permission.set('granted');
    const handle = openStore(services);
    await handle.load();
    const data = {
      symbol: 'AAPL',
      condition: 'above',
      value: 100,
      state: 'active',
      triggeredAt: null,
    };
    handle.store.dispatch(saveRecords([{ kind: 'alert', id: 'a', data }]));
    await handle.flush();
    const { scheduler, checks } = wake('android', services);
    checks.register(() => runBackgroundCheck(handle));

    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    await scheduler.headless({ taskId: 'job', timeout: false });

    expect(services.knobs.notifications.current()).toHaveLength(1);
    expect(scheduler.finish.mock.calls).toEqual([['job']]);
  });
});
