import type { Locator, Page } from '@playwright/test';
import { selectLive } from '../../../src/store/records/selectors';
import { themes, type Ink } from '../../../src/theme';
import { expect, type Phone, type Point } from '../support';
import { traceColour } from '../support/traceColour';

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
}
