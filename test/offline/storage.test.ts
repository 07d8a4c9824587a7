import times from 'lodash/times';
import { BarRepository } from '../../src/repositories/bars/BarRepository';
import { CacheFiles } from '../../src/repositories/cache/CacheFiles';
import { clearCache, measureCache } from '../../src/repositories/cacheUsage';
import { createMarketApi } from '../../src/services/marketApi';
import { keepOffline } from '../../src/store/market/keepOffline';
import { selectConnection } from '../../src/store/market/selectors';
import { formatBytes } from '../../src/utils/formatBytes';
import {
  controlTime,
  expectBars,
  launch,
  launchStore,
  MINUTE,
  openChart,
  settle,
  setUp,
  visit,
  wait,
  watch,
} from './support/phone';

controlTime();

const named = count => times(count, index => `S${index}`);
const tiny = symbols => Object.fromEntries(symbols.map(symbol => [symbol, 20]));
const cachedSymbols = phone =>
  [
    ...new Set(
      [...phone.files.contents.keys()].flatMap(
        path => path.match(/^bars\/(\w+)/)?.[1] ?? [],
      ),
    ),
  ].sort();

describe('prefetch', () => {
  test('a watched chart that was never opened works offline', async () => {
    const { market, phone } = setUp();
    const app = await launchStore(phone);
    await watch(app, ['ACME']);
    await app.quit();
    phone.online.set(false);
    const { series } = await visit(launch(phone), Infinity);
    expectBars(series, market.bars('ACME').slice(-1000));
  });

  test('waits behind the chart, then goes three at a time', async () => {
    const { market, phone } = setUp(tiny(['ACME', ...named(8)]));
    const app = await launchStore(phone);
    const releaseChart = market.hold(/ACME/);
    await openChart(app);
    await watch(app, named(8));
    expect(market.takeRequests(/bars.symbol=S/)).toEqual([]);

    const release = market.hold();
    releaseChart();
    await settle();
    expect(market.takeRequests(/bars/)).toHaveLength(3);
    release();
    await settle();
    expect(market.takeRequests(/bars/)).toHaveLength(5);
  });

  test('spreads a long list over minutes, and fetches it again only after six hours', async () => {
    const { market, phone } = setUp(tiny(named(70)));
    const app = await launchStore(phone);
    await watch(app, named(70));
    expect(market.takeRequests(/bars/)).toHaveLength(60);
    await wait(MINUTE);
    expect(market.takeRequests(/bars/)).toHaveLength(10);

    await app.quit();
    await launchStore(phone);
    expect(market.takeRequests(/bars/)).toEqual([]);
    phone.clock.advance(360 * MINUTE);
    await wait(2 * MINUTE);
    expect(market.takeRequests(/bars/)).toHaveLength(70);
  });

  test('stops for a rate limit and goes on when the pause ends', async () => {
    const { market, phone } = setUp(tiny(named(9)));
    const app = await launchStore(phone);
    market.inTransit = () => (market.fault = 'rateLimited');
    await watch(app, named(9));
    market.inTransit = () => {};
    market.fault = null;
    await wait(MINUTE - 1);
    expect(market.takeRequests(/bars/)).toHaveLength(3);
    await wait(1);
    expect(cachedSymbols(phone)).toEqual(named(9));
  });

  test('a symbol that keeps failing raises no notice and is left alone for a while', async () => {
    const { market, phone } = setUp(tiny(named(5)));
    market.inTransit = address =>
      /symbol=S4/.test(address) && Promise.reject(new Error('Reset'));
    const app = await launchStore(phone);
    await watch(app, named(5));
    expect(app.select(selectConnection)).toBe('online');
    await wait(5 * MINUTE);
    expect(market.takeRequests(/symbol=S4/)).toHaveLength(1);
  });
});

