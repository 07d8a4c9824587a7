import fc from 'fast-check';
import { yOfValue } from '../../src/chart/scales/valueScale';
import { dayOfSlot, slotOfDay } from '../../src/chart/view/timeline';
import { rollUp } from '../../src/contract/rollUp';
import { themes } from '../../src/theme';
import { toSeries } from '../../src/utils/series';
import {
  flatBars,
  markedBars,
  pixelsOf,
  place,
  runsWhere,
  setUpRigs,
  studiesOf,
  wavyBars,
  zoomTo,
} from './support';

const createRig = setUpRigs();
const { up, down } = themes.light.colors;
const scaleOf = rig => rig.engine.stage.panes[0].scale;
const priceAxis = rig =>
  rig
    .labels()
    .filter(
      ({ x, y }) => x > rig.layout.plot.width && y < rig.layout.panes[0].height,
    );
const dateAxis = rig =>
  rig
    .labels()
    .filter(({ y }) => y > rig.layout.plot.height)
    .sort((a, b) => a.x - b.x)
    .map(label => label.text);

function expectLabelsWholeAndApart(rig) {
  const labels = rig.labels();
  const clipped = labels.filter(
    ({ x, y, width, height }) =>
      x < 0 ||
      y < 0 ||
      x + width > rig.size.width ||
      y + height > rig.size.height,
  );
  const overlapping = labels.filter(a =>
    labels.some(
      b =>
        a !== b &&
        a.x < b.x + b.width &&
        b.x < a.x + a.width &&
        a.y < b.y + b.height &&
        b.y < a.y + a.height,
    ),
  );
  expect({ clipped, overlapping }).toEqual({ clipped: [], overlapping: [] });
}

describe('the price axis', () => {
  test.each([
    [0.000041, 0.000049, 'SANP', /^0\.0000\d\d$/],
    [1.0841, 1.0859, 'EUR/USD', /^1\.08\d[02468]$/],
    [698_000, 745_000, 'BRK-A', /^\d\d[05],000$/],
  ])('from %d to %d has round, distinct labels', (low, high, symbol, round) => {
    const rig = createRig().load(wavyBars(100, { low, high }), { symbol });
    const [, ...ticks] = priceAxis(rig).map(label => label.text);
    expect(new Set(ticks).size).toBe(ticks.length);
    expect(ticks.length).toBeGreaterThanOrEqual(3);
    ticks.forEach(text => expect(text).toMatch(round));
    expectLabelsWholeAndApart(rig);
  });

  test('tags the latest close wherever the view is', () => {
    const bars = [
      ...wavyBars(400, { low: 85, high: 95, last: '2024-05-02' }),
      ...flatBars(1, 81.12),
    ];
    const rig = place(createRig().load(bars), bars[200].date, 328);
    expect(priceAxis(rig)[0].text).toBe('81.12');
  });

  test('on a log scale from 10 to 1,000 has 100 half way, and even labels', () => {
    const bars = flatBars(61).map((bar, index) => ({
      ...flatBars(1, 10 ** (1 + index / 30))[0],
      date: bar.date,
    }));
    const rig = createRig().load(bars, { logScale: true });
    const [low, middle, high] = [10, 100, 1000].map(price =>
      yOfValue(scaleOf(rig), price),
    );
    expect(middle).toBeCloseTo((low + high) / 2, 6);
    const [, ...ticks] = priceAxis(rig);
    const gaps = ticks.slice(1).map((tick, index) => ticks[index].y - tick.y);
    expect(ticks.map(tick => tick.text)).toEqual(
      expect.arrayContaining(['10.00', '20.00', '50.00', '100.00', '500.00']),
    );
    expect(Math.max(...gaps) / Math.min(...gaps)).toBeLessThan(1.5);
  });
});

