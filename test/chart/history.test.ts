import { aimFor } from '../../src/chart/engine/commands';
import { setScene } from '../../src/chart/engine/scene';
import { setSupply } from '../../src/chart/engine/settings';
import { toCalendarDate, toDayNumber } from '../../src/contract/calendar';
import { rollUp } from '../../src/contract/rollUp';
import { sliceSeries, toSeries } from '../../src/utils/series';
import {
  place,
  setUpRigs,
  studiesOf,
  unlikeBytes,
  wavyBars,
  zoomTo,
} from './support';

const createRig = setUpRigs();
const bars = wavyBars(10_000);
const all = toSeries(bars, 'D');
const newest = (count, skipped = 0) => ({
  series: sliceSeries(all, 10_000 - count, 10_000 - skipped),
});
const rolled = compression => ({
  series: toSeries(rollUp(bars, compression), compression),
});
const rightDate = rig => toCalendarDate(rig.last('rested').rest.lastDay);
const supply = (rig, edge, warmUpBars = 0) =>
  rig.run(setSupply, { edge, warmUpBars });

describe('arriving bars', () => {
  test('leave a held date under its finger', () => {
    const rig = place(
      createRig().show(newest(1000, 1)).settle(),
      '2024-03-01',
      140,
    );
    rig.down(140).move([160]).show(newest(1500)).wait(16);
    expect(rig.xOf('2024-03-01')).toBeCloseTo(160, 6);
    expect(rig.move([180]).xOf('2024-03-01')).toBeCloseTo(180, 6);
  });

  test('leave a glide undisturbed', () => {
    const glide = next =>
      createRig()
        .show(newest(1000, 1))
        .settle()
        .flick(100, 180)
        .wait(96)
        .show(next)
        .settle()
        .xOf('2024-03-01');
    expect(glide(newest(1500))).toBeCloseTo(glide(newest(1000, 1)), 6);
  });

  test('do not let go a view that is stretched at the old edge', () => {
    const rig = createRig().show(newest(100)).settle().down(10).move([300]);
    const date = bars.at(-100).date;
    const x = rig.xOf(date);
    expect(rig.show(newest(600)).move([310]).xOf(date)).toBeCloseTo(x + 10, 6);
  });

  test('are followed only from the latest bar', () => {
    const rig = createRig().show(newest(1000, 2)).settle();
    const x = rig.xOf(bars.at(-3).date);
    expect(
      rig.show(newest(1000, 1)).settle().xOf(bars.at(-2).date),
    ).toBeCloseTo(x, 6);
    place(rig, '2023-03-01', 100).show(newest(1000)).settle();
    expect(rig.xOf('2023-03-01')).toBeCloseTo(100, 6);
  });
});

test.each(['candle', 'area'])(
  'a %s chart that grew page by page looks like one opened whole',
  chartType => {
    const scene = (count, skipped) => {
      const { series } = newest(count, skipped);
      return {
        series,
        chartType,
        studies: studiesOf(series, 'ichimoku', 'sar', 'obv', 'macd'),
      };
    };
    const grown = createRig()
      .show(scene(90, 3))
      .settle()
      .show(scene(333, 3))
      .settle()
      .show(scene(700, 0))
      .settle();
    const whole = createRig().show(scene(700, 0)).settle();
    // Tiles that start elsewhere round a few edge pixels the other way.
    expect(unlikeBytes(grown.image(), whole.image())).toBeLessThan(100);
  },
);

describe('loading ahead', () => {
  test.each([100, 500])(
    'flicking through 40 years at %i bars with 300 ms a page shows no empty edge',
    count => {
      const rig = zoomTo(createRig().show(newest(1000)).settle(), count);
      let loaded = 1000;
      let dueAt = null;
      let widestGap = 0;
      rig.afterFrame = () => {
        if (loaded < 10_000) {
          widestGap = Math.max(widestGap, rig.gap);
          dueAt ??=
            rig.last('needsBars')?.total > loaded ? rig.time + 300 : null;
        }
        if (dueAt !== null && rig.time >= dueAt) {
          dueAt = null;
          loaded += 1000;
          supply(rig.show(newest(loaded)), loaded < 10_000 ? 'more' : 'start');
        }
      };
      rig.wait(400);
      for (let flicks = 0; rig.gap === 0 && flicks < 100; flicks++) {
        rig.flick(20, 300).wait(200);
      }
      expect([loaded, widestGap]).toEqual([10_000, 0]);
      expect(rig.gap).toBeGreaterThan(0);
    },
  );

  test('asks for nothing on opening, but for the bars that indicators need to settle', () => {
    const rig = createRig().show(newest(1000)).settle();
    expect(rig.last('needsBars')).toBeUndefined();
    expect(
      supply(rig, 'more', 1200).settle().last('needsBars').total,
    ).toBeGreaterThanOrEqual(1300);
  });

  test('sixty frames at the edge ask only a few times', () => {
    const rig = createRig().show(newest(300)).settle();
    rig.messages = [];
    rig.down(10).move([250], 60);
    expect(rig.messages.length).toBeLessThanOrEqual(2);
  });
});

describe('the place in history', () => {
  test('survives days, weeks, months and days again', () => {
    const rig = place(
      createRig().show(newest(1000)).settle(),
      '2023-03-15',
      328,
    );
    const dates = [rolled('W'), rolled('M'), newest(1000)].map(next =>
      rightDate(rig.run(setScene, null).settle().show(next).settle()),
    );
    expect(dates).toEqual(['2023-03-13', '2023-03-01', '2023-03-15']);
  });

  test('is reached once the days have loaded back to it', () => {
    const rig = place(
      createRig().show(rolled('M')).settle(),
      '2001-06-01',
      328,
    );
    const { total } = rig.show(newest(1000)).settle().last('needsBars');
    rig
      .show(newest(total))
      .settle()
      .show(newest(rig.last('needsBars').total))
      .settle();
    expect(rightDate(rig)).toBe('2001-06-01');
  });

  test('survives rotation', () => {
    const rig = place(
      createRig().show(newest(1000)).settle(),
      '2023-03-15',
      100,
    );
    const { view } = rig;
    rig.size = { width: 844, height: 260 };
    expect(rig.show({}).settle().view).toEqual(view);
  });

  test('Go to centres a date under the crosshair, and a range starts at its date', () => {
    const rig = createRig().show(newest(1000)).settle();
    rig.run(aimFor, { kind: 'date', day: toDayNumber('2022-06-12') }).settle();
    expect(rig.xOf('2022-06-10')).toBeCloseTo(165, 6);
    expect(rig.last('rested').rest.crosshairDay).toBe(
      toDayNumber('2022-06-10'),
    );
    rig.run(aimFor, { kind: 'since', day: toDayNumber('2023-05-03') }).settle();
    expect(rig.last('rested').rest).toMatchObject({
      firstDay: toDayNumber('2023-05-03'),
      atLatest: true,
    });
  });
});

test("Ichimoku's cloud runs 25 slots past the last bar, in view and inside the scale", () => {
  const { series } = newest(100);
  const studies = studiesOf(series, 'ichimoku');
  const span = studies[0].traces.find(
    trace => trace.values.length === 125,
  ).values;
  span[124] = 500;
  const rig = createRig().show({ series }).settle().show({ studies }).settle();
  expect(rig.view.right).toBe(125);
  expect(rig.engine.stage.panes[0].scale.high).toBe(500);
});
