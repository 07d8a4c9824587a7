import { selectOtherOwner } from '../../src/store/account/selectors';
import {
  deleteAccount,
  signIn,
  signOut,
} from '../../src/store/account/session';
import { SessionEnded } from '../../src/store/account/withToken';
import { quotesFetched } from '../../src/store/market/quotesSlice';
import { selectKnownSymbols } from '../../src/store/portfolio';
import { quoteOf } from '../alerts/support';
import { item, list } from '../store/drafts';
import { atEachOperation } from '../store/faultyKeyValue';
import {
  afterKill,
  createPhone,
  requestLost,
  signedInPhone,
  syncInTurn,
  type Phone,
} from './phone';
import { createServer, INVESTOR, PARTNER, type Server } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

let server: Server;
/** The investor's, with one list backed up and one not yet. */
let phone: Phone;

async function setUp() {
  server = createServer();
  const partners = await signedInPhone(server, PARTNER);
  partners.save(list('banks'));
  phone = await signedInPhone(server);
  phone.save(list('synced'));
  await syncInTurn(partners, phone);
  phone.save(list('unsent'));
  await phone.flush();
}
beforeEach(setUp);

const token = () => phone.services.knobs.token.current();

async function switchTo(email: string, bringAlong = false) {
  await phone.dispatch(signOut());
  await phone.signIn(email, bringAlong);
  await phone.sync();
}

test('data made without an account joins the first one', async () => {
  const fresh = await createPhone(server);
  fresh.save(list('mine'));
  expect(selectOtherOwner(fresh.state(), PARTNER)).toBeNull();
  await fresh.signIn(PARTNER);
  await fresh.sync();
  expect(fresh.listNames()).toEqual(['banks', 'mine']);
  expect(await server.liveIds(PARTNER)).toEqual(['banks', 'mine']);
});

test('the token is in the keychain only, and signing out revokes it and keeps the data', async () => {
  const held = token()!;
  expect([...phone.services.keyValue.contents.values()].join()).not.toContain(
    held,
  );
  await phone.dispatch(signOut());
  expect(token()).toBeNull();
  await expect(server.accounts.userOf(held)).rejects.toMatchObject({
    status: 401,
  });
  expect(phone.listNames()).toEqual(['synced', 'unsent']);
  expect(selectOtherOwner(phone.state(), PARTNER)).toBe(INVESTOR);
  expect(selectOtherOwner(phone.state(), INVESTOR)).toBeNull();
});

test('symbols that were set aside are not offered to the next account', async () => {
  phone.save(item('synced', 'AAPL'), item('synced', 'KO'));
  const quotes = ['AAPL', 'KO', 'MSFT'].map(symbol => quoteOf({ symbol }));
  phone.dispatch(quotesFetched({ quotes, fetchedAt: 0 }));
  await switchTo(PARTNER);
  phone.save(item('banks', 'KO'));
  expect(selectKnownSymbols(phone.state())).toEqual(['KO', 'MSFT']);
  await switchTo(INVESTOR);
  expect(selectKnownSymbols(phone.state())).toEqual(['AAPL', 'KO', 'MSFT']);
});

test('signing out works offline', async () => {
  phone.link.route = requestLost;
  await phone.dispatch(signOut());
  expect(token()).toBeNull();
  expect((await afterKill(phone)).state().account.session).toBe('none');
});

test('a wrong code changes nothing', async () => {
  await phone.dispatch(signOut());
  const before = phone.state();
  const code =
    (await server.codeFor(PARTNER)) === '000000' ? '000001' : '000000';
  await expect(
    phone.dispatch(signIn({ email: PARTNER, code, bringAlong: false })),
  ).rejects.toMatchObject({ code: 'WRONG_CODE' });
  expect(phone.state()).toBe(before);
});