describe('candles', () => {
  test.each([30, 1])(
    '%i flat bars are dashes in the middle of a finite scale',
    count => {
      const rig = zoomTo(createRig().load(flatBars(count)), 40);
      const { low, high } = scaleOf(rig);
      expect([low, high]).toEqual([99, 101]);
      const { colorAt } = pixelsOf(rig.image());
      const row = Math.round(yOfValue(scaleOf(rig), 100) * 3);
      const dashes = runsWhere(990, x =>
        [-2, -1, 0, 1].some(offset => colorAt(x, row + offset) === up),
      );
      expect(dashes.map(([, width]) => width)).toEqual(Array(count).fill(19));
    },
  );

  test.each([20, 47, 100, 180])(
    'at %i bars are alike, centred on their wicks and unblurred',
    count => {
      const bars = markedBars(400);
      const rig = place(
        zoomTo(createRig().load(bars), count),
        bars[200].date,
        100.37,
      );
      const { colorAt } = pixelsOf(rig.image());
      const rowAt = price => Math.round(yOfValue(scaleOf(rig), price) * 3);
      const bodies = runsWhere(990, x => colorAt(x, rowAt(100.2)) === up).slice(
        1,
        -1,
      );
      const wicks = runsWhere(990, x => colorAt(x, rowAt(102.2)) === up).map(
        ([x, width]) => x + width / 2,
      );
      expect(bodies.length).toBeGreaterThanOrEqual(count - 2);
      expect(new Set(bodies.map(([, width]) => width)).size).toBe(1);
      expect(wicks).toEqual(
        expect.arrayContaining(bodies.map(([x, width]) => x + width / 2)),
      );
      const shades = new Set(
        Array.from({ length: 985 }, (_, x) => colorAt(x, rowAt(100.2))),
      );
      shades.delete(themes.light.colors.grid);
      expect(shades).toEqual(new Set([up, themes.light.colors.surface]));
    },
  );

  test.each([1, 3])('keep a lone high at 500 bars, at %ix', pixelRatio => {
    const bars = wavyBars(600);
    bars[333].high = 200;
    const rig = zoomTo(
      Object.assign(createRig(), { pixelRatio }).load(bars),
      500,
    );
    const { colorAt } = pixelsOf(rig.image());
    const row = Math.ceil(yOfValue(scaleOf(rig), 200) * pixelRatio) + 1;
    expect(
      runsWhere(330 * pixelRatio, x => [up, down].includes(colorAt(x, row))),
    ).toHaveLength(1);
  });

  test('that open at their close take their colour from the close before', () => {
    const bars = flatBars(3).map((bar, index) => ({
      ...flatBars(1, [100, 98, 99][index])[0],
      date: bar.date,
    }));
    const rig = zoomTo(createRig().load(bars), 20);
    const { colorAt } = pixelsOf(rig.image());
    const colors = bars
      .slice(0, 2)
      .map(({ date, close }) =>
        colorAt(
          Math.round(rig.xOf(date) * 3),
          Math.floor(yOfValue(scaleOf(rig), close) * 3),
        ),
      );
    expect(colors).toEqual([up, down]);
  });

  test('are hollow when rising in high contrast', () => {
    const theme = themes.highContrast;
    const bars = markedBars(1);
    const rig = zoomTo(createRig().load(bars, { theme }), 20);
    const { colorAt } = pixelsOf(rig.image());
    const row = Math.round(yOfValue(scaleOf(rig), 100.2) * 3);
    expect(
      runsWhere(990, x => colorAt(x, row) === theme.colors.up),
    ).toHaveLength(2);
  });
});

