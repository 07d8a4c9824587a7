import {
  syncRequestSchema,
  type Session,
  type SyncReply,
} from '../../src/contract/account';
import { ApiError } from '../ApiError';
import { parseInput } from '../parseInput';
import type { Mailer } from '../mail/Mailer';
import type { AccountStore } from './AccountStore';
import { admitRecords } from './admitRecords';
import {
  ACCOUNT_LIMITS,
  mergeRecords,
  type AccountLimits,
} from './mergeRecords';
import { hashOf, newToken } from './secrets';
import { createSignInCodes } from './signInCodes';

export interface Accounts {
  sendCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<Session>;
  /** The id of a token's user. Refuses a token that opens no session. */
  userOf(token: string): Promise<string>;
  signOut(token: string): Promise<void>;
  /** Resolves with a `SyncReply` as JSON, into which stored records go unparsed. */
  sync(userId: string, request: unknown): Promise<string>;
  remove(userId: string): Promise<void>;
}

interface AccountsOptions {
  store: AccountStore;
  mailer: Mailer;
  now?: () => number;
  limits?: AccountLimits;
}

const signedOut = () => new ApiError(401, 'UNAUTHORIZED', 'Sign in again');

export function createAccounts({
  store,
  mailer,
  now = Date.now,
  limits = ACCOUNT_LIMITS,
}: AccountsOptions): Accounts {
  const codes = createSignInCodes(store.codes, mailer, now);

  return {
    sendCode: codes.send,

    async signIn(email, code) {
      await codes.redeem(email, code);
      const token = newToken();
      return {
        token,
        userId: await store.users.openSession(email, hashOf(token)),
      };
    },

    async userOf(token) {
      const userId = token && (await store.users.userOfSession(hashOf(token)));
      if (!userId) {
        throw signedOut();
      }
      return userId;
    },

    signOut: token => store.users.closeSession(hashOf(token)),

    async sync(userId, request) {
      const { records, since = null } = parseInput(syncRequestSchema, request);
      const upload = admitRecords(records, now());
      const merged = await store.records.hold(userId, held =>
        mergeRecords(held, upload, since, limits),
      );
      if (!merged) {
        throw signedOut();
      }
      const rest: Omit<SyncReply, 'records'> = {
        rejected: upload.rejected,
        revision: merged.revision,
        more: merged.more,
        serverTime: new Date(now()).toISOString(),
      };
      const bodies = merged.rows.map(row => row.body).join(',');
      return `{"records":[${bodies}],${JSON.stringify(rest).slice(1)}`;
    },

    remove: userId => store.users.remove(userId),
  };
}
