import { createHttpSource } from '../../server/market/httpSource';
import { serve, START, startBackend } from './support/backend';
import { refusal } from './support/call';
import { quoteRow } from './support/scriptedSource';

async function relayTo(handler, options = {}) {
  const upstream = await serve(handler);
  const source = createHttpSource({
    url: `${upstream.url}/v1/`,
    now: () => backend.clock.time,
    ...options,
  });
  const backend = await startBackend({ source });
  return backend;
}

test('asks the source for days alone, with its key and encoded symbols', async () => {
  const seen = [];
  const { call } = await relayTo(
    (request, response) => {
      seen.push(`${request.url} ${request.headers.authorization}`);
      response.end('[]');
    },
    { key: 'secret' },
  );
  await call('GET /bars?symbol=M%26M.NS&compression=M');
  await call('GET /search?q=a%26market%3DUS&market=de');
  expect(seen.sort()).toEqual([
    '/v1/bars?symbol=M%26M.NS&compression=D Bearer secret',
    '/v1/quotes?symbols=M%26M.NS Bearer secret',
    '/v1/search?q=a%26market%3DUS&market=DE Bearer secret',
  ]);
});

test.each([
  ['refuses the key', reply => reply.writeHead(401).end(), /answered 401/],
  ['fails', reply => reply.writeHead(500).end(), /answered 500/],
  [
    'redirects',
    reply => reply.writeHead(302, { Location: '/elsewhere' }).end(),
    /answered 302/,
  ],
  ['sends a page', reply => reply.end('<html>'), /not JSON/],
  ['sends an object', reply => reply.end('{}'), /JSON array/],
  [
    'sends other rows',
    reply => reply.end('[{"ticker":"AAPL"}]'),
    /wrong shape/,
  ],
  [
    'sends prices as text',
    reply =>
      reply.end(JSON.stringify([quoteRow('AAPL', { lastPrice: '110' })])),
    /wrong shape/,
  ],
  [
    'sends too much',
    reply => reply.end(Buffer.alloc(33 * 1024 * 1024, ' ')),
    /more than/,
  ],
  ['hangs up', reply => reply.destroy(), /could not be reached/],
])(
  'answers 502 while the source %s, and recovers',
  async (_, misbehave, message) => {
    let broken = true;
    const { call, clock } = await relayTo((_request, reply) =>
      broken ? misbehave(reply) : reply.end(JSON.stringify([quoteRow('AAPL')])),
    );
    expect(await call('GET /quotes?symbols=AAPL')).toMatchObject(
      refusal(502, 'SOURCE_FAILED', expect.stringMatching(message)),
    );
    broken = false;
    clock.time += 5000;
    expect((await call('GET /quotes?symbols=AAPL')).body).toEqual([
      quoteRow('AAPL'),
    ]);
  },
);

test.each([
  ['never answers', () => {}],
  ['stalls in the middle', (_request, reply) => reply.write('[')],
])('answers 504 when the source %s', async (_, handler) => {
  const { call } = await relayTo(handler, { timeoutMs: 50 });
  expect(await call('GET /bars?symbol=AAPL')).toMatchObject(
    refusal(504, 'SOURCE_TIMEOUT'),
  );
});

test.each([
  [{ 'Retry-After': '30' }, 30],
  [{ 'Retry-After': new Date(START + 45_000).toUTCString() }, 45],
  [{}, 60],
])(
  'passes on a 429 with %j, and leaves the source alone for that long',
  async (headers, seconds) => {
    let calls = 0;
    const { call, clock } = await relayTo((_request, reply) =>
      reply.writeHead(++calls === 1 ? 429 : 200, headers).end('[]'),
    );
    const refused = await call('GET /news');
    expect(refused).toMatchObject(refusal(429, 'RATE_LIMITED'));
    expect(refused.headers.get('Retry-After')).toBe(String(seconds));

    clock.time += (seconds - 1) * 1000;
    expect((await call('GET /search?q=a')).headers.get('Retry-After')).toBe(
      '1',
    );
    expect(calls).toBe(1);
    clock.time += 1000;
    expect((await call('GET /news')).status).toBe(200);
  },
);

test('gets the other quotes from a source that refuses a batch for one unknown symbol', async () => {
  const { call } = await relayTo((request, reply) => {
    const symbols = decodeURIComponent(request.url.split('=')[1]).split(',');
    reply
      .writeHead(symbols.includes('NOPE') ? 404 : 200)
      .end(JSON.stringify(symbols.map(symbol => quoteRow(symbol))));
  });
  const { body } = await call('GET /quotes?symbols=A,B,NOPE,C,D');
  expect(body.map(quote => quote.symbol)).toEqual(['A', 'B', 'C', 'D']);
});

test('tells an unknown symbol from a source that lacks the route', async () => {
  const { call } = await relayTo((_request, reply) =>
    reply.writeHead(404).end(),
  );
  expect(await call('GET /bars?symbol=NOPE')).toMatchObject(
    refusal(404, 'UNKNOWN_SYMBOL'),
  );
  expect(await call('GET /search?q=a')).toMatchObject(
    refusal(502, 'SOURCE_FAILED'),
  );
});
