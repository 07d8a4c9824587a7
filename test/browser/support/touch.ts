import { setTimeout as sleep } from 'node:timers/promises';
import type { CDPSession, Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point on the screen, or the middle of an element. */
type Place = Point | Locator;

const FRAME_MS = 16;
const STEPS = 6;
/** Longer than the gap after which gesture-handler takes a finger to have stopped. */
const REST_MS = 60;
const LONG_PRESS_MS = 700;
const NUDGE = 0.01;

/** The point so far across and down an element, each from 0 to 1. */
export async function pointIn(
  element: Locator,
  across = 0.5,
  down = 0.5,
): Promise<Point> {
  // This also waits for the element to stop moving.
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

const locate = async (place: Place) => ('x' in place ? place : pointIn(place));

/**
 * Real multi-touch through Chromium's input pipeline. Fingers are numbered from
 * 0 as they go down. Moves carry their own times, a frame apart, so a gesture's
 * speed does not depend on how busy the machine is.
 */
export class Touch {
  private fingers = new Map<number, Point>();
  private time = 0;

  constructor(private cdp: CDPSession) {}

  /** Adds a finger at each place. */
  async down(...places: Place[]) {
    await this.press(await Promise.all(places.map(locate)));
  }

  /** Moves the fingers that are down, in order, each to its place; null keeps one still. */
  async move(to: Place | (Place | null)[], steps = STEPS) {
    const targets = [to].flat().map(place => place && locate(place));
    await this.slide(await Promise.all(targets), steps);
  }

  /** Holds still for long enough that a lift throws nothing. */
  async rest() {
    await sleep(REST_MS);
    // Speed is worked out on moves only, and the browser drops a move of nothing.
    for (const nudge of [NUDGE, -NUDGE]) {
      this.time += REST_MS;
      await this.slide(
        [...this.fingers.values()].map(({ x, y }) => ({ x: x + nudge, y })),
        1,
      );
    }
  }

  /** Keeps the fingers down for `ms` by the page's own timers, which a long press also runs on. */
  async hold(ms = LONG_PRESS_MS) {
    await this.cdp.send('Runtime.evaluate', {
      expression: `new Promise(done => setTimeout(() => setTimeout(done, ${ms}), ${REST_MS}))`,
      awaitPromise: true,
    });
    this.time += ms;
  }

  /** Lifts one finger and leaves the others down. */
  async lift(finger: number) {
    const point = this.fingers.get(finger)!;
    this.fingers.delete(finger);
    await this.send('touchEnd', [[finger, point]]);
  }

  async up() {
    this.fingers.clear();
    await this.send('touchEnd');
  }

  /** Ends the touch as the system does when it takes over, for a call or a swipe from the edge. */
  async cancel() {
    this.fingers.clear();
    await this.send('touchCancel');
  }

  async tap(place: Place, times = 1) {
    const point = await locate(place);
    await Promise.all(
      Array.from({ length: times }).flatMap(() => [
        this.press([point]),
        this.up(),
      ]),
    );
  }

  async longPress(place: Place) {
    await this.down(place);
    await this.hold();
    await this.up();
  }

  /** Moves one finger, stops, and lifts it. */
  async drag(from: Place, to: Place, steps = STEPS) {
    await this.stroke([from], [to], steps);
    await this.rest();
    await this.up();
  }

  /** Moves one finger over `ms` and lifts it at full speed. */
  async flick(from: Place, to: Place, ms = STEPS * FRAME_MS) {
    await this.stroke([from], [to], Math.round(ms / FRAME_MS));
    await this.up();
  }

  /** Two fingers side by side about `centre` go from one gap to another. */
  async pinch(centre: Place, fromGap: number, toGap: number, steps = STEPS) {
    const { x, y } = await locate(centre);
    const pair = (gap: number) =>
      [-gap, gap].map(side => ({ x: x + side / 2, y }));
    await this.stroke(pair(fromGap), pair(toGap), steps);
    await this.rest();
    await this.up();
  }

  /** Puts fingers down and moves them at once, before a long press can start, and leaves them down. */
  async stroke(from: Place[], to: Place[], steps = STEPS) {
    const starts = await Promise.all(from.map(locate));
    const ends = await Promise.all(to.map(locate));
    await Promise.all([this.press(starts), this.slide(ends, steps)]);
  }

  private press(points: Point[]) {
    if (this.fingers.size === 0) {
      this.time = Math.max(this.time, Date.now());
    }
    for (const point of points) {
      this.fingers.set(Math.max(-1, ...this.fingers.keys()) + 1, point);
    }
    return this.send('touchStart');
  }

  private async slide(targets: (Point | null)[], steps: number) {
    const starts = [...this.fingers];
    for (let step = 1; step <= steps; step++) {
      const mix = (a: number, b: number) => a + ((b - a) * step) / steps;
      starts.forEach(([id, from], index) => {
        const to = targets[index] ?? from;
        this.fingers.set(id, { x: mix(from.x, to.x), y: mix(from.y, to.y) });
      });
      await this.send('touchMove');
    }
  }

  private send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingers = [...this.fingers],
  ) {
    this.time += FRAME_MS;
    return this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([id, point]) => ({ id, ...point })),
      timestamp: this.time / 1000,
    });
  }
}
