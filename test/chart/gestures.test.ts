import {
  showLatest,
  stepCrosshair,
  turnPage,
  zoomStep,
} from '../../src/chart/engine/commands';
import { placeOverview } from '../../src/chart/engine/settings';
import { scrubDown, scrubEnd, scrubMove } from '../../src/chart/gestures/scrub';
import { fingersCancel } from '../../src/chart/gestures/touches';
import { toDayNumber } from '../../src/contract/calendar';
import { place, setUpRigs, wavyBars } from './support';

const createRig = setUpRigs();
const bars = wavyBars(3000);
const LATEST = bars.at(-1).date;
const atLatest = () => createRig().load(bars);
const midHistory = () => place(atLatest(), bars[1500].date, 160);

describe('one finger', () => {
  test('a drag of half the plot moves half the bars, and a rested finger throws nothing', () => {
    const rig = midHistory();
    const { right } = rig.view;
    expect(rig.layout.plot.width).toBe(330);
    rig.drag(10, 175);
    expect(right - rig.view.right).toBeCloseTo(50, 6);
  });

  test('a slow drag that ends in a flick glides as far as a plain flick', () => {
    const glide = slowSteps => {
      const rig = midHistory();
      const x = rig.mark(40);
      rig.down(40).move([80], slowSteps).move([240], 5).up().settle();
      return x() - 240;
    };
    expect(glide(1)).toBeGreaterThan(500);
    expect(glide(15)).toBeCloseTo(glide(1), 6);
  });

  test('a touch stops a glide, and is no tap', () => {
    const rig = midHistory().down(20).wait(400).up().settle();
    rig.flick(100, 140).wait(48).down(200);
    const { right } = rig.view;
    rig.wait(100).up().settle();
    expect(rig.view.right).toBe(right);
    expect(rig.engine.crosshair).not.toBeNull();
  });

  test.each([
    ['oldest', 10, 320],
    ['latest', 320, 10],
  ])(
    'ten hard swipes at the %s end leave over half the plot filled in every frame',
    (_, from, to) => {
      const rig = createRig().load(bars.slice(-300));
      let least = 1;
      rig.afterFrame = () => {
        const { right, count } = rig.view;
        least = Math.min(
          least,
          (Math.min(right, 300) - Math.max(right - count, 0)) / count,
        );
      };
      for (let swipe = 0; swipe < 10; swipe++) {
        rig.flick(from, to).wait(16);
      }
      rig.settle();
      expect(least).toBeGreaterThanOrEqual(0.5);
      expect(least).toBeLessThan(0.6);
    },
  );

  test('a cancelled touch springs back', () => {
    const rig = atLatest().down(320).move([10]).run(fingersCancel).settle();
    expect(rig.view.right).toBe(3040);
  });
});

describe('two fingers', () => {
  test.each([
    [[50, 130], [10, 170], 50],
    [[50, 130], [50, 210], 50],
    [[50, 130], [150, 230], 100],
    [[10, 170], [50, 130], 200],
  ])('from %j to %j each keeps its bar', (from, to, count) => {
    const rig = midHistory();
    const marks = from.map(x => rig.mark(x));
    rig
      .down(...from)
      .move(to)
      .up()
      .settle();
    expect(rig.view.count).toBeCloseTo(count, 6);
    marks.forEach((x, index) => expect(x()).toBeCloseTo(to[index], 6));
  });

  test('landing and lifting move nothing', () => {
    const rig = midHistory().down(40).move([100]);
    const middle = rig.mark(140);
    rig.down(180).move([100, 180], 1);
    expect(middle()).toBeCloseTo(140, 6);
    rig.move([60, 220]);
    expect([middle(), rig.view.count]).toEqual([
      expect.closeTo(140, 6),
      expect.closeTo(50, 6),
    ]);
    rig.lift(0).move([220], 1);
    expect(middle()).toBeCloseTo(140, 6);
    rig.move([320]);
    expect(middle()).toBeCloseTo(240, 6);
  });

  test('an upright pinch zooms by the distance between the fingers', () => {
    const rig = midHistory()
      .down([160, 150], [165, 250])
      .move([
        [158, 100],
        [168, 300],
      ]);
    expect(rig.view.count).toBeCloseTo(50, 6);
  });

  test('the zoom stops at 20 and 500 bars', () => {
    expect(midHistory().down(150, 180).move([0, 330]).view.count).toBe(20);
    expect(midHistory().down(0, 330).move([165, 165]).view.count).toBe(500);
  });
});

describe('buttons', () => {
  test('thirty presses reach each limit exactly, with the latest bar in place in every frame', () => {
    const rig = atLatest();
    const x = rig.xOf(LATEST);
    rig.afterFrame = () => expect(rig.xOf(LATEST)).toBeCloseTo(x, 6);
    const press = direction => {
      for (let count = 0; count < 30; count++) {
        rig.run(zoomStep, direction).wait(32);
      }
      return rig.settle().view.count;
    };
    expect([press(1), press(-1)]).toEqual([20, 500]);
  });

  test('one held down reports its limit while it is still repeating', () => {
    const rig = atLatest();
    for (let repeats = 0; repeats < 12; repeats++) {
      rig.run(zoomStep, -1).wait(128);
    }
    expect(rig.last('rested').rest.count).toBe(500);
  });

  test('away from the latest bar they zoom about the centre, gradually', () => {
    const rig = midHistory();
    const centre = rig.mark(165);
    const midway = rig.run(zoomStep, -1).wait(48).view.count;
    expect(midway).toBeGreaterThan(100);
    expect(midway).toBeLessThan(rig.settle().view.count);
    expect(centre()).toBeCloseTo(165, 6);
  });

  test('Latest returns to where the chart opened', () => {
    expect(midHistory().run(showLatest).settle().view).toEqual(atLatest().view);
  });

  test('a screen reader steps through bars and pages', () => {
    const rig = atLatest()
      .run(stepCrosshair, -1)
      .run(stepCrosshair, -1)
      .settle();
    expect(rig.last('rested').rest.crosshairDay).toBe(
      toDayNumber(bars.at(-3).date),
    );
    const { right } = rig.view;
    expect(rig.run(turnPage, -1).settle().view.right).toBe(right - 100);
  });
});

describe('the crosshair', () => {
  test('appears under a still finger, follows it, stays on release and clears on a tap', () => {
    const rig = midHistory().down(160).wait(400);
    const day = () => rig.last('rested').rest.crosshairDay;
    const { view } = rig;
    expect(day()).toBe(toDayNumber(bars[1500].date));
    rig.move([193]).up().settle();
    expect(day()).toBe(toDayNumber(bars[1510].date));
    rig.drag(195, 226);
    expect(day()).toBe(toDayNumber(bars[1520].date));
    expect(rig.view).toEqual(view);
    rig.tap(50);
    expect(day()).toBeNull();
  });
});

test('React hears nothing between the first touch and the end of the glide', () => {
  const rig = midHistory();
  rig.messages = [];
  rig.down(100, 200).move([50, 250], 20).lift(1).move([10], 10).up().settle();
  expect(rig.messages.map(message => message.kind)).toEqual(['rested']);
});

test('the overview brings its window to a touch, then drags it', () => {
  const rig = atLatest().run(placeOverview, { width: 300, height: 44 });
  const finger = x => [{ id: 0, x, y: 20 }];
  expect(rig.run(scrubDown, finger(100)).view.right).toBe(1050);
  expect(
    rig.run(scrubMove, finger(130)).run(scrubEnd).settle().view.right,
  ).toBe(1350);
  expect(rig.run(scrubDown, finger(140)).view.right).toBe(1350);
});
