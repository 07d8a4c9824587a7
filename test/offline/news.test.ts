import { NewsFeed } from '../../src/repositories/NewsFeed';
import { makeStory } from './support/market';
import {
  controlTime,
  launch,
  MINUTE,
  settle,
  setUp,
  START,
  wait,
} from './support/phone';

controlTime();

let market, phone;

beforeEach(() => {
  ({ market, phone } = setUp({}));
  market.news = [
    makeStory(1, null),
    makeStory(2, 'AAA'),
    makeStory(3, 'BBB'),
    makeStory(4, null),
  ];
});

async function read(symbols) {
  const { news, connection } = launch(phone);
  const feed = new NewsFeed(news, connection, symbols);
  feed.refresh();
  await settle();
  const { items, ...state } = feed.current();
  return { ...state, ids: items.map(item => Number(item.id)) };
}

test('headlines come newest first, without repeats or bad rows', async () => {
  market.news.push(makeStory(1, null), {
    ...makeStory(5, null),
    publishedAt: 'soon',
  });
  expect(await read([])).toMatchObject({ status: 'ready', ids: [4, 1] });
});

test('offline after a restart, each feed shows its cache and its time', async () => {
  await read([]);
  await wait(MINUTE);
  await read(['AAA', 'BBB']);
  phone.online.set(false);
  expect(await read([])).toMatchObject({ ids: [4, 1], fetchedAt: START });
  expect(await read(['AAA', 'BBB'])).toMatchObject({
    ids: [3, 2],
    fetchedAt: START + MINUTE,
  });
});

test("offline, a list's news serves one of its symbols, and the list once edited", async () => {
  await read(['AAA', 'BBB']);
  phone.online.set(false);
  expect((await read(['AAA'])).ids).toEqual([2]);
  expect((await read(['BBB', 'CCC'])).ids).toEqual([3]);
  expect((await read(['CCC'])).status).toBe('offline');
  expect((await read([])).status).toBe('offline');
});

test('a failure shows the cache as stale, or says that it failed', async () => {
  await read([]);
  market.fault = 'loginPage';
  expect(await read([])).toMatchObject({
    status: 'ready',
    stale: true,
    ids: [4, 1],
  });
  expect((await read(['AAA'])).status).toBe('failed');
});

test('the cache shows while the request hangs', async () => {
  await read([]);
  market.fault = 'hang';
  expect(await read([])).toMatchObject({ status: 'ready', ids: [4, 1] });
});
