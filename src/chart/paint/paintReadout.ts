import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReadoutPlace, Stage } from '../engine/state';
import { readBar } from '../scales/readout';
import { LINE_HEIGHT, textWidth, write } from './text';

const GAP = { least: 8, most: 22 };
const MOST_ENLARGEMENT = 1.12;
/** Stands for the widest date, so that the columns hold still from bar to bar. */
const WIDEST_DATE = '30 May 2000';

export function paintReadout(
  canvas: SkCanvas,
  stage: Stage,
  place: ReadoutPlace,
  bar: number,
): void {
  'worklet';
  const { studio, scene } = stage;
  const { colors } = scene.theme;
  const { change, cells } = readBar(scene.series, bar, scene.symbol);
  const widths = cells.map((cell, index) =>
    Math.max(
      textWidth(studio, index === 0 ? WIDEST_DATE : cell.heading),
      textWidth(studio, cell.figure),
    ),
  );
  const inked = widths.reduce((sum, width) => sum + width, 0);
  const gaps = cells.length - 1;
  const size = Math.min(
    MOST_ENLARGEMENT,
    place.width / (inked + gaps * GAP.least),
  );
  const gap = Math.min(GAP.most, (place.width / size - inked) / gaps);

  const strong = place.onAppBar ? colors.onAppBar : colors.text;
  const muted = place.onAppBar ? colors.onAppBarMuted : colors.secondaryText;
  const moved = change > 0 ? colors.upText : colors.downText;
  const changeColor = place.onAppBar || change === 0 ? muted : moved;

  canvas.translate(0, place.height / 2);
  canvas.scale(size, size);
  let x = 0;
  cells.forEach((cell, index) => {
    write(
      canvas,
      studio,
      cell.heading,
      x,
      -LINE_HEIGHT / 2,
      index === 0 ? strong : muted,
    );
    write(
      canvas,
      studio,
      cell.figure,
      x,
      LINE_HEIGHT / 2,
      index === 0 ? changeColor : strong,
    );
    x += widths[index] + gap;
  });
}
