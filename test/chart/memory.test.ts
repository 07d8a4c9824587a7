import { nudge } from '../../src/chart/engine/commands';
import { toSeries } from '../../src/utils/series';
import { setUpRigs, studiesOf, wavyBars } from './support';
import { tour } from './support/tour';

const createRig = setUpRigs();
const series = toSeries(wavyBars(2000), 'D');

/** Watches every Skia object made through `graphics`, and gives a function that counts those not yet freed. */
function watchObjects(graphics) {
  const live = new Set();
  function watch(owner, method) {
    const original = owner[method];
    owner[method] = (...args) => {
      const made = original.apply(owner, args);
      const dispose = made.dispose.bind(made);
      made.dispose = () => live.delete(made) && dispose();
      live.add(made);
      ['detach', 'finishRecordingAsPicture']
        .filter(name => name in made)
        .forEach(name => watch(made, name));
      return made;
    };
  }
  const { Skia } = graphics;
  ['Paint', 'Font', 'Matrix', 'PictureRecorder', 'MakeVertices'].forEach(name =>
    watch(Skia, name),
  );
  ['Make', 'MakeFromPath'].forEach(name => watch(Skia.PathBuilder, name));
  watch(Skia.PathEffect, 'MakeDash');
  watch(Skia.Shader, 'MakeLinearGradient');
  return () => live.size;
}

let liveObjects;
beforeAll(() => {
  liveObjects = watchObjects(createRig().graphics);
});

test('live Skia objects stay level over 10,000 pan frames, and none outlive the chart', () => {
  const rig = createRig().show({ series, chartType: 'area' }).settle();
  const peaks = [0, 0];
  for (let frame = 0; frame < 10_000; frame++) {
    rig.run(nudge, frame % 1000 < 500 ? 8 : -8, 1, 0).wait(16);
    const half = Math.floor(frame / 5000);
    peaks[half] = Math.max(peaks[half], liveObjects());
  }
  expect(peaks[0]).toBeGreaterThan(10);
  expect(peaks[1]).toBe(peaks[0]);
  rig.close();
  expect(liveObjects()).toBe(0);
});

test('opening and closing the chart 50 times leaves none', () => {
  const studies = studiesOf(series, 'ichimoku', 'macd');
  tour(createRig()).close();
  for (let opened = 0; opened < 50; opened++) {
    createRig()
      .show({ series, studies })
      .settle()
      .flick(20, 300)
      .wait(48)
      .close();
  }
  expect(liveObjects()).toBe(0);
});
