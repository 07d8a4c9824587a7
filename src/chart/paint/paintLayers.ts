import type { SkCanvas, SkPathBuilder } from '@shopify/react-native-skia';
import type { Pane } from '../engine/state';
import type { Point } from '../gestures/grip';
import { pointsPerLevel, yOfLevel } from '../scales/valueScale';
import { xOfSlot } from '../view/viewport';
import { tint } from './colors';
import type { Frame } from './frame';
import { dotSize, nibSizes } from './nibs';
import { buildPath, recordPicture } from './recording';
import { boxStamps, ringStamps } from './stamps';
import { paintOf, type Studio } from './studio';
import { TILE_SLOTS } from './tile';
import { tileView, type Reach, type TiledLayer } from './tiledLayer';

const AREA_OPACITY = { top: 0.32, foot: 0.02 };
const NO_NIB = { width: 0, height: 0, shift: 0 };

/** Where a layer's first tile starts on screen, and the points that one step of its x and y covers. */
interface Placement extends Point {
  across: number;
  down: number;
}

function paintTiles(
  canvas: SkCanvas,
  studio: Studio,
  { layer, tiles }: TiledLayer,
): void {
  'worklet';
  const paint = paintOf(
    studio,
    layer.shape === 'line' ? 'hairline' : 'block',
    layer.color,
  );
  tiles.forEach(({ path, boxes }) => {
    if (path) {
      canvas.drawPath(path, paint);
    } else if (boxes) {
      canvas.drawVertices(boxes, studio.graphics.BlendMode.Src, paint);
    }
    canvas.translate(TILE_SLOTS, 0);
  });
}

function stampLayer(
  { canvas, studio }: Frame,
  tiled: TiledLayer,
  at: Placement,
  stamps: Point[],
): void {
  'worklet';
  const picture = (tiled.picture ??= recordPicture(studio, inner =>
    paintTiles(inner, studio, tiled),
  ));
  const across = at.across * studio.pixelRatio;
  const down = at.down * studio.pixelRatio;
  let last = { x: 0, y: 0 };
  canvas.save();
  canvas.translate(at.x, at.y);
  canvas.scale(at.across, at.down);
  stamps.forEach(stamp => {
    canvas.translate((stamp.x - last.x) / across, (stamp.y - last.y) / down);
    canvas.drawPicture(picture);
    last = stamp;
  });
  canvas.restore();
}

/** Copies the tiles' paths to their place on screen, for what a stretched canvas would distort. */
function copyTiles(
  builder: SkPathBuilder,
  studio: Studio,
  { layer, tiles }: TiledLayer,
  at: Placement,
): void {
  'worklet';
  tiles.forEach(({ path }, index) => {
    if (path) {
      const x = at.x + index * TILE_SLOTS * at.across;
      const matrix = studio.graphics.Skia.Matrix([
        at.across,
        0,
        x,
        0,
        at.down,
        at.y,
        0,
        0,
        1,
      ]);
      builder.addPath(path, matrix, layer.shape === 'area');
      matrix.dispose();
    }
  });
}

function paintDots(
  { canvas, studio }: Frame,
  tiled: TiledLayer,
  at: Placement,
): void {
  'worklet';
  const size = dotSize(at.across, studio.pixelRatio);
  const inDots = {
    x: at.x / size,
    y: at.y / size,
    across: at.across / size,
    down: at.down / size,
  };
  const path = buildPath(studio.graphics, builder =>
    copyTiles(builder, studio, tiled, inDots),
  );
  canvas.save();
  canvas.scale(size, size);
  canvas.drawPath(path, paintOf(studio, 'dot', tiled.layer.color));
  canvas.restore();
  path.dispose();
}

function paintArea(
  { canvas, studio }: Frame,
  tiled: TiledLayer,
  at: Placement,
  pane: Pane,
): void {
  'worklet';
  const { Skia, TileMode } = studio.graphics;
  const { color } = tiled.layer;
  const foot = pane.top + pane.height;
  const path = buildPath(studio.graphics, builder => {
    copyTiles(builder, studio, tiled, at);
    builder.lineTo(builder.getLastPt().x, foot);
    // The first tile can start before the first bar.
    builder.lineTo(at.x - Math.min(0, tiled.tiles[0].start) * at.across, foot);
  });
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
  const paint = paintOf(studio, 'block', color);
  paint.setShader(fade);
  canvas.drawPath(path, paint);
  paint.setShader(null);
  fade.dispose();
  path.dispose();
}

/** Paints whole tiles, and says how far that reaches beyond the view. */
export function paintLayers(frame: Frame, pane: Pane): Reach {
  'worklet';
  const { studio, view } = frame;
  const { width } = frame.scene.layout.plot;
  const across = width / view.count;
  const perLevel = pointsPerLevel(pane.scale);
  const slotPixels = across * studio.pixelRatio;
  const levelPixels = perLevel * studio.pixelRatio;
  const nibs = nibSizes(slotPixels, studio.pixelRatio);
  const reach = { least: -Infinity, most: Infinity };

  pane.layers.forEach(tiled => {
    const { layer } = tiled;
    const nib = layer.shape === 'marks' ? nibs[layer.nib] : NO_NIB;
    if (layer.shape === 'marks' && nib.width <= 0) {
      return;
    }
    const { least, most } = tileView(studio.graphics, tiled, view, pane.scale, {
      width: nib.width / slotPixels,
      height: nib.height / levelPixels,
    });
    reach.least = Math.max(reach.least, least);
    reach.most = Math.min(reach.most, most);
    if (tiled.tiles.length === 0) {
      return;
    }
    const { origin, unit, pad } = tiled.cut;
    const x = xOfSlot(view, width, tiled.tiles[0].start);
    const at = {
      x,
      y: yOfLevel(pane.scale, origin),
      across,
      down: -unit * perLevel,
    };
    switch (layer.shape) {
      case 'marks':
        return stampLayer(
          frame,
          tiled,
          at,
          boxStamps(nib, {
            width: pad.width * slotPixels,
            height: pad.height * levelPixels,
          }),
        );
      case 'line':
        return stampLayer(
          frame,
          tiled,
          at,
          ringStamps(layer.width * studio.pixelRatio),
        );
      case 'band':
        return stampLayer(frame, tiled, at, [{ x: 0, y: 0 }]);
      case 'dots':
        return paintDots(frame, tiled, at);
      case 'area':
        return paintArea(frame, tiled, at, pane);
    }
  });
  return reach;
}
