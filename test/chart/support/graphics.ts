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
  const { ClipOp, PaintStyle, StrokeCap, TileMode } = types;
  return {
    graphics: { Skia, ClipOp, PaintStyle, StrokeCap, TileMode },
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

/** The unbroken runs of `0..length` where `test` holds, as `[first, size]`. */
export function runsWhere(length, test) {
  const runs = [];
  for (let index = 0; index < length; index++) {
    const last = runs.at(-1);
    if (test(index)) {
      if (last && last[0] + last[1] === index) {
        last[1] += 1;
      } else {
        runs.push([index, 1]);
      }
    }
  }
  return runs;
}
