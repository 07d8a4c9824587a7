import type { Locator, Page } from '@playwright/test';
import { selectLive } from '../../../src/store/records/selectors';
import { themes, type Ink } from '../../../src/theme';
import { expect, type Phone, type Point } from '../support';

/** The Chart screen, as someone with a finger and eyes uses it. */
export class ChartPage {
  readonly page: Page;
  readonly plot: Locator;
  readonly readout: Locator;

  constructor(private phone: Phone) {
    this.page = phone.page;
    this.plot = this.page.getByTestId('chart-plot');
    this.readout = this.page.getByTestId('chart-readout');
  }

  async open(symbol: string) {
    await this.phone.open(`/chart/${encodeURIComponent(symbol)}`);
    await expect(this.plot).toHaveAccessibleName(/ bars, /);
  }

  /** Taps each button in turn, then waits until no sheet covers the chart. */
  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.phone.button(name).tap();
    }
    await expect(this.page.getByTestId('sheet')).toHaveCount(0);
  }

  option(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async choose(sheet: string, option: string) {
    await this.phone.button(sheet).tap();
    await this.option(option).tap();
  }

  async goToDate(date: string) {
    await this.phone.button('Go to').tap();
    await this.phone.button(/^Date: /).tap();
    await this.page.getByLabel('Pick a day').fill(date);
    await this.phone.button('OK').tap();
  }

  async saved<Kind extends 'drawing' | 'workspace'>(kind: Kind) {
    const state = await this.page.evaluate(() =>
      window.longwick.handle.store.getState(),
    );
    return selectLive(state, kind);
  }

  /** Where the plot shows an ink: the mean height in each column that has it, from the left. */
  async trace(ink: Ink): Promise<Point[]> {
    const clip = (await this.plot.boundingBox())!;
    const png = (await this.page.screenshot({ clip })).toString('base64');
    const rgb = [...Buffer.from(themes.light.inks[ink].slice(1), 'hex')];
    const points = await this.page.evaluate(findColour, { png, rgb });
    return points.map(({ x, y }) => ({ x: clip.x + x, y: clip.y + y }));
  }

  /** Waits for a line in that ink to be painted and to hold still. */
  async line(ink: Ink) {
    let points: Point[] = [];
    await expect(async () => {
      const before = points;
      points = await this.trace(ink);
      expect(points).not.toEqual([]);
      expect(points).toEqual(before);
    }).toPass({ intervals: [0] });
    return points;
  }
}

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
