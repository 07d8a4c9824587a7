import { watchStillness } from '../gestures/touches';
import { closeStudio } from '../paint/studio';
import { advance } from '../view/motion';
import { fitScale } from './autoscale';
import { pursueGoal } from './goal';
import { publishBlanks, publishPictures, SURFACES } from './pictures';
import { askForBars, reportRest } from './reports';
import { strikeStage } from './stage';
import {
  expectsOlder,
  isStaged,
  type Engine,
  type StagedEngine,
} from './state';

const USUAL_FRAME_MS = 16;

/** Moves, paints and reports one frame. True when another must follow. */
function runFrame(engine: StagedEngine, now: number, ms: number): boolean {
  'worklet';
  const { stage } = engine;
  pursueGoal(engine);
  if (engine.motion) {
    Object.assign(
      engine,
      advance(
        engine.view,
        stage.extent,
        engine.motion,
        ms,
        expectsOlder(engine),
      ),
    );
  }
  const { view, crosshair } = engine;
  if (
    crosshair &&
    (crosshair.bar >= view.right ||
      crosshair.bar + 1 <= view.right - view.count)
  ) {
    engine.crosshair = null;
  }
  const waiting = watchStillness(engine);
  if (engine.changed) {
    const easing = [stage.volume, ...stage.panes].filter(pane =>
      fitScale(pane, view, ms),
    );
    engine.changed = engine.motion !== null || easing.length > 0;
    engine.paintedAt = now;
    publishPictures(engine);
    askForBars(engine);
  }
  const moving = engine.motion !== null || now < engine.busyUntil;
  if (!moving && !engine.touch && !engine.scrub) {
    reportRest(engine);
  }
  return moving || waiting || engine.paintedAt !== null;
}

/** Asks for a frame. However many changes come first, they are painted once, and an idle chart paints nothing. */
export function wake(engine: Engine, when: 'soon' | 'nextFrame'): void {
  'worklet';
  const frameIsDue = engine.changed || engine.paintedAt !== null;
  engine.changed = true;
  if (frameIsDue) {
    return;
  }
  const loop = ++engine.loop;
  const tick = (): void => {
    if (loop !== engine.loop) {
      return;
    }
    const now = engine.host.now();
    const ms =
      engine.paintedAt === null ? USUAL_FRAME_MS : now - engine.paintedAt;
    engine.paintedAt = null;
    if (!isStaged(engine)) {
      engine.changed = false;
      publishBlanks(engine);
    } else if (runFrame(engine, now, ms)) {
      engine.host.nextFrame(tick);
    }
  };
  engine.host[when](tick);
}

/** Frees every Skia object. A frame that is still due finds nothing to do. */
export function disposeEngine(engine: Engine): void {
  'worklet';
  publishBlanks(engine);
  if (engine.stage) {
    strikeStage(engine.stage);
    closeStudio(engine.stage.studio);
  }
  engine.stage = null;
  engine.showing = false;
  engine.loop++;
  SURFACES.forEach(surface =>
    engine.pictures[surface].splice(0).forEach(picture => picture.dispose()),
  );
}
