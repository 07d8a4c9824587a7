import times from 'lodash/times';
import { openRelay } from './support/relay';
import { quoteRow } from './support/scriptedSource';

test('makes one source call for many identical requests at once, and none while it is fresh', async () => {
  const { relay, source, clock } = openRelay();
  const askAll = () =>
    Promise.all(
      times(20, () => [
        relay.quotes(['AAPL']),
        relay.search('a'),
        relay.news([]),
      ]).flat(),
    );
  await askAll();
  await askAll();
  expect(source.calls).toEqual(['quotes AAPL', 'search a', 'news']);
  clock.time += 10 * 60_000;
  await askAll();
  expect(source.calls).toHaveLength(6);
});

test('asks only for the symbols that no other request has asked for', async () => {
  const { relay, source } = openRelay({
    quoteRows: ['A', 'B', 'C'].map(symbol => quoteRow(symbol)),
  });
  const [, second] = await Promise.all([
    relay.quotes(['A', 'B']),
    relay.quotes(['C', 'B']),
  ]);
  expect(second).toEqual([quoteRow('C'), quoteRow('B')]);
  expect(source.calls).toEqual(['quotes A,B', 'quotes C']);
});

test.each([
  { lastPrice: null },
  { lastPrice: undefined },
  { lastPrice: 0 },
  { lastPrice: -1 },
  { lastPrice: 90, quotedAt: '2024-05-01T16:00:00+02:00' },
])('keeps the last good quote when the source sends %j', async fields => {
  const { relay, source, clock } = openRelay();
  await relay.quotes(['AAPL']);
  source.quoteRows = [
    quoteRow('AAPL', { quotedAt: '2024-05-01T15:01:00Z', ...fields }),
  ];
  clock.time += 60_000;
  expect(await relay.quotes(['AAPL'])).toEqual([
    quoteRow('AAPL', { stale: true }),
  ]);
  expect(source.calls).toHaveLength(2);
});

test('a quote dated years ahead does not shut out the true ones', async () => {
  const { relay, source, clock } = openRelay({
    quoteRows: [quoteRow('AAPL', { quotedAt: '2042-05-01T15:00:00Z' })],
  });
  await relay.quotes(['AAPL']);
  source.quoteRows = [quoteRow('AAPL', { lastPrice: 120 })];
  clock.time += 60_000;
  expect(await relay.quotes(['AAPL'])).toEqual(source.quoteRows);
});

describe('London prices', () => {
  const days = [
    {
      date: '2024-05-01',
      open: 200.1,
      high: 204.35,
      low: 199,
      close: 203.3,
      volume: 500,
    },
  ];
  const london = fields =>
    openRelay({
      days,
      quoteRows: [quoteRow('BARC.L', { open: 109.1, ...fields })],
    }).relay;

  test.each(['GBp', 'GBX'])('in %s become pounds', async currency => {
    const relay = london({ currency });
    expect(await relay.bars('BARC.L', 'D')).toEqual([
      {
        date: '2024-05-01',
        open: 2.001,
        high: 2.0435,
        low: 1.99,
        close: 2.033,
        volume: 500,
      },
    ]);
    expect(await relay.quotes(['BARC.L'])).toEqual([
      quoteRow('BARC.L', {
        currency: 'GBP',
        lastPrice: 1.1,
        change: 0.012,
        high52: 1.3,
        low52: 0.8,
        open: 1.091,
      }),
    ]);
  });

  test('in GBP stay as they are', async () => {
    expect(await london({ currency: 'GBP' }).bars('BARC.L', 'D')).toEqual(days);
  });

  test('of a halted symbol still become pounds', async () => {
    const relay = london({ currency: 'GBp', lastPrice: null });
    expect(await relay.quotes(['BARC.L'])).toEqual([]);
    expect(await relay.bars('BARC.L', 'D')).toMatchObject([{ close: 2.033 }]);
  });

  test('are refused when nothing tells their unit', async () => {
    await expect(openRelay({ days }).relay.bars('BARC.L', 'D')).rejects.toThrow(
      'pence from pounds',
    );
  });
});

test('one malformed quote fails neither a batch nor its own bars', async () => {
  const { relay, source } = openRelay({
    quoteRows: [quoteRow('A'), quoteRow('B', { change: null })],
  });
  await relay.quotes(['A']);
  expect(await relay.quotes(['A', 'B'])).toEqual([quoteRow('A')]);
  expect(await relay.bars('B', 'D')).toEqual(source.days);
});
