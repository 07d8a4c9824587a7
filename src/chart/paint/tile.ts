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

/** An indicator that is computed from another first bar rounds differently, by less than this share. */
const ROUNDING = 1e-10;

/** What all of a layer's tiles are cut to. `pad` is in slots and levels, and one tile starts at `phase`. */
export interface Cut extends Pick<Run, 'origin' | 'unit' | 'log'> {
  pad: Size;
  phase: number;
}

/** One layer's outline for a run of slots. */
export interface Tile {
  start: number;
  path?: SkPath;
  boxes?: SkVertices;
}

function joinsPoints(layer: Layer): boolean {
  'worklet';
  return layer.shape !== 'marks' && layer.shape !== 'dots';
}

export function cutTile(
  graphics: Graphics,
  layer: Layer,
  cut: Cut,
  start: number,
): Tile {
  'worklet';
  const { origin, unit, log } = cut;
  // What joins its points takes one more, to meet the next tile.
  const end = start + TILE_SLOTS + (joinsPoints(layer) ? 1 : 0);
  const run = { start, end, log, origin, unit };
  const from = heightsOf(layer.values, layer.side, run);
  if (!from.some(Number.isFinite)) {
    return { start };
  }
  if (layer.shape === 'marks') {
    const to = heightsOf(layer.to, undefined, run);
    const { corners, triangles } = outlineBoxes(from, to, {
      width: cut.pad.width,
      height: cut.pad.height / unit,
    });
    const boxes = graphics.Skia.MakeVertices(
      graphics.VertexMode.Triangles,
      corners,
      undefined,
      undefined,
      triangles,
    );
    return { start, boxes };
  }
  const path = buildPath(graphics, builder =>
    layer.shape === 'band'
      ? outlineBand(
          builder,
          from,
          heightsOf(layer.to, undefined, run),
          layer.onlyAbove,
        )
      : outlineLine(builder, from, joinsPoints(layer)),
  );
  return { start, path };
}

/** Whether a column holds what another did, `shift` slots earlier, in a tile and the slot either side of it. */
function sameValues(
  now: Float64Array | undefined,
  before: Float64Array | undefined,
  start: number,
  shift: number,
): boolean {
  'worklet';
  if (!now || !before || (now === before && shift === 0)) {
    return now === before;
  }
  for (let slot = start - 1; slot <= start + TILE_SLOTS; slot++) {
    if (now[slot] !== before[slot - shift]) {
      const value = now[slot];
      const old = before[slot - shift];
      const drawn = value < Infinity || old < Infinity;
      if (drawn && !(Math.abs(value / old - 1) < ROUNDING)) {
        return false;
      }
    }
  }
  return true;
}

/** Whether the tile now at `start`, which was cut for `before` when it lay `shift` slots earlier, is right for `layer`. */
export function tileFits(
  layer: Layer,
  before: Layer,
  start: number,
  shift: number,
): boolean {
  'worklet';
  return (
    sameValues(layer.values, before.values, start, shift) &&
    sameValues(layer.to, before.to, start, shift) &&
    sameValues(layer.side?.values, before.side?.values, start, shift) &&
    sameValues(layer.side?.over, before.side?.over, start, shift)
  );
}
