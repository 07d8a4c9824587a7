import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import times from 'lodash/times';
import { cleanBars } from '../../server/market/cleanBars';
import { rollUp } from '../../src/contract/rollUp';
import { allPages, openRelay } from './support/relay';
import { tradingDays } from './support/scriptedSource';

describe('cleaning', () => {
  const bar = (day, open, high, low, close, volume = 5) => ({
    date: `2024-05-0${day}`,
    open,
    high,
    low,
    close,
    volume,
  });

  test('sorts, keeps the later of two rows, and mends or drops bad prices', () => {
    const rows = [
      bar(7, 10, 8, 12, 11, -1),
      bar(1, 1, 1, 1, 1),
      bar(2, 0, null, -3, 20, 6e9),
      bar(3, 5, 6, 4, null),
      bar(4, 5, 6, 4, 0),
      { date: 'yesterday', close: 3 },
      { date: '2024-05-06', close: 7 },
      bar(1, 2, 3, 1, 4),
    ];
    expect(cleanBars('AAPL', rows).bars).toEqual([
      bar(1, 2, 4, 1, 4),
      bar(2, 20, 20, 20, 20, 6e9),
      bar(6, 7, 7, 7, 7, null),
      bar(7, 10, 12, 8, 11, null),
    ]);
  });

  test('gives a currency pair no volume', () => {
    expect(cleanBars('EUR/USD', [bar(1, 1, 1, 1, 1, 0)]).bars).toEqual([
      bar(1, 1, 1, 1, 1, null),
    ]);
  });
});

describe('paging', () => {
  test.each([
    [1, 70],
    [2, 70],
    [333, 5400],
    [1000, 2000],
    [100_000, 22_500],
  ])(
    'gives whole periods from source pages of %i, over %i days',
    async (pageSize, count) => {
      const days = tradingDays(count);
      for (const compression of ['D', 'W', 'M']) {
        const { relay } = openRelay({ days, pageSize });
        const pages = await allPages(before =>
          relay.bars('AAPL', compression, before),
        );
        expect(JSON.stringify(pages.flat())).toBe(
          JSON.stringify(rollUp(days, compression)),
        );
        expect(pages.slice(1).filter(page => page.length !== 1000)).toEqual([]);
      }
    },
  );

  test('does not cut the period that holds `before`', async () => {
    const { relay, source } = openRelay();
    expect(await relay.bars('AAPL', 'W', '1967-01-11')).toEqual(
      rollUp(source.days, 'W').slice(0, 2),
    );
  });

  test('reads past source pages that hold no price', async () => {
    const days = tradingDays(60).map((day, index) =>
      index % 30 >= 10 ? { ...day, close: null } : day,
    );
    const { relay } = openRelay({ days, pageSize: 5 });
    expect(await relay.bars('AAPL', 'D')).toEqual(
      days.filter(day => day.close),
    );
  });

  test('gives a short page of whole periods when the source is slow', async () => {
    const { relay, source, clock } = openRelay({
      days: tradingDays(3000),
      pageSize: 100,
    });
    source.onCall = () => (clock.time += 1000);
    const page = await relay.bars('AAPL', 'W');
    expect(page.length).toBeLessThan(100);
    expect(page).toEqual(rollUp(source.days, 'W').slice(-page.length));
  });

  test('gives up on a long walk in time, and goes on from there when asked again', async () => {
    const { relay, source, clock } = openRelay({
      days: tradingDays(1500),
      pageSize: 100,
    });
    source.onCall = () => (clock.time += 1000);
    await expect(relay.bars('AAPL', 'D', '1967-01-06')).rejects.toMatchObject({
      status: 504,
    });
    expect(await relay.bars('AAPL', 'D', '1967-01-06')).toEqual(tradingDays(2));
  });
});

describe('the cache', () => {
  const script = () => ({ days: tradingDays(2500), pageSize: 1200 });

  test('shares one source call, and its failure, between identical requests', async () => {
    const { relay, source } = openRelay({
      ...script(),
      onCall: () => Promise.reject(new Error('down')),
    });
    const ask = async () =>
      (await Promise.allSettled(times(30, () => relay.bars('AAPL', 'D')))).map(
        ({ status }) => status,
      );
    expect(await ask()).toEqual(Array(30).fill('rejected'));
    source.onCall = () => {};
    expect(await ask()).toEqual(Array(30).fill('fulfilled'));
    await ask();
    expect(source.calls).toEqual([
      'bars',
      'quotes AAPL',
      'bars',
      'quotes AAPL',
    ]);
  });

  test('takes a moved price and new days without reading old pages again', async () => {
    const { relay, source, clock } = openRelay(script());
    source.days[2499].close -= 1;
    await relay.bars('AAPL', 'M');
    Object.assign(source, { days: tradingDays(2503), calls: [] });
    clock.time += 15_000;
    expect(await relay.bars('AAPL', 'M')).toEqual(rollUp(source.days, 'M'));
    expect(source.calls).toEqual(['bars']);
  });

  test('restates even its oldest page 15 seconds after a split', async () => {
    const { relay, source, clock } = openRelay(script());
    await relay.bars('AAPL', 'M');
    source.days = tradingDays(2500, 0.5);
    clock.time += 15_000;
    expect(await relay.bars('AAPL', 'D', '1967-01-06')).toEqual(
      tradingDays(2, 0.5),
    );
  });

  test('takes a correction deep in history within an hour', async () => {
    const { relay, source, clock } = openRelay(script());
    await relay.bars('AAPL', 'M');
    source.days[0].high = 500;
    for (let step = 0; step < 3; step++) {
      clock.time += 20 * 60_000;
      await relay.bars('AAPL', 'D');
    }
    expect((await relay.bars('AAPL', 'M'))[0].high).toBe(500);
  });

  test('refuses a source that restates on every call', async () => {
    const { relay, source } = openRelay({ pageSize: 10 });
    source.onCall = () => (source.days = tradingDays(30, source.calls.length));
    await expect(relay.bars('AAPL', 'D')).rejects.toThrow('keeps changing');
  });

  test('never joins two price bases, whenever splits and new days arrive', async () => {
    const event = fc.record({
      atCall: fc.nat(40),
      splits: fc.boolean(),
      newDays: fc.nat(12),
    });
    const request = fc.record({
      compression: fc.constantFrom('D', 'W', 'M'),
      waitMs: fc.constantFrom(0, 20_000),
    });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 40 }),
      fc.array(event, { maxLength: 3 }),
      fc.array(request, { minLength: 1, maxLength: 6 }),
      async (pageSize, count, events, requests) => {
        const { relay, source, clock } = openRelay({
          days: tradingDays(count),
          pageSize,
        });
        const versions = [source.days];
        let factor = 1;
        source.onCall = () => {
          for (const { splits, newDays } of events.filter(
            ({ atCall }) => atCall === source.calls.length,
          )) {
            factor /= splits ? 2 : 1;
            source.days = tradingDays(source.days.length + newDays, factor);
            versions.push(source.days);
          }
        };
        for (const { compression, waitMs } of requests) {
          clock.time += waitMs;
          const page = await relay.bars('AAPL', compression);
          expect(
            versions.some(days => isEqual(page, rollUp(days, compression))),
          ).toBe(true);
        }
        source.onCall = () => {};
        clock.time += 15_000;
        expect(await relay.bars('AAPL', 'D')).toEqual(source.days);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 200 });
  });
});
