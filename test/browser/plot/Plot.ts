import { themes } from '../../../src/theme';
import { runsWhere } from '../../chart/support/runs';
import { expect } from '../support';
import { traceColour } from '../support/traceColour';

const ROW = 0.35;

/** The chart's plot, touched and seen by x within it. */
export class Plot {
  static async open(phone, symbol) {
    await phone.open(`/chart/${encodeURIComponent(symbol)}`);
    const plot = new Plot(phone);
    await plot.measure();
    return plot;
  }

  constructor(phone) {
    this.phone = phone;
    this.element = phone.page.getByTestId('chart-plot');
    this.readout = phone.page.getByTestId('chart-readout');
  }

  async measure() {
    this.box = await this.element.boundingBox();
  }

  at(...xs) {
    return xs.map(x => ({
      x: this.box.x + x,
      y: this.box.y + this.box.height * ROW,
    }));
  }

  label() {
    return this.element.getAttribute('aria-label');
  }

  expectLabel(pattern) {
    return expect(this.element).toHaveAttribute('aria-label', pattern);
  }

  flick(from, to) {
    return this.phone.touch.flick(...this.at(from, to), 32);
  }

  async letGo() {
    await this.phone.touch.hold(100);
    await this.phone.touch.up();
  }

  /** The middles of the falling candles, read from the screen's pixels. */
  async fallingCandles() {
    const { page } = this.phone;
    const clip = { ...this.at(0)[0], width: this.box.width, height: 1 };
    const red = await traceColour(page, clip, themes.light.colors.down);
    const isRed = x => red.some(point => point.x === clip.x + x);
    return runsWhere(clip.width, isRed).map(([x, width]) => x + width / 2);
  }

  /** Waits until the falling candles are each within a point of these places. */
  expectFallingAt(...xs) {
    return expect(async () => {
      const found = await this.fallingCandles();
      expect(
        found.map((x, index) => Math.abs(x - xs[index]) <= 1),
        `${found} against ${xs}`,
      ).toEqual(xs.map(() => true));
    }).toPass({ timeout: 20_000 });
  }
}

/** Answers the app's requests for bars from `history()`, which may wait. */
export function serveBars(phone, history, pageSize = 1000) {
  return phone.page.route('**/bars?*', async route => {
    const before = new URL(route.request().url()).searchParams.get('before');
    const bars = await history(before);
    await route.fulfill({
      json: bars.filter(bar => !before || bar.date < before).slice(-pageSize),
    });
  });
}
