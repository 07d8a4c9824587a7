import { setMarkup } from '../../src/chart/engine/settings';
import { fingersCancel } from '../../src/chart/gestures/touches';
import { yOfValue } from '../../src/chart/scales/valueScale';
import { toCalendarDate, toDayNumber } from '../../src/contract/calendar';
import { rollUp } from '../../src/contract/rollUp';
import { toSeries } from '../../src/utils/series';
import { place, setUpRigs, studiesOf, wavyBars, zoomTo } from './support';

const createRig = setUpRigs();
const bars = wavyBars(1000, { last: '2024-06-28' });
const pin = (date, price) => ({ day: toDayNumber(date), price });
const sketch = (tool, ...pins) => ({
  id: tool,
  tool,
  ink: 'pink',
  text: '',
  pins,
});
const mark = (rig, markup) =>
  rig
    .run(setMarkup, { sketches: [], armed: null, selectedId: null, ...markup })
    .settle();
const armed = (tool, rig = createRig().load(bars)) =>
  mark(rig, { armed: { tool, ink: 'pink' } });
const at = (rig, date, price) => [
  rig.xOf(date),
  yOfValue(rig.engine.stage.panes[0].scale, price),
];
const datesOf = message => message.pins.map(({ day }) => toCalendarDate(day));
const MAY = [pin('2024-05-01', 100), pin('2024-05-17', 110)];

describe('placing', () => {
  test('two taps place what one drag does, and neither pans', () => {
    const dragged = armed('trend');
    const { view } = dragged;
    dragged.drag([50, 30], [200, 440]);
    const tapped = armed('trend').tap([50, 30]);
    expect(tapped.last('placed')).toBeUndefined();
    expect(tapped.tap([200, 440]).last('placed')).toEqual(
      dragged.last('placed'),
    );
    expect(dragged.last('placed').pins).toHaveLength(2);
    expect(dragged.view).toEqual(view);
  });

  test("an end snaps to a bar's high only from near it", () => {
    const { date, high } = bars.at(-30);
    const priceFrom = above => {
      const rig = armed('horizontal');
      const [x, y] = at(rig, date, high);
      return rig.tap([x, y - above]).last('placed').pins[0].price;
    };
    expect(priceFrom(6)).toBe(high);
    expect(priceFrom(12)).toBeGreaterThan(high);
  });

  test('five slots past a Friday is the next Friday', () => {
    const rig = armed(
      'text',
      place(createRig().load(wavyBars(300)), '2024-05-03', 250),
    );
    expect(datesOf(rig.tap(250 + 5 * 3.3).last('placed'))).toEqual([
      '2024-05-10',
    ]);
  });

  test('a price is never placed at or under zero', () => {
    const rig = armed(
      'horizontal',
      createRig().load(wavyBars(100, { low: 0.1, high: 100 })),
    );
    expect(rig.tap([100, 499]).last('placed').pins[0].price).toBeGreaterThan(0);
  });

  test('a sub-pane takes no drawing, and still pans', () => {
    const studies = studiesOf(toSeries(bars, 'D'), 'rsi');
    const rig = armed('horizontal', createRig().load(bars, { studies }));
    const { right } = rig.view;
    rig.tap([100, 480]).drag([100, 480], [265, 480]);
    expect([rig.last('placed'), rig.last('selected')]).toEqual([
      undefined,
      undefined,
    ]);
    expect(rig.view.right).toBeCloseTo(right - 50);
  });

  test('a pinch or a cancelled touch places nothing', () => {
    const rig = armed('rectangle').down(100, 200).move([50, 250]).up().settle();
    rig.down(100).move([200]).run(fingersCancel).settle();
    expect([rig.view.count, rig.last('placed'), rig.engine.draft]).toEqual([
      50,
      undefined,
      null,
    ]);
  });
});

describe('a saved drawing', () => {
  const selected = () =>
    mark(zoomTo(createRig().load(bars), 50), {
      sketches: [sketch('trend', ...MAY)],
      selectedId: 'trend',
    });

  test('moves by one end', () => {
    const rig = selected();
    const { view } = rig;
    const moved = rig
      .drag(at(rig, '2024-05-17', 110), at(rig, '2024-06-03', 110))
      .last('moved');
    expect(moved.pins[0]).toEqual(MAY[0]);
    expect(datesOf(moved)[1]).toBe('2024-06-03');
    expect(rig.view).toEqual(view);
  });

  test('moves whole', () => {
    const rig = selected();
    const moved = rig
      .drag(at(rig, '2024-05-09', 105), at(rig, '2024-05-16', 103))
      .last('moved');
    expect(datesOf(moved)).toEqual(['2024-05-08', '2024-05-24']);
    expect(moved.pins.map(({ price }) => price)).toEqual([
      expect.closeTo(98, 6),
      expect.closeTo(108, 6),
    ]);
  });

  test.each(['trend', 'rectangle', 'fibonacci'])(
    'a %s inside one month can be selected on monthly bars',
    tool => {
      const rig = createRig().show({
        series: toSeries(rollUp(bars, 'M'), 'M'),
      });
      mark(rig, { sketches: [sketch(tool, ...MAY)] }).tap(
        at(rig, '2024-05-01', 105),
      );
      expect(rig.last('selected').id).toBe(tool);
    },
  );

  test('has the bars loaded back to its far end, so that paging never tilts it', () => {
    const rig = createRig().load(bars.slice(-800));
    mark(rig, { sketches: [sketch('trend', pin(bars[0].date, 100), MAY[1])] });
    expect(rig.last('needsBars').total).toBeGreaterThanOrEqual(1000);
  });
});

describe('labels', () => {
  const labelsOf = (rig, drawn) => mark(rig, { sketches: [drawn] }).labels();

  test('a text at the top of the pane is whole', () => {
    const rig = armed('text').tap([150, 2]);
    const drawn = {
      ...sketch('text', ...rig.last('placed').pins),
      text: 'Top',
    };
    expect(
      labelsOf(rig, drawn).find(({ text }) => text === 'Top').y,
    ).toBeGreaterThan(4);
  });

  test('a retracement leaves the move that it measures uncovered', () => {
    const rig = createRig().load(bars);
    const ends = labelsOf(rig, sketch('fibonacci', ...MAY))
      .filter(({ text }) => text.includes('%'))
      .map(({ x, width }) => x + width);
    expect(ends).toHaveLength(7);
    expect(Math.max(...ends)).toBeLessThan(rig.xOf('2024-05-01'));
  });

  test('a level next to the last price keeps its tag', () => {
    const { date, close } = bars.at(-1);
    const labels = labelsOf(
      createRig().load(bars),
      sketch('horizontal', pin(date, close - 0.1)),
    );
    expect(labels.map(({ text }) => text)).toEqual(
      expect.arrayContaining([close.toFixed(2), (close - 0.1).toFixed(2)]),
    );
  });
});
