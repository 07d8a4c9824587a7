import type { SkCanvas } from '@shopify/react-native-skia';
import { paintOverview } from '../paint/paintOverview';
import { paintPlot } from '../paint/paintPlot';
import { paintReadout } from '../paint/paintReadout';
import { recordPicture } from '../paint/recording';
import { windowOn } from '../view/overview';
import {
  barInFocus,
  type Engine,
  type StagedEngine,
  type Surface,
} from './state';

/** A canvas that is just mounting reads its picture from another thread, so the one before stays alive too. */
const PICTURES_KEPT = 2;

export const SURFACES: Surface[] = ['plot', 'readout', 'overview'];

function publish(
  engine: StagedEngine,
  surface: Surface,
  paint: (canvas: SkCanvas) => void,
): void {
  'worklet';
  const picture = recordPicture(engine.stage.studio, paint);
  const kept = engine.pictures[surface];
  engine.host.show(surface, picture);
  if (kept.push(picture) > PICTURES_KEPT) {
    kept.shift()?.dispose();
  }
}

export function publishBlanks(engine: Engine): void {
  'worklet';
  SURFACES.forEach(surface => engine.host.show(surface, null));
  engine.host.showGap(0);
}

export function publishPictures(engine: StagedEngine): void {
  'worklet';
  const { stage, view, readout, overview } = engine;
  publish(engine, 'plot', canvas => paintPlot(canvas, engine));
  engine.host.showGap(
    Math.max(0, 1 - view.right / view.count) * stage.scene.layout.plot.width,
  );

  if (readout) {
    const bar = barInFocus(engine);
    const key = `${bar} ${readout.width} ${readout.onAppBar}`;
    if (stage.shown.readout !== key) {
      stage.shown.readout = key;
      publish(engine, 'readout', canvas =>
        paintReadout(canvas, stage, readout, bar),
      );
    }
  }
  if (overview) {
    const span = engine.scrub?.span ?? { start: 0, length: stage.extent.bars };
    const window = windowOn(span, view, overview.width);
    const key = `${span.length} ${window.x} ${window.width} ${overview.width}`;
    if (stage.shown.overview !== key) {
      stage.shown.overview = key;
      publish(engine, 'overview', canvas =>
        paintOverview(canvas, stage, overview, span, window),
      );
    }
  }
}
