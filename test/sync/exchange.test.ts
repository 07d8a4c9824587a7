import { deviceChanged } from '../../src/store/deviceSlice';
import { allRecords } from '../../src/store/records/table';
import { changeSettings, selectSettings } from '../../src/store/settings';
import { resendRefused } from '../../src/store/sync/outbox';
import { list, portfolio, transaction, transactions } from '../store/drafts';
import {
  afterKill,
  direct,
  replyLost,
  signedInPhone,
  syncInTurn,
} from './phone';
import { createServer, INVESTOR } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

test('a large account goes up in batches and comes down in pages', async () => {
  const server = createServer({ changesPerReply: 1000 });
  const [first, second] = [
    await signedInPhone(server),
    await signedInPhone(server),
  ];
  first.save(portfolio('main'), ...transactions(3000));
  const rows = first.live('transaction');
  await syncInTurn(first, second);

  expect(first.link.uploads.length).toBeGreaterThan(1);
  expect(first.link.uploads.flat()).toHaveLength(3001);
  expect(first.live('transaction')[0]).toBe(rows[0]);
  expect(second.live('transaction')).toEqual(rows);
  expect(second.link.uploads).toEqual([[], [], [], []]);
});

test('a new phone takes the account’s settings, and what belongs to a phone stays on it', async () => {
  const server = createServer();
  const first = await signedInPhone(server);
  first.dispatch(changeSettings({ theme: 'dark' }));
  first.dispatch(deviceChanged({ premium: true, adsConsent: true }));
  const second = await signedInPhone(server);
  await syncInTurn(first, second);

  expect(first.link.uploads.flat().map(row => row.data)).toEqual([
    { theme: 'dark' },
  ]);
  expect(selectSettings(second.state()).theme).toBe('dark');
  expect(second.state().device).toMatchObject({
    premium: false,
    adsConsent: false,
  });
});

test('any text in a note arrives the same', async () => {
  const server = createServer();
  const [first, second] = [
    await signedInPhone(server),
    await signedInPhone(server),
  ];
  const note = `'"\\ 📈 \0 \ud83d \u2028 </script>`;
  first.save(transaction('buy', { note }));
  await syncInTurn(first, second);
  await second.flush();
  expect((await afterKill(second)).live('transaction')[0].note).toBe(note);
});

test('an edit made while its record is on its way is kept and sent next', async () => {
  const phone = await signedInPhone(createServer());
  phone.save(list('tech', 'First'));
  phone.duringNextCall(() => phone.save(list('tech', 'Second')));
  await phone.sync();
  expect(phone.listNames()).toEqual(['Second']);
  expect(phone.link.uploads.flat().map(row => row.data.name)).toEqual([
    'First',
    'Second',
  ]);
  expect(phone.unsent()).toBe(0);
});

test('after a lost reply the record is still unsent, through a restart too', async () => {
  const phone = await signedInPhone(createServer());
  phone.save(list('tech'));
  phone.link.route = replyLost;
  await expect(phone.sync()).rejects.toThrow('could not be reached');
  await phone.flush();

  const restarted = await afterKill(phone);
  expect(restarted.unsent()).toBe(1);
  await restarted.sync();
  expect(restarted.unsent()).toBe(0);
});

test('refused records stay on the phone with their reason, block nothing, and are not sent again unasked', async () => {
  const server = createServer();
  const phone = await signedInPhone(server);
  const points = Array(3000).fill({ date: '2024-01-03', price: 1 });
  phone.save(
    list('blank', ' '),
    list('fine'),
    {
      kind: 'drawing',
      id: 'huge',
      data: { symbol: 'AAPL', tool: 'trend', points, style: {} },
    },
    portfolio('main'),
  );
  await syncInTurn(phone, phone);

  expect(await server.liveIds(INVESTOR)).toEqual(['fine', 'main']);
  expect(phone.link.uploads.flat()).toHaveLength(4);
  expect(phone.live('drawing')).toHaveLength(1);
  expect(phone.refused()).toMatchObject([
    { id: 'blank', refusal: expect.stringContaining('Enter a name') },
    { id: 'huge', refusal: expect.stringContaining('limit') },
  ]);

  phone.save(list('blank', 'Named'));
  await phone.sync();
  expect(phone.refused().map(row => row.id)).toEqual(['huge']);
  expect(await server.liveIds(INVESTOR)).toContain('blank');
});

