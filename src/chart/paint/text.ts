import type { SkCanvas, SkRect } from '@shopify/react-native-skia';
import { LABEL_SIZE } from '../view/layout';
import { paintOf, type Studio } from './studio';

export const LINE_HEIGHT = 15;

/** From the middle of a digit down to its baseline. */
const BASELINE = LABEL_SIZE * 0.35;
const PLATE_RADIUS = 3;

export function textWidth(studio: Studio, text: string): number {
  'worklet';
  const { advances, font } = studio;
  let width = 0;
  for (const character of text) {
    width += advances[character] ??=
      font.getGlyphWidths(font.getGlyphIDs(character))[0] ?? 0;
  }
  return width;
}

/** Writes from `x`, centred on `y`. */
export function write(
  canvas: SkCanvas,
  studio: Studio,
  text: string,
  x: number,
  y: number,
  color: string,
): void {
  'worklet';
  canvas.drawText(
    text,
    x,
    y + BASELINE,
    paintOf(studio, 'fill', color),
    studio.font,
  );
}

/** Writes smaller where the text would be wider than `room`. */
export function writeWithin(
  canvas: SkCanvas,
  studio: Studio,
  text: string,
  x: number,
  y: number,
  color: string,
  room: number,
): void {
  'worklet';
  const shrink = room / textWidth(studio, text);
  if (shrink >= 1) {
    write(canvas, studio, text, x, y, color);
    return;
  }
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(shrink, shrink);
  write(canvas, studio, text, 0, 0, color);
  canvas.restore();
}

/** The rounded ground behind a label. */
export function paintPlate(
  canvas: SkCanvas,
  studio: Studio,
  rect: SkRect,
  color: string,
): void {
  'worklet';
  canvas.drawRRect(
    { rect, rx: PLATE_RADIUS, ry: PLATE_RADIUS },
    paintOf(studio, 'fill', color),
  );
}
