import times from 'lodash/times';
import { startBackend } from './support/backend';
import { refusal } from './support/call';
import {
  createScriptedSource,
  quoteRow,
  tradingDays,
} from './support/scriptedSource';

const story = (id, publishedAt) => ({
  id,
  symbol: null,
  headline: id,
  source: 'Wire',
  summary: '',
  url: 'https://example.com/',
  publishedAt,
});

test('answers the four calls with arrays', async () => {
  const listing = {
    symbol: 'VOD.L',
    name: 'Vodafone',
    exchange: 'LSE',
    type: 'stock',
  };
  const older = story('older', '2024-05-01T12:00:00+05:00');
  const newer = story('newer', '2024-05-01T09:00:00Z');
  const { call } = await startBackend({
    source: createScriptedSource({
      quoteRows: [quoteRow('M&M.NS'), quoteRow('AAPL')],
      days: tradingDays(1),
      listings: [{ ...listing, currency: 'GBp' }, { name: 'No symbol' }],
      stories: [older, newer, older],
    }),
  });

  expect(
    (await call('GET /quotes?symbols=aapl,%20NOPE,M%26M.NS,AAPL,')).body,
  ).toEqual([quoteRow('AAPL'), quoteRow('M&M.NS')]);
  expect(
    (await call('GET /bars?symbol=AAPL&compression=W&before=')).body,
  ).toEqual([
    {
      symbol: 'AAPL',
      compression: 'W',
      date: '1967-01-02',
      open: 99,
      high: 102,
      low: 97,
      close: 100,
      volume: 1000,
    },
  ]);
  expect((await call('GET /search?q=voda&market=')).body).toEqual([
    { ...listing, currency: 'GBP' },
  ]);
  expect((await call('GET /news?symbols=')).body).toEqual([newer, older]);
});

test('names the parameter of a bad query, and leaves the source alone', async () => {
  const source = createScriptedSource();
  const { call } = await startBackend({ source });
  for (const [path, message] of [
    ['/quotes', /^symbols: is required/],
    ['/quotes?symbols=,', /^symbols: is required/],
    ['/quotes?symbols=A%00', /^symbols.0: must be a symbol/],
    ['/quotes?symbols=A&symbols=B', /^symbols: /],
    [
      `/quotes?symbols=${times(501, n => `S${n}`)}`,
      /^symbols: takes at most 500/,
    ],
    ['/bars?compression=D', /^symbol: is required/],
    ['/bars?symbol=AAPL&compression=Y', /^compression: must be D, W or M/],
    ['/bars?symbol=AAPL&before=2023-02-29', /^before: must be a date/],
    ['/search?q=%20', /^q: is required/],
    [`/search?q=${'a'.repeat(61)}`, /^q: takes at most 60/],
    ['/search?q=a&market=Mars', /^market: /],
  ]) {
    expect(await call(`GET ${path}`)).toMatchObject(
      refusal(400, 'BAD_REQUEST', expect.stringMatching(message)),
    );
  }
  expect(source.calls).toEqual([]);
});

test('answers 404 for an unknown route and for the bars of an unknown symbol', async () => {
  const { call } = await startBackend();
  expect(await call('GET /nowhere')).toMatchObject(refusal(404, 'NOT_FOUND'));
  expect(await call('GET /bars?symbol=NOPE')).toMatchObject(
    refusal(404, 'UNKNOWN_SYMBOL'),
  );
});

test('takes a full batch of the longest symbols', async () => {
  const symbols = times(500, n => String(n).padEnd(24, '&'));
  const source = createScriptedSource({
    quoteRows: symbols.map(symbol => quoteRow(symbol)),
  });
  const { call } = await startBackend({ source });
  const { body, headers } = await call(
    `GET /quotes?symbols=${encodeURIComponent(symbols.join())}`,
  );
  expect(body).toHaveLength(500);
  expect(source.calls).toHaveLength(5);
  expect(headers.get('Content-Encoding')).toBe('gzip');
});

describe('the rate limit', () => {
  const from = address => ({ headers: { 'X-Forwarded-For': address } });

  test('counts each client behind a trusted proxy, and spares the health check', async () => {
    const { call } = await startBackend({
      requestsPerMinute: 1,
      trustedProxies: 1,
    });
    expect((await call('GET /news', from('192.0.2.1'))).status).toBe(200);
    const refused = await call('GET /news', from('192.0.2.1'));
    expect(refused).toMatchObject(refusal(429, 'RATE_LIMITED'));
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await call('GET /news', from('192.0.2.2'))).status).toBe(200);
    expect((await call('GET /health', from('192.0.2.1'))).body).toEqual({
      status: 'ok',
    });
  });

  test('believes no forwarded address unless a proxy is trusted', async () => {
    const { call } = await startBackend({ requestsPerMinute: 1 });
    await call('GET /news');
    expect((await call('GET /news', from('192.0.2.2'))).status).toBe(429);
  });
});

test('finishes a request under way before it closes', async () => {
  const source = createScriptedSource();
  const backend = await startBackend({ source });
  const reached = new Promise(
    tell => (source.onCall = () => new Promise(tell)),
  );
  const reply = backend.call('GET /quotes?symbols=AAPL');
  const answer = await reached;
  const closed = backend.close(20_000);
  await expect(backend.call('GET /health')).rejects.toThrow('fetch failed');
  answer();
  expect((await reply).body).toEqual([quoteRow('AAPL')]);
  await closed;
});

test('logs an unexpected fault, and tells the client nothing of it', async () => {
  const onCall = () => Promise.reject(new Error('inner detail'));
  const { call, log } = await startBackend({
    source: createScriptedSource({ onCall }),
  });
  expect(await call('GET /news')).toMatchObject(
    refusal(500, 'INTERNAL', 'The server failed to answer'),
  );
  expect(log.join()).toContain('inner detail');
});
