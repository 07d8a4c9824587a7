import type {
  SkCanvas,
  SkPath,
  SkPathBuilder,
} from '@shopify/react-native-skia';
import type { Pane } from '../engine/state';
import { pointsPerLevel, yOfLevel } from '../scales/valueScale';
import { xOfSlot } from '../view/viewport';
import type { Frame } from './frame';
import { nibSizes, type NibSize } from './nibs';
import { paintOf, tint, type Brush, type Studio } from './studio';
import { stripInView, type Strip } from './tiles';

const AREA_OPACITY = { top: 0.32, foot: 0.02 };
const MIN_PASSES = 4;

/**
 * Strokes a path as a ring of smooth hairlines. Skia gives those to the GPU,
 * but rasterises a wider smooth stroke on the CPU, at several times the cost.
 */
export function strokeLine(
  canvas: SkCanvas,
  studio: Studio,
  path: SkPath,
  width: number,
  color: string,
): void {
  'worklet';
  const paint = paintOf(studio, 'hairline', color);
  const radius = (width - 1 / studio.pixelRatio) / 2;
  const radiusPixels = radius * studio.pixelRatio;
  const passes = Math.max(MIN_PASSES, Math.ceil(radiusPixels * MIN_PASSES));
  let x = 0;
  let y = 0;
  canvas.save();
  canvas.drawPath(path, paint);
  for (let pass = 0; radiusPixels >= 0.25 && pass < passes; pass++) {
    const angle = (2 * Math.PI * pass) / passes;
    canvas.translate(
      radius * Math.sin(angle) - x,
      radius * Math.cos(angle) - y,
    );
    x = radius * Math.sin(angle);
    y = radius * Math.cos(angle);
    canvas.drawPath(path, paint);
  }
  canvas.restore();
}

/** A copy of the strip where it belongs on screen, in units of `across` by `down` points. */
function placeStrip(
  frame: Frame,
  pane: Pane,
  strip: Strip,
  across: number,
  down: number,
): SkPathBuilder {
  'worklet';
  const { width } = frame.scene.layout.plot;
  const slotWidth = width / frame.view.count;
  const x = xOfSlot(frame.view, width, strip.start);
  const unitHeight = -strip.unit * pointsPerLevel(pane.scale);
  const y = yOfLevel(pane.scale, strip.origin);
  const matrix = [
    slotWidth / across,
    0,
    x / across,
    0,
    unitHeight / down,
    y / down,
    0,
    0,
    1,
  ];
  return frame.studio.graphics.Skia.PathBuilder.MakeFromPath(
    strip.path,
  ).transform(matrix);
}

function finish(builder: SkPathBuilder): SkPath {
  'worklet';
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** A unit stroke on a canvas scaled to the nib, so one outline serves every zoom and a flat bar is still a dash. */
function paintMarks(
  frame: Frame,
  pane: Pane,
  strip: Strip,
  nib: NibSize,
  brush: Brush,
  color: string,
): void {
  'worklet';
  const { canvas, studio } = frame;
  const across = nib.width / studio.pixelRatio;
  const down = nib.height / studio.pixelRatio;
  const path = finish(placeStrip(frame, pane, strip, across, down));
  canvas.save();
  canvas.translate(nib.shift / studio.pixelRatio, 0);
  canvas.scale(across, down);
  canvas.drawPath(path, paintOf(studio, brush, color));
  canvas.restore();
  path.dispose();
}

function paintArea(
  frame: Frame,
  pane: Pane,
  strip: Strip,
  color: string,
): void {
  'worklet';
  const { Skia, TileMode } = frame.studio.graphics;
  const foot = pane.top + pane.height;
  const builder = placeStrip(frame, pane, strip, 1, 1);
  builder.lineTo(builder.getLastPt().x, foot);
  builder.lineTo(
    xOfSlot(frame.view, frame.scene.layout.plot.width, strip.start),
    foot,
  );
  const path = finish(builder);
  const fade = Skia.Shader.MakeLinearGradient(
    { x: 0, y: pane.scale.top },
    { x: 0, y: foot },
    [
      Skia.Color(tint(color, AREA_OPACITY.top)),
      Skia.Color(tint(color, AREA_OPACITY.foot)),
    ],
    null,
    TileMode.Clamp,
  );
  const paint = paintOf(frame.studio, 'block', color);
  paint.setShader(fade);
  frame.canvas.drawPath(path, paint);
  paint.setShader(null);
  fade.dispose();
  path.dispose();
}

export function paintLayers(frame: Frame, pane: Pane): void {
  'worklet';
  const { canvas, studio, view } = frame;
  const barPixels =
    (frame.scene.layout.plot.width / view.count) * studio.pixelRatio;
  const nibs = nibSizes(barPixels, studio.pixelRatio);
  pane.layers.forEach(tiled => {
    const { layer } = tiled;
    if (layer.shape === 'marks' && nibs[layer.nib].width <= 0) {
      return;
    }
    const strip = stripInView(studio.graphics, tiled, view, pane.scale);
    if (!strip) {
      return;
    }
    if (layer.shape === 'marks') {
      const brush = layer.nib === 'dot' ? 'roundNib' : 'squareNib';
      paintMarks(frame, pane, strip, nibs[layer.nib], brush, layer.color);
    } else if (layer.shape === 'area') {
      paintArea(frame, pane, strip, layer.color);
    } else {
      const path = finish(placeStrip(frame, pane, strip, 1, 1));
      if (layer.shape === 'line') {
        strokeLine(canvas, studio, path, layer.width, layer.color);
      } else {
        canvas.drawPath(path, paintOf(studio, 'block', layer.color));
      }
      path.dispose();
    }
  });
}
