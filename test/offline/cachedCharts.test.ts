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

const piecesOn = phone =>
  new Map(
    [...phone.files.contents].filter(([path]) => path.includes('/pieces/')),
  );

test('all that was scrolled through is there offline after a restart, as days, weeks and months', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), 2900);
  await wait(30 * MINUTE);
  phone.online.set(false);
  const app = launch(phone);
  const first = market.bars('ACME').at(-2998).date;
  expect(first).toBe('2012-12-12');

  for (const compression of ['D', 'W', 'M']) {
    const state = await visit(app, Infinity, compression);
    const wholePeriods = market
      .bars('ACME', compression)
      .filter(bar => bar.date >= first);
    expectBars(state.series, wholePeriods);
    expect(state).toMatchObject({ edge: 'offline', fetchedAt: START });
  }
});

test('a complete daily history gives its first, short week too', async () => {
  const { market, phone } = setUp({ ACME: 1202 });
  await visit(launch(phone), Infinity);
  phone.online.set(false);
  const { series, edge } = await visit(launch(phone), Infinity, 'W');
  expectBars(series, market.bars('ACME', 'W'));
  expect(edge).toBe('start');
});

test.each(['W', 'M'])(
  'newer days bring a long %s history up to date offline',
  async compression => {
    const { market, phone } = setUp();
    await visit(launch(phone), Infinity, compression);
    market.addDays('ACME', 43);
    await wait(MINUTE);
    await visit(launch(phone), 0);
    phone.online.set(false);
    const state = await visit(launch(phone), Infinity, compression);
    expectBars(state.series, market.bars('ACME', compression));
    expect(state).toMatchObject({ edge: 'start', fetchedAt: START + MINUTE });
  },
);

test('older days lengthen newer weeks offline', async () => {
  const { market, phone } = setUp({ ACME: 1500 });
  market.pageSize = 100;
  await visit(launch(phone), Infinity);
  market.addDays('ACME', 12);
  await visit(launch(phone), 0, 'W');
  phone.online.set(false);
  const { series, edge } = await visit(launch(phone), Infinity, 'W');
  expectBars(series, market.bars('ACME', 'W'));
  expect(edge).toBe('start');
});

test('a pair keeps its missing volumes, and awkward symbols keep their own files', async () => {
  const { market, phone } = setUp({
    'M&M.NS': 30,
    'M_26M.NS': 40,
    '^GSPC': 50,
  });
  market.publish(
    'EUR/USD',
    makeDays(60, '1970-02-02').map(bar => ({ ...bar, volume: null })),
  );
  for (const symbol of market.versions.keys()) {
    await visit(launch(phone), Infinity, 'D', symbol);
  }
  phone.online.set(false);
  for (const symbol of market.versions.keys()) {
    for (const compression of ['D', 'W', 'M']) {
      const { series } = await visit(launch(phone), 0, compression, symbol);
      expectBars(series, market.bars(symbol, compression));
    }
  }
});

test('a symbol never seen says that it is offline, then loads unasked', async () => {
  const { phone } = setUp();
  phone.online.set(false);
  const chart = await openChart(launch(phone));
  expect(chart.state()).toMatchObject({ status: 'offline', series: null });
  phone.online.set(true);
  await settle();
  expect(chart.state().status).toBe('ready');
});

test('an edge that needed a connection loads when it is back', async () => {
  const { phone } = setUp();
  const chart = await openChart(launch(phone));
  phone.online.set(false);
  await chart.scrollTo(1500);
  expect(chart.state().edge).toBe('offline');
  phone.online.set(true);
  await settle();
  expect(chart.bars()).toHaveLength(1999);
});

test.each(['hang', 'loginPage'])(
  'when requests end in a %s the cache shows at once and is left as it was',
  async fault => {
    const { market, phone } = setUp();
    await visit(launch(phone), 1500);
    const before = piecesOn(phone);
    await wait(MINUTE);
    market.fault = fault;
    const app = launch(phone);
    const chart = await openChart(app);
    await chart.scrollTo(1999);
    expectBars(chart.state().series, market.bars('ACME').slice(-1999));

    await wait(10_000);
    expect(app.connection.current()).toBe('unreachable');
    expect(chart.state()).toMatchObject({ stale: true, fetchedAt: START });
    expect(piecesOn(phone)).toEqual(before);
  },
);

test('opening reads one piece however long the history, and a refresh rewrites one', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), Infinity);
  const read = jest.spyOn(phone.files, 'read');
  const release = market.hold();
  market.raise('ACME');
  const before = piecesOn(phone);
  const chart = await openChart(launch(phone));
  expect(chart.bars()).toHaveLength(500);
  expect(read.mock.calls.filter(([path]) => before.has(path))).toHaveLength(1);

  release();
  await settle();
  const after = [...piecesOn(phone).keys()];
  expect(after).toHaveLength(before.size);
  expect(after.filter(path => !before.has(path))).toHaveLength(1);
});
