import times from 'lodash/times';
import { ACCOUNT_LIMITS } from '../../../server/accounts/mergeRecords';
import {
  MAX_RECORD_BYTES,
  MAX_RECORDS_PER_SYNC,
  MAX_SYNC_BYTES,
} from '../../../src/contract/account';
import { refusal } from '../support/call';
import { list, stamp, trade } from '../support/records';

const email = 'investor@example.com';
const saying = expect.stringMatching;

export function limitCases(start) {
  test('any text in a note comes back the same', async () => {
    const { sync } = await (await start()).signIn(email);
    const notes = [
      '\0',
      'a\ud83d',
      '\udc00',
      '📈 ₹ 株',
      `O'Neil's "tip"; --`,
      '\\u0000 \\',
      '{1,2} $1 $&',
      ' \r\n\t\u2028',
      'NULL',
    ];
    const records = notes.map((note, index) =>
      trade(`"{${index}}",\\📈`, note),
    );
    expect((await sync(records)).body.rejected).toEqual([]);
    expect((await sync()).body.records).toEqual(records);
    expect((await sync(records)).body.revision).toBe(notes.length);
  });

  test('a bad record is named, and blocks no other', async () => {
    const { sync } = await (await start()).signIn(email);
    const bad = [
      [null, null, /^record: /],
      [list('', 'No id'), null, /^id: /],
      [list('a\0', 'NUL'), 'a\0', /^id: must not hold a NUL/],
      [list('a\ud83d', 'Half'), 'a\ud83d', /^id: .*surrogate/],
      [list('long', 'x'.repeat(41)), 'long', /^name: Use at most 40/],
      [{ ...list('kind', 'Tech'), kind: 'constructor' }, 'kind', /^kind: /],
      [{ ...list('time', 'Tech'), updatedAt: 'today' }, 'time', /^updatedAt: /],
      [{ ...list('data', 'Tech'), data: [] }, 'data', /^data: /],
    ];
    const { body } = await sync([
      ...bad.map(([record]) => record),
      list('good', 'Tech'),
    ]);
    expect(body.records).toEqual([list('good', 'Tech')]);
    expect(body.rejected).toEqual(
      bad.map(([, id, message], index) => ({
        index,
        id,
        code: 'INVALID_RECORD',
        message: saying(message),
      })),
    );
  });

  test('a malformed or oversized sync is refused by its cause, and stores nothing', async () => {
    const { signIn, call } = await start();
    const { token, sync } = await signIn(email);
    const good = list('good', 'Tech');
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    for (const [body, status, code, message] of [
      ['{"records":[', 400, 'BAD_REQUEST', /not valid JSON/],
      [{}, 400, 'BAD_REQUEST', /^records: is required/],
      [
        { records: [good], since: '2024-05-01' },
        400,
        'BAD_REQUEST',
        /^since: /,
      ],
      [
        { records: [good], padding: ' '.repeat(MAX_SYNC_BYTES) },
        413,
        'BODY_TOO_LARGE',
        /8388608 bytes/,
      ],
      [
        { records: Array(MAX_RECORDS_PER_SYNC + 1).fill(good) },
        413,
        'BODY_TOO_LARGE',
        /10000 records/,
      ],
      [
        { records: [good, trade('big', 'x'.repeat(MAX_RECORD_BYTES))] },
        413,
        'RECORD_TOO_LARGE',
        /big .* bytes/,
      ],
      [
        `{"records":[{"id":"deep","data":${nested}}]}`,
        413,
        'RECORD_TOO_LARGE',
        /deep .* nesting/,
      ],
    ]) {
      expect(await call('PUT /sync', { token, body })).toMatchObject(
        refusal(status, code, saying(message)),
      );
    }
    expect((await sync()).body.records).toEqual([]);
  });

  test('a malformed sign-in names its field', async () => {
    const { signInWith } = await start();
    for (const [body, message] of [
      [{}, /^email: /],
      [{ email: 'investor' }, /^email: /],
      [{ email: `${email}, other@example.com` }, /^email: /],
      [{ email: `${email}\r\nBcc: other@example.com` }, /^email: /],
      [{ email, code: '' }, /^code: /],
      [{ email, code: 123456 }, /^code: /],
    ]) {
      expect(await signInWith(body)).toMatchObject(
        refusal(400, 'BAD_REQUEST', saying(message)),
      );
    }
  });

  const three = times(3, index => list(`list-${index}`, 'Tech'));
  test.each([
    ['records', 3],
    ['bytes', 3 * JSON.stringify(three[0]).length],
  ])(
    'an account full of %s refuses more, and still takes edits and deletions',
    async (measure, limit) => {
      const { sync } = await (
        await start({ limits: { ...ACCOUNT_LIMITS, [measure]: limit } })
      ).signIn(email);
      await sync(three);
      const edited = list('list-0', 'Oil', 1);
      expect(await sync([edited, list('more', 'Tech')])).toMatchObject(
        refusal(413, 'ACCOUNT_FULL', saying(`${limit} ${measure}`)),
      );
      expect((await sync()).body.records).toEqual(three);

      const deleted = { ...list('list-1', 'Tech', 1), deletedAt: stamp(1) };
      expect((await sync([edited, deleted])).body.records).toEqual([
        three[2],
        edited,
        deleted,
      ]);
    },
  );
}
