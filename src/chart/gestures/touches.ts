import { beginEdit, dragEdit, finishEdit } from '../drawings/editing';
import { sketchAt } from '../drawings/hitTest';
import { reportRest } from '../engine/reports';
import { takeOver, type StagedEngine, type Touch } from '../engine/state';
import { release } from '../view/motion';
import { barsInView, clamp, positionAt, xOfSlot } from '../view/viewport';
import { followGrip, takeGrip, type Point } from './grip';
import { extendTrail, trailSpeed } from './trail';

/** A finger that strays less than this has not been dragged. */
const SLOP = 8;
const HOLD_MS = 320;
/** A drag that starts this near the crosshair's upright line moves the crosshair. */
const CROSSHAIR_REACH = 16;

export type Finger = Touch['fingers'][number];

function aimCrosshair(engine: StagedEngine, point: Point): void {
  'worklet';
  const { view, stage } = engine;
  const { width, height } = stage.scene.layout.plot;
  const [first, last] = barsInView(view, stage.extent.bars);
  engine.crosshair = {
    bar: clamp(Math.floor(positionAt(view, width, point.x)), first, last),
    y: clamp(point.y, 0, height - 1),
  };
}

/** Takes hold of whatever is under the fingers now. */
export function regrip(engine: StagedEngine): void {
  'worklet';
  const { touch, view, stage } = engine;
  if (touch) {
    touch.grip = takeGrip(
      touch.fingers,
      view,
      stage.extent,
      stage.scene.layout.plot.width,
    );
  }
}

function beginTouch(engine: StagedEngine, finger: Finger): Touch {
  'worklet';
  const { view, stage, host } = engine;
  const caught = engine.motion?.kind === 'glide';
  takeOver(engine);
  return {
    fingers: [finger],
    mode: beginEdit(engine, finger) ?? 'undecided',
    start: finger,
    dragged: false,
    caught,
    stillSince: host.now(),
    grip: takeGrip([finger], view, stage.extent, stage.scene.layout.plot.width),
    trail: [{ x: finger.x, at: host.now() }],
  };
}

export function fingersDown(engine: StagedEngine, landed: Finger[]): void {
  'worklet';
  landed.forEach(finger => {
    const { touch } = engine;
    const others = touch
      ? touch.fingers.filter(other => other.id !== finger.id)
      : [];
    if (!touch || others.length === 0) {
      engine.touch = beginTouch(engine, finger);
      return;
    }
    touch.fingers = [...others, finger];
    touch.trail = [];
    // A second finger makes a pinch of anything but a drawing that is already being dragged.
    if (typeof touch.mode === 'string' || !touch.dragged) {
      touch.mode = 'pan';
      engine.draft = engine.firstPin &&
        engine.draft && {
          ...engine.draft,
          pins: [engine.firstPin, engine.firstPin],
        };
    }
    regrip(engine);
  });
}

function startsOnCrosshair(engine: StagedEngine, touch: Touch): boolean {
  'worklet';
  const { crosshair, view, stage } = engine;
  return (
    crosshair !== null &&
    Math.abs(
      xOfSlot(view, stage.scene.layout.plot.width, crosshair.bar) -
        touch.start.x,
    ) <= CROSSHAIR_REACH
  );
}

export function fingersMove(engine: StagedEngine, moved: Finger[]): void {
  'worklet';
  const { touch, stage, host } = engine;
  if (!touch) {
    return;
  }
  touch.fingers = touch.fingers.map(
    finger => moved.find(each => each.id === finger.id) ?? finger,
  );
  const finger = touch.fingers[0];
  touch.dragged ||=
    Math.hypot(finger.x - touch.start.x, finger.y - touch.start.y) > SLOP;
  const onCrosshair =
    touch.mode === 'undecided' && startsOnCrosshair(engine, touch);
  if (touch.mode === 'undecided' && touch.dragged) {
    touch.mode = onCrosshair ? 'crosshair' : 'pan';
  }

  if (touch.mode === 'crosshair') {
    touch.stillSince = host.now();
    aimCrosshair(engine, finger);
  } else if (typeof touch.mode === 'object') {
    if (touch.dragged) {
      dragEdit(engine, touch.mode, finger);
    }
  } else if (!onCrosshair) {
    engine.view = followGrip(
      touch.grip,
      touch.fingers,
      engine.view,
      stage.extent,
      stage.scene.layout.plot.width,
    );
    if (touch.fingers.length === 1) {
      extendTrail(touch.trail, finger.x, host.now());
    }
  }
}

/** A tap clears the crosshair, or else selects the drawing under it. */
function tap(engine: StagedEngine, point: Point): void {
  'worklet';
  if (engine.crosshair) {
    engine.crosshair = null;
    return;
  }
  const sketch =
    point.y <= engine.stage.panes[0].height
      ? sketchAt(engine, point)
      : undefined;
  const id = sketch?.id ?? null;
  if (id !== engine.markup.selectedId) {
    engine.host.tell({ kind: 'selected', id });
  }
}

export function fingersUp(engine: StagedEngine, lifted: Finger[]): void {
  'worklet';
  const { touch, view, stage, host } = engine;
  if (!touch) {
    return;
  }
  const left = touch.fingers.filter(finger =>
    lifted.every(each => each.id !== finger.id),
  );
  const editEnds =
    typeof touch.mode === 'object' && left[0] !== touch.fingers[0];
  if (left.length > 0 && !editEnds) {
    touch.fingers = left;
    regrip(engine);
    return;
  }
  engine.touch = null;
  if (typeof touch.mode === 'object') {
    finishEdit(engine, touch.mode, touch.dragged);
  } else if (touch.mode === 'undecided' && !touch.caught) {
    tap(engine, touch.start);
  }
  const speed = touch.mode === 'pan' ? trailSpeed(touch.trail, host.now()) : 0;
  engine.motion = release(
    view,
    stage.extent,
    (-speed * view.count) / stage.scene.layout.plot.width,
  );
}

/** The system took the touch away, so nothing is placed or moved. */
export function fingersCancel(engine: StagedEngine): void {
  'worklet';
  if (engine.touch) {
    engine.touch = null;
    engine.draft = null;
    engine.firstPin = null;
    engine.motion = release(engine.view, engine.stage.extent, 0);
  }
}

/** Shows the crosshair under a finger that holds still, and reports where it pauses. True while waiting for either. */
export function watchStillness(engine: StagedEngine): boolean {
  'worklet';
  const { touch } = engine;
  if (touch?.mode !== 'undecided' && touch?.mode !== 'crosshair') {
    return false;
  }
  if (engine.host.now() - touch.stillSince < HOLD_MS) {
    return true;
  }
  touch.mode = 'crosshair';
  engine.changed = true;
  aimCrosshair(engine, touch.fingers[0]);
  reportRest(engine);
  return false;
}
