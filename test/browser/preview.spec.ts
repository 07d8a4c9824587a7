import { expect, pointIn, test } from './chart/support';

test('the first tap after a flick on the chart presses its button', async ({
  phone,
  chart,
}) => {
  await chart.open('SPX');
  await chart.expectLabel(/daily chart, \d+ bars/);
  const weekly = await pointIn(phone.button('Weekly'));

  await chart.flick(20, 320);
  await phone.touch.tap(weekly);

  await chart.expectLabel(/weekly chart/);
});

test('a list inside a sheet scrolls by touch', async ({ phone }) => {
  await phone.open('/chart/SPX');
  await phone.button('Indicators').tap();
  const first = phone.text(/^Simple Moving Average/);
  await expect(first).toBeInViewport();
  const { x, y } = await pointIn(first);

  await phone.touch.drag({ x, y: y + 400 }, { x, y });

  await expect(first).not.toBeInViewport();
  await expect(first).toBeVisible();
});
