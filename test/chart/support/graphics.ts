import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import * as types from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { readFileSync } from 'node:fs';

/** Real Skia, on the CPU. */
export async function loadGraphics() {
  const Skia = JsiSkApi(await CanvasKitInit());
  const font = readFileSync('assets/fonts/IBMPlexSans-Regular.ttf');
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(font),
  );

  return {
    graphics: { ...types, Skia },
    typeface,
  };
}

/** An image's colours, by device pixel. */
export function pixelsOf(image) {
  const width = image.width();
  const height = image.height();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: types.ColorType.RGBA_8888,
    alphaType: types.AlphaType.Unpremul,
  });
  const at = (x, y) =>
    Array.from(bytes.subarray((y * width + x) * 4, (y * width + x) * 4 + 3));
  const colorAt = (x, y) => `#${Buffer.from(at(x, y)).toString('hex')}`;
  return { width, height, at, colorAt };
}
