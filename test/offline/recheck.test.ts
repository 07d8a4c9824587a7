import { keepOffline } from '../../src/store/market/keepOffline';
import { selectConnection } from '../../src/store/market/selectors';
import {
  barsOf,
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
import { named } from './support/symbols';

controlTime();

const DAY = 24 * 60 * MINUTE;
const WEEK = 7 * DAY;

/** A phone that holds all 3,500 days. */
async function withWholeHistory() {
  const { market, phone } = setUp({ ACME: 3500 });
  await visit(launch(phone), Infinity);
  market.takeRequests();
  return { market, phone };
}

async function heldOffline(phone, compression = 'D') {
  phone.online.set(false);
  return (await visit(launch(phone), Infinity, compression)).series;
}

test.each(['D', 'W'])(
  'a correction 3,000 days back reaches a week-old chart at %s in one step',
  async compression => {
    const { market, phone } = setUp({ ACME: 3500 });
    market.pageSize = 400;
    await visit(launch(phone), Infinity, compression);
    const chart = await openChart(launch(phone), compression);
    await chart.scrollTo(Infinity);
    const old = chart.state().series;
    chart.shown.clear();
    market.raise('ACME', -3000);
    phone.clock.advance(WEEK);
    await wait(MINUTE);
    expectBars(chart.state().series, market.bars('ACME', compression));
    chart.shown.delete(old);
    expect(chart.shown.size).toBe(1);
  },
);

test('a kept history is corrected without being opened', async () => {
  const { market, phone } = setUp({ ACME: 3500 });
  const app = await launchStore(phone);
  app.dispatch(keepOffline('ACME', true));
  await settle();
  market.publish('ACME', market.bars('ACME').toSpliced(100, 1));
  phone.clock.advance(WEEK);
  await wait(MINUTE);
  await app.quit();
  expectBars(await heldOffline(phone), market.bars('ACME'));
});

test('older days that the source has gained are taken', async () => {
  const { market, phone } = setUp({ ACME: 3500 });
  const days = market.bars('ACME');
  market.publish('ACME', days.slice(1000));
  await visit(launch(phone), Infinity);
  market.publish('ACME', days);
  phone.clock.advance(WEEK);
  await visit(launch(phone), 0);
  expectBars(await heldOffline(phone), days);
});

test('an unchanged history costs a request a page and two more, once a week, and no bar is rewritten', async () => {
  const { market, phone } = await withWholeHistory();
  const pieces = () =>
    [...phone.files.contents.keys()].filter(path => /pieces/.test(path));
  const before = pieces();
  const extraRequests = [];
  for (const days of [6, 1, 6, 1]) {
    phone.clock.advance(days * DAY);
    await visit(launch(phone), 0);
    extraRequests.push(market.takeRequests().length - 1);
  }
  expect(extraRequests).toEqual([0, 6, 0, 6]);
  expect(pieces()).toEqual(before);
});

test('the chart pages and refreshes while a check hangs', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), 1500);
  const [secondPage] = market.takeRequests(/before/);
  const release = market.hold(new RegExp(secondPage.slice(-10)));
  market.raise('ACME', -1800);
  phone.clock.advance(WEEK);
  const chart = await openChart(launch(phone));
  await chart.scrollTo(3500);
  market.raise('ACME');
  await chart.feed.refresh();
  expect(chart.bars().length).toBeGreaterThan(3500);
  expect(chart.bars().at(-1)).toEqual(market.bars('ACME').at(-1));

  release();
  await settle();
  const { series } = chart.state();
  expectBars(series, market.bars('ACME').slice(-series.day.length));
});

test('a check that fails keeps every bar, raises no notice, and is tried again in ten minutes', async () => {
  const { market, phone } = await withWholeHistory();
  const old = market.bars('ACME');
  market.raise('ACME', 5);
  market.inTransit = address =>
    /before/.test(address) && Promise.reject(new Error('Reset'));
  phone.clock.advance(WEEK);
  const app = await launchStore(phone);
  const chart = await openChart(app);
  await chart.scrollTo(Infinity);
  await wait(9 * MINUTE);
  expect(market.takeRequests(/before/)).toHaveLength(1);
  expect(app.select(selectConnection)).toBe('online');
  expect(chart.state().stale).toBe(false);
  expectBars(chart.state().series, old);

  market.inTransit = () => {};
  await wait(MINUTE);
  expectBars(chart.state().series, market.bars('ACME'));
});

