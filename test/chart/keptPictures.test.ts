import fc from 'fast-check';
import { nudge } from '../../src/chart/engine/commands';
import { CHART_TYPES } from '../../src/contract/records';
import { themes } from '../../src/theme';
import { toSeries } from '../../src/utils/series';
import { setUpRigs, studiesOf, unlikeBytes, wavyBars } from './support';
import { arrivals } from './support/arrivals';

const createRig = setUpRigs();
const bars = wavyBars(700);

function show(rig, held) {
  const series = toSeries(held.bars.slice(held.from, held.to), 'D');
  const studies = studiesOf(series, 'ichimoku', 'sar', 'rsi', 'macd');
  rig.show({ series, studies });
}

const CHANGES = {
  pan: [
    fc.integer({ min: -300, max: 600 }),
    (rig, points) => rig.run(nudge, points + Math.SQRT1_2, 1, 0),
  ],
  zoom: [
    fc.constantFrom(0.61, 1.43),
    (rig, zoom) => rig.run(nudge, 0, zoom, 100),
  ],
  ...arrivals(show, 150),
  turnBarOver: [
    fc.nat(19),
    (rig, back, held) => {
      const edge = Math.min(held.to, held.from + Math.floor(rig.view.right));
      const bar = held.bars[edge - 1 - back];
      held.bars[edge - 1 - back] = { ...bar, open: bar.close, close: bar.open };
      show(rig, held);
    },
  ],
  look: [
    fc.record(
      {
        chartType: fc.constantFrom(...CHART_TYPES),
        logScale: fc.boolean(),
        theme: fc.constantFrom(...Object.values(themes)),
      },
      { requiredKeys: [] },
    ),
    (rig, look) => rig.show(look),
  ],
};

const changes = fc.array(
  fc.oneof(
    ...Object.entries(CHANGES).map(([name, [input]]) => ({
      arbitrary: fc.tuple(fc.constant(name), input),
      weight: name === 'pan' ? 4 : 1,
    })),
  ),
  { minLength: 1, maxLength: 6 },
);

test('after any changes, a chart looks like one opened afresh on the same view', () => {
  fc.assert(
    fc.property(changes, script => {
      const [used, fresh] = [createRig(), createRig()].map(rig =>
        Object.assign(rig, { pixelRatio: 1 }),
      );
      const held = { bars: [...bars], from: 400, to: 680 };
      show(used, held);
      // Off the round numbers, at which an edge could fall on either pixel.
      used.settle().run(nudge, Math.PI, Math.LOG2E ** 0.1, 0);
      script.forEach(([name, input]) =>
        CHANGES[name][1](used.settle(), input, held),
      );
      used.settle();
      fresh
        .show(used.options)
        .run(engine => (engine.view = used.view))
        .settle();

      expect(unlikeBytes(used.image(), fresh.image())).toBeLessThan(12);
      used.close();
      fresh.close();
    }),
    { seed: 9, numRuns: 60 },
  );
});
