import type { SkPath, SkPicture, SkVertices } from '@shopify/react-native-skia';
import type { ValueScale } from '../scales/valueScale';
import type { Size } from '../view/layout';
import type { Viewport } from '../view/viewport';
import type { Layer } from './layers';
import {
  heightsOf,
  outlineBand,
  outlineBoxes,
  outlineLine,
  type Run,
} from './outline';
import { buildPath } from './recording';
import type { Graphics } from './studio';

export const TILE_SLOTS = 128;

/** Boxes are cut to this share of their nib, and serve until they are outside the other two. */
const PAD_SHARE = { fresh: 0.6, least: 1 / 3, most: 1 };
/** Skia's floats have 32 bits, so tiles are cut anew once the scale has moved this many ranges from theirs. */
const MOST_DRIFT = 100;

export interface Tile {
  start: number;
  path?: SkPath;
  boxes?: SkVertices;
}

/** What all of a layer's tiles are cut to. `pad` is in slots and levels. */
interface Cut extends Pick<Run, 'origin' | 'unit'> {
  pad: Size;
}

/**
 * A layer's outline, kept for the slots in view. Most frames only move it by a
 * matrix, so their cost grows with neither the bars loaded nor those in view.
 */
export interface TiledLayer {
  layer: Layer;
  cut: Cut;
  tiles: Tile[];
  /** The tiles, painted side by side from the first one's start. */
  picture: SkPicture | null;
}

export function untiled(layer: Layer): TiledLayer {
  'worklet';
  return {
    layer,
    cut: { origin: NaN, unit: NaN, pad: { width: 0, height: 0 } },
    tiles: [],
    picture: null,
  };
}

function cutTile(
  graphics: Graphics,
  { layer, cut }: TiledLayer,
  start: number,
  log: boolean,
): Tile {
  'worklet';
  const { origin, unit, pad } = cut;
  // What joins its points takes one more, to meet the next tile.
  const joined = layer.shape !== 'marks' && layer.shape !== 'dots';
  const run = {
    start,
    end: start + TILE_SLOTS + (joined ? 1 : 0),
    log,
    origin,
    unit,
  };
  const heights = heightsOf(
    layer.values,
    'side' in layer ? layer.side : null,
    run,
  );
  if (!heights.some(Number.isFinite)) {
    return { start };
  }
  if (layer.shape === 'marks') {
    const { corners, triangles } = outlineBoxes(
      heights,
      heightsOf(layer.to, null, run),
      {
        width: pad.width,
        height: pad.height / unit,
      },
    );
    return {
      start,
      boxes: graphics.Skia.MakeVertices(
        graphics.VertexMode.Triangles,
        corners,
        undefined,
        undefined,
        triangles,
      ),
    };
  }
  const path = buildPath(graphics, builder =>
    layer.shape === 'band'
      ? outlineBand(
          builder,
          heights,
          heightsOf(layer.to, null, run),
          layer.onlyAbove,
        )
      : outlineLine(builder, heights, joined),
  );
  return { start, path };
}

/** Frees the picture and every tile that is not in `kept`. */
export function keepTiles(tiled: TiledLayer, kept: Tile[]): void {
  'worklet';
  tiled.tiles.forEach(tile => {
    if (!kept.includes(tile)) {
      (tile.path ?? tile.boxes)?.dispose();
    }
  });
  tiled.picture?.dispose();
  tiled.tiles = kept;
  tiled.picture = null;
}

function stillServes(
  { origin, unit, pad }: Cut,
  scale: ValueScale,
  nib: Size,
): boolean {
  'worklet';
  const range = scale.high - scale.low;
  return (
    Math.abs(scale.low - origin) < range * MOST_DRIFT &&
    range < unit * MOST_DRIFT &&
    pad.width >= nib.width * PAD_SHARE.least &&
    pad.width <= nib.width * PAD_SHARE.most &&
    pad.height >= nib.height * PAD_SHARE.least &&
    pad.height <= nib.height * PAD_SHARE.most
  );
}

/** Cuts the tiles that have come into view and frees those that have left. `nib` is in slots and levels. */
export function tileView(
  graphics: Graphics,
  tiled: TiledLayer,
  view: Viewport,
  scale: ValueScale,
  nib: Size,
): void {
  'worklet';
  if (!stillServes(tiled.cut, scale, nib)) {
    keepTiles(tiled, []);
    const pad = {
      width: nib.width * PAD_SHARE.fresh,
      height: nib.height * PAD_SHARE.fresh,
    };
    tiled.cut = { origin: scale.low, unit: scale.high - scale.low, pad };
  }
  const { layer, tiles } = tiled;
  const first = Math.floor(
    Math.max(0, view.right - view.count - 1) / TILE_SLOTS,
  );
  const last = Math.floor(
    Math.min(layer.values.length - 1, view.right) / TILE_SLOTS,
  );
  if (
    tiles[0]?.start !== first * TILE_SLOTS ||
    tiles.length !== last - first + 1
  ) {
    const wanted = Array.from({ length: last - first + 1 }, (_, offset) => {
      const start = (first + offset) * TILE_SLOTS;
      return (
        tiles.find(tile => tile.start === start) ??
        cutTile(graphics, tiled, start, scale.log)
      );
    });
    keepTiles(tiled, wanted);
  }
}
