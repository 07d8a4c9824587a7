import type { CodeRepository, SignInState } from '../accounts/AccountStore';
import type { Postgres } from '../database/openDatabase';

type CodeRow = { sent_at: Date[] } & (
  | { code_hash: string; expires_at: Date; tries_left: number }
  | { code_hash: null }
);

function toState(row: CodeRow): SignInState {
  return {
    sentAt: row.sent_at.map(Number),
    code:
      row.code_hash === null
        ? null
        : {
            hash: row.code_hash,
            expiresAt: Number(row.expires_at),
            triesLeft: row.tries_left,
          },
  };
}

export function createCodeRepository(database: Postgres): CodeRepository {
  return {
    change: (addressHash, change) =>
      database.transaction(async query => {
        // The idle update locks the row whether or not it was there before.
        const [row] = await query<CodeRow>(
          `INSERT INTO sign_in_codes (address_hash) VALUES ($1)
           ON CONFLICT (address_hash) DO UPDATE SET address_hash = $1
           RETURNING sent_at, code_hash, expires_at, tries_left`,
          [addressHash],
        );
        const before = toState(row);
        const { sentAt, code } = change(before);
        await query(
          `UPDATE sign_in_codes
           SET sent_at = $2, last_sent_at = $3, code_hash = $4, expires_at = $5, tries_left = $6
           WHERE address_hash = $1`,
          [
            addressHash,
            sentAt.map(time => new Date(time)),
            new Date(sentAt.at(-1) ?? 0),
            code?.hash,
            code && new Date(code.expiresAt),
            code?.triesLeft,
          ],
        );
        return before;
      }),

    async forgetBefore(time) {
      await database.query(
        `DELETE FROM sign_in_codes WHERE address_hash IN (
           SELECT address_hash FROM sign_in_codes WHERE last_sent_at < $1 FOR UPDATE SKIP LOCKED
         )`,
        [new Date(time)],
      );
    },
  };
}