describe('dates', () => {
  test.each([
    [20, ['15', '22', 'May', '2024']],
    [100, ['2024', 'Feb', 'Mar', 'Apr', 'May']],
    [500, ['Jul', 'Oct', '2023', 'Apr', 'Jul', 'Oct', '2024', 'Apr']],
  ])('at %i bars are ranked by year, month and day', (count, labels) => {
    expect(dateAxis(zoomTo(createRig().load(wavyBars(1000)), count))).toEqual(
      labels,
    );
  });

  test.each([
    ['1980-12-23', ['15', '22', 'Dec 1980']],
    ['2019-11-01', ['22', 'Oct 2019']],
  ])('up to %s name their month and year, as no tick does', (last, labels) => {
    const rig = createRig().load(wavyBars(10, { last }));
    expect(dateAxis(place(zoomTo(rig, 20), last, 322))).toEqual(labels);
  });

  test('that no tick falls among name their years', () => {
    const months = rollUp(wavyBars(1400, { last: '2017-10-13' }), 'M');
    const rig = createRig().show({ series: toSeries(months, 'M') });
    expect(dateAxis(zoomTo(rig, 500))).toEqual(['2012–17']);
  });

  test('are marked all the way where monthly rows give way to daily ones', () => {
    const months = rollUp(wavyBars(1900, { last: '1998-12-31' }), 'M');
    const bars = [...months, ...wavyBars(240, { last: '1999-12-03' })];
    const labels = dateAxis(zoomTo(createRig().load(bars), 500));
    expect(labels.slice(-4)).toEqual(['1999', 'Apr', 'Jul', 'Oct']);
  });

  test('a week that spans New Year is one bar, in two months', () => {
    const days = [
      ['2024-12-30', 10, 12, 9, 11],
      ['2024-12-31', 11, 13, 10, 12],
      ['2025-01-02', 12, 15, 11, 14],
      ['2025-01-03', 14, 14, 8, 9],
    ].map(([date, open, high, low, close]) => ({
      date,
      open,
      high,
      low,
      close,
      volume: 100,
    }));
    expect(rollUp(days, 'W')).toEqual([
      { date: '2024-12-30', open: 10, high: 15, low: 8, close: 9, volume: 400 },
    ]);
    expect(rollUp(days, 'M').map(bar => bar.date)).toEqual([
      '2024-12-01',
      '2025-01-01',
    ]);
  });

  test.each(['D', 'W', 'M'])(
    '%s slots and days agree, beyond both ends and before 1970',
    compression => {
      const series = toSeries(
        rollUp(wavyBars(600, { last: '1971-01-15' }), compression),
        compression,
      );
      const slots = Array.from(
        { length: series.day.length + 80 },
        (_, index) => index - 40,
      );
      expect(
        slots.map(slot => slotOfDay(series, dayOfSlot(series, slot))),
      ).toEqual(slots);
    },
  );
});

test('labels never overlap or clip', () => {
  const scenes = fc.record({
    low: fc.constantFrom(0.00004, 0.07, 1.08, 95, 980, 698_000),
    ratio: fc.constantFrom(1.001, 1.2, 3, 4000),
    size: fc.constantFrom(
      { width: 320, height: 330 },
      { width: 390, height: 620 },
      { width: 568, height: 190 },
    ),
    count: fc.integer({ min: 20, max: 500 }),
    logScale: fc.boolean(),
    ids: fc.subarray([
      'ichimoku',
      'bollinger',
      'keltner',
      'alligator',
      'sar',
      'rsi',
      'macd',
      'obv',
      'kst',
    ]),
    hold: fc.tuple(
      fc.integer({ min: 0, max: 230 }),
      fc.integer({ min: 0, max: 160 }),
    ),
  });
  fc.assert(
    fc.property(scenes, ({ low, ratio, size, count, logScale, ids, hold }) => {
      const series = toSeries(wavyBars(520, { low, high: low * ratio }), 'D');
      const rig = Object.assign(createRig(), { size }).show({
        series,
        logScale,
        studies: studiesOf(series, ...ids),
      });
      expectLabelsWholeAndApart(
        zoomTo(rig.settle(), count).down(hold).wait(400),
      );
    }),
    { seed: 11, numRuns: 60 },
  );
});

test('the lowest price stays above the zoom buttons in a short pane', () => {
  const series = toSeries(wavyBars(200), 'D');
  const size = { width: 320, height: 350, buttonRoom: 41 };
  const rig = Object.assign(createRig(), { size })
    .show({ series, studies: studiesOf(series, 'rsi', 'macd', 'obv', 'atr') })
    .settle();
  const lowest = Math.min(...series.low.slice(-98));
  expect(yOfValue(scaleOf(rig), lowest)).toBeCloseTo(
    rig.layout.panes[0].height - 41,
  );
});
