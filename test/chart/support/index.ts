import { nudge } from '../../../src/chart/engine/commands';
import { buildStudy, findIndicator } from '../../../src/indicators';
import { loadGraphics } from './graphics';
import { Rig } from './Rig';

export * from './bars';
export { pixelsOf, unlikeBytes } from './pixels';
export { runsWhere } from './runs';

/** Loads Skia once for a test file, and gives a function that makes rigs on it. */
export function setUpRigs() {
  let loaded;
  beforeAll(async () => {
    loaded = await loadGraphics();
  });
  return carry => new Rig(loaded, carry);
}

export function studiesOf(series, ...ids) {
  return ids.map(id => {
    const definition = findIndicator(id);
    return buildStudy(
      definition,
      definition.schema().parse({}),
      series,
      'indigo',
    );
  });
}

/** Zooms about the plot's right edge. */
export function zoomTo(rig, count) {
  return rig
    .run(nudge, 0, rig.view.count / count, rig.layout.plot.width)
    .settle();
}

/** Pans until a date is at `x`. */
export function place(rig, date, x) {
  return rig.run(nudge, x - rig.xOf(date), 1, 0).settle();
}