test.each([
  ['refused', () => server.accounts.signOut(token()!)],
  ['missing from the keychain', () => phone.services.tokens.clear()],
])(
  'a token that is %s ends the session, and signing in again carries on',
  async (_name, spoil) => {
    await spoil();
    const { records } = phone.state();
    await expect(phone.sync()).rejects.toThrow(SessionEnded);
    expect(phone.state().account.session).toBe('expired');
    expect(phone.state().records).toBe(records);

    await phone.signIn();
    await phone.sync();
    expect(await server.liveIds(INVESTOR)).toEqual(['synced', 'unsent']);
  },
);

test('another account sees none of the data, which returns whole with its owner', async () => {
  await switchTo(PARTNER);
  expect(phone.listNames()).toEqual(['banks']);
  expect(await server.liveIds(PARTNER)).toEqual(['banks']);

  phone = await afterKill(phone);
  await switchTo(INVESTOR);
  expect(phone.listNames()).toEqual(['synced', 'unsent']);
  expect(await server.liveIds(INVESTOR)).toEqual(['synced', 'unsent']);
});

test('bringing data along copies what can be seen, and its owner still gets it back', async () => {
  phone.save(list('private'), item('private', 'GME'));
  phone.remove(list('private'));
  await switchTo(PARTNER, true);
  const received = await server.exchange(PARTNER);
  expect(received.map(row => row.id).sort()).toEqual([
    'banks',
    'synced',
    'unsent',
  ]);

  phone.remove(list('unsent'));
  await switchTo(INVESTOR);
  expect(phone.listNames()).toEqual(['synced', 'unsent']);
});

test('a reply that arrives after the account was switched is dropped', async () => {
  phone.duringNextCall(() => phone.signIn(PARTNER));
  await expect(phone.sync()).rejects.toThrow(SessionEnded);
  await phone.sync();
  expect(phone.listNames()).toEqual(['banks']);
});

test('a late refusal of the old token does not end the new session', async () => {
  await server.accounts.signOut(token()!);
  phone.duringNextCall(() => phone.signIn());
  await expect(phone.sync()).rejects.toThrow(SessionEnded);
  expect(phone.state().account.session).toBe('active');
});

test('storage that dies at any step of a switch loses nothing and mixes nothing', async () => {
  const steps = await atEachOperation(async operations => {
    await setUp();
    const { keyValue } = phone.services;
    keyValue.breakAfter(operations, 'killed');
    await Promise.allSettled([switchTo(PARTNER)]);

    phone = await afterKill(phone);
    await Promise.allSettled([phone.sync()]);
    await switchTo(INVESTOR);
    expect(phone.listNames()).toEqual(['synced', 'unsent']);
    expect(await server.liveIds(PARTNER)).toEqual(['banks']);
    return keyValue.struck();
  });
  expect(steps).toBeGreaterThan(5);
});

test('deleting the account empties the server, and leaves the data on the phone for any next account', async () => {
  await phone.dispatch(deleteAccount());
  expect(await server.exchange(INVESTOR)).toEqual([]);
  expect(token()).toBeNull();

  phone = await afterKill(phone);
  expect(phone.state().account).toMatchObject({
    owner: null,
    session: 'none',
    lastSyncAt: null,
  });
  expect(phone.unsent()).toBe(2);
  await switchTo(PARTNER);
  expect(await server.liveIds(PARTNER)).toEqual(['banks', 'synced', 'unsent']);
});

test('a deletion that does not reach the server changes nothing', async () => {
  const before = phone.state();
  phone.link.route = requestLost;
  await expect(phone.dispatch(deleteAccount())).rejects.toThrow(
    'could not be reached',
  );
  expect(phone.state()).toBe(before);
  expect(token()).not.toBeNull();
});

test('after the account is deleted elsewhere, the same address keeps this phone’s data', async () => {
  await (await signedInPhone(server)).dispatch(deleteAccount());
  await expect(phone.sync()).rejects.toThrow(SessionEnded);
  await phone.signIn();
  await phone.sync();
  expect(await server.liveIds(INVESTOR)).toEqual(['synced', 'unsent']);
});