test('a full account still receives, and its refused records can be tried again', async () => {
  const server = createServer({ records: 1 });
  const [first, second] = [
    await signedInPhone(server),
    await signedInPhone(server),
  ];
  first.save(list('fits'));
  second.save(list('too many'));
  await syncInTurn(first, second);
  expect(second.listNames()).toEqual(['fits', 'too many']);
  expect(second.refused().map(row => row.id)).toEqual(['too many']);

  second.dispatch(resendRefused());
  expect([second.unsent(), second.refused()]).toEqual([1, []]);
});

test('fields from a newer release survive an edit here', async () => {
  const server = createServer();
  const phone = await signedInPhone(server);
  const newer = {
    ...list('tech'),
    updatedAt: new Date().toISOString(),
    deletedAt: null,
    origin: 'tablet',
    data: { name: 'Tech', position: 1, colour: 'teal' },
  };
  await server.exchange(INVESTOR, [newer]);
  await phone.sync();
  phone.save(list('tech', 'Chips', 1));
  await phone.sync();
  expect(await server.exchange(INVESTOR)).toEqual([
    {
      ...newer,
      updatedAt: expect.any(String),
      data: { ...newer.data, name: 'Chips' },
    },
  ]);
});

test('a kind from a newer release is kept for when the app is updated', async () => {
  const phone = await signedInPhone(createServer());
  const screener = {
    kind: 'screener',
    id: 'cheap',
    updatedAt: new Date().toISOString(),
    deletedAt: null,
    data: { under: 10 },
  };
  phone.link.route = async deliver => {
    const reply = JSON.parse(await (await direct(deliver)).text());
    return Response.json({ ...reply, records: [screener] });
  };
  await phone.sync();
  await phone.flush();
  expect(allRecords((await afterKill(phone)).state().records)).toEqual([
    screener,
  ]);
});

test.each([
  ['no edit is', []],
  ['as many edits as it lost are', ['c', 'd']],
])(
  'a server that has gone back to a backup is sent everything again, when %s waiting',
  async (_waiting, added) => {
    const phone = await signedInPhone(createServer());
    phone.save(list('a'), list('b'));
    await phone.sync();

    const restored = createServer();
    const { token } = await restored.accounts.signIn(
      INVESTOR,
      await restored.codeFor(INVESTOR),
    );
    phone.link.server = restored;
    phone.services.knobs.token.set(token);
    phone.save(...added.map(id => list(id)));
    await phone.sync();
    expect(await restored.liveIds(INVESTOR)).toEqual(['a', 'b', ...added]);
  },
);

test('after a restore, a phone whose revision another has already reached still loses and misses nothing', async () => {
  const server = createServer();
  const [first, second] = [
    await signedInPhone(server),
    await signedInPhone(server),
  ];
  first.save(list('backed up'));
  await first.sync();
  const restored = createServer();
  await restored.exchange(INVESTOR, await server.exchange(INVESTOR));
  const { signIn } = restored.accounts;
  const { userId } = first.state().account.owner;
  restored.accounts.signIn = async (...typed) => ({
    ...(await signIn(...typed)),
    userId,
  });
  second.save(list('lost'));
  await second.sync();

  first.save(list('new'));
  for (const phone of [first, second]) {
    phone.link.server = restored;
    await expect(phone.sync()).rejects.toThrow('Sign in again');
    await phone.signIn();
  }
  await syncInTurn(first, second, first);
  for (const phone of [first, second]) {
    expect(phone.listNames()).toEqual(['backed up', 'lost', 'new']);
  }
});
