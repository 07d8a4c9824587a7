import { formatDate } from '../../../src/utils/formatDate';
import { markedBars } from '../../chart/support/bars';
import { expect, serveBars, test } from './support';

const bars = markedBars(3000, 82, 58);
const dateBack = count => formatDate(bars.at(-count).date);

async function openMarked(phone, chart, count = bars.length) {
  await serveBars(phone, () => bars.slice(-count));
  await chart.open('AAPL');
  await expect.poll(() => chart.fallingCandles()).toHaveLength(2);
  // The latest bar rests at 97.5% of the plot, and each bar takes 1%.
  const [a, b] = [82, 58].map(back => (chart.box.width * (98.5 - back)) / 100);
  return { a, b };
}

test('each finger keeps its bar through spreads and slides', async ({
  phone,
  chart,
}) => {
  const { a, b } = await openMarked(phone, chart);
  const gap = b - a;
  await phone.touch.down(...chart.at(a, b));
  for (const places of [
    [a + 100, b + 100],
    [a, b + gap],
    [a - gap / 2, b + gap / 2],
  ]) {
    await phone.touch.move(chart.at(...places), 2);
    await chart.expectFallingAt(...places);
  }
  await phone.touch.up();
  await chart.expectLabel(/, 50 bars,/);
});

test('fingers land and lift mid-drag with no jump, and React does not render', async ({
  phone,
  chart,
}) => {
  await phone.page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  const commits = () => phone.page.evaluate(() => window.commits);
  const { a, b } = await openMarked(phone, chart, 300);
  // An arriving page or quote is a render, so all of them come first.
  await expect(phone.page.getByText('Start of history')).toBeAttached();
  await phone.page.waitForLoadState('networkidle');
  const before = await commits();

  await phone.touch.stroke(chart.at(a), chart.at(100), 2);
  await phone.touch.down(...chart.at(100 + b - a));
  await chart.expectFallingAt(100, 100 + b - a);
  await phone.touch.move(chart.at(60, 220), 2);
  await chart.expectFallingAt(60, 220);
  await phone.touch.lift(0);
  await phone.touch.move(chart.at(320), 2);
  await chart.expectFallingAt(160, 320);
  expect(await commits()).toBe(before);

  await chart.letGo();
  await expect.poll(commits).toBeGreaterThan(before);
});

test('a drag from the very edge, or from mid-plot, moves one to one', async ({
  phone,
  chart,
}) => {
  await openMarked(phone, chart);
  const half = chart.box.width / 2;
  for (const [from, back] of [
    [10, 50],
    [half - 5, 100],
  ]) {
    await phone.touch.stroke(chart.at(from), chart.at(from + half), 2);
    await chart.letGo();
    await chart.expectLabel(
      `AAPL daily chart, 100 bars, ${dateBack(back + 98)} to ${dateBack(
        back - 1,
      )}`,
    );
  }
});

test('a drag that ends in a flick glides, and a touch stops a glide', async ({
  phone,
  chart,
}) => {
  const { page, touch } = phone;
  await page.clock.install();
  const { a, b } = await openMarked(phone, chart);
  // The page's clock is stepped, so the flick's speed does not depend on the machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  await touch.down(...chart.at(a));
  for (const moved of [1, 2, 10, 18, 26, 34]) {
    await page.clock.runFor(16);
    await touch.move(chart.at(a + moved), 1);
  }
  await touch.up();
  await page.clock.runFor(160);
  await touch.tap(...chart.at(300));
  await page.clock.resume();

  // Half a point a millisecond covers about 66 points in that time, and 210 if left alone.
  await chart.expectLabel(new RegExp(`to (?!${dateBack(1)})`));
  const [first, second] = await chart.fallingCandles();
  expect(first - (a + 34)).toBeGreaterThan(50);
  expect(second - (b + 34)).toBeLessThan(85);
});

test('the zoom buttons stop at exactly 20 and 500 bars, and repeat when held', async ({
  phone,
  chart,
}) => {
  await openMarked(phone, chart);
  await phone.touch.tap(phone.button('Zoom in'), 30);
  await chart.expectLabel(
    `AAPL daily chart, 20 bars, ${dateBack(20)} to ${dateBack(1)}`,
  );
  await expect(phone.button('Zoom in')).toBeDisabled();
  await phone.touch.down(phone.button('Zoom out'));
  await chart.expectLabel(new RegExp(`, 500 bars, .* to ${dateBack(1)}`));
  await phone.touch.up();
  await expect(phone.button('Zoom out')).toBeDisabled();
  await phone.touch.tap(phone.button('Zoom in'));
  await chart.expectLabel(/, 385 bars,/);
});

test('holding still in each corner shows the crosshair, with the readout clear of the plot', async ({
  phone,
  chart,
}) => {
  await openMarked(phone, chart);
  const { x, y, width, height } = chart.box;
  const expectReadout = back =>
    chart.expectReadout(new RegExp(`^${dateBack(back)}, Open`));
  for (const down of [2, height - 2]) {
    for (const [share, back] of [
      [0.005, 98],
      [0.965, 2],
    ]) {
      await phone.touch.down({ x: x + width * share, y: y + down });
      await expectReadout(back);
      await phone.touch.up();
      await phone.touch.tap(...chart.at(150));
      await expectReadout(1);
    }
  }
  const readout = await chart.readout.boundingBox();
  expect(readout.y + readout.height).toBeLessThanOrEqual(y);
  await expect(chart.readout).toBeInViewport({ ratio: 1 });
});

test.describe('with a mouse and keyboard', () => {
  test.use({ isMobile: false, hasTouch: false });

  test('the plot drags, zooms about the pointer, and steps through bars', async ({
    phone,
    chart,
  }) => {
    const { a, b } = await openMarked(phone, chart);
    const { mouse } = phone.page;
    const [from, to] = chart.at(a, a + 60);
    await mouse.move(from.x, from.y);
    await Promise.all([mouse.down(), mouse.move(to.x, to.y)]);
    await phone.touch.hold(100);
    await mouse.up();
    await mouse.wheel(0, -400);
    await chart.expectLabel(/, 50 bars,/);
    const [first, second] = await chart.fallingCandles();
    expect([first, second - first]).toEqual([
      expect.closeTo(a + 60, -0.6),
      expect.closeTo(2 * (b - a), -0.6),
    ]);

    await chart.plot.press('ArrowLeft');
    await chart.plot.press('ArrowRight');
    const last = (await chart.label()).split(' to ')[1];
    await expect(chart.plot).toHaveAttribute(
      'aria-valuetext',
      new RegExp(`^${last}, `),
    );
  });
});