describe('Keep offline', () => {
  async function keepUntilPage(page, interrupt) {
    const { market, phone } = setUp();
    const app = await launchStore(phone);
    const states = [];
    app.kept.subscribe(kept => states.push(kept.ACME));
    market.inTransit = address =>
      /before/.test(address) && --page === 0 && interrupt({ app, phone });
    app.dispatch(keepOffline('ACME', true));
    await settle();
    return { market, phone, app, states };
  }

  test('downloads the whole history with rising progress', async () => {
    const { market, phone, states } = await keepUntilPage(Infinity);
    const tenths = states.flatMap(state =>
      state?.phase === 'downloading' ? Math.round(state.fraction * 10) : [],
    );
    expect([...new Set(tenths)]).toEqual([0, 2, 4, 6, 8, 10]);
    expect(states.at(-1)).toEqual({
      phase: 'complete',
      since: market.bars('ACME')[0].date,
    });

    phone.online.set(false);
    for (const compression of ['D', 'W', 'M']) {
      const { series, edge } = await visit(
        launch(phone),
        Infinity,
        compression,
      );
      expectBars(series, market.bars('ACME', compression));
      expect(edge).toBe('start');
    }
  });

  test('Cancel asks for no further page', async () => {
    const { market, states } = await keepUntilPage(2, ({ app }) =>
      app.dispatch(keepOffline('ACME', false)),
    );
    await wait(5 * MINUTE);
    expect(market.takeRequests(/compression=D&before/)).toHaveLength(2);
    expect(states.at(-1)).toBeUndefined();
  });

  test('resumes after a lost network and a restart, and fetches no page twice', async () => {
    const { market, phone, app } = await keepUntilPage(3, world =>
      world.phone.online.set(false),
    );
    expect(app.kept.current().ACME.phase).toBe('interrupted');
    await app.quit();
    const again = await launchStore(phone);
    phone.online.set(true);
    await settle();
    expect(again.kept.current().ACME.phase).toBe('complete');
    const pages = market.takeRequests(/before/);
    expect(new Set(pages).size).toBe(pages.length);
  });

  test('on a full disk it says so at the first page, and finishes once there is room', async () => {
    const { market, phone } = setUp();
    const write = jest
      .spyOn(phone.files, 'write')
      .mockRejectedValue(new Error('ENOSPC'));
    const app = await launchStore(phone);
    app.dispatch(keepOffline('ACME', true));
    await settle();
    expect(app.kept.current().ACME.phase).toBe('unsaved');
    expect(market.takeRequests(/before/)).toEqual([]);
    write.mockRestore();
    await wait(MINUTE);
    expect(app.kept.current().ACME.phase).toBe('complete');
  });

  test('a piece found damaged offline is downloaded again on reconnect', async () => {
    const { market, phone, app } = await keepUntilPage(Infinity);
    const { contents } = phone.files;
    const oldest = [...contents.keys()].findLast(path => /pieces/.test(path));
    contents.set(oldest, 'garbage');
    phone.online.set(false);
    expect((await visit(app, Infinity)).edge).toBe('offline');

    phone.online.set(true);
    await settle();
    phone.online.set(false);
    expectBars(
      (await visit(launch(phone), Infinity)).series,
      market.bars('ACME'),
    );
  });

  test('stays whole through a split, without the chart being opened', async () => {
    const { market, phone } = await keepUntilPage(Infinity);
    market.split('ACME', 5);
    phone.clock.advance(360 * MINUTE);
    await wait(MINUTE);
    phone.online.set(false);
    expectBars(
      (await visit(launch(phone), Infinity)).series,
      market.bars('ACME'),
    );
  });
});

describe('the size cap', () => {
  test('removes the least recently used, across restarts, and never a kept or open symbol', async () => {
    const { phone } = setUp(tiny(named(6)));
    const app = launch(phone);
    await visit(app, 0, 'D', 'S0');
    const roomForThree = (await measureCache(app)).barBytes * 3.5;
    async function use(symbol, capBytes = roomForThree) {
      await wait(MINUTE);
      const api = createMarketApi(call => app.connection.send(call));
      const bars = new BarRepository(
        api,
        phone.clock,
        new CacheFiles(phone.files),
        capBytes,
      );
      bars.protect(['S0']);
      await visit({ ...app, bars }, 0, 'D', symbol);
    }

    await use('S1');
    await use('S2');
    phone.online.set(false);
    await use('S1');
    phone.online.set(true);
    await use('S3');
    expect(cachedSymbols(phone)).toEqual(['S0', 'S1', 'S3']);
    await use('S4');
    expect(cachedSymbols(phone)).toEqual(['S0', 'S3', 'S4']);
    await use('S5', 1);
    expect(cachedSymbols(phone)).toEqual(['S0', 'S5']);
  });
});

describe('Clear cache', () => {
  test("removes every byte that it reported, and none of the user's data", async () => {
    const { phone } = setUp(tiny(named(2)));
    const app = await launchStore(phone);
    await watch(app, named(2));
    await app.news.fetch([]);
    await app.quit();
    await settle();
    const saved = new Map(phone.keyValue.contents);
    const usage = await measureCache(app);
    expect(usage.symbols).toBe(2);
    expect(usage.barBytes + usage.quoteAndNewsBytes).toBe(
      [...phone.files.contents.values()].join('').length,
    );

    await clearCache(app);
    expect(phone.files.contents.size).toBe(0);
    expect(await measureCache(app)).toEqual({
      symbols: 0,
      barBytes: 0,
      quoteAndNewsBytes: 0,
    });
    expect(phone.keyValue.contents).toEqual(saved);
  });

  test('a kept history downloads again', async () => {
    const { phone } = setUp({ ACME: 1500 });
    const app = await launchStore(phone);
    app.dispatch(keepOffline('ACME', true));
    await settle();
    await clearCache(app);
    await settle();
    phone.online.set(false);
    expect((await visit(launch(phone), Infinity)).series.day).toHaveLength(
      1500,
    );
  });
});

test.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [999_000, '999 kB'],
  [999_001, '1 MB'],
  [1_260_000, '1.3 MB'],
])('%i bytes read as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
