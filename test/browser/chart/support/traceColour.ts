import type { Page } from '@playwright/test';

/** Runs in the page, which can decode a PNG. */
async function findColour({ png, rgb }: { png: string; rgb: number[] }) {
  const TOLERANCE = 45;
  const image = new Image();
  image.src = `data:image/png;base64,${png}`;
  await image.decode();
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const points = [];
  for (let x = 0; x < width; x++) {
    let [total, count] = [0, 0];
    for (let y = 0; y < height; y++) {
      const at = 4 * (y * width + x);
      if (rgb.every((part, k) => Math.abs(data[at + k] - part) < TOLERANCE)) {
        total += y;
        count++;
      }
    }
    if (count > 0) {
      points.push({ x, y: total / count });
    }
  }
  return points;
}

/** Where part of the screen shows a colour: the mean height in each column that has it, from the left. */
export async function traceColour(page: Page, clip, colour: string) {
  const png = (await page.screenshot({ clip })).toString('base64');
  const rgb = [...Buffer.from(colour.slice(1), 'hex')];
  const points = await page.evaluate(findColour, { png, rgb });
  const scale = await page.evaluate(() => devicePixelRatio);
  return points.map(({ x, y }) => ({
    x: clip.x + x / scale,
    y: clip.y + y / scale,
  }));
}
