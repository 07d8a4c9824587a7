import { formatPrice } from '../../../src/utils/format';
import { expect, PRICES, REDUCED_MOTION, test, workspace } from './support';

test.use(REDUCED_MOTION);

test('Acceptance 3: Disallowed chart type for currency', async ({
  phone,
  chart,
}) => {
  await chart.open('EUR/USD');
  await phone.seed([workspace('EUR/USD', { chartType: 'candle' })]);
  await phone.button('Chart type').tap();
  await phone.touch.tap(chart.option('Candlestick'));

  await expect(chart.option('Candlestick')).toBeDisabled();
  await expect(chart.option('OHLC')).toBeDisabled();
  await expect(chart.option('Line')).toBeChecked();
  await expect(
    phone.text('Currency pairs have line and area charts only.'),
  ).toBeVisible();

  await chart.press('Close');
  await phone.button('Indicators').tap();
  await expect(phone.button(/^On Balance Volume.*Needs volume/)).toBeDisabled();
});

test('Acceptance 5: Weekly bars', async ({ chart }) => {
  await chart.open('WAVE');
  await chart.press('Weekly');
  await chart.expectLabel(/^WAVE weekly .* to 27 May 2024$/);

  for (const [weeksBack, monday] of ['27 May', '20 May', '13 May'].entries()) {
    const days = PRICES.WAVE.slice(-5 * (weeksBack + 1)).slice(0, 5);
    const [open, high, low, close] = [
      days[0].open,
      Math.max(...days.map(day => day.high)),
      Math.min(...days.map(day => day.low)),
      days[4].close,
    ].map(price => formatPrice(price));
    await chart.expectReadout(
      new RegExp(
        `^${monday} 2024, Open ${open}, High ${high}, Low ${low}, Close ${close}, Volume 5.00K`,
      ),
    );
    await chart.plot.press('ArrowLeft');
  }
});

test('a workspace outlives a restart, and Save tells the truth', async ({
  phone,
  chart,
  page,
}) => {
  await chart.open('WAVE');
  await chart.press('Zoom in', 'Daily');
  expect(await chart.saved('workspace')).toEqual([]);

  await phone.button('Theme').tap();
  await chart.option('Dark').tap();
  await phone.button('Chart type').tap();
  await page.getByRole('switch', { name: 'Log scale' }).tap();
  await chart.option('Area').tap();
  await chart.press('Monthly');
  await phone.restart();
  await chart.expectLabel(/^WAVE monthly/);
  expect(await chart.saved('workspace')).toMatchObject([
    { symbol: 'WAVE', theme: 'dark', chartType: 'area', logScale: true },
  ]);

  const freeSpace = await page.evaluateHandle(() => {
    const { keyValue } = window.longwick.services;
    const { setItem } = keyValue;
    keyValue.setItem = () => Promise.reject(new Error('No space left'));
    return () => Object.assign(keyValue, { setItem });
  });
  await chart.press('Weekly', 'Save');
  await expect(page.getByTestId('toast')).toContainText('could not be saved');
  await freeSpace.evaluate(run => run());
  await chart.press('Save');
  await expect(page.getByTestId('toast')).toHaveText('Chart saved');
});

test('Go to shows a range on a compression that holds it', async ({
  chart,
}) => {
  await chart.open('LONG');
  for (const [range, shown] of [
    ['5Y', /weekly chart, \d+ bars, 27 May 2019 to 27 May 2024$/],
    ['Max', /monthly chart, \d+ bars, 1 Dec 2012 to 1 May 2024$/],
    ['1M', /daily chart, \d+ bars, 30 Apr 2024 to 31 May 2024$/],
  ] as const) {
    await chart.press('Go to', range);
    await chart.expectLabel(shown);
  }
});

test('Go to shows progress on a long load, can be cancelled, and says why it stopped short', async ({
  phone,
  chart,
  page,
  backend,
}) => {
  await chart.open('LONG');
  await backend.controls.setNetwork({ fault: 'hang', paths: ['/bars'] });
  await chart.goToDate('2013-06-03');
  await expect(
    page.getByRole('progressbar', { name: 'Loading older bars' }),
  ).toBeVisible();
  await chart.press('Cancel', 'Close');
  await chart.expectLabel(/to 31 May 2024$/);

  await phone.airplaneMode(true);
  await phone.restart();
  await chart.goToDate('2013-06-03');
  await expect(page.getByTestId('toast')).toHaveText(
    /^Bars before .* need a connection$/,
  );
});

test('every control fits the smallest phone, upright and on its side', async ({
  phone,
  chart,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await chart.open('WAVE');
  const misfits = () =>
    page.getByRole('button').evaluateAll(buttons =>
      buttons
        .filter(button => {
          const { left, right, bottom, width, height } =
            button.getBoundingClientRect();
          return (
            left < 0 ||
            right > innerWidth ||
            bottom > innerHeight ||
            Math.min(width, height) < 44
          );
        })
        .map(button => button.ariaLabel),
    );
  await expect(phone.button('Save')).toBeVisible();
  await expect.poll(misfits).toEqual([]);

  await phone.rotate();
  await expect
    .poll(async () => (await chart.readout.boundingBox())?.y)
    .toBeLessThan(10);
  await expect.poll(misfits).toEqual([]);
});

test('a chart that fails can be retried, and an unknown symbol says so', async ({
  phone,
  backend,
}) => {
  await backend.controls.setNetwork({ fault: 'serverError' });
  await phone.open('/chart/NOPE');
  await expect(phone.text('The chart did not load')).toBeVisible();
  await backend.controls.setNetwork({ paths: ['/quotes'] });
  await phone.button('Retry').tap();
  await expect(phone.text('No prices for NOPE')).toBeVisible();
});
