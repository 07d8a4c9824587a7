import { z } from 'zod';
import { callBackend, Unreachable } from '../../src/services/callBackend';
import { fetchWithoutTimers } from '../../src/services/native/fetchWithoutTimers';

/** Starts a call, and gives the request that it made. */
function call() {
  const request = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onabort(),
    answer: (status, responseText) =>
      Object.assign(request, { status, responseText }).onload(),
  };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  const reply = callBackend(
    { url: 'https://backend.invalid', fetch: fetchWithoutTimers },
    { method: 'PUT', path: '/sync', token: 't', body: [1], reply: z.number() },
  );
  return { request, reply };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('a call goes out whole, and is answered while timers stand still', async () => {
  const { request, reply } = call();

  request.answer(200, '7');

  expect(await reply).toBe(7);
  expect(request.open).toHaveBeenCalledWith(
    'PUT',
    'https://backend.invalid/sync',
  );
  expect(Object.fromEntries(request.setRequestHeader.mock.calls)).toEqual({
    authorization: 'Bearer t',
    'content-type': 'application/json',
  });
  expect(request.send).toHaveBeenCalledWith('[1]');
});

test('a refusal keeps its status', async () => {
  const { request, reply } = call();

  request.answer(429, '{"error":{"code":"RATE_LIMITED","message":"Wait"}}');

  await expect(reply).rejects.toMatchObject({ status: 429, message: 'Wait' });
});

test.each([
  ['a network error', request => request.onerror()],
  ["the system's timeout", request => request.ontimeout()],
  ["the app's timeout", () => jest.runAllTimers()],
])('%s means unreachable', async (_what, fail) => {
  const { request, reply } = call();

  fail(request);

  await expect(reply).rejects.toBeInstanceOf(Unreachable);
});
