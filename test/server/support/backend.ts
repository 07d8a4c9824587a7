import { pino } from 'pino';
import { createMailbox } from '../../../dev/server/mailbox';
import { createMemoryAccountStore } from '../../../dev/server/memoryAccountStore';
import { createAccounts } from '../../../server/accounts/createAccounts';
import { createApp } from '../../../server/createApp';
import { listen } from '../../../server/http/listen';
import { createRelay } from '../../../server/market/createRelay';
import { call } from './call';
import { createScriptedSource } from './scriptedSource';

export const START = Date.parse('2024-05-01T15:00:00Z');

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0).reverse()) {
    await close();
  }
});

export function closedAfterTest(resource) {
  closers.push(() => resource.close());
  return resource;
}

export const serve = async handler =>
  closedAfterTest(await listen(handler, 0, '127.0.0.1'));

/** The backend on a port of its own, with a clock that the test moves. */
export async function startBackend({
  source = createScriptedSource(),
  store = createMemoryAccountStore(),
  mailer = createMailbox(),
  limits,
  ...options
} = {}) {
  const clock = { time: START };
  const now = () => clock.time;
  const log = [];
  const { url, close } = await serve(
    createApp({
      relay: createRelay(source, now),
      accounts: createAccounts({ store, mailer, now, limits }),
      logger: pino(
        { base: null, timestamp: false },
        { write: line => log.push(line) },
      ),
      ...options,
    }),
  );

  const signInWith = body => call(url, 'POST /auth/sign-in', { body });
  async function mailCode(email) {
    expect((await signInWith({ email })).status).toBe(202);
    return mailer.codes()[0].code;
  }

  return {
    url,
    close,
    clock,
    log,
    signInWith,
    mailCode,
    call: (route, request) => call(url, route, request),
    async signIn(email) {
      const code = await mailCode(email);
      const { token, userId } = (await signInWith({ email, code })).body;
      const sync = (records = [], since) =>
        call(url, 'PUT /sync', { token, body: { records, since } });
      return { code, token, userId, sync };
    },
  };
}
