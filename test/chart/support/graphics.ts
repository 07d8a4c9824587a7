import CanvasKitInit from 'canvaskit-wasm/full';
import * as types from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { readFileSync } from 'node:fs';
import type { Graphics } from '../../../src/chart/paint/studio';

/** Real Skia, on the CPU. */
export async function loadGraphics() {
  const Skia = JsiSkApi(await CanvasKitInit());
  const font = readFileSync('assets/fonts/IBMPlexSans-Regular.ttf');
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(font),
  )!;

  return {
    graphics: { ...types, Skia } as unknown as Graphics,
    typeface,
  };
}