describe('days that the source no longer serves', () => {
  async function afterTrim(change) {
    const { market, phone } = await withWholeHistory();
    change(market);
    const days = market.bars('ACME');
    market.publish('ACME', days.slice(700));
    phone.clock.advance(WEEK);
    await visit(launch(phone), 0);
    return { days, held: barsOf(await heldOffline(phone)) };
  }

  test.each([
    ['a check', () => {}],
    ['an old correction', market => market.raise('ACME', -2000)],
    ['a recent correction', market => market.raise('ACME', -20)],
  ])('stay through %s', async (_, change) => {
    const { days, held } = await afterTrim(change);
    expect(JSON.stringify(held)).toBe(JSON.stringify(days));
  });

  test('go after a split, which leaves them on another price basis', async () => {
    const { days, held } = await afterTrim(market => market.split('ACME', 2));
    expect(JSON.stringify(held)).toBe(JSON.stringify(days.slice(700)));
  });
});

describe.each(['W', 'M'])('a %s bar that the source has cut', compression => {
  /** The source's history now starts on Thursday 22 September 2022. */
  async function afterTrim(held = compression) {
    const { market, phone } = setUp({ ACME: 6000 });
    await visit(launch(phone), Infinity, held);
    const whole = market.bars('ACME', compression);
    const days = market.bars('ACME').filter(bar => bar.date >= '2022-09-22');
    market.publish('ACME', days);
    market.takeRequests();
    return { market, phone, whole };
  }

  test('stays whole, and a refresh still costs one request', async () => {
    const { market, phone, whole } = await afterTrim();
    const chart = await openChart(launch(phone), compression);
    await chart.scrollTo(Infinity);
    await wait(2 * MINUTE);
    expect(market.takeRequests()).toHaveLength(3);
    expectBars(chart.state().series, whole);
  });

  test('stays on show, with those before it, once newer days are held', async () => {
    const { phone, whole } = await afterTrim();
    await visit(launch(phone), Infinity, 'D');
    expectBars(await heldOffline(phone, compression), whole);
  });

  test('gives way to the whole one that older days make', async () => {
    const { phone, whole } = await afterTrim('D');
    const { series } = await visit(launch(phone), Infinity, compression);
    expectBars(series, whole);
  });

  test('lets the other compression load after a correction', async () => {
    const { market, phone } = await afterTrim();
    market.raise('ACME', -100);
    const other = compression === 'W' ? 'M' : 'W';
    const { series } = await visit(launch(phone), Infinity, other);
    expectBars(series, market.bars('ACME', other));
  });
});

test.each(['W', 'M'])(
  'paging at %s ends at the oldest held day, when the source starts after it',
  async compression => {
    const { market, phone } = setUp();
    const held = barsOf((await visit(launch(phone), 1000)).series);
    const whole = market
      .bars('ACME', compression)
      .filter(bar => bar.date >= held[0].date);
    market.publish(
      'ACME',
      held.filter(bar => bar.date >= '2022-08-01'),
    );
    market.inTransit = () =>
      market.requests.length > 20 && Promise.reject(new Error('Endless'));
    const { series, edge } = await visit(launch(phone), Infinity, compression);
    expect(edge).toBe('start');
    expectBars(series, whole);
  },
);

test('checks of many long histories are spread over minutes', async () => {
  const symbols = named(20);
  const { market, phone } = setUp(
    Object.fromEntries(symbols.map(symbol => [symbol, 100])),
  );
  market.pageSize = 11;
  for (const symbol of symbols) {
    await visit(launch(phone), Infinity, 'D', symbol);
  }
  market.takeRequests();
  phone.clock.advance(WEEK);
  await watch(await launchStore(phone), symbols);
  const inFirstMinute = market.takeRequests(/bars/).length;
  await wait(10 * MINUTE);
  expect(inFirstMinute).toBeLessThan(100);
  expect(inFirstMinute + market.takeRequests(/bars/).length).toBe(20 * 13);
});
