import type { StagedEngine } from '../engine/state';
import type { Point } from '../gestures/grip';
import { valueAt, yOfValue } from '../scales/valueScale';
import { dayOfSlot, slotOfDay } from '../view/timeline';
import { clamp, positionAt } from '../view/viewport';
import { partAt } from './hitTest';
import type { Pin, Sketch } from './pins';
import { shapeOf } from './shapes';
import { TOOLS } from './tools';

const SNAP_DISTANCE = 8;
/** The id of a sketch that is still being placed. */
const UNSAVED = '';

/** A finger at work on a drawing. */
export interface Edit {
  original: Sketch;
  part: number | 'whole';
  /** From the finger to the end that it holds, so that the end does not jump under it. */
  offset: Point;
  /** A first touch that stays put sets only the first of two ends. */
  needsDrag: boolean;
}

/** The bar and price at a point, drawn to that bar's open, high, low or close when one is near. */
function pinAt(engine: StagedEngine, point: Point): Pin {
  'worklet';
  const { series, layout } = engine.stage.scene;
  const { scale, height } = engine.stage.panes[0];
  const { width } = layout.plot;
  const slot = Math.floor(
    positionAt(engine.view, width, clamp(point.x, 0, width - 1)),
  );
  const y = clamp(point.y, 0, height);
  let price = valueAt(scale, y);
  let nearest = SNAP_DISTANCE;
  [series.open, series.high, series.low, series.close].forEach(column => {
    const distance = Math.abs(yOfValue(scale, column[slot]) - y);
    if (distance <= nearest) {
      nearest = distance;
      price = column[slot];
    }
  });
  // The pane's foot can lie below zero, where a log scale could not show the pin.
  const lowest = scale.log ? 0 : valueAt(scale, yOfValue(scale, 0) - 1);
  return { day: dayOfSlot(series, slot), price: Math.max(price, lowest) };
}

function movedPins(engine: StagedEngine, pins: Pin[], by: Point): Pin[] {
  'worklet';
  const { series, layout } = engine.stage.scene;
  const { scale } = engine.stage.panes[0];
  const slots = Math.round((by.x / layout.plot.width) * engine.view.count);
  return pins.map(({ day, price }) => ({
    day: slots === 0 ? day : dayOfSlot(series, slotOfDay(series, day) + slots),
    price: valueAt(scale, yOfValue(scale, price) + by.y),
  }));
}

/** Starts placing the armed tool, or takes hold of the selected drawing. Null when the touch is for neither. */
export function beginEdit(engine: StagedEngine, point: Point): Edit | null {
  'worklet';
  const { armed, sketches, selectedId } = engine.markup;
  if (point.y > engine.stage.panes[0].height) {
    return null;
  }
  if (armed) {
    const { ends } = TOOLS[armed.tool];
    const pin = pinAt(engine, point);
    const pins = ends === 1 ? [pin] : [engine.firstPin ?? pin, pin];
    engine.draft = { ...armed, id: UNSAVED, text: '', pins };
    return {
      original: engine.draft,
      part: ends - 1,
      offset: { x: 0, y: 0 },
      needsDrag: ends > 1 && !engine.firstPin,
    };
  }
  const original = sketches.find(sketch => sketch.id === selectedId);
  const part = original ? partAt(engine, original, point) : null;
  if (!original || part === null) {
    return null;
  }
  const held =
    part === 'whole' ? { x: 0, y: 0 } : shapeOf(engine, original).ends[part];
  return {
    original,
    part,
    offset: { x: held.x - point.x, y: held.y - point.y },
    needsDrag: true,
  };
}

export function dragEdit(engine: StagedEngine, edit: Edit, point: Point): void {
  'worklet';
  const { original, part, offset } = edit;
  const y = clamp(point.y, 0, engine.stage.panes[0].height);
  const to = { x: point.x + offset.x, y: y + offset.y };
  const pins =
    part === 'whole'
      ? movedPins(engine, original.pins, to)
      : original.pins.map((pin, index) =>
          index === part ? pinAt(engine, to) : pin,
        );
  if (pins.every(pin => pin.price > 0)) {
    engine.draft = { ...original, pins };
  }
}

/** The draft stays on screen until the saved drawing comes back in its place. */
export function finishEdit(
  engine: StagedEngine,
  edit: Edit,
  dragged: boolean,
): void {
  'worklet';
  const { draft, host } = engine;
  if (!draft) {
    return;
  }
  const complete = dragged || !edit.needsDrag;
  if (draft.id === UNSAVED) {
    engine.firstPin = complete ? null : draft.pins[0];
  }
  if (complete) {
    host.tell(
      draft.id === UNSAVED
        ? { kind: 'placed', tool: draft.tool, pins: draft.pins }
        : { kind: 'moved', id: draft.id, pins: draft.pins },
    );
  }
}
