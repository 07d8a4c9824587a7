import { BasisFeed } from '../../src/repositories/bars/BasisFeed';
import { clearCache } from '../../src/repositories/cacheUsage';
import {
  barsOf,
  controlTime,
  expectBars,
  launch,
  MINUTE,
  openChart,
  settle,
  setUp,
  visit,
  wait,
} from './support/phone';

controlTime();

function expectCurrent(series, market, atLeast) {
  expect(series.day.length).toBeGreaterThanOrEqual(atLeast);
  expectBars(
    series,
    market.bars('ACME', series.compression).slice(-series.day.length),
  );
}

test.each(['D', 'W', 'M'])(
  'a split noticed at %s replaces days, weeks and months',
  async noticedAt => {
    const { market, phone } = setUp();
    const spans = Object.entries({ D: 2900, W: 1000, M: 200 });
    for (const [compression, total] of spans) {
      await visit(launch(phone), total, compression);
    }
    market.split('ACME', 10);
    await visit(launch(phone), 0, noticedAt);

    phone.online.set(false);
    for (const [compression, total] of spans) {
      const { series } = await visit(launch(phone), Infinity, compression);
      expectCurrent(series, market, total);
    }
  },
);

test('the first weeks fetched after a split replace the cached days', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), 1500);
  market.split('ACME', 2);
  await visit(launch(phone), 0, 'W');
  phone.online.set(false);
  expectCurrent((await visit(launch(phone), Infinity)).series, market, 1999);
});

test('an open chart swaps in one step and keeps its span', async () => {
  const { market, phone } = setUp();
  const chart = await openChart(launch(phone));
  await chart.scrollTo(2998);
  chart.shown.clear();
  market.addDays('ACME', 3);
  market.split('ACME', 10);
  await wait(MINUTE);
  expect(chart.shown.size).toBe(1);
  expectCurrent(chart.state().series, market, 3001);
});

test('a split met while paging back never joins two price bases', async () => {
  const { market, phone } = setUp();
  const chart = await openChart(launch(phone));
  market.split('ACME', 4);
  await chart.scrollTo(1500);
  expectCurrent(chart.state().series, market, 1500);
});

test('a correction to one finished bar is taken', async () => {
  const { market, phone } = setUp();
  const chart = await openChart(launch(phone));
  await chart.scrollTo(1500);
  market.raise('ACME', -900);
  await wait(MINUTE);
  expectCurrent(chart.state().series, market, 1500);
});

test('a refetch that is cut short leaves the old history whole', async () => {
  const { market, phone } = setUp();
  const old = barsOf((await visit(launch(phone), 2998)).series);
  market.split('ACME', 10);
  market.inTransit = address =>
    /before/.test(address) && phone.online.set(false);
  await visit(launch(phone), 0);
  expectBars((await visit(launch(phone), Infinity)).series, old);
});

test('a reply from before a split is dropped when it lands after one from since', async () => {
  const { market, phone } = setUp();
  const app = launch(phone);
  const release = market.hold(/compression=D/);
  const daily = await openChart(app);
  market.split('ACME', 2);
  await openChart(app, 'W');
  release();
  await settle();
  expect(daily.shown.size).toBe(1);
  expectCurrent(daily.state().series, market, 500);
});

test.each([998, 999, 1000, 2500])(
  'an absence of %i trading days leaves no hole',
  async away => {
    const { market, phone } = setUp();
    await visit(launch(phone), 0);
    market.addDays('ACME', away);
    const chart = await openChart(launch(phone));
    expectCurrent(chart.state().series, market, 500 + away);
  },
);

describe('the closes that drawings are measured against', () => {
  const BARS = [
    { date: '2010-03-03', compression: 'D' },
    { date: '2023-05-01', compression: 'W' },
    { date: '2006-02-01', compression: 'M' },
  ];
  const closesAt = market =>
    BARS.map(
      ({ date, compression }) =>
        market.bars('ACME', compression).find(bar => bar.date === date).close,
    );

  async function follow(app, bars = BARS) {
    const feed = new BasisFeed(app.bars, 'ACME');
    feed.open();
    await feed.follow(bars);
    await settle();
    return () => Object.values(feed.current());
  }

  test('follow a split, a restart offline and a cleared cache', async () => {
    const { market, phone } = setUp();
    const app = launch(phone);
    const chart = await openChart(app, 'W');
    const closes = await follow(app);
    expect(closes()).toEqual(closesAt(market));

    market.split('ACME', 10);
    await wait(MINUTE);
    expect(closes()).toEqual(closesAt(market));
    chart.close();

    phone.online.set(false);
    expect((await follow(launch(phone)))()).toEqual(closesAt(market));

    phone.online.set(true);
    await clearCache(app);
    expect((await follow(launch(phone)))()).toEqual(closesAt(market));
  });

  test('are null for a day without trading, before the listing and in the future', async () => {
    const dates = ['2024-06-01', '1990-01-02', '2031-01-02'];
    const closes = await follow(
      launch(setUp({ ACME: 50 }).phone),
      dates.map(date => ({ date, compression: 'D' })),
    );
    expect(closes()).toEqual([null, null, null]);
  });
});
