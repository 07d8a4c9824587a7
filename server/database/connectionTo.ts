import { userInfo } from 'node:os';
import type { ClientConfig } from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

/** As in psql, an address without a user means the system's user. pg looks only at `USER`, which containers leave unset. */
export function connectionTo(databaseUrl: string): ClientConfig {
  const address = new URL(databaseUrl);
  if (
    !address.username &&
    !address.searchParams.has('user') &&
    !process.env.PGUSER
  ) {
    address.searchParams.set('user', userInfo().username);
  }
  return {
    connectionString: address.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'longwick',
    keepAlive: true,
  };
}
