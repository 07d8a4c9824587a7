import { join } from 'node:path';
import noop from 'lodash/noop';
import { reasonOf } from '../faults';
import { connectionTo } from './connectionTo';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  // The package is an ES module, and the server is CommonJS.
  const { runner } = await import('node-pg-migrate');
  try {
    await runner({
      databaseUrl: connectionTo(databaseUrl),
      dir: join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    });
  } catch (error) {
    throw new Error(
      `The database at DATABASE_URL could not be prepared (${reasonOf(
        error,
      )}).`,
      { cause: error },
    );
  }
}
