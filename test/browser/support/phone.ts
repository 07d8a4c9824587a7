import type { CDPSession, Page } from '@playwright/test';
import type { SeedRecords } from '../../../dev/browser/remote';
import { KNOB_KEY_PREFIX } from '../../../dev/browser/standIns/storedKnobs';
import type { DeviceState } from '../../../dev/standIns/deviceKnobs';
import { Touch } from './touch';

/** A same-origin address that does not start the app. */
const HOME_SCREEN = '/icon.svg';

/** One pretend phone: its screen, its fingers, and what can be done to it from outside the app. */
export class Phone {
  readonly touch: Touch;

  static async on(page: Page) {
    return new Phone(page, await page.context().newCDPSession(page));
  }

  private constructor(readonly page: Page, private cdp: CDPSession) {
    this.touch = new Touch(cdp);
  }

  /** Launches the app, at a deep link if given. */
  async open(path = '/') {
    await this.finishWrites();
    await this.page.goto(path);
    await this.started();
  }

  /** Launches the app again on the same screen. `kill` does not let writes finish first. */
  async restart({ kill = false } = {}) {
    if (!kill) {
      await this.finishWrites();
    }
    await this.page.reload();
    await this.started();
  }

  /** Turns the device's knobs, before launch or after. They outlive a restart. */
  async set(state: Partial<DeviceState>) {
    if (this.page.url() === 'about:blank') {
      await this.page.goto(HOME_SCREEN);
    }
    await this.page.evaluate(
      ([prefix, values]) => {
        for (const [name, value] of Object.entries(values)) {
          const key = prefix + name;
          const newValue = JSON.stringify(value);
          localStorage.setItem(key, newValue);
          window.dispatchEvent(new StorageEvent('storage', { key, newValue }));
        }
      },
      [KNOB_KEY_PREFIX, state] as const,
    );
  }

  read<Name extends keyof DeviceState>(name: Name) {
    return this.page.evaluate(
      knob => window.longwick.knobs[knob].current(),
      name as keyof DeviceState,
    ) as Promise<DeviceState[Name]>;
  }

  airplaneMode(on: boolean) {
    return this.set({ online: !on });
  }

  /** Moves the clock that the app reads. Timers are Playwright's: see `page.clock`. */
  async advanceClock(ms: number) {
    await this.set({ clockOffsetMs: (await this.read('clockOffsetMs')) + ms });
  }

  /** Saves user records through the running app's store, in place of many taps. */
  seed(records: SeedRecords) {
    return this.page.evaluate(rows => window.longwick.seed(rows), records);
  }

  runBackgroundCheck() {
    return this.page.evaluate(() => window.longwick.services.background.run());
  }

  async rotate() {
    const { width, height } = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: height, height: width });
  }

  /** Gives the screen a notch or a home bar. */
  async setSafeArea(
    insets: Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>,
  ) {
    await this.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Text on the screen that is showing; screens underneath stay in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  private finishWrites() {
    return this.page.evaluate(() => window.longwick?.finishWrites());
  }

  private async started() {
    await this.page.waitForFunction(() => 'longwick' in window);
  }
}
