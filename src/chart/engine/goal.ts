import { regrip } from '../gestures/touches';
import { slotOfDay } from '../view/timeline';
import { clamp, latestView, viewSince, withinLimits } from '../view/viewport';
import { expectsOlder, type StagedEngine } from './state';

/** Shows the goal, or the nearest place to it. It is dropped once met, or once no older bars can come. */
export function pursueGoal(engine: StagedEngine): void {
  'worklet';
  const { goal, stage } = engine;
  if (!goal) {
    return;
  }
  const { extent } = stage;
  const { count } = engine.view;
  const slot = slotOfDay(stage.scene.series, goal.day);
  const bar = clamp(slot, 0, extent.bars - 1);
  if (goal.kind === 'since') {
    engine.view = withinLimits(viewSince(bar, extent.bars), extent);
  } else {
    const wanted = goal.kind === 'date' ? bar + 0.5 + count / 2 : bar + 1;
    const right = Math.min(wanted, latestView(count, extent).right);
    engine.view = withinLimits({ right, count }, extent);
  }
  engine.crosshair = goal.kind === 'date' ? { bar, y: null } : null;
  regrip(engine);
  // The limit at the oldest loaded bar can hold the view short of a date that is already loaded.
  const clearOfEdge = goal.kind === 'since' ? slot >= 0 : slot >= count;
  if (clearOfEdge || !expectsOlder(engine)) {
    engine.goal = null;
  }
}
