import times from 'lodash/times';
import { createSmtpMailer } from '../../server/mail/smtpMailer';
import { readSettings } from '../../server/readSettings';
import { createTestDatabase } from '../support/database';
import { closedAfterTest, serve } from './support/backend';
import { call } from './support/call';
import { startInbox } from './support/inbox';
import { trade } from './support/records';
import { signInByMail, startServerProcess } from './support/serverProcess';

describe('settings', () => {
  test('the server refuses to start without them, and names each', async () => {
    const names = [
      'PORT',
      'MARKET_DATA_URL',
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
    ];
    await expect(
      startServerProcess(Object.fromEntries(names.map(name => [name, '']))),
    ).rejects.toThrow(names.map(name => `${name} is not set.`).join('\n'));
  });

  test('a wrong one is named without its value', () => {
    const settings = {
      PORT: 'eighty',
      MARKET_DATA_URL: 'https://prices.example.com',
      DATABASE_URL: 'mysql://user:hidden@db.example.com/longwick',
      SMTP_URL: 'smtps://mail.example.com',
      MAIL_FROM: 'codes@example.com',
    };
    expect(() => readSettings(settings)).toThrow(
      new Error(
        'PORT must be a whole number from 0 to 65535.\nDATABASE_URL must be an address like postgres://user:password@host/longwick.',
      ),
    );
  });
});

describe('mail', () => {
  test('delivers the code over SMTP', async () => {
    const inbox = closedAfterTest(await startInbox());
    await createSmtpMailer(inbox.url, 'Longwick <codes@example.com>').sendCode(
      'investor@example.com',
      '012345',
    );
    expect(inbox.messages).toEqual([
      {
        to: ['investor@example.com'],
        text: expect.stringContaining('From: Longwick <codes@example.com>'),
      },
    ]);
    expect(inbox.codeFor('investor@example.com')).toBe('012345');
  });

  test('fails when the mail server refuses', async () => {
    const inbox = closedAfterTest(await startInbox());
    const mailer = createSmtpMailer(
      inbox.url.replace('p%40ss', 'other'),
      'codes@example.com',
    );
    await expect(
      mailer.sendCode('investor@example.com', '012345'),
    ).rejects.toThrow('Wrong password');
  });
});

test('two servers start together on an empty database, and killing one under load loses no acknowledged record', async () => {
  const database = await createTestDatabase();
  closedAfterTest({ close: database.drop });
  const inbox = closedAfterTest(await startInbox());
  const source = await serve((_request, response) => response.end('[]'));
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MARKET_DATA_URL: source.url,
  };
  const [doomed, survivor] = await Promise.all(
    times(2, () => startServerProcess(settings).then(closedAfterTest)),
  );
  const tokens = await Promise.all(
    times(3, user =>
      signInByMail(
        inbox,
        `investor${user}@example.com`,
        doomed.url,
        survivor.url,
      ),
    ),
  );

  const UPLOADS = 15;
  const acknowledged = new Map(tokens.map(token => [token, []]));
  const answered = new Map([
    [doomed, 0],
    [survivor, 0],
  ]);
  async function upload(token, server, device) {
    for (let batch = 0; batch < UPLOADS; batch++) {
      const records = times(10, row => trade(`${device}-${batch}-${row}`));
      const reply = await call(server.url, 'PUT /sync', {
        token,
        body: { records },
      }).catch(() => null);
      if (reply?.status !== 200) {
        return;
      }
      acknowledged.get(token).push(...records.map(({ id }) => id));
      answered.set(server, answered.get(server) + 1);
      if (answered.get(doomed) === 20) {
        doomed.close('SIGKILL');
      }
    }
  }
  await Promise.all(
    tokens.flatMap(token =>
      [doomed, doomed, survivor].map((server, device) =>
        upload(token, server, device),
      ),
    ),
  );

  expect(answered.get(doomed)).toBeGreaterThanOrEqual(20);
  expect(answered.get(doomed)).toBeLessThan(tokens.length * 2 * UPLOADS);
  expect(answered.get(survivor)).toBe(tokens.length * UPLOADS);
  for (const token of tokens) {
    const { body } = await call(survivor.url, 'PUT /sync', {
      token,
      body: { records: [] },
    });
    const stored = new Set(body.records.map(({ id }) => id));
    expect(acknowledged.get(token).filter(id => !stored.has(id))).toEqual([]);
    expect(stored.size % 10).toBe(0);
  }

  const { code, output } = await survivor.close();
  expect(code).toBe(0);
  expect(tokens.filter(token => output.includes(token))).toEqual([]);
}, 60_000);
