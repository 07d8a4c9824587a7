import { formatDate } from '../../../src/utils/formatDate';
import { markedBars } from '../../chart/support/bars';
import { expect, pointIn, serveBars, test } from './support';

test('a slow older page is asked for once, and it and a new bar arrive under a finger without moving it', async ({
  phone,
  chart,
}) => {
  const bars = markedBars(400, 61);
  const olderRequests = [];
  let newest = bars.slice(0, -1);
  let deliver;
  const delivered = new Promise(resolve => (deliver = resolve));
  await phone.page.clock.install();
  await serveBars(
    phone,
    async before => {
      if (before) {
        olderRequests.push(before);
        await delivered;
      }
      return newest;
    },
    250,
  );
  await chart.open('AAPL');
  const x = chart.box.width * 0.385;
  await phone.touch.stroke(chart.at(x), chart.at(160), 2);
  await phone.touch.move(chart.at(170), 10);
  await chart.expectFallingAt(170);
  expect(olderRequests).toHaveLength(1);

  deliver();
  await expect(chart.plot).toHaveAttribute('aria-valuemax', '398');
  newest = bars;
  await phone.page.clock.fastForward(60_000);
  await expect(chart.plot).toHaveAttribute('aria-valuemax', '399');
  await phone.touch.move(chart.at(180), 1);
  await chart.expectFallingAt(180);
});

test('the left edge offers Retry after a failure, and hard swipes stop at both ends of history', async ({
  phone,
  chart,
}) => {
  const bars = markedBars(200);
  const dateAt = index => formatDate(bars.at(index).date);
  let failures = 0;
  await serveBars(phone, () => bars, 120);
  await phone.page.route(/before=/, route => {
    failures++;
    return route.fulfill({
      status: 504,
      json: { error: { code: 'SOURCE_TIMEOUT', message: 'Too slow' } },
    });
  });
  await chart.open('AAPL');
  const swipe = async (times, from, to) => {
    for (let count = 0; count < times; count++) {
      await chart.flick(from, to);
    }
  };
  await swipe(2, 20, 320);
  await expect(phone.text('Could not load older bars')).toBeVisible();
  expect(failures).toBeLessThanOrEqual(2);

  await phone.page.unroute(/before=/);
  await phone.touch.tap(phone.button('Retry').last());
  await expect(chart.plot).toHaveAttribute('aria-valuemax', '199');
  await swipe(10, 150, 335);
  await chart.expectLabel(new RegExp(`${dateAt(0)} to ${dateAt(59)}`));
  await expect(phone.text('Start of history')).toBeVisible();
  const notice = await pointIn(phone.text('Start of history'));
  await phone.touch.stroke(
    [notice],
    [{ ...notice, x: notice.x - chart.box.width / 10 }],
    2,
  );
  await chart.letGo();
  await chart.expectLabel(new RegExp(`${dateAt(0)} to ${dateAt(69)}`));
  await swipe(10, 320, 20);
  await chart.expectLabel(new RegExp(`${dateAt(-60)} to ${dateAt(-1)}`));
});

test('the overview goes back; the range outlasts rotation, Details and weeks; Latest returns', async ({
  phone,
  chart,
}) => {
  await chart.open('SPX');
  const latest = await chart.label();
  await phone.touch.tap(await pointIn(chart.overview, 0.7));
  await expect(phone.button('Latest')).toBeVisible();
  const away = await chart.label();

  await phone.rotate();
  await expect
    .poll(async () => (await chart.plot.boundingBox()).width)
    .toBeGreaterThan(500);
  await chart.expectLabel(away);
  await phone.button('Details').tap();
  await phone.button('Back').filter({ visible: true }).last().tap();
  await phone.button('Weekly').tap();
  await chart.expectLabel(/weekly chart, 100 bars, .* 2019$/);
  await phone.button('Daily').tap();
  await chart.expectLabel(away);
  await phone.button('Latest').tap();
  await chart.expectLabel(latest);
  await expect(phone.button('Latest')).toBeHidden();
});
