import times from 'lodash/times';
import { pino } from 'pino';
import { openDatabase } from '../../../server/database/openDatabase';
import { createPostgresAccountStore } from '../../../server/repositories/postgresAccountStore';
import { closedAfterTest, startBackend } from '../support/backend';
import { refusal } from '../support/call';
import { startDatabaseLink } from '../support/databaseLink';
import { list } from '../support/records';

const email = 'investor@example.com';
const UNAVAILABLE = refusal(503, 'DATABASE_UNAVAILABLE');

export function databaseCases(databaseUrl) {
  async function connect(timeoutMs) {
    const link = closedAfterTest(await startDatabaseLink(databaseUrl()));
    const database = closedAfterTest(
      openDatabase(link.url, pino({ level: 'silent' }), timeoutMs),
    );
    return { link, database };
  }

  async function start() {
    const { link, database } = await connect();
    const backend = await startBackend({
      store: createPostgresAccountStore(database),
    });
    const tables = ['users', 'sessions', 'sign_in_codes', 'records'];
    const dump = async () =>
      JSON.stringify(
        await Promise.all(
          tables.map(table => database.query(`TABLE ${table}`)),
        ),
      );
    return { ...backend, link, database, dump };
  }

  test('holds no code or token in the clear, and no trace of a deleted address', async () => {
    const { signIn, mailCode, call, dump } = await start();
    const session = await signIn(email);
    await session.sync([list('a', 'Tech')]);
    const code = await mailCode(email);
    expect(await dump()).toContain(email);
    expect(await dump()).not.toMatch(
      new RegExp(`\\b${code}\\b|${session.token}`),
    );
    await call('DELETE /account', session);
    expect(await dump()).not.toMatch(new RegExp(`${email}|${session.userId}`));
  });

  test('forgets an address an hour after its last code', async () => {
    const { mailCode, clock, database } = await start();
    await mailCode(email);
    clock.time += 61 * 60_000;
    await mailCode('other@example.com');
    expect(await database.query('TABLE sign_in_codes')).toHaveLength(1);
  });

  test('reads only the rows asked for, from an account that its statistics have not seen', async () => {
    const { signIn, database } = await start();
    const lists = times(600, index => list(`list-${index}`, 'Tech'));
    await (await signIn('other@example.com')).sync(lists);
    await database.query('ANALYZE records');
    const { userId, sync } = await signIn(email);
    await sync(lists);

    const rowsRead = await database.transaction(async query => {
      const readSoFar = async () => {
        const [{ rows }] = await query(
          "SELECT seq_tup_read + idx_tup_fetch AS rows FROM pg_stat_xact_user_tables WHERE relname = 'records'",
        );
        return rows;
      };
      const before = await readSoFar();
      const { records } = createPostgresAccountStore({
        transaction: work => work(query),
      });
      await records.hold(userId, async held => {
        await held.find(lists.slice(-100).map(({ id }) => id));
        await held.changedSince(0, 10);
      });
      return (await readSoFar()) - before;
    });
    expect(rowsRead).toBeGreaterThanOrEqual(110);
    expect(rowsRead).toBeLessThan(120);
  });

  test('while it is away, accounts get 503 and prices go on; then all recovers', async () => {
    const { signIn, signInWith, call, link } = await start();
    const { sync } = await signIn(email);
    await sync([list('a', 'Tech')]);

    link.cut();
    expect(await Promise.all(times(25, () => sync()))).toMatchObject(
      Array(25).fill(UNAVAILABLE),
    );
    expect(await signInWith({ email })).toMatchObject(UNAVAILABLE);
    expect((await call('GET /quotes?symbols=AAPL')).status).toBe(200);
    expect((await call('GET /health')).status).toBe(200);

    link.restore();
    expect((await sync()).body.records).toEqual([list('a', 'Tech')]);
  });

  test.each(['FOR NO KEY UPDATE', 'INSERT INTO records', 'COMMIT'])(
    'when it drops at %s, the sync is refused whole and can be sent again',
    async statement => {
      const { signIn, link } = await start();
      const { sync } = await signIn(email);
      link.cutOn(statement);
      expect(await sync([list('a', 'Tech')])).toMatchObject(UNAVAILABLE);
      link.restore();
      expect((await sync()).body).toMatchObject({ records: [], revision: 0 });
      expect((await sync([list('a', 'Tech')])).body.revision).toBe(1);
    },
  );

  test('when it goes silent, a transaction gives up', async () => {
    const { link, database } = await connect(200);
    const transaction = database.transaction(query => {
      link.silence();
      return query('SELECT 1');
    });
    await expect(transaction).rejects.toMatchObject({ status: 503 });
  });
}
