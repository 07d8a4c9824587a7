import type { SkPicture } from '@shopify/react-native-skia';
import type { ValueScale } from '../scales/valueScale';
import type { Size } from '../view/layout';
import type { Viewport } from '../view/viewport';
import type { Layer } from './layers';
import type { Graphics } from './studio';
import { cutTile, TILE_SLOTS, tileFits, type Cut, type Tile } from './tile';

/** Boxes are cut to this share of their nib, and serve until they are outside the other two. */
const PAD_SHARE = { fresh: 0.6, least: 1 / 3, most: 1 };
/** Skia's floats have 32 bits, so tiles are cut anew once the scale has moved this many ranges from theirs. */
const MOST_DRIFT = 100;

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

/** How far a view's right edge can move, either way, before another tile is needed. */
export interface Reach {
  least: number;
  most: number;
}

export function untiled(layer: Layer): TiledLayer {
  'worklet';
  return {
    layer,
    cut: {
      origin: NaN,
      unit: NaN,
      log: false,
      phase: 0,
      pad: { width: 0, height: 0 },
    },
    tiles: [],
    picture: null,
  };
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
  { origin, unit, log, pad }: Cut,
  scale: ValueScale,
  nib: Size,
): boolean {
  'worklet';
  const range = scale.high - scale.low;
  return (
    log === scale.log &&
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
): Reach {
  'worklet';
  const left = Math.floor(view.right - view.count - 1);
  if (!stillServes(tiled.cut, scale, nib)) {
    keepTiles(tiled, []);
    const pad = {
      width: nib.width * PAD_SHARE.fresh,
      height: nib.height * PAD_SHARE.fresh,
    };
    tiled.cut = {
      origin: scale.low,
      unit: scale.high - scale.low,
      log: scale.log,
      // Starting at the view's edge takes the fewest tiles.
      phase: left,
      pad,
    };
  }
  const { layer, tiles, cut } = tiled;
  const first = Math.floor((Math.max(0, left) - cut.phase) / TILE_SLOTS);
  const last = Math.floor(
    (Math.min(layer.values.length - 1, view.right) - cut.phase) / TILE_SLOTS,
  );
  const firstStart = first * TILE_SLOTS + cut.phase;
  const count = Math.max(0, last - first + 1);
  if (
    tiles.length !== count ||
    tiles.some((tile, index) => tile.start !== firstStart + index * TILE_SLOTS)
  ) {
    const wanted = Array.from({ length: count }, (_, index) => {
      const start = firstStart + index * TILE_SLOTS;
      return (
        tiles.find(tile => tile.start === start) ??
        cutTile(graphics, layer, cut, start)
      );
    });
    keepTiles(tiled, wanted);
  }
  const end = firstStart + count * TILE_SLOTS;
  return {
    least: firstStart > 0 ? firstStart + 1 + view.count : -Infinity,
    most: end < layer.values.length ? end : Infinity,
  };
}

/** Takes over the tiles that new data leaves unchanged, such as those in view when `shift` older bars arrive. */
export function inheritTiles(
  heir: TiledLayer,
  before: TiledLayer,
  shift: number,
): void {
  'worklet';
  const { layer } = heir;
  if (
    layer.shape !== before.layer.shape ||
    layer.color !== before.layer.color ||
    layer.side?.rising !== before.layer.side?.rising
  ) {
    return;
  }
  heir.cut = before.cut;
  heir.tiles = before.tiles.splice(0);
  heir.picture = before.picture;
  before.picture = null;
  heir.cut.phase += shift;
  heir.tiles.forEach(tile => (tile.start += shift));
  const fitting = heir.tiles.filter(tile =>
    tileFits(layer, before.layer, tile.start, shift),
  );
  if (fitting.length < heir.tiles.length) {
    keepTiles(heir, fitting);
  }
}
