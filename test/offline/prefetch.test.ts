import { selectConnection } from '../../src/store/market/selectors';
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
import { cachedSymbols, named, tiny } from './support/symbols';

controlTime();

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
