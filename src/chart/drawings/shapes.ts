import type { SkRect } from '@shopify/react-native-skia';
import type { StagedEngine } from '../engine/state';
import { LINE_HEIGHT, textWidth } from '../paint/text';
import { priceLabel } from '../scales/labels';
import { yOfValue } from '../scales/valueScale';
import { LABEL_SIZE } from '../view/layout';
import { slotOfDay } from '../view/timeline';
import { xOfSlot } from '../view/viewport';
import type { Sketch } from './pins';
import { TOOLS, type End, type Figure, type Tool } from './tools';

export const LABEL_PADDING = 4;

/** A sketch on screen, with its labels measured. */
export interface Shape extends Omit<Figure, 'labels'> {
  ends: End[];
  labels: { text: string; box: SkRect; framed: boolean }[];
}

export function shapeOf(engine: StagedEngine, sketch: Sketch): Shape {
  'worklet';
  const { scene, studio, panes, slotsByDay } = engine.stage;
  const { width } = scene.layout.plot;
  const { scale } = panes[0];
  const ends = sketch.pins.map(({ day, price }) => ({
    x: xOfSlot(
      engine.view,
      width,
      (slotsByDay[day] ??= slotOfDay(scene.series, day)),
    ),
    y: yOfValue(scale, price),
    price,
  }));
  const tool: Tool = TOOLS[sketch.tool];
  const figure = tool.figure(ends, {
    width,
    text: sketch.text,
    widthOf: text => textWidth(studio, text) + 2 * LABEL_PADDING,
    yOfPrice: price => yOfValue(scale, price),
    priceLabel: price => priceLabel(price, scene.symbol),
  });

  const labels: Shape['labels'] = [];
  figure.labels?.forEach(({ x, y, text, align, framed = false }) => {
    const height = framed ? LINE_HEIGHT + LABEL_PADDING : LABEL_SIZE;
    const top = y - height / 2;
    if (labels.every(other => Math.abs(other.box.y - top) >= height)) {
      const boxWidth = Math.min(
        width,
        textWidth(studio, text) + 2 * LABEL_PADDING,
      );
      // A label stays whole for as long as its anchor is in view.
      const left = Math.max(
        Math.min(x, 0),
        Math.min(x - boxWidth * align, Math.max(x, width) - boxWidth),
      );
      labels.push({
        text,
        framed,
        box: { x: left, y: top, width: boxWidth, height },
      });
    }
  });
  return {
    lines: figure.lines,
    shades: figure.shades,
    tagged: figure.tagged,
    ends,
    labels,
  };
}
