import times from 'lodash/times';
import {
  symbolsHidden,
  symbolsShown,
} from '../../src/store/market/quotesSlice';
import { refreshQuotes } from '../../src/store/market/refreshQuotes';
import {
  selectConnection,
  selectQuote,
  selectQuoteFetchedAt,
  selectQuotes,
} from '../../src/store/market/selectors';
import { openStore } from '../../src/store/openStore';
import { makeQuote } from './support/market';
import {
  controlTime,
  launchStore,
  MINUTE,
  settle,
  setUp,
  START,
  wait,
  watch,
} from './support/phone';

controlTime();

const BOTH = '/quotes?symbols=AAA%2CBBB';
let market, phone, app;
const quoteRequests = () => market.takeRequests(/quotes/);

beforeEach(async () => {
  ({ market, phone } = setUp({ AAA: 5, BBB: 5, CCC: 5 }));
  app = await launchStore(phone);
  await watch(app, ['AAA', 'BBB']);
  market.takeRequests();
});

async function refreshFromColdStore() {
  const { store, load } = openStore(phone);
  await load();
  return store.dispatch(refreshQuotes());
}

describe('quotes', () => {
  test('refresh in one batch each minute, on return, on reconnect and on pull', async () => {
    await wait(2 * MINUTE);
    expect(quoteRequests()).toEqual([BOTH, BOTH]);

    for (const signal of [phone.visible, phone.online]) {
      signal.set(false);
      await wait(5 * MINUTE);
      expect(quoteRequests()).toEqual([]);
      signal.set(true);
      await settle();
      expect(quoteRequests()).toEqual([BOTH]);
    }

    expect(await app.dispatch(refreshQuotes())).toHaveLength(2);
  });

  test('a symbol on screen is fetched at once, and followed until its last view closes', async () => {
    app.dispatch(symbolsShown(['CCC']));
    app.dispatch(symbolsShown(['CCC']));
    app.dispatch(symbolsHidden(['CCC']));
    await wait(MINUTE);
    app.dispatch(symbolsHidden(['CCC']));
    await wait(MINUTE);
    expect(quoteRequests()).toEqual([
      '/quotes?symbols=CCC',
      `${BOTH}%2CCCC`,
      BOTH,
    ]);
  });

  test('an unchanged quote keeps its object', async () => {
    const before = app.select(selectQuotes);
    await wait(MINUTE);
    expect(app.select(selectQuotes)).toBe(before);

    market.quotes.set('BBB', makeQuote('BBB', { lastPrice: 111 }));
    await wait(MINUTE);
    expect(app.select(selectQuote, 'AAA')).toBe(before.AAA);
    expect(app.select(selectQuote, 'BBB').lastPrice).toBe(111);
  });

  test.each([
    ['absent', { lastPrice: null }],
    ['zero', { lastPrice: 0 }],
    [
      'older than the one held',
      { lastPrice: 90, quotedAt: '2024-06-07T16:59:00+02:00' },
    ],
  ])(
    'a price that is %s leaves the last good one, with its age',
    async (_, changes) => {
      market.quotes.set('AAA', makeQuote('AAA', changes));
      await wait(MINUTE);
      expect(await app.dispatch(refreshQuotes())).toEqual([makeQuote('BBB')]);
      expect(app.select(selectQuote, 'AAA').lastPrice).toBe(110);
      expect(app.select(selectQuoteFetchedAt, 'AAA')).toBe(START);
    },
  );

  test('a quote dated far in the future does not shut out later ones', async () => {
    market.quotes.set(
      'AAA',
      makeQuote('AAA', { quotedAt: '2042-06-07T15:00:00Z' }),
    );
    await wait(MINUTE);
    market.quotes.set('AAA', makeQuote('AAA', { lastPrice: 120 }));
    await wait(MINUTE);
    expect(app.select(selectQuote, 'AAA').lastPrice).toBe(120);
  });

  test('a cold start with no network shows them with their time', async () => {
    await app.quit();
    await wait(90 * MINUTE);
    phone.online.set(false);
    app = await launchStore(phone);
    expect(app.select(selectConnection)).toBe('offline');
    expect(app.select(selectQuote, 'AAA')).toEqual(makeQuote('AAA'));
    expect(app.select(selectQuoteFetchedAt, 'AAA')).toBe(START);
  });

  test('a cold store fetches them, and never passes cached ones off as fresh', async () => {
    await app.quit();
    expect(await refreshFromColdStore()).toHaveLength(2);
    phone.online.set(false);
    expect(await refreshFromColdStore()).toEqual([]);
  });

  test('1,200 symbols take three requests, and 200 of them stay cached once they are left', async () => {
    const symbols = times(1200, index => `S${index}`);
    symbols.forEach(symbol => market.quotes.set(symbol, makeQuote(symbol)));
    app.dispatch(symbolsShown(symbols));
    await settle();
    expect(quoteRequests()).toHaveLength(3);
    expect((await app.quotes.cache.open()).size).toBe(1202);
    app.dispatch(symbolsHidden(symbols));
    await wait(MINUTE);
    expect((await app.quotes.cache.open()).size).toBe(202);
  });
});

describe('the connection', () => {
  async function earnPause() {
    await wait(20_000);
    market.fault = 'rateLimited';
    await app.dispatch(refreshQuotes());
    market.fault = null;
    market.takeRequests();
  }

  test('one pause covers the timer, a pull, a search, the background and a restart', async () => {
    await earnPause();
    await wait(50_000);
    await app.dispatch(refreshQuotes());
    await expect(app.search('a', null)).rejects.toMatchObject({ status: 429 });
    await app.quit();
    await refreshFromColdStore();
    app = await launchStore(phone);
    await wait(9_999);
    expect(market.takeRequests()).toEqual([]);
    expect(app.select(selectConnection)).toBe('rateLimited');
    expect(app.select(selectQuote, 'AAA').lastPrice).toBe(110);

    await wait(1);
    expect(quoteRequests()).toEqual([BOTH]);
    expect(app.select(selectConnection)).toBe('online');
  });

  test('setting the clock back does not stretch a pause', async () => {
    await earnPause();
    phone.clock.advance(-600 * MINUTE);
    await wait(MINUTE);
    expect(app.select(selectConnection)).toBe('online');
  });

  test.each(['hang', 'loginPage', 'sourceDown'])(
    'a %s makes the server unreachable until it answers again',
    async fault => {
      market.fault = fault;
      await wait(MINUTE + 10_000);
      expect(app.select(selectConnection)).toBe('unreachable');
      expect(app.select(selectQuoteFetchedAt, 'AAA')).toBe(START);
      market.fault = null;
      await wait(15_000);
      expect(app.select(selectConnection)).toBe('online');
    },
  );

  test('a request that times out after a later one succeeded raises no notice', async () => {
    market.fault = 'hang';
    app.dispatch(refreshQuotes());
    await settle();
    market.fault = null;
    await app.dispatch(refreshQuotes());
    await wait(10_000);
    expect(app.select(selectConnection)).toBe('online');
  });

  test('one route that always fails starts no storm of retries', async () => {
    market.inTransit = address =>
      /news/.test(address) && Promise.reject(new Error('Reset'));
    app.keepFresh(() =>
      app.news.fetch([]).then(
        () => true,
        () => false,
      ),
    );
    await wait(5 * MINUTE);
    expect(market.takeRequests().length).toBeLessThan(35);
  });
});
