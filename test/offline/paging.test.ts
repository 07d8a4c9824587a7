import { loadBackTo } from '../../src/repositories/bars/loadBackTo';
import { makeDays } from './support/market';
import {
  controlTime,
  expectBars,
  launch,
  MINUTE,
  openChart,
  settle,
  setUp,
  START,
  visit,
  wait,
} from './support/phone';

controlTime();

describe('paging', () => {
  test.each([1000, 37, 2])(
    'reaches the start of history with pages of %i',
    async pageSize => {
      const { market, phone } = setUp({ ACME: pageSize * 3 + 1 });
      market.pageSize = pageSize;
      const { series, edge } = await visit(launch(phone), Infinity);
      expectBars(series, market.bars('ACME'));
      expect(edge).toBe('start');
    },
  );

  test('a history of one bar loads, and follows that bar as it moves', async () => {
    const { market, phone } = setUp({ ACME: 1 });
    const chart = await openChart(launch(phone));
    await chart.scrollTo(100);
    market.raise('ACME');
    await wait(MINUTE);
    expectBars(chart.state().series, market.bars('ACME'));
    expect(chart.state().edge).toBe('start');
  });

  test('sixty frames near the edge share one request', async () => {
    const { market, phone } = setUp();
    const chart = await openChart(launch(phone));
    market.takeRequests();
    const release = market.hold();
    for (let frame = 1; frame <= 60; frame++) {
      await chart.scrollTo(1000 + frame * 5);
    }
    expect(chart.state()).toMatchObject({ status: 'ready', edge: 'loading' });
    release();
    await settle();
    expect(market.takeRequests()).toHaveLength(1);
    expectBars(chart.state().series, market.bars('ACME').slice(-1999));
    expect(chart.state().edge).toBe('more');
  });

  test.each(['hang', 'rateLimited', 'sourceDown'])(
    'a page that fails by %s is not the end of history, and is not retried on each frame',
    async fault => {
      const { market, phone } = setUp();
      const chart = await openChart(launch(phone));
      market.takeRequests();
      market.fault = fault;
      await chart.scrollTo(1200);
      await wait(10_000);
      for (let frame = 1; frame <= 60; frame++) {
        await chart.scrollTo(1200 + frame);
      }
      expect(chart.state().edge).toBe('failed');
      expect(market.takeRequests()).toHaveLength(1);

      market.fault = null;
      await wait(MINUTE);
      expect(chart.bars()).toHaveLength(1999);
    },
  );

  test('Retry fetches a failed page at once', async () => {
    const { market, phone } = setUp();
    const chart = await openChart(launch(phone));
    market.fault = 'sourceDown';
    await chart.scrollTo(1200);
    market.fault = null;
    chart.feed.retry();
    await settle();
    expect(chart.bars()).toHaveLength(1999);
  });

  test.each([
    ['OTHER', 'D'],
    ['ACME', 'W'],
  ])(
    'a late daily reply neither delays nor enters %s at %s',
    async (symbol, compression) => {
      const { market, phone } = setUp({ ACME: 2000, OTHER: 300 });
      const app = launch(phone);
      const release = market.hold(/ACME&compression=D/);
      (await openChart(app)).close();
      const chart = await openChart(app, compression, symbol);
      expectBars(chart.state().series, market.bars(symbol, compression));
      release();
      await settle();
      expect(chart.shown.size).toBe(1);
    },
  );

  test('a closed chart stops paging', async () => {
    const { market, phone } = setUp();
    const chart = await openChart(launch(phone));
    market.takeRequests();
    market.inTransit = chart.close;
    await chart.scrollTo(5000);
    expect(market.takeRequests()).toHaveLength(1);
  });

  test.each([
    ['out of order', days => days.toReversed()],
    ['with a price missing', days => days.with(3, { ...days[3], close: null })],
    [
      'with a date that is none',
      days => days.with(0, { ...days[0], date: '' }),
    ],
  ])('a page %s is refused', async (_, spoil) => {
    const { market, phone } = setUp({});
    market.publish('ACME', spoil(makeDays(10)));
    const chart = await openChart(launch(phone));
    expect(chart.state()).toMatchObject({ status: 'failed', series: null });
  });

  test('an unknown symbol, or one without bars, says so and raises no notice', async () => {
    const app = launch(setUp({ EMPTY: 0 }).phone);
    for (const symbol of ['NOPE', 'EMPTY']) {
      expect(await visit(app, 0, 'D', symbol)).toMatchObject({
        status: 'unknown',
        stale: false,
      });
    }
    expect(app.connection.current()).toBe('online');
  });
});

describe('the newest bars', () => {
  test('refresh each minute, and keep their series until they change', async () => {
    const { market, phone } = setUp();
    const chart = await openChart(launch(phone));
    await wait(MINUTE);
    expect(market.takeRequests()).toHaveLength(2);
    expect(chart.shown.size).toBe(1);
    expect(chart.state().fetchedAt).toBe(START + MINUTE);

    market.raise('ACME');
    market.addDays('ACME', 1);
    await wait(MINUTE);
    expect(market.takeRequests()).toHaveLength(1);
    expectBars(chart.state().series, market.bars('ACME').slice(-501));
  });

  test('rest in the background, and refresh on return', async () => {
    const { market, phone } = setUp();
    await openChart(launch(phone));
    market.takeRequests();
    phone.visible.set(false);
    await wait(10 * MINUTE);
    expect(market.takeRequests()).toHaveLength(0);
    phone.visible.set(true);
    await settle();
    expect(market.takeRequests()).toHaveLength(1);
  });
});

describe('loading back to a date', () => {
  test('reports rising progress and stops at the page that holds it', async () => {
    const chart = await openChart(launch(setUp().phone));
    const progress = [];
    await loadBackTo(chart.feed, '2012-01-03', {
      onProgress: share => progress.push(share),
    });
    expect(chart.bars()[0].date <= '2012-01-03').toBe(true);
    expect(chart.state().edge).toBe('more');
    expect(new Set(progress).size).toBeGreaterThan(2);
    expect(progress).toEqual(progress.toSorted());
    expect(progress.at(-1)).toBeLessThan(1);
  });

  test('ends at the start of history', async () => {
    const chart = await openChart(launch(setUp().phone));
    await loadBackTo(chart.feed, '1950-01-01');
    expect(chart.bars()).toHaveLength(5000);
  });

  test('ends at once when cancelled, and asks for no further page', async () => {
    const { market, phone } = setUp();
    const chart = await openChart(launch(phone));
    const release = market.hold();
    const cancel = new AbortController();
    const loading = loadBackTo(chart.feed, '1950-01-01', cancel);
    await settle();
    cancel.abort();
    await loading;
    release();
    await settle();
    expect(market.takeRequests(/before/)).toHaveLength(1);
  });

  test('rejects offline, with all that is cached on show', async () => {
    const { phone } = setUp();
    const chart = await openChart(launch(phone));
    phone.online.set(false);
    await expect(loadBackTo(chart.feed, '2012-01-03')).rejects.toThrow(
      'could not be loaded',
    );
    expect(chart.bars()).toHaveLength(1000);
  });
});
