import { createMailbox } from '../../dev/server/mailbox';
import { createMemoryAccountStore } from '../../dev/server/memoryAccountStore';
import { createAccounts } from '../../server/accounts/createAccounts';
import {
  ACCOUNT_LIMITS,
  type AccountLimits,
} from '../../server/accounts/mergeRecords';
import type { ApiError } from '../../server/ApiError';
import type { SyncRecord, SyncReply } from '../../src/contract/account';

export const INVESTOR = 'investor@example.com';
export const PARTNER = 'partner@example.com';

/** The backend's own account logic, called without HTTP so that a test decides when each message arrives. */
export function createServer(limits: Partial<AccountLimits> = {}) {
  const mailer = createMailbox();
  const store = createMemoryAccountStore();
  const accounts = createAccounts({
    store,
    mailer,
    now: () => Date.now(),
    limits: { ...ACCOUNT_LIMITS, ...limits },
  });

  async function route(path: string, { body, headers }: RequestInit) {
    const sent = JSON.parse((body as string) ?? 'null');
    if (path === '/auth/sign-in') {
      return JSON.stringify(await accounts.signIn(sent.email, sent.code));
    }
    const [, token] = (headers as Record<string, string>).Authorization.split(
      ' ',
    );
    const userId = await accounts.userOf(token);
    if (path === '/sync') {
      return accounts.sync(userId, sent);
    }
    await (path === '/account'
      ? accounts.remove(userId)
      : accounts.signOut(token));
    return '';
  }

  const reply = (status: number, text: string) =>
    ({ ok: status < 300, status, text: async () => text } as Response);

  return {
    accounts,

    answer: (path: string, request: RequestInit) =>
      route(path, request).then(
        text => reply(200, text),
        ({ status, code, message }: ApiError) =>
          reply(status, JSON.stringify({ error: { code, message } })),
      ),

    async codeFor(email: string) {
      await accounts.sendCode(email);
      return mailer.codes()[0].code;
    },

    /** Syncs as some other client of the account would. */
    async exchange(email: string, records: SyncRecord[] = []) {
      const userId = await store.users.openSession(email, email);
      const answer: SyncReply = JSON.parse(
        await accounts.sync(userId, { records }),
      );
      return answer.records;
    },

    async liveIds(email: string) {
      const records = await this.exchange(email);
      return records.flatMap(row => (row.deletedAt ? [] : row.id)).sort();
    },
  };
}

export type Server = ReturnType<typeof createServer>;
