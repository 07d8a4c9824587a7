import type { StagedEngine } from '../engine/state';
import type { Point } from '../gestures/grip';
import type { Tag } from '../paint/axes';
import { tint } from '../paint/colors';
import type { Frame } from '../paint/frame';
import { paintOf } from '../paint/studio';
import { paintPlate, writeWithin } from '../paint/text';
import { priceLabel } from '../scales/labels';
import { LABEL_PADDING, shapeOf, type Shape } from './shapes';

const SHADE_OPACITY = 0.1;
const LABEL_GROUND_OPACITY = 0.9;
const HANDLE = { halo: 16, ring: 6.5, core: 4.5, haloOpacity: 0.16 };

function paintShape(frame: Frame, shape: Shape, color: string): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const inView = (from: Point, to: Point): boolean =>
    Math.max(from.x, to.x) >= 0 &&
    Math.min(from.x, to.x) <= scene.layout.plot.width;
  shape.shades?.forEach(({ from, to }) => {
    if (inView(from, to)) {
      const rect = {
        x: from.x,
        y: Math.min(from.y, to.y),
        width: to.x - from.x,
        height: Math.abs(to.y - from.y),
      };
      canvas.drawRect(
        rect,
        paintOf(studio, 'block', tint(color, SHADE_OPACITY)),
      );
    }
  });
  shape.lines?.forEach(({ from, to, brush }) => {
    if (inView(from, to)) {
      canvas.drawLine(
        from.x,
        from.y,
        to.x,
        to.y,
        paintOf(studio, brush, color),
      );
    }
  });
}

function paintLabels(frame: Frame, shape: Shape, color: string): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const { surface } = scene.theme.colors;
  const paneHeight = scene.layout.panes[0].height;
  shape.labels.forEach(({ text, box, framed }) => {
    if (framed || (box.y >= 0 && box.y + box.height <= paneHeight)) {
      paintPlate(
        canvas,
        studio,
        box,
        framed ? color : tint(surface, LABEL_GROUND_OPACITY),
      );
      const room = box.width - 2 * LABEL_PADDING + 1;
      writeWithin(
        canvas,
        studio,
        text,
        box.x + LABEL_PADDING,
        box.y + box.height / 2,
        framed ? surface : color,
        room,
      );
    }
  });
}

function paintHandle(frame: Frame, { x, y }: Point, color: string): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  canvas.drawCircle(
    x,
    y,
    HANDLE.halo,
    paintOf(studio, 'fill', tint(color, HANDLE.haloOpacity)),
  );
  canvas.drawCircle(x, y, HANDLE.ring, paintOf(studio, 'fill', color));
  canvas.drawCircle(
    x,
    y,
    HANDLE.core,
    paintOf(studio, 'fill', scene.theme.colors.surface),
  );
}

/** Paints every drawing, the one being edited last and labels over all lines, and gives their axis tags. */
export function paintDrawings(frame: Frame, engine: StagedEngine): Tag[] {
  'worklet';
  const { markup, draft } = engine;
  const { height } = engine.stage.panes[0];
  const sketches = draft
    ? [...markup.sketches.filter(sketch => sketch.id !== draft.id), draft]
    : markup.sketches;
  const tags: Tag[] = [];
  const painted = sketches.map(sketch => {
    const shape = shapeOf(engine, sketch);
    const color = frame.scene.theme.inks[sketch.ink];
    paintShape(frame, shape, color);
    return { sketch, shape, color };
  });
  painted.forEach(({ sketch, shape, color }) => {
    paintLabels(frame, shape, color);
    if (sketch === draft || sketch.id === markup.selectedId) {
      shape.ends.forEach(end => paintHandle(frame, end, color));
    }
    const { tagged } = shape;
    if (tagged && tagged.y >= 0 && tagged.y <= height) {
      tags.unshift({
        y: tagged.y,
        text: priceLabel(tagged.price, frame.scene.symbol),
        color,
        yields: true,
      });
    }
  });
  return tags;
}
