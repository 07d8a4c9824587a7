import { startSync } from '../../src/store/sync/startSync';
import { selectSync, syncRequested } from '../../src/store/sync/syncSlice';
import { list } from '../store/drafts';
import { createPhone, direct, requestLost, type Phone } from './phone';
import { createServer, INVESTOR, type Server } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const MINUTE = 60_000;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let server: Server;
let phone: Phone;
let stop: () => void;

/** How many records each sync request has carried since the last look. */
const requests = () =>
  phone.link.uploads.splice(0).map(records => records.length);
const problem = () => selectSync(phone.state()).problem;

beforeEach(async () => {
  server = createServer();
  phone = await createPhone(server);
  stop = phone.dispatch(startSync());
  await phone.signIn();
  await pass();
  expect(requests()).toEqual([0]);
});
afterEach(() => stop());

test('without an account nothing is sent, and a token left by an old install is discarded', async () => {
  const fresh = await createPhone(server);
  fresh.services.knobs.token.set(phone.services.knobs.token.current());
  const stopFresh = fresh.dispatch(startSync());
  fresh.save(list('tech'));
  await pass(MINUTE);
  stopFresh();
  expect(fresh.link.uploads).toEqual([]);
  expect(fresh.services.knobs.token.current()).toBeNull();
});

test('a burst of edits goes in one request', async () => {
  for (const id of ['a', 'b', 'c']) {
    phone.save(list(id));
    await pass(300);
  }
  await pass(10 * MINUTE);
  expect(requests()).toEqual([3]);
});

test('waiting edits leave as the app does, and a return to it syncs', async () => {
  phone.save(list('tech'));
  phone.services.knobs.visible.set(false);
  await pass();
  expect(requests()).toEqual([1]);
  await pass(MINUTE);
  phone.services.knobs.visible.set(true);
  await pass();
  expect(requests()).toEqual([0]);
  expect(phone.state().account.lastSyncAt).toBe(Date.now());
});

test('offline it pauses, and on reconnect it catches up at once', async () => {
  phone.services.knobs.online.set(false);
  phone.save(list('tech'));
  await pass(10 * MINUTE);
  expect(problem()).toBe('You are offline.');

  phone.services.knobs.online.set(true);
  await pass();
  expect(problem()).toBeNull();
  expect(await server.liveIds(INVESTOR)).toEqual(['tech']);
});

test('an unreachable server is retried ever more slowly, up to five minutes, however much is edited', async () => {
  const tries: number[] = [];
  phone.link.route = deliver => {
    tries.push(Date.now());
    return requestLost(deliver);
  };
  for (let minute = 0; minute < 30; minute++) {
    phone.save(list('tech', `Edit ${minute}`));
    await pass(MINUTE);
  }
  expect(problem()).toMatch('could not be reached');
  expect(tries.length).toBeGreaterThan(9);
  tries.slice(1).forEach((time, index) => {
    const longest = Math.min(4000 * 2 ** index, 5 * MINUTE);
    expect(time - tries[index]).toBeGreaterThanOrEqual(longest / 2);
    expect(time - tries[index]).toBeLessThanOrEqual(longest);
  });

  phone.link.route = direct;
  await pass(5 * MINUTE);
  expect([problem(), phone.unsent()]).toEqual([null, 0]);
  expect(phone.services.crashes.reported).toEqual([]);
});

test('one sync runs at a time, and requests made meanwhile get one more', async () => {
  phone.duringNextCall(
    () => new Promise(resolve => setTimeout(resolve, 10_000)),
  );
  for (let tap = 0; tap < 5; tap++) {
    phone.dispatch(syncRequested());
    await pass(1000);
  }
  expect(requests()).toEqual([0]);
  await pass(MINUTE);
  expect(requests()).toEqual([0]);
});

test('a refused token is not tried again', async () => {
  await server.accounts.signOut(phone.services.knobs.token.current()!);
  phone.save(list('tech'));
  await pass(30 * MINUTE);
  expect(requests()).toEqual([1]);
  expect(phone.state().account.session).toBe('expired');
});

test('a keychain that cannot be read for a moment does not end the session', async () => {
  jest
    .spyOn(phone.services.tokens, 'read')
    .mockRejectedValueOnce(new Error('Device is locked'));
  phone.save(list('tech'));
  await pass(MINUTE);
  expect(await server.liveIds(INVESTOR)).toEqual(['tech']);
});

test('nothing runs once it is stopped', async () => {
  phone.save(list('tech'));
  stop();
  phone.dispatch(syncRequested());
  await pass(MINUTE);
  expect(requests()).toEqual([]);
});
