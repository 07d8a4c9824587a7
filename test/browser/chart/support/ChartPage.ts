import type { Locator, Page } from '@playwright/test';
import { selectLive } from '../../../../src/store/records/selectors';
import { themes, type Ink } from '../../../../src/theme';
import { runsWhere } from '../../../chart/support/runs';
import { expect, pointIn, type Phone, type Point } from '../../support';
import { traceColour } from './traceColour';

const DATE = /\d+ \w{3} \d{4}/g;
/** How far down the plot `at` touches and `fallingCandles` looks. */
const ROW = 0.35;

/** The Chart screen, as someone with a finger and eyes uses it. */
export class ChartPage {
  readonly plot: Locator;
  readonly readout: Locator;
  readonly overview: Locator;
  readonly connectionNotice: Locator;
  /** The plot's place on the screen when it was last `shown`. */
  box = { x: 0, y: 0, width: 0, height: 0 };
  private page: Page;

  constructor(private phone: Phone) {
    this.page = phone.page;
    this.plot = this.page.getByTestId('chart-plot');
    this.readout = this.page.getByTestId('chart-readout');
    this.overview = this.page.getByTestId('chart-overview');
    this.connectionNotice = this.page
      .getByTestId('connection-notice')
      .filter({ visible: true });
  }

  async open(symbol: string) {
    await this.phone.open(`/chart/${encodeURIComponent(symbol)}`);
    await this.shown();
  }

  /** Waits for bars, and measures the plot. */
  async shown() {
    await this.label();
    this.box = (await this.plot.boundingBox())!;
  }

  async label() {
    await this.expectLabel(/ bars, .* to /);
    return (await this.plot.getAttribute('aria-label'))!;
  }

  expectLabel(label: string | RegExp) {
    return expect(this.plot).toHaveAccessibleName(label);
  }

  async barsInView() {
    return Number(/(\d+) bars/.exec(await this.label())![1]);
  }

  /** The times of the first and last bars in view. */
  async datesInView() {
    const [first, last] = (await this.label())
      .match(DATE)!
      .map(date => Date.parse(`${date} UTC`));
    return { first, last };
  }

  async readoutLabel() {
    return (await this.readout.getAttribute('aria-label'))!;
  }

  expectReadout(label: RegExp) {
    return expect(this.readout).toHaveAccessibleName(label);
  }

  async saved<Kind extends 'drawing' | 'workspace'>(kind: Kind) {
    const state = await this.page.evaluate(() =>
      window.longwick.handle.store.getState(),
    );
    return selectLive(state, kind);
  }

  /** Taps each button in turn, then waits until no sheet covers the chart. */
  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.phone.button(name).tap();
    }
    await expect(this.page.getByTestId('sheet')).toHaveCount(0);
  }

  async compress(name: string) {
    await this.press(name);
    await this.expectLabel(new RegExp(`${name} chart`, 'i'));
  }

  option(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async goToDate(date: string) {
    await this.phone.button('Go to').tap();
    await this.phone.button(/^Date: /).tap();
    await this.page.getByLabel('Pick a day').fill(date);
    await this.phone.button('OK').tap();
  }

  /** Screen points for these distances from the plot's left edge. */
  at(...xs: number[]): Point[] {
    return xs.map(x => ({
      x: this.box.x + x,
      y: this.box.y + this.box.height * ROW,
    }));
  }

  flick(fromX: number, toX: number) {
    const [from, to] = this.at(fromX, toX);
    return this.phone.touch.flick(from, to, 32);
  }

  /** Drags across this share of the plot; a positive one goes back in time. */
  async dragBy(share: number) {
    await this.phone.touch.drag(
      await pointIn(this.plot, 0.5 - share / 2),
      await pointIn(this.plot, 0.5 + share / 2),
    );
  }

  async letGo() {
    await this.phone.touch.hold(100);
    await this.phone.touch.up();
  }

  /** Where the plot shows an ink. */
  async trace(ink: Ink): Promise<Point[]> {
    const clip = (await this.plot.boundingBox())!;
    return traceColour(this.page, clip, themes.light.inks[ink]);
  }

  /** Waits for a line in that ink to be painted and to hold still. */
  async line(ink: Ink) {
    let points: Point[] = [];
    await expect(async () => {
      const before = points;
      points = await this.trace(ink);
      expect(points).not.toEqual([]);
      expect(points).toEqual(before);
    }).toPass({ intervals: [0], timeout: 30_000 });
    return points;
  }

  /** The middles of the falling candles, read from the screen's pixels. */
  async fallingCandles() {
    const clip = { ...this.at(0)[0], width: this.box.width, height: 1 };
    const red = await traceColour(this.page, clip, themes.light.colors.down);
    const isRed = x => red.some(point => point.x === clip.x + x);
    return runsWhere(clip.width, isRed).map(([x, width]) => x + width / 2);
  }

  /** Waits until the falling candles are each within a point of these places. */
  expectFallingAt(...xs: number[]) {
    return expect(async () => {
      const found = await this.fallingCandles();
      expect(
        found.map((x, index) => Math.abs(x - xs[index]) <= 1),
        `${found} against ${xs}`,
      ).toEqual(xs.map(() => true));
    }).toPass({ timeout: 20_000 });
  }
}
