import { selectWatchedSymbols } from '../../src/store/records';
import { item, list, portfolio, transaction } from '../store/drafts';
import { signedInPhone, syncInTurn, type Phone } from './phone';
import { createServer } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const wait = (ms = 1000) => jest.setSystemTime(Date.now() + ms);

let first: Phone;
let second: Phone;
const settle = () => syncInTurn(first, second, first, second);

beforeEach(async () => {
  const server = createServer();
  first = await signedInPhone(server);
  second = await signedInPhone(server);
});

test('on a tie both phones take the copy that reached the server first', async () => {
  second.save(list('tech', 'Second'));
  first.save(list('tech', 'First'));
  await settle();
  expect([first.listNames(), second.listNames()]).toEqual([
    ['First'],
    ['First'],
  ]);
});

test('the later edit wins though its phone’s clock is a year behind', async () => {
  second.services.clock.advance(-YEAR);
  await settle();
  first.save(list('tech', 'Earlier'));
  wait();
  second.save(list('tech', 'Later'));
  await settle();
  expect(first.listNames()).toEqual(['Later']);
});

test('a record stamped a year ahead takes the server’s time, and does not outrank later edits', async () => {
  first.services.clock.advance(YEAR);
  first.save(list('tech', 'Earlier'));
  await settle();
  expect(second.live('list')[0].updatedAt).toBe(new Date().toISOString());

  wait();
  second.save(list('tech', 'Later'));
  await settle();
  expect(first.listNames()).toEqual(['Later']);
});

test('a restamped edit still outranks its own earlier version, which got in a little ahead', async () => {
  first.services.clock.advance(10 * MINUTE);
  first.save(list('tech', 'Earlier'));
  wait(6 * MINUTE);
  first.duringNextCall(() => first.save(list('tech', 'Later')));
  await settle();
  expect([first.listNames(), second.listNames()]).toEqual([
    ['Later'],
    ['Later'],
  ]);
});

test('a reply read an hour late, after the app was suspended, does not set the clock back', async () => {
  first.duringNextCall(() => wait(60 * MINUTE));
  await first.sync();
  first.save(list('tech'));
  expect(first.live('list')[0].updatedAt).toBe(new Date().toISOString());
});

test('a deleted list hides a symbol added to it later', async () => {
  first.save(list('tech'));
  await settle();
  first.remove(list('tech'));
  wait();
  second.save(item('tech', 'AAPL'));
  await settle();
  expect(second.listNames()).toEqual([]);
  expect(selectWatchedSymbols(first.state())).toEqual([]);
});

test('a transaction written after its portfolio’s deletion brings it back whole, until it is deleted again', async () => {
  first.save(portfolio('main'), transaction('early'));
  await settle();
  first.remove(portfolio('main'));
  wait();
  second.save(transaction('late'));
  await settle();
  for (const phone of [first, second]) {
    expect(phone.live('portfolio')).toMatchObject([{ name: 'main' }]);
    expect(phone.live('transaction')).toHaveLength(2);
  }

  first.remove(portfolio('main'));
  await settle();
  expect([first.live('portfolio'), second.live('portfolio')]).toEqual([[], []]);
});

test('a transaction written before the deletion leaves the portfolio deleted', async () => {
  first.save(portfolio('main'));
  await settle();
  second.save(transaction('unseen'));
  wait();
  first.remove(portfolio('main'));
  await settle();
  expect(second.live('portfolio')).toEqual([]);
});

test('a portfolio can be deleted just after a fast clock stamped one of its transactions', async () => {
  first.save(portfolio('main'));
  second.services.clock.advance(4 * MINUTE);
  second.save(transaction('ahead'));
  await settle();
  first.remove(portfolio('main'));
  await settle();
  expect([first.live('portfolio'), second.live('portfolio')]).toEqual([[], []]);
});
