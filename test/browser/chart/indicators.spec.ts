import { computeIndicator } from '../../../src/indicators';
import { formatDate } from '../../../src/utils/formatDate';
import { toSeries } from '../../../src/utils/series';
import {
  expect,
  pointIn,
  PRICES,
  REDUCED_MOTION,
  test,
  workspace,
} from './support';

test.use(REDUCED_MOTION);

const indicator = (id: string, params = {}) => ({ id, params, pane: 0 });

test('Acceptance 4: Indicator sub-pane', async ({ phone, chart, page }) => {
  await chart.open('WAVE');
  await phone.button('Indicators').tap();
  await page.getByRole('textbox', { name: 'Search' }).fill('rsi');
  await chart.press('Add Relative Strength Index');

  const middle = await pointIn(chart.plot);
  const line = await chart.line('indigo');
  expect(Math.min(...line.map(({ y }) => y))).toBeGreaterThan(middle.y);

  await phone.touch.longPress(await pointIn(chart.plot, 0.5, 0.3));
  await chart.expectReadout(/^\d+ (Mar|Apr) 2024/);
  const [, date, value] = /^(.+?),.*RSI 14: ([\d.]+)$/.exec(
    await chart.readoutLabel(),
  );
  const bar = PRICES.WAVE.findIndex(day => formatDate(day.date) === date);
  const { rsi } = computeIndicator('rsi', {}, toSeries(PRICES.WAVE, 'D'));
  expect(value).toBe(rsi[bar].toFixed(2));
  expect(Number(value)).toBeGreaterThan(0);
  expect(Number(value)).toBeLessThan(100);
});

test('indicators are set up, added twice and removed, and a fifth sub-pane is refused', async ({
  phone,
  chart,
  page,
}) => {
  await chart.open('WAVE');
  const indicators = ['sma', 'zigzag', 'rsi', 'atr', 'cci', 'obv'].map(id =>
    indicator(id),
  );
  await phone.seed([workspace('WAVE', { indicators })]);
  const period = page.getByRole('textbox', { name: 'Period' });

  await phone.button('Indicators').tap();
  await phone.button('Add MACD').tap();
  await expect(phone.text(/up to 4 sub-panes/)).toBeVisible();
  await phone.button('Remove CCI 20').tap();
  await expect(phone.text(/up to 4 sub-panes/)).toBeHidden();

  await phone.button(/^Simple Moving Average/).tap();
  await period.fill('0');
  await phone.button('Add').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 1 to 500',
  );
  await period.fill('450');
  await chart.press('Add');

  await phone.button('Indicators').tap();
  await phone.button('Edit RSI 14').tap();
  await period.fill('7');
  await chart.press('Apply');
  await phone.restart();
  await chart.expectReadout(
    /SMA 20: 105.00, RSI 7: [^,]+, ATR 14: [^,]+, OBV: [^,]+, SMA 450: Not enough data$/,
  );
});

test('EMA 200 has settled at the left edge, so older pages cannot move it', async ({
  phone,
  chart,
}) => {
  await chart.open('LONG');
  await phone.seed([
    workspace('LONG', { indicators: [indicator('ema', { period: 200 })] }),
  ]);
  const emaOf = bars =>
    computeIndicator('ema', { period: 200 }, toSeries(bars, 'D'))
      .ema.at(-700)
      .toFixed(2);
  const settled = emaOf(PRICES.LONG);
  expect(emaOf(PRICES.LONG.slice(-1000))).not.toBe(settled);

  const { date } = PRICES.LONG.at(-700);
  await chart.goToDate(date);
  await chart.expectReadout(
    new RegExp(`^${formatDate(date)},.*EMA 200: ${settled}$`),
  );
});

test.describe('on a screen where a thin line has its full colour', () => {
  test.use({ deviceScaleFactor: 2 });

  test('the Ichimoku cloud of 100 bars reaches slot 124, and counts in the scale', async ({
    phone,
    chart,
  }) => {
    await chart.open('FALL');
    await phone.seed([
      workspace('FALL', {
        chartType: 'line',
        indicators: [indicator('ichimoku')],
      }),
    ]);
    const plot = await chart.plot.boundingBox();
    await phone.touch.drag(
      await pointIn(chart.plot, 0.6, 0.7),
      await pointIn(chart.plot, 0.5, 0.7),
    );

    const SPAN_B_FIRST_SLOT = 76;
    const spanB = await chart.line('red');
    const slots = (spanB.at(-1).x - spanB[0].x) / (plot.width / 100);
    expect(SPAN_B_FIRST_SLOT + Math.round(slots)).toBe(124);

    // Prices fall, so at the left edge the cloud lies far above every bar in view.
    await phone.touch.pinch(await pointIn(chart.plot, 0.65, 0.5), 40, 160);
    await chart.expectLabel(/, 2\d bars, /);
    const cloud = await chart.line('red');
    expect(cloud[0].x - plot.x).toBeLessThan(10);
    expect(cloud.at(-1).x - plot.x).toBeGreaterThan(plot.width - 10);
  });
});
