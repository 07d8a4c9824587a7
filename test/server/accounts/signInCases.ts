import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { createMailbox } from '../../../dev/server/mailbox';
import { refusal } from '../support/call';
import { list } from '../support/records';

const email = 'investor@example.com';
const MINUTE = 60_000;
const WRONG_CODE = refusal(400, 'WRONG_CODE');
const otherThan = code => (code === '000000' ? '000001' : '000000');
const statusCounts = async replies =>
  countBy(await Promise.all(replies), 'status');

export function signInCases(start) {
  test('gives each device a token of its own for one user, however the address is typed', async () => {
    const backend = await start();
    const phone = await backend.signIn(email);
    const code = await backend.mailCode('  Investor@Example.COM ');
    const tablet = await backend.signInWith({
      email: 'INVESTOR@example.com',
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(code).toMatch(/^\d{6}$/);
    expect(tablet.body.userId).toBe(phone.userId);
    expect(tablet.body.token).not.toBe(phone.token);
  });

  test('takes a code once, even when it arrives twice together', async () => {
    const { mailCode, signInWith } = await start();
    const code = await mailCode(email);
    expect(
      await statusCounts(times(4, () => signInWith({ email, code }))),
    ).toEqual({ 200: 1, 400: 3 });
  });

  test('takes a code only for its own address', async () => {
    const { mailCode, signInWith } = await start();
    const code = await mailCode(email);
    expect(
      await signInWith({ email: 'other@example.com', code }),
    ).toMatchObject(WRONG_CODE);
  });

  test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 400],
  ])('answers a code that is %i ms old with %i', async (age, status) => {
    const { mailCode, signInWith, clock } = await start();
    const code = await mailCode(email);
    clock.time += age;
    expect((await signInWith({ email, code })).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong tries at once, answers the right code with %i',
    async (tries, status) => {
      const { mailCode, signInWith } = await start();
      const code = await mailCode(email);
      expect(
        await statusCounts(
          times(tries, () => signInWith({ email, code: otherThan(code) })),
        ),
      ).toEqual({ 400: tries });
      expect((await signInWith({ email, code })).status).toBe(status);
    },
  );

  test('sends an address five codes in an hour', async () => {
    const { signInWith, clock } = await start();
    expect(await statusCounts(times(8, () => signInWith({ email })))).toEqual({
      202: 5,
      429: 3,
    });
    clock.time += 59 * MINUTE;
    const refused = await signInWith({ email });
    expect(refused).toMatchObject(refusal(429, 'TOO_MANY_CODES'));
    expect(refused.headers.get('Retry-After')).toBe('60');
    expect((await signInWith({ email: 'other@example.com' })).status).toBe(202);
    clock.time += MINUTE;
    expect((await signInWith({ email })).status).toBe(202);
  });

  test('limits how many addresses one client has mailed, and still takes its code', async () => {
    const { mailCode, signInWith } = await start({ requestsPerMinute: 10 });
    const code = await mailCode(email);
    expect(await signInWith({ email: 'other@example.com' })).toMatchObject(
      refusal(429, 'RATE_LIMITED'),
    );
    expect((await signInWith({ email, code })).status).toBe(200);
  });

  test('a mail outage opens no session, locks nobody out and logs no code', async () => {
    const mailbox = createMailbox();
    let down = true;
    const sendCode = async (to, code) => {
      await mailbox.sendCode(to, code);
      if (down) {
        throw new Error(`554 refused "${code}" for ${to}`);
      }
    };
    const { signIn, signInWith, log } = await start({
      mailer: { ...mailbox, sendCode },
    });
    for (let attempt = 0; attempt < 6; attempt++) {
      expect(await signInWith({ email })).toMatchObject(
        refusal(503, 'MAIL_UNAVAILABLE'),
      );
    }
    const [{ code }] = mailbox.codes();
    expect(await signInWith({ email, code })).toMatchObject(WRONG_CODE);
    expect(log.join()).toContain('554 refused');
    expect(log.join()).not.toContain(code);
    down = false;
    expect((await (await signIn(email)).sync()).status).toBe(200);
  });

  test('signing out revokes that token alone', async () => {
    const { signIn, call } = await start();
    const phone = await signIn(email);
    const tablet = await signIn(email);
    expect((await call('POST /auth/sign-out', phone)).status).toBe(204);
    expect(await phone.sync()).toMatchObject(refusal(401, 'UNAUTHORIZED'));
    expect((await tablet.sync()).status).toBe(200);
  });

  test.each(['PUT /sync', 'POST /auth/sign-out', 'DELETE /account'])(
    '%s needs a token',
    async route => {
      const { call } = await start();
      expect(await call(route)).toMatchObject(refusal(401, 'UNAUTHORIZED'));
      expect(await call(route, { token: 'unknown' })).toMatchObject(
        refusal(401, 'UNAUTHORIZED'),
      );
    },
  );

  test('deleting an account removes its records and tokens, and nobody else’s', async () => {
    const { signIn, call } = await start();
    const phone = await signIn(email);
    const tablet = await signIn(email);
    const other = await signIn('other@example.com');
    await phone.sync([list('a', 'Mine')]);
    await other.sync([list('a', 'Theirs')]);

    expect((await call('DELETE /account', phone)).status).toBe(204);
    expect((await tablet.sync()).status).toBe(401);
    const again = await signIn(email);
    expect(again.userId).not.toBe(phone.userId);
    expect((await again.sync()).body.records).toEqual([]);
    expect((await other.sync()).body.records).toEqual([list('a', 'Theirs')]);
  });

  test('logs no code, token, address or symbol', async () => {
    const { signIn, signInWith, call, log } = await start();
    const { code, token, sync } = await signIn(email);
    await signInWith(`{"email":"${email}","code":"${code}"!}`);
    await call('GET /quotes?symbols=AAPL');
    await sync();
    await call('GET /health');
    const written = log.join();
    expect(written).toContain('"path":"/sync"');
    expect(
      [code, token, email, 'AAPL'].filter(secret => written.includes(secret)),
    ).toEqual([]);
  });
}
