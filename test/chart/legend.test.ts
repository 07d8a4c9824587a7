import { placeReadout } from '../../src/chart/engine/settings';
import { toSeries } from '../../src/utils/series';
import { setUpRigs, studiesOf, wavyBars } from './support';

const createRig = setUpRigs();
const series = toSeries(wavyBars(300, { low: 598_000, high: 645_000 }), 'D');
const OVERLAYS =
  'sma ema sar keltner alligator donchian bollinger ichimoku'.split(' ');
const SUB_PANES = ['rsi', 'macd', 'stoch', 'obv'];

const showing = (size, ...ids) =>
  Object.assign(createRig(), { size })
    .show({ series, studies: studiesOf(series, ...ids) })
    .settle();
const wordsIn = pane =>
  pane.legend.rows.flatMap(row => row.words.map(word => word.text));

describe('on the smallest phone, the legend', () => {
  const size = { width: 320, height: 356 };

  test('of one indicator is written in full', () => {
    const [pane] = showing(size, 'sma').engine.stage.panes;
    expect(wordsIn(pane)).toEqual([
      'SMA 20',
      expect.stringMatching(/^\d{3},\d{3}\.\d\d$/),
    ]);
  });

  test('of a full chart names every overlay and covers no price', () => {
    const [price, ...subPanes] = showing(size, ...OVERLAYS, ...SUB_PANES).engine
      .stage.panes;
    expect(wordsIn(price)).toHaveLength(OVERLAYS.length);
    expect(price.legend.height).toBeLessThan(price.scale.top);
    expect(subPanes.map(pane => pane.legend.rows.length)).toEqual([1, 1, 1, 1]);
  });

  test('of a full chart gives the crosshair a value of every overlay', () => {
    const rig = showing(size, ...OVERLAYS, ...SUB_PANES)
      .down([100, 100])
      .wait(400);
    const words = wordsIn(rig.engine.stage.panes[0]).join(' ');
    expect(words.match(/[A-Za-z]( \d+)? \d{3},\d{3}/g)).toHaveLength(
      OVERLAYS.length,
    );
  });
});

test('a low sub-pane shows one value, and all of them under the crosshair', () => {
  const rig = showing({ width: 516, height: 232 }, ...SUB_PANES);
  const stochastic = () => wordsIn(rig.engine.stage.panes[3]).join(' ');
  expect(stochastic()).toMatch(/^Stoch [\d.]+$/);
  rig.down([100, 50]).wait(400);
  expect(stochastic()).toMatch(/^Stoch [\d.]+ [\d.]+$/);
});

test('a legend with no room for every name counts the rest', () => {
  const [pane] = showing({ width: 320, height: 200 }, ...OVERLAYS, ...SUB_PANES)
    .engine.stage.panes;
  const words = wordsIn(pane);
  expect(words.pop()).toBe(`+${OVERLAYS.length - words.length}`);
});

test.each([
  [420, ['Open', 'High', 'Low', 'Close', 'Volume']],
  [280, ['O', 'C', 'H', 'L', 'Volume']],
])('a readout %i wide writes long prices at full size', (width, headings) => {
  const rig = showing({ width, height: 300 });
  const canvas = rig.graphics.Skia.PictureRecorder().beginRecording();
  const sizes = new Map();
  const spy = jest.spyOn(Object.getPrototypeOf(canvas), 'drawText');
  spy.mockImplementation(function (text) {
    sizes.set(text, this.getTotalMatrix().get()[0]);
  });
  rig.run(placeReadout, { width, height: 40, onAppBar: false }).settle();
  spy.mockRestore();
  headings.forEach(text => expect(sizes.get(text)).toBeGreaterThanOrEqual(1));
});
