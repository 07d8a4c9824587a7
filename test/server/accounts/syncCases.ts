import fc from 'fast-check';
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';
import { ACCOUNT_LIMITS } from '../../../server/accounts/mergeRecords';
import { syncReplySchema } from '../../../src/contract/account';
import { START } from '../support/backend';
import { list, stamp } from '../support/records';

const email = 'investor@example.com';
const byId = records => keyBy(records, 'id');

export function syncCases(start) {
  const signIn = async options => (await start(options)).signIn(email);

  test('answers with the merged set, deletions included', async () => {
    const { sync } = await signIn();
    const deleted = { ...list('b', 'Banks', 5), deletedAt: stamp(5) };
    await sync([list('a', 'Tech'), list('b', 'Banks')]);
    expect(syncReplySchema.parse((await sync([deleted])).body)).toEqual({
      records: [list('a', 'Tech'), deleted],
      rejected: [],
      revision: 3,
      more: false,
      serverTime: new Date(START).toISOString(),
    });
  });

  test.each([
    ['a newer write wins', stamp(11), 'Sent'],
    ['an older write loses', stamp(9), 'Stored'],
    ['the stored copy wins a tie', stamp(10), 'Stored'],
    [
      'stamps compare as times, not as text',
      '2024-05-01T13:00:00+02:00',
      'Stored',
    ],
  ])('%s, and the sender is told the winner', async (_, updatedAt, name) => {
    const { sync } = await signIn();
    const { revision } = (await sync([list('a', 'Stored', 10)])).body;
    const reply = await sync([{ ...list('a', 'Sent'), updatedAt }], revision);
    expect(reply.body.records).toMatchObject([{ data: { name } }]);
    expect((await sync()).body.records).toEqual(reply.body.records);
  });

  test('with `since`, answers only what changed after it', async () => {
    const { sync } = await signIn();
    const first = (await sync([list('a', 'Tech')], 0)).body;
    await sync([list('b', 'Banks')]);
    const second = (await sync([], first.revision)).body;
    expect(second.records).toEqual([list('b', 'Banks')]);
    expect((await sync([], second.revision)).body).toMatchObject({
      records: [],
      revision: second.revision,
    });
  });

  test('starts from the beginning for a revision that it has not reached', async () => {
    const { sync } = await signIn();
    await sync([list('a', 'Tech')]);
    expect((await sync([], 900)).body).toMatchObject({
      records: [list('a', 'Tech')],
      revision: 1,
    });
  });

  test('rejects a stamp over five minutes ahead, and shows the stored copy', async () => {
    const { sync } = await signIn();
    const ahead = (name, ms) => ({
      ...list('a', name),
      updatedAt: new Date(START + ms).toISOString(),
    });
    const { revision } = (await sync([ahead('Stored', 300_000)])).body;
    expect((await sync([ahead('Sent', 300_001)], revision)).body).toMatchObject(
      {
        records: [ahead('Stored', 300_000)],
        rejected: [{ id: 'a', code: 'FUTURE_STAMP' }],
      },
    );
  });

  test('keeps unknown fields, and drops the settings that belong to a device', async () => {
    const { sync } = await signIn();
    const data = { theme: 'dark', layout: { columns: [1, 2] } };
    const settings = {
      ...list('settings', ''),
      kind: 'settings',
      origin: 'tablet',
      data,
    };
    await sync([
      {
        ...settings,
        data: {
          ...data,
          premium: true,
          adsConsent: true,
          lastSyncAt: stamp(0),
        },
      },
    ]);
    expect((await sync()).body.records).toEqual([settings]);
  });

  test('keeps two users’ records apart, even under one id', async () => {
    const backend = await start();
    const mine = await backend.signIn(email);
    const theirs = await backend.signIn('other@example.com');
    await mine.sync([list('a', 'Mine', 5), list('b', 'Mine', 5)]);
    const sent = [
      list('a', 'Theirs', 1),
      { ...list('b', 'Theirs', 9), userId: mine.userId },
    ];
    expect((await theirs.sync(sent)).body.records).toEqual(sent);
    expect((await mine.sync()).body.records).toEqual([
      list('a', 'Mine', 5),
      list('b', 'Mine', 5),
    ]);
  });

  test('devices that write at once and read in pages all end with the newest of every record', async () => {
    const backend = await start({
      limits: { ...ACCOUNT_LIMITS, changesPerReply: 2 },
      requestsPerMinute: 1e6,
    });
    const write = fc
      .tuple(fc.nat(7), fc.nat(20))
      .map(([id, at]) => list(`list-${id}`, `At ${at}`, at));
    const uploads = fc.array(fc.array(write, { maxLength: 5 }), {
      minLength: 1,
      maxLength: 3,
    });
    let users = 0;

    const property = fc.asyncProperty(
      fc.tuple(...times(3, () => uploads)),
      async plans => {
        const { sync } = await backend.signIn(`investor${users++}@example.com`);
        const devices = plans.map(plan => ({ plan, since: 0, seen: {} }));
        async function exchange(device, records) {
          const { body } = await sync(records, device.since);
          Object.assign(device.seen, byId(body.records));
          device.since = body.revision;
          return body.more;
        }
        await Promise.all(
          devices.map(async device => {
            for (const records of device.plan) {
              await exchange(device, records);
            }
          }),
        );

        const newest = byId(
          plans.flat(2).sort((a, b) => a.updatedAt.localeCompare(b.updatedAt)),
        );
        for (const device of devices) {
          while (await exchange(device, [])) {}
          expect(device.seen).toEqual(newest);
        }
        expect(byId((await sync()).body.records)).toEqual(newest);
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 10 });
  });
}
