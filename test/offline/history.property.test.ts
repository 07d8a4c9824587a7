import fc from 'fast-check';
import { rollUp } from '../../src/contract/rollUp';
import { rollUpDays } from '../../src/repositories/bars/periods';
import { clearCache } from '../../src/repositories/cacheUsage';
import { toSeries } from '../../src/utils/series';
import { createMemoryFiles, createTestServices } from '../support/services';
import { makeDays } from './support/market';
import {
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
import { expectNewestVersion, expectOneVersion } from './support/versions';

controlTime();

const SEED = 20240607;
const upTo = max => fc.integer({ min: 1, max });
const step = (name, value = fc.constant(null)) =>
  fc.tuple(fc.constant(name), value);

const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: step('scroll', upTo(300)) },
    { weight: 3, arbitrary: step('show', fc.constantFrom('D', 'W', 'M')) },
    { weight: 2, arbitrary: step('refresh') },
    { weight: 2, arbitrary: step('deliver', fc.nat(3)) },
    step('addDays', fc.oneof(upTo(3), upTo(300))),
    step('trade'),
    step('split'),
    step('splitAfterReplies', upTo(4)),
    step('setOnline', fc.boolean()),
    step('setFault', fc.constantFrom(null, null, 'sourceDown', 'rateLimited')),
    step('setSlow', fc.boolean()),
    step('keep', fc.boolean()),
    step('loseFile', fc.nat()),
    step('clear'),
    step('restart'),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

async function play(length, pageSize, script) {
  let { market, phone } = setUp({ ACME: length });
  let slow = false;
  let splitIn = 0;
  const delayed = [];
  market.pageSize = pageSize;
  market.inTransit = () => {
    if (--splitIn === 0) {
      market.split('ACME', 3);
    }
    return slow && new Promise(deliver => delayed.push(deliver));
  };
  let app = launch(phone);
  let compression = 'D';
  let chart = await openChart(app);

  function checkShown() {
    for (const series of chart.shown) {
      expect(series.compression).toBe(compression);
      expectOneVersion(series, market);
    }
    chart.shown.clear();
  }

  const actions = {
    scroll: more =>
      chart.scrollTo((chart.state().series?.day.length ?? 0) + more),
    async show(next) {
      chart.close();
      compression = next;
      chart = await openChart(app, compression);
    },
    refresh: () => wait(MINUTE),
    deliver: index => delayed.splice(index % delayed.length, 1)[0]?.(),
    addDays: count => market.addDays('ACME', count),
    trade: () => market.raise('ACME'),
    split: () => market.split('ACME', 2),
    splitAfterReplies: count => (splitIn = count),
    setOnline: online => phone.online.set(online),
    setFault: fault => (market.fault = fault),
    setSlow: value => (slow = value),
    keep(on) {
      app.kept.keep(on ? ['ACME'] : []);
      app.kept.resume();
    },
    loseFile(index) {
      const { contents } = phone.files;
      contents.delete([...contents.keys()][index % contents.size]);
    },
    clear: () => clearCache(app),
    restart() {
      // The old process keeps a disk of its own, so what it was doing is lost, as in a kill.
      const files = createMemoryFiles(new Map(phone.files.contents));
      const online = phone.online.current();
      phone.online.set(false);
      phone = createTestServices({ backend: market, files });
      phone.online.set(online);
      app = launch(phone);
      return actions.show(compression);
    },
  };

  for (const [name, value] of script) {
    checkShown();
    await actions[name](value);
    await settle();
  }

  slow = false;
  splitIn = 0;
  market.fault = null;
  phone.online.set(true);
  delayed.forEach(deliver => deliver());
  await wait(2 * MINUTE);
  await chart.scrollTo(Infinity);
  checkShown();
  expectNewestVersion(chart.state().series, market);
  expect(chart.state().series.day).toHaveLength(
    market.bars('ACME', compression).length,
  );
  expect(chart.state()).toMatchObject({ edge: 'start', stale: false });

  await wait(MINUTE);
  chart.close();
  phone.online.set(false);
  const reopened = await visit(launch(phone), Infinity, compression);
  expectNewestVersion(reopened.series, market);
  expect(reopened.series.day).toHaveLength(chart.state().series.day.length);
}

test('the bars shown are always one unbroken run of one version of the history, and end as the newest', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(upTo(12), upTo(1400)),
      fc.constantFrom(40, 150, 501, 1000),
      steps,
      play,
    ),
    {
      seed: SEED,
      numRuns: 60,
    },
  ));

test("weeks and months built on the phone are the backend's, less a period that is cut", () =>
  fc.assert(
    fc.property(
      fc.subarray(makeDays(130, '1970-04-01'), { minLength: 1 }),
      fc.constantFrom('W', 'M'),
      fc.boolean(),
      upTo(4),
      (traded, compression, atStart, unknownEvery) => {
        const days = traded.map((bar, index) =>
          index % unknownEvery ? bar : { ...bar, volume: null },
        );
        expectBars(
          rollUpDays(toSeries(days, 'D'), compression, atStart),
          rollUp(days, compression).filter(
            bar => atStart || bar.date >= days[0].date,
          ),
        );
      },
    ),
    { seed: SEED },
  ));
