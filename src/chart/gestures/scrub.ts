import { takeOver, type StagedEngine } from '../engine/state';
import { windowOn } from '../view/overview';
import { latestView, withinLimits } from '../view/viewport';
import type { Finger } from './touches';

/** The window is narrow, so a touch this near it takes hold of it. */
const WINDOW_REACH = 16;

export function scrubMove(engine: StagedEngine, [finger]: Finger[]): void {
  'worklet';
  const { scrub, overview, stage } = engine;
  const { count } = engine.view;
  if (scrub && overview) {
    const wanted =
      scrub.right + ((finger.x - scrub.x) / overview.width) * scrub.span.length;
    const right = Math.min(wanted, latestView(count, stage.extent).right);
    engine.view = withinLimits({ right, count }, stage.extent);
  }
}

/** A touch on the window holds it; one elsewhere on the strip brings it there first. */
export function scrubDown(engine: StagedEngine, [finger]: Finger[]): void {
  'worklet';
  const { overview, view, stage } = engine;
  if (!overview || engine.scrub || engine.touch) {
    return;
  }
  const span = { start: 0, length: stage.extent.bars };
  const window = windowOn(span, view, overview.width);
  const onWindow =
    Math.abs(finger.x - window.x - window.width / 2) <=
    window.width / 2 + WINDOW_REACH;
  const right = onWindow
    ? view.right
    : (finger.x / overview.width) * span.length + view.count / 2;
  takeOver(engine);
  engine.scrub = { span, x: finger.x, right };
  scrubMove(engine, [finger]);
}

export function scrubEnd(engine: StagedEngine): void {
  'worklet';
  engine.scrub = null;
}
