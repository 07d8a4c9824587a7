import { startDevBackend } from '../../dev/server/startDevBackend';
import { startSampleSource } from '../../dev/source/startSampleSource';
import { closedAfterTest } from './support/backend';
import { call, refusal } from './support/call';

let backend;
const get = async path => (await call(backend.url, `GET ${path}`)).body;
const bars = () => get('/bars?symbol=NEWL');
const quote = async () => (await get('/quotes?symbols=NEWL'))[0];

beforeEach(async () => {
  const source = closedAfterTest(
    await startSampleSource({
      port: 0,
      now: () => Date.parse('2026-07-10T16:00:00Z'),
    }),
  );
  backend = closedAfterTest(
    await startDevBackend({ port: 0, marketDataUrl: source.url }),
  );
});

test('a price that is set or moved shows at once, in the quote and the newest bar', async () => {
  await bars();
  await backend.controls.setPrice({
    symbol: 'NEWL',
    price: 110,
    previousClose: 100,
  });
  expect(await quote()).toMatchObject({
    lastPrice: 110,
    change: 10,
    changePct: 10,
  });
  await call(backend.url, 'POST /dev/movePrice', { body: { percent: -50 } });
  expect((await bars()).at(-1)).toMatchObject({ close: 55, high: 110 });
});

test('a split restates history at once, and a new bar lands on the next trading day', async () => {
  const [first] = await bars();
  await backend.controls.split({ symbol: 'NEWL', ratio: 2 });
  expect((await bars())[0]).toMatchObject({
    close: first.close / 2,
    volume: first.volume * 2,
  });
  await backend.controls.addBars({ symbol: 'NEWL' });
  expect((await bars()).slice(-2)).toMatchObject([
    { date: '2026-07-10' },
    { date: '2026-07-13' },
  ]);
  await expect(
    backend.controls.split({ symbol: 'NOPE', ratio: 2 }),
  ).rejects.toThrow('no symbol NOPE');
});

test('the network fails as told, on the paths named, and lists what it carried', async () => {
  const { setNetwork } = backend.controls;
  const news = `${backend.url}/news`;
  await setNetwork({ fault: 'rateLimited', paths: ['/news'] });
  expect(await call(backend.url, 'GET /news')).toMatchObject(
    refusal(429, 'RATE_LIMITED'),
  );
  expect(await quote()).toMatchObject({ symbol: 'NEWL' });
  expect((await get('/dev/state')).requests).toEqual([
    'GET /news',
    'GET /quotes?symbols=NEWL',
  ]);
  await setNetwork({ fault: 'loginPage' });
  expect(await (await fetch(news)).text()).toContain(
    'Sign in to use this network',
  );
  await setNetwork({ fault: 'hang' });
  await expect(
    fetch(news, { signal: AbortSignal.timeout(50) }),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
  await setNetwork({ fault: null });
  expect(await get('/news')).toHaveLength(10);
});

test('a headline opens its article, in which names stay text', async () => {
  const [{ headline, url }] = await get('/news?symbols=M%26M.NS');
  expect(await (await fetch(url)).text()).toContain(
    `<h1>${headline.replace('&', '&amp;')}</h1>`,
  );
});
