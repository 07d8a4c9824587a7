import type { SkCanvas } from '@shopify/react-native-skia';
import type { Scene } from '../engine/state';
import type { Viewport } from '../view/viewport';
import { paintOf, type Brush, type Studio } from './studio';

/** What every painter of the plot works with. */
export interface Frame {
  canvas: SkCanvas;
  studio: Studio;
  scene: Scene;
  view: Viewport;
}

export function ruleAcross(
  frame: Frame,
  y: number,
  brush: Brush,
  color: string,
): void {
  'worklet';
  frame.canvas.drawLine(
    0,
    y,
    frame.scene.layout.plot.width,
    y,
    paintOf(frame.studio, brush, color),
  );
}

export function ruleDown(
  frame: Frame,
  x: number,
  brush: Brush,
  color: string,
): void {
  'worklet';
  frame.canvas.drawLine(
    x,
    0,
    x,
    frame.scene.layout.plot.height,
    paintOf(frame.studio, brush, color),
  );
}
