import mapValues from 'lodash/mapValues';
import { createMemoryFiles } from '../support/services';
import {
  controlTime,
  launch,
  MINUTE,
  openChart,
  setUp,
  visit,
  wait,
} from './support/phone';
import { expectNewestVersion, expectOneVersion } from './support/versions';

controlTime();

const DAYS = 70;

function setUpSmall() {
  const world = setUp({ ACME: DAYS });
  world.market.pageSize = 30;
  return world;
}

/** Fails the operations that `fails` picks by number. A failed write leaves half of its text. */
function withFaults(phone, fails) {
  let count = 0;
  const { contents, ...store } = phone.files;
  const files = mapValues(store, (operate, name) => async (path, ...rest) => {
    if (!fails(count++, name)) {
      return operate(path, ...rest);
    }
    if (name === 'write') {
      contents.set(path, rest[0].slice(0, rest[0].length / 2));
    }
    throw new Error('EIO');
  });
  return { ...phone, files, operations: () => count };
}

/** A first fetch, an older page, a new bar, a second compression, a split and a quote. */
async function browse(phone, market) {
  const app = launch(phone);
  for (const [compression, total, change] of [
    ['D', 50, () => {}],
    ['D', 50, () => market.addDays('ACME', 1)],
    ['W', 0, () => {}],
    ['D', 50, () => market.split('ACME', 2)],
  ]) {
    change();
    const { series } = await visit(app, total, compression);
    expectNewestVersion(series, market);
    expect(series.day.length).toBeGreaterThanOrEqual(total);
  }
  await app.quotes.fetch(['ACME']);
  await app.quotes.cache.save([]);
}

async function expectRecovery(phone, market) {
  phone.online.set(false);
  const closes = new Set();
  for (const compression of ['D', 'W', 'M']) {
    const { series } = await visit(launch(phone), Infinity, compression);
    if (series) {
      expectOneVersion(series, market);
      closes.add(series.close.at(-1));
    }
  }
  expect(closes.size).toBeLessThanOrEqual(1);
  for (const [symbol, { value }] of await launch(phone).quotes.cache.open()) {
    expect(value).toEqual(market.quotes.get(symbol));
  }

  phone.online.set(true);
  await visit(launch(phone), Infinity);
  phone.online.set(false);
  const { series, edge } = await visit(launch(phone), Infinity);
  expectNewestVersion(series, market);
  expect([series.day.length, edge]).toEqual([DAYS + 1, 'start']);

  const paths = [...phone.files.contents.keys()];
  const indexes = paths.filter(path => path.includes('/index/'));
  expect(indexes).toHaveLength(1);
  for (const piece of paths.filter(path => path.includes('/pieces/'))) {
    expect(phone.files.contents.get(indexes[0])).toContain(
      piece.split('/').pop(),
    );
  }
}

test.each([
  ['one failure', at => count => count === at],
  ['a kill', at => count => count >= at],
  ['a disk that fills', at => (count, name) => count >= at && name === 'write'],
])(
  '%s at each file operation in turn costs at most a refetch',
  async (_, failsAt) => {
    const clean = setUpSmall();
    const counted = withFaults(clean.phone, () => false);
    await browse(counted, clean.market);
    expect(counted.operations()).toBeGreaterThan(50);

    for (let at = 0; at < counted.operations(); at++) {
      const { market, phone } = setUpSmall();
      await browse(withFaults(phone, failsAt(at)), market);
      await expectRecovery(phone, market);
    }
  },
);

test('a kill at any step of a swap leaves the whole old history or the whole new one', async () => {
  const outcomes = new Set();
  for (let at = 0, reached = true; reached; at++) {
    const { market, phone } = setUpSmall();
    await visit(launch(phone), Infinity);
    market.split('ACME', 2);
    const dying = withFaults(phone, count => count >= at);
    await visit(launch(dying), 0);
    reached = dying.operations() > at;

    phone.online.set(false);
    const { series } = await visit(launch(phone), Infinity);
    expect(series.day).toHaveLength(DAYS);
    expectOneVersion(series, market);
    outcomes.add(series.close[0]);
  }
  expect(outcomes.size).toBe(2);
});

test.each([
  ['cut off', text => text.slice(0, -10)],
  ['emptied', () => ''],
  [
    'changed by one digit',
    text => text.replace(/\d(?=\D*$)/, digit => (Number(digit) + 1) % 10),
  ],
  ['from a later release', text => text.replace(' 1 ', ' 2 ')],
  ['removed', () => undefined],
])('each file in turn, %s, is a miss', async (_, damage) => {
  const { market, phone } = setUpSmall();
  await browse(phone, market);
  expect(phone.files.contents.size).toBeGreaterThan(3);

  for (const [path, text] of phone.files.contents) {
    const contents = new Map(phone.files.contents).set(path, damage(text));
    if (contents.get(path) === undefined) {
      contents.delete(path);
    }
    await expectRecovery(
      { ...phone, files: createMemoryFiles(contents) },
      market,
    );
  }
});

test('a damaged old piece leaves the newer ones in use offline', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), 1500);
  const { contents } = phone.files;
  const day = Date.parse(market.bars('ACME').at(-1200).date) / 86_400_000;
  const [path] = [...contents].find(([, text]) => text.includes(`,${day},`));
  contents.set(path, 'garbage');
  phone.online.set(false);
  const { series, edge } = await visit(launch(phone), Infinity);
  expect([series.day.length, edge]).toEqual([1000, 'offline']);
});

test('a folder purged under an open chart is written again', async () => {
  const { market, phone } = setUp();
  await visit(launch(phone), 2500);
  const chart = await openChart(launch(phone));
  phone.files.contents.clear();
  await chart.scrollTo(2500);
  await wait(MINUTE);
  chart.close();
  phone.online.set(false);
  const { series } = await visit(launch(phone), Infinity);
  expectNewestVersion(series, market);
  expect(series.day).toHaveLength(2998);
});
