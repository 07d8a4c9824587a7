import type { UserRepository } from '../accounts/AccountStore';
import type { Postgres } from '../database/openDatabase';

interface SessionRow {
  user_id: string;
}

export function createUserRepository({ query }: Postgres): UserRepository {
  return {
    async openSession(email, tokenHash) {
      const [session] = await query<SessionRow>(
        `WITH account AS (
           INSERT INTO users (email) VALUES ($1)
           ON CONFLICT (email) DO UPDATE SET email = $1
           RETURNING id
         )
         INSERT INTO sessions (token_hash, user_id) SELECT $2, id FROM account
         RETURNING user_id`,
        [email, tokenHash],
      );
      return session.user_id;
    },

    async userOfSession(tokenHash) {
      const [session] = await query<SessionRow>(
        'SELECT user_id FROM sessions WHERE token_hash = $1',
        [tokenHash],
      );
      return session?.user_id ?? null;
    },

    async closeSession(tokenHash) {
      await query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async remove(userId) {
      await query('DELETE FROM users WHERE id = $1', [userId]);
    },
  };
}
