import type { SkPath } from '@shopify/react-native-skia';
import type { ValueScale } from '../scales/valueScale';
import type { Viewport } from '../view/viewport';
import type { Layer } from './layers';
import { outline } from './outline';
import type { Graphics } from './studio';

const TILE_SLOTS = 128;

interface Tile {
  index: number;
  /** Null where the layer has nothing to draw. */
  drawn: { path: SkPath; origin: number } | null;
}

/** The tiles in view as one path: x in slots from `start`, y in `unit`s of level from `origin`. */
export interface Strip {
  path: SkPath;
  start: number;
  origin: number;
  unit: number;
}

/**
 * A layer's outline, kept for the slots in view. Most frames only move it by a
 * matrix, so their cost does not grow with the bars loaded.
 */
export interface TiledLayer {
  layer: Layer;
  tiles: Tile[];
  strip: Strip | null;
}

function cutTile(
  graphics: Graphics,
  layer: Layer,
  index: number,
  log: boolean,
): Tile {
  'worklet';
  const builder = graphics.Skia.PathBuilder.Make();
  const start = index * TILE_SLOTS;
  const origin = outline(builder, layer, {
    start,
    end: start + TILE_SLOTS,
    log,
  });
  const drawn = origin === null ? null : { path: builder.detach(), origin };
  builder.dispose();
  return { index, drawn };
}

function joinTiles(
  graphics: Graphics,
  tiles: Tile[],
  scale: ValueScale,
  unbroken: boolean,
): Strip {
  'worklet';
  const builder = graphics.Skia.PathBuilder.Make();
  const start = tiles[0].index * TILE_SLOTS;
  const unit = scale.high - scale.low;
  tiles.forEach(({ index, drawn }) => {
    if (drawn) {
      const x = index * TILE_SLOTS - start;
      const y = (drawn.origin - scale.low) / unit;
      const matrix = graphics.Skia.Matrix([1, 0, x, 0, 1 / unit, y, 0, 0, 1]);
      builder.addPath(drawn.path, matrix, unbroken);
      matrix.dispose();
    }
  });
  const path = builder.detach();
  builder.dispose();
  return { path, start, origin: scale.low, unit };
}

/** Frees the strip and every tile that is not in `kept`. */
export function keepTiles(tiled: TiledLayer, kept: Tile[]): void {
  'worklet';
  tiled.tiles.forEach(tile => {
    if (!kept.includes(tile)) {
      tile.drawn?.path.dispose();
    }
  });
  tiled.strip?.path.dispose();
  tiled.tiles = kept;
  tiled.strip = null;
}

export function stripInView(
  graphics: Graphics,
  tiled: TiledLayer,
  view: Viewport,
  scale: ValueScale,
): Strip | null {
  'worklet';
  const { layer, tiles } = tiled;
  const first = Math.floor(
    Math.max(0, view.right - view.count - 1) / TILE_SLOTS,
  );
  const last = Math.floor(
    Math.min(layer.values.length - 1, view.right) / TILE_SLOTS,
  );
  if (first > last) {
    return null;
  }
  if (tiles[0]?.index !== first || tiles.length !== last - first + 1) {
    const wanted = Array.from(
      { length: last - first + 1 },
      (_, offset) =>
        tiles.find(tile => tile.index === first + offset) ??
        cutTile(graphics, layer, first + offset, scale.log),
    );
    keepTiles(tiled, wanted);
    tiled.strip = joinTiles(graphics, wanted, scale, layer.shape === 'area');
  }
  return tiled.strip;
}
