import type { SkPicture } from '@shopify/react-native-skia';
import type { Pane } from '../engine/state';
import type { Viewport } from '../view/viewport';
import type { Frame } from './frame';
import { paintLayers } from './paintLayers';
import { recordPicture } from './recording';
import type { Reach } from './tiledLayer';

/** A pane's layers as one picture. While the zoom and the scale hold, a pan only slides it. */
export interface Slide {
  picture: SkPicture;
  view: Viewport;
  low: number;
  high: number;
  reach: Reach;
}

function slideFor({ studio, scene, view }: Frame, pane: Pane): Slide {
  'worklet';
  const { slide } = pane;
  const { low, high } = pane.scale;
  if (
    slide?.low === low &&
    slide.high === high &&
    slide.view.count === view.count &&
    view.right >= slide.reach.least &&
    view.right < slide.reach.most
  ) {
    return slide;
  }
  slide?.picture.dispose();
  let reach!: Reach;
  const picture = recordPicture(studio, canvas => {
    reach = paintLayers({ canvas, studio, scene, view }, pane);
  });
  return (pane.slide = { picture, view, low, high, reach });
}

export function paintSlide(frame: Frame, pane: Pane): void {
  'worklet';
  const { canvas, scene, view } = frame;
  const slide = slideFor(frame, pane);
  const across = scene.layout.plot.width / view.count;
  canvas.save();
  canvas.translate((slide.view.right - view.right) * across, 0);
  canvas.drawPicture(slide.picture);
  canvas.restore();
}
