import { createMemoryFiles, createTestServices } from '../support/services';
import version1 from './fixtures/cache-v1.json';
import { makeDays, makeQuote, makeStory, Market } from './support/market';
import { controlTime, expectBars, launch, START, visit } from './support/phone';

controlTime();

test('a cache written in version 1 opens whole, with no network', async () => {
  const files = createMemoryFiles(new Map(Object.entries(version1)));
  const phone = createTestServices({ files });
  phone.online.set(false);
  const app = launch(phone);
  const market = new Market({
    ACME: makeDays(7),
    'EUR/USD': makeDays(3).map(bar => ({ ...bar, volume: null })),
  });

  for (const [symbol, compression, edge] of [
    ['ACME', 'D', 'start'],
    ['ACME', 'W', 'start'],
    ['EUR/USD', 'D', 'offline'],
  ]) {
    const state = await visit(app, Infinity, compression, symbol);
    expectBars(state.series, market.bars(symbol, compression));
    expect(state).toMatchObject({ edge, fetchedAt: START });
  }
  expect((await app.quotes.cache.open()).get('ACME')).toEqual({
    value: makeQuote('ACME'),
    fetchedAt: START,
  });
  expect(await app.news.cached([])).toEqual({
    value: [makeStory(1, null)],
    fetchedAt: START,
  });
});

test('a run that does not say when it was checked is checked at once, and not again', async () => {
  const files = createMemoryFiles(new Map(Object.entries(version1)));
  const market = new Market({ ACME: makeDays(7) });
  const phone = createTestServices({ files, backend: market });
  market.pageSize = 3;
  market.raise('ACME', 0);
  expectBars((await visit(launch(phone), 0)).series, market.bars('ACME'));

  market.takeRequests();
  await visit(launch(phone), 0);
  expect(market.takeRequests()).toHaveLength(1);
});
