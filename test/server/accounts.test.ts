import { pino } from 'pino';
import { createMemoryAccountStore } from '../../dev/server/memoryAccountStore';
import { openDatabase } from '../../server/database/openDatabase';
import { createPostgresAccountStore } from '../../server/repositories/postgresAccountStore';
import { createTestDatabase } from '../support/database';
import { databaseCases } from './accounts/databaseCases';
import { limitCases } from './accounts/limitCases';
import { signInCases } from './accounts/signInCases';
import { syncCases } from './accounts/syncCases';
import { startBackend } from './support/backend';
import { runNode } from './support/serverProcess';

function sharedCases(openStore) {
  const start = options => startBackend({ store: openStore(), ...options });
  describe('signing in', () => signInCases(start));
  describe('sync', () => syncCases(start));
  describe('bad input', () => limitCases(start));
}

describe('in memory', () => sharedCases(createMemoryAccountStore));

describe('on PostgreSQL', () => {
  let created;
  let database;

  beforeAll(async () => {
    created = await createTestDatabase();
    // The migrator is an ES module, which Jest cannot load.
    const script =
      "require('./server/database/migrate').migrate(process.env.DATABASE_URL)";
    const { code, output } = await runNode(['-e', script], {
      DATABASE_URL: created.url,
    }).ended;
    if (code !== 0) {
      throw new Error(output);
    }
    database = openDatabase(created.url, pino({ level: 'silent' }));
  });
  afterEach(() =>
    database?.query('DELETE FROM users; DELETE FROM sign_in_codes'),
  );
  afterAll(async () => {
    await database?.close();
    await created?.drop();
  });

  sharedCases(() => createPostgresAccountStore(database));
  describe('the database', () => databaseCases(() => created.url));
});
