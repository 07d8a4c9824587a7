import { BarRepository } from '../../src/repositories/bars/BarRepository';
import { CacheFiles } from '../../src/repositories/cache/CacheFiles';
import { clearCache, measureCache } from '../../src/repositories/cacheUsage';
import { createMarketApi } from '../../src/services/marketApi';
import { keepOffline } from '../../src/store/market/keepOffline';
import { formatBytes } from '../../src/utils/formatBytes';
import {
  controlTime,
  launch,
  launchStore,
  MINUTE,
  settle,
  setUp,
  visit,
  wait,
  watch,
} from './support/phone';
import { cachedSymbols, named, tiny } from './support/symbols';

controlTime();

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
