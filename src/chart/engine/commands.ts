import { regrip } from '../gestures/touches';
import {
  barsInView,
  clamp,
  latestView,
  positionAt,
  showsLatest,
  withinLimits,
  zoomedAbout,
  type Viewport,
} from '../view/viewport';
import { takeOver, type Engine, type Goal, type StagedEngine } from './state';

const ZOOM_STEP = 1.3;
/** A longer way is skipped, and only its end is travelled. */
const LONGEST_TRAVEL_PLOTS = 2;
/** In slots. A button held at its limit goes nowhere, and must let the view come to rest. */
const SHORTEST_TRAVEL = 1e-6;
const NUDGE_REST_MS = 200;

/** Towards older bars or more of them, or towards newer bars or fewer. */
type Direction = -1 | 1;

/** Where the view is, or where it is already on its way to, so that quick presses add up. */
function destination(engine: Engine): Viewport {
  'worklet';
  return engine.motion?.kind === 'travel' ? engine.motion.to : engine.view;
}

/** Fingers on the chart outrank the buttons. */
function travelTo(engine: StagedEngine, wanted: Viewport): void {
  'worklet';
  const to = withinLimits(wanted, engine.stage.extent);
  const bound = destination(engine);
  const way =
    Math.abs(to.right - bound.right) + Math.abs(to.count - bound.count);
  if (engine.touch || engine.scrub || way < SHORTEST_TRAVEL) {
    return;
  }
  const { right, count } = engine.view;
  const longest = count * LONGEST_TRAVEL_PLOTS;
  takeOver(engine);
  const from = {
    right: clamp(right, to.right - longest, to.right + longest),
    count,
  };
  engine.motion = { kind: 'travel', from, to, elapsed: 0 };
}

/** Zooms about the latest bar when it is in view, else about the centre. */
export function zoomStep(engine: StagedEngine, direction: Direction): void {
  'worklet';
  const view = destination(engine);
  const { bars } = engine.stage.extent;
  const about = showsLatest(view, bars)
    ? bars - 0.5
    : view.right - view.count / 2;
  travelTo(
    engine,
    zoomedAbout(view, about, Math.round(view.count / ZOOM_STEP ** direction)),
  );
}

export function showLatest(engine: StagedEngine): void {
  'worklet';
  travelTo(engine, latestView(destination(engine).count, engine.stage.extent));
}

export function turnPage(engine: StagedEngine, direction: Direction): void {
  'worklet';
  const { right, count } = destination(engine);
  const latest = latestView(count, engine.stage.extent);
  travelTo(engine, {
    right: Math.min(right + direction * count, latest.right),
    count,
  });
}

/** Moves the crosshair one bar, and the view with it at either edge. */
export function stepCrosshair(
  engine: StagedEngine,
  direction: Direction,
): void {
  'worklet';
  const { view, crosshair, stage } = engine;
  const from = crosshair?.bar ?? barsInView(view, stage.extent.bars)[1];
  const bar = clamp(from + direction, 0, stage.extent.bars - 1);
  takeOver(engine);
  engine.crosshair = { bar, y: null };
  engine.view = withinLimits(
    { ...view, right: clamp(view.right, bar + 1, bar + view.count) },
    stage.extent,
  );
}

/** Moves the view at once, as a wheel does: `pan` points to the right, and `zoom` times larger about `x`. */
export function nudge(
  engine: StagedEngine,
  pan: number,
  zoom: number,
  x: number,
): void {
  'worklet';
  const { view, stage, host } = engine;
  const { width } = stage.scene.layout.plot;
  const { right, count } = zoomedAbout(
    view,
    positionAt(view, width, x),
    view.count / zoom,
  );
  takeOver(engine);
  engine.view = withinLimits(
    { right: right - (pan / width) * count, count },
    stage.extent,
  );
  engine.busyUntil = host.now() + NUDGE_REST_MS;
  regrip(engine);
}

export function aimFor(engine: Engine, goal: Goal): void {
  'worklet';
  takeOver(engine);
  engine.goal = goal;
}
