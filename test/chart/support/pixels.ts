import {
  AlphaType,
  ColorType,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

/** An image's colours, by device pixel. */
export function pixelsOf(image) {
  const width = image.width();
  const height = image.height();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const at = (x, y) =>
    Array.from(bytes.subarray((y * width + x) * 4, (y * width + x) * 4 + 3));
  const colorAt = (x, y) => `#${Buffer.from(at(x, y)).toString('hex')}`;
  return { width, height, at, colorAt };
}

/** How many colour bytes of two images differ plainly. It frees both. */
export function unlikeBytes(...images) {
  const [a, b] = images.map(image => image.readPixels());
  images.forEach(image => image.dispose());
  let count = 0;
  for (let index = 0; index < a.length; index++) {
    const gap = a[index] - b[index];
    count += gap > 60 || gap < -60 ? 1 : 0;
  }
  return count;
}
