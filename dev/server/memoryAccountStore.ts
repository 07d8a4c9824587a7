import { randomUUID } from 'node:crypto';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import type {
  AccountStore,
  HeldRecords,
  RecordRow,
  SignInState,
  Usage,
} from '../../server/accounts/AccountStore';

interface User {
  id: string;
  email: string;
  usage: Usage;
  rows: Map<string, RecordRow>;
  /** Settles when the last to hold these rows lets go. */
  released: Promise<void>;
}

function deleteWhere<Value>(
  map: Map<string, Value>,
  matches: (value: Value) => boolean,
): void {
  map.forEach((value, key) => matches(value) && map.delete(key));
}

function heldRecords(user: User): HeldRecords {
  return {
    usage: user.usage,
    find: async ids => ids.flatMap(id => user.rows.get(id) ?? []),
    async changedSince(revision, limit) {
      const changed = Array.from(user.rows.values()).filter(
        row => row.revision > revision,
      );
      return sortBy(changed, 'revision').slice(0, limit);
    },
    async save(rows, usage) {
      rows.forEach(row => user.rows.set(row.id, row));
      user.usage = usage;
    },
  };
}

/** Stands in for PostgreSQL, and forgets everything when the process ends. */
export function createMemoryAccountStore(): AccountStore {
  const signIns = new Map<string, SignInState>();
  const users = new Map<string, User>();
  const sessions = new Map<string, string>();

  return {
    codes: {
      async change(addressHash, change) {
        const before = signIns.get(addressHash) ?? { sentAt: [], code: null };
        signIns.set(addressHash, change(before));
        return before;
      },
      forgetBefore: async time =>
        deleteWhere(signIns, ({ sentAt }) => sentAt.every(sent => sent < time)),
    },

    users: {
      async openSession(email, tokenHash) {
        const user = Array.from(users.values()).find(
          known => known.email === email,
        ) ?? {
          id: randomUUID(),
          email,
          usage: { revision: 0, records: 0, bytes: 0 },
          rows: new Map(),
          released: Promise.resolve(),
        };
        users.set(user.id, user);
        sessions.set(tokenHash, user.id);
        return user.id;
      },
      userOfSession: async tokenHash => sessions.get(tokenHash) ?? null,
      async closeSession(tokenHash) {
        sessions.delete(tokenHash);
      },
      async remove(userId) {
        users.delete(userId);
        deleteWhere(sessions, owner => owner === userId);
      },
    },

    records: {
      async hold(userId, work) {
        const user = users.get(userId);
        if (!user) {
          return null;
        }
        const result = user.released.then(() => work(heldRecords(user)));
        user.released = result.then(noop, noop);
        return result;
      },
    },
  };
}
