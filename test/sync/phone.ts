import type { SyncRecord } from '../../src/contract/account';
import { signIn } from '../../src/store/account/session';
import { selectRefused, selectUnsentCount } from '../../src/store/sync/outbox';
import { syncRecords } from '../../src/store/sync/syncRecords';
import { launch } from '../store/app';
import { createFaultyKeyValue } from '../store/faultyKeyValue';
import { createTestServices } from '../support/services';
import { INVESTOR, type Server } from './server';

/** What the network does with a call. `deliver` hands it to the server and gives the reply. */
type Route = (deliver: () => Promise<Response>) => Promise<Response>;

export const direct: Route = deliver => deliver();
export const requestLost: Route = () =>
  Promise.reject(new TypeError('Network request failed'));
export const replyLost: Route = deliver =>
  deliver().then(() => requestLost(deliver));

export async function createPhone(
  server: Server,
  stored = new Map<string, string>(),
) {
  const link = { server, route: direct, uploads: [] as SyncRecord[][] };
  const app = await launch(
    createTestServices({
      keyValue: createFaultyKeyValue(new Map(stored)),
      backend: {
        url: '',
        fetch(path: string, request: RequestInit = {}) {
          if (path === '/sync') {
            link.uploads.push(JSON.parse(request.body as string).records);
          }
          return link.route(() => link.server.answer(path, request));
        },
      },
    }),
  );

  return {
    ...app,
    link,
    sync: () => app.dispatch(syncRecords()),
    unsent: () => selectUnsentCount(app.state()),
    refused: () => selectRefused(app.state()),

    async signIn(email = INVESTOR, bringAlong = false) {
      const code = await link.server.codeFor(email);
      await app.dispatch(signIn({ email, code, bringAlong }));
    },

    /** Runs `action` once the server has answered the next call, and before the phone hears. */
    duringNextCall(action: () => unknown) {
      link.route = async deliver => {
        link.route = direct;
        const reply = await deliver();
        await action();
        return reply;
      };
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

export async function signedInPhone(server: Server, email = INVESTOR) {
  const phone = await createPhone(server);
  await phone.signIn(email);
  return phone;
}

/** The phone as a kill would leave it: only what has reached its storage and keychain. */
export async function afterKill({ link, services }: Phone) {
  const phone = await createPhone(link.server, services.keyValue.contents);
  phone.services.knobs.token.set(services.knobs.token.current());
  phone.services.clock.advance(services.clock.now() - Date.now());
  return phone;
}

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) {
    await phone.sync();
  }
}
