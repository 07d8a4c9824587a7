import type { StagedEngine } from '../engine/state';
import type { Point } from '../gestures/grip';
import { clamp } from '../view/viewport';
import type { Sketch } from './pins';
import { shapeOf, type Shape } from './shapes';

/** Half a touch target. */
const HANDLE_REACH = 22;
const LINE_REACH = 14;

function distanceToLine(point: Point, from: Point, to: Point): number {
  'worklet';
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = clamp(
    ((point.x - from.x) * dx + (point.y - from.y) * dy) /
      (dx * dx + dy * dy || 1),
    0,
    1,
  );
  return Math.hypot(
    point.x - from.x - along * dx,
    point.y - from.y - along * dy,
  );
}

function distanceToBox(point: Point, from: Point, to: Point): number {
  'worklet';
  const x = clamp(point.x, from.x, to.x);
  const y = clamp(point.y, Math.min(from.y, to.y), Math.max(from.y, to.y));
  return Math.hypot(point.x - x, point.y - y);
}

/** A shaded inside counts as barely in reach, so that any line crossing it wins. */
function distanceToShape(point: Point, shape: Shape): number {
  'worklet';
  return Math.min(
    ...(shape.lines ?? []).map(line =>
      distanceToLine(point, line.from, line.to),
    ),
    ...(shape.shades ?? []).map(
      shade => LINE_REACH + distanceToBox(point, shade.from, shade.to),
    ),
    ...shape.labels.map(({ box }) =>
      distanceToBox(point, box, {
        x: box.x + box.width,
        y: box.y + box.height,
      }),
    ),
  );
}

function nearestWithin(distances: number[], reach: number): number {
  'worklet';
  return distances.lastIndexOf(
    Math.min(...distances.filter(distance => distance <= reach)),
  );
}

export function sketchAt(
  engine: StagedEngine,
  point: Point,
): Sketch | undefined {
  'worklet';
  const { sketches } = engine.markup;
  const distances = sketches.map(sketch =>
    distanceToShape(point, shapeOf(engine, sketch)),
  );
  return sketches[nearestWithin(distances, LINE_REACH)];
}

/** The index of the end under a finger, or `whole` on the rest of the drawing. */
export function partAt(
  engine: StagedEngine,
  sketch: Sketch,
  point: Point,
): number | 'whole' | null {
  'worklet';
  const shape = shapeOf(engine, sketch);
  const distances = shape.ends.map(end =>
    Math.hypot(end.x - point.x, end.y - point.y),
  );
  const end = nearestWithin(distances, HANDLE_REACH);
  if (end >= 0) {
    return end;
  }
  return distanceToShape(point, shape) <= LINE_REACH ? 'whole' : null;
}
