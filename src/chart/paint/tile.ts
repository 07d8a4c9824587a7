import type { SkPath, SkVertices } from '@shopify/react-native-skia';
import type { Size } from '../view/layout';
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

/** Heights nearer than this share of the pane draw the same. */
const SAME_HEIGHT = 1e-6;

/** What all of a layer's tiles are cut to. `pad` is in slots and levels, and one tile starts at `phase`. */
export interface Cut extends Pick<Run, 'origin' | 'unit' | 'log'> {
  pad: Size;
  phase: number;
}

/** One layer's outline for a run of slots. */
export interface Tile {
  start: number;
  /** What it was cut from: the layer's values, then their other ends if it has any. */
  heights: number[][];
  path?: SkPath;
  boxes?: SkVertices;
}

function joinsPoints(layer: Layer): boolean {
  'worklet';
  return layer.shape !== 'marks' && layer.shape !== 'dots';
}

function heightsFor(
  layer: Layer,
  { origin, unit, log }: Cut,
  start: number,
): number[][] {
  'worklet';
  // What joins its points takes one more, to meet the next tile.
  const run = {
    start,
    end: start + TILE_SLOTS + (joinsPoints(layer) ? 1 : 0),
    log,
    origin,
    unit,
  };
  const own = heightsOf(layer.values, 'side' in layer ? layer.side : null, run);
  return 'to' in layer ? [own, heightsOf(layer.to, null, run)] : [own];
}

export function cutTile(
  graphics: Graphics,
  layer: Layer,
  cut: Cut,
  start: number,
): Tile {
  'worklet';
  const heights = heightsFor(layer, cut, start);
  const [from, to] = heights;
  if (!from.some(Number.isFinite)) {
    return { start, heights };
  }
  if (layer.shape === 'marks') {
    const { corners, triangles } = outlineBoxes(from, to, {
      width: cut.pad.width,
      height: cut.pad.height / cut.unit,
    });
    const boxes = graphics.Skia.MakeVertices(
      graphics.VertexMode.Triangles,
      corners,
      undefined,
      undefined,
      triangles,
    );
    return { start, heights, boxes };
  }
  const path = buildPath(graphics, builder =>
    layer.shape === 'band'
      ? outlineBand(builder, from, to, layer.onlyAbove)
      : outlineLine(builder, from, joinsPoints(layer)),
  );
  return { start, heights, path };
}

/** Whether a tile that was cut from other columns is also right for this layer. */
export function tileFits(tile: Tile, layer: Layer, cut: Cut): boolean {
  'worklet';
  return heightsFor(layer, cut, tile.start).every((wanted, index) => {
    const held = tile.heights[index];
    for (let x = 0; x < wanted.length; x++) {
      const gap = wanted[x] - held[x];
      if (
        gap > SAME_HEIGHT ||
        gap < -SAME_HEIGHT ||
        wanted[x] < Infinity !== held[x] < Infinity
      ) {
        return false;
      }
    }
    return true;
  });
}
