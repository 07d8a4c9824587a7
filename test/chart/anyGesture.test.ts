import fc from 'fast-check';
import { nudge, showLatest, zoomStep } from '../../src/chart/engine/commands';
import { rollUp } from '../../src/contract/rollUp';
import { toSeries } from '../../src/utils/series';
import { setUpRigs, wavyBars } from './support';
import { arrivals } from './support/arrivals';

const createRig = setUpRigs();
const bars = wavyBars(1200);
const x = fc.integer({ min: -20, max: 350 });

function show(rig, held) {
  const days = bars.slice(held.from, held.to);
  rig.show({
    series: toSeries(rollUp(days, held.compression), held.compression),
  });
}

const ACTIONS = {
  land: [x, (rig, at) => rig.down(at)],
  move: [fc.tuple(x, x, x), (rig, to) => rig.move(to, 2)],
  lift: [fc.nat(1), (rig, finger) => rig.lift(finger)],
  wait: [fc.nat(120), (rig, ms) => rig.wait(ms)],
  press: [
    fc.constantFrom(-1, 1),
    (rig, direction) => rig.run(zoomStep, direction),
  ],
  wheel: [
    fc.constantFrom(0.2, 3),
    (rig, zoom) => rig.run(nudge, 50, zoom, 100),
  ],
  latest: [fc.constant(null), rig => rig.run(showLatest)],
  ...arrivals(show, 400),
  compress: [
    fc.constantFrom('D', 'W', 'M'),
    (rig, compression, held) => show(rig, Object.assign(held, { compression })),
  ],
  resize: [
    fc.record({
      width: fc.integer({ min: 280, max: 900 }),
      height: fc.integer({ min: 150, max: 800 }),
    }),
    (rig, size) => Object.assign(rig, { size }).show({}),
  ],
};

const steps = fc.array(
  fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [input]]) =>
      fc.tuple(fc.constant(name), input),
    ),
  ),
  {
    maxLength: 25,
    size: 'max',
  },
);

test('any mix of gestures, arriving pages and resizes keeps the view valid', () => {
  fc.assert(
    fc.property(fc.constantFrom(1, 12, 90, 600), steps, (length, script) => {
      const held = { from: 1100 - length, to: 1100, compression: 'D' };
      const rig = createRig();
      const invalid = [];
      show(rig, held);
      rig.settle().afterFrame = () => {
        const { right, count } = rig.view;
        const { low, high } = rig.engine.stage.panes[0].scale;
        if (
          !(
            Number.isFinite(right + low + high) &&
            low < high &&
            count >= 20 &&
            count <= 500
          )
        ) {
          invalid.push({ right, count, low, high });
        }
      };
      script.forEach(([name, input]) => ACTIONS[name][1](rig, input, held));
      const { right, count } = rig.up().settle().view;

      const loaded = rig.options.series.day.length;
      const filled = Math.min(right, loaded) - Math.max(right - count, 0);
      expect(invalid).toEqual([]);
      expect(filled).toBeGreaterThanOrEqual(Math.min(loaded, count / 2) - 1e-6);
      expect(rig.last('rested').rest.count).toBe(Math.round(count));
    }),
    { seed: 5, numRuns: 200 },
  );
});
