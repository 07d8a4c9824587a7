import { DAY_MS } from '../../../src/contract/calendar';
import type { Phone } from '../support';
import { listRecords } from '../watchList';
import { expect, pointIn, test } from './support';

const HOUR_MS = 3_600_000;
/** The calendar time that this many trading days take, at most. */
const tradingDays = (count: number) => count * 1.5 * DAY_MS;

const closeShown = async chart =>
  Number(
    (await chart.readoutLabel())
      .match(/Close ([\d,.]+\d)/)![1]
      .replace(/,/g, ''),
  );

/** Jumps to the oldest loaded bars, again and again, until `arrived` passes. */
const goBackUntil = (phone, chart, arrived: () => Promise<void>) =>
  expect(async () => {
    await phone.touch.tap(await pointIn(chart.overview, 0.005));
    await arrived();
  }).toPass({ intervals: [100] });

const goBackTo = (phone, chart, time: number) =>
  goBackUntil(phone, chart, async () =>
    expect((await chart.datesInView()).first).toBeLessThanOrEqual(time),
  );

async function goBackToEdge(phone, chart, text: string) {
  const edge = phone.page.getByText(text);
  await goBackUntil(phone, chart, async () =>
    expect(await edge.count()).toBe(1),
  );
  await goBackUntil(phone, chart, async () => {
    await chart.dragBy(0.5);
    await expect(edge).toBeVisible({ timeout: 2000 });
  });
}

async function watchList(phone: Phone, symbol: string) {
  await phone.open();
  await phone.seed(listRecords('Tech', [symbol]));
}

const pieces = ({ page }: Phone, symbol: string) =>
  page.evaluate(async folder => {
    await window.longwick.finishWrites();
    return window.longwick.services.files.list(folder);
  }, `bars/${symbol}/pieces`);

test('Acceptance 11: Offline chart', async ({ phone, chart }) => {
  await watchList(phone, 'AAPL');
  await phone.text('Apple Inc.').tap();
  const online = await chart.label();
  await expect(chart.connectionNotice).toBeHidden();
  await phone.button('Back').tap();

  await phone.airplaneMode(true);
  await phone.text('Apple Inc.').tap();
  expect(await chart.label()).toBe(online);
  await expect(chart.connectionNotice).toContainText(
    /Offline · last updated .*\d\d:\d\d/,
  );
});

test('a cold start with no network shows prices, and a watched chart that was never opened', async ({
  phone,
  chart,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'KO', price: 71.25 });
  await watchList(phone, 'KO');
  await expect.poll(() => pieces(phone, 'KO')).toHaveLength(2);
  await phone.airplaneMode(true);
  await phone.restart();

  await expect(phone.text(/71\.25/)).toBeVisible();
  await expect(chart.connectionNotice).toContainText('Offline · last updated');
  await phone.text('KO').tap();
  expect(await chart.label()).toContain('KO daily chart, 100 bars');
});

test('3,000 bars that were scrolled through are there offline after a restart, and make the weeks', async ({
  phone,
  chart,
}) => {
  await phone.set({
    clockOffsetMs: new Date().setUTCHours(15, 4, 0) - Date.now(),
  });
  await chart.open('AAPL');
  const longAgo = (await chart.datesInView()).last - tradingDays(3000);
  await goBackTo(phone, chart, longAgo);

  await phone.airplaneMode(true);
  await phone.advanceClock(HOUR_MS);
  await phone.restart();
  await expect(chart.connectionNotice).toContainText(
    /Offline · last updated 15:0\d/,
  );
  await goBackTo(phone, chart, longAgo);

  await chart.compress('Weekly');
  await goBackToEdge(phone, chart, 'Older bars need a connection');
  expect((await chart.datesInView()).first).toBeLessThanOrEqual(longAgo);
});

test('offline, a chart never seen says so, and loads unasked on reconnect', async ({
  phone,
  chart,
}) => {
  await phone.airplaneMode(true);
  await phone.open('/chart/MSFT');
  await expect(phone.text(/not saved on this phone/)).toBeVisible();
  await phone.airplaneMode(false);
  expect(await chart.label()).toContain('MSFT daily chart');
});

test('a split restates old days, weeks and months, and the view stays put', async ({
  phone,
  chart,
  backend,
}) => {
  await chart.open('KO');
  const closes = new Map<string, number>();
  async function closeInMidView() {
    const latest = await chart.readoutLabel();
    await phone.touch.longPress(chart.plot);
    await expect.poll(() => chart.readoutLabel()).not.toBe(latest);
    return closeShown(chart);
  }
  for (const name of ['Weekly', 'Monthly']) {
    await chart.compress(name);
    await expect
      .poll(async () => (await backend.state()).requests.join())
      .toContain(`compression=${name[0]}`);
    closes.set(name, await closeInMidView());
    await phone.touch.tap(chart.plot);
  }
  await chart.compress('Daily');
  await goBackTo(
    phone,
    chart,
    (await chart.datesInView()).last - tradingDays(1200),
  );
  const oldClose = await closeInMidView();
  const range = await chart.label();

  await phone.airplaneMode(true);
  await backend.controls.split({ symbol: 'KO', ratio: 10 });
  await phone.airplaneMode(false);
  await expect.poll(() => closeShown(chart)).toBeCloseTo(oldClose / 10, 1);
  expect(await chart.label()).toBe(range);

  await phone.airplaneMode(true);
  await phone.restart();
  for (const [name, close] of closes) {
    await chart.compress(name);
    expect((await closeInMidView()) / close).toBeCloseTo(0.1, 1);
    await phone.touch.tap(chart.plot);
  }
});

test('an absence longer than a page leaves no hole', async ({
  phone,
  chart,
  backend,
}) => {
  await chart.open('KO');
  const { last: lastSeen } = await chart.datesInView();
  const latest = await chart.readoutLabel();
  await chart.dragBy(0.2);
  await expect(phone.button('Latest')).toBeVisible();
  const range = await chart.label();

  await phone.airplaneMode(true);
  await backend.controls.addBars({ symbol: 'KO', count: 1500 });
  await phone.airplaneMode(false);
  await expect.poll(() => chart.readoutLabel()).not.toBe(latest);
  expect(await chart.label()).toBe(range);

  await chart.dragBy(-0.7);
  await expect
    .poll(async () => (await chart.datesInView()).last)
    .toBeGreaterThan(lastSeen);
  const { first, last } = await chart.datesInView();
  expect(first).toBeLessThan(lastSeen);
  expect(last - first).toBeLessThan(tradingDays(105));
});

for (const [fault, what] of [
  ['hang', 'hang'],
  ['loginPage', 'meet a login page'],
] as const) {
  test(`when requests ${what}, cached bars show at once and the cache is untouched`, async ({
    phone,
    chart,
    page,
    backend,
  }) => {
    await page.clock.install();
    await chart.open('KO');
    const range = await chart.label();
    const before = await pieces(phone, 'KO');
    await backend.controls.setNetwork({ fault });
    await phone.restart();

    expect(await chart.label()).toBe(range);
    await page.clock.fastForward(10_000);
    await expect(chart.connectionNotice).toContainText(
      'Server unreachable · last updated',
    );
    expect(await pieces(phone, 'KO')).toEqual(before);

    await backend.controls.setNetwork({ fault: null });
    await page.clock.fastForward(15_000);
    await expect(chart.connectionNotice).toBeHidden();
  });
}

test('Keep offline can be cancelled, resumes by itself, and is listed in Settings until the cache is cleared', async ({
  phone,
  chart,
  page,
}) => {
  await watchList(phone, 'TSLA');
  await phone.text('TSLA').tap();
  await chart.shown();
  await phone.airplaneMode(true);
  await phone.button('Go to').tap();
  const keep = page.getByRole('switch', { name: /Keep offline/ });
  await keep.tap();
  await expect(
    page.getByRole('progressbar', { name: 'TSLA history downloaded' }),
  ).toBeVisible();
  await phone.button('Cancel download').tap();
  await expect(keep).not.toBeChecked();

  await keep.tap();
  await expect(phone.text(/^Paused/)).toBeVisible();
  await phone.open();
  await phone.airplaneMode(false);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(phone.text(/^Saved back to .* 2010$/)).toBeVisible();

  await phone.airplaneMode(true);
  await chart.open('TSLA');
  await chart.compress('Weekly');
  await goBackToEdge(phone, chart, 'Start of history');

  await phone.button('Back').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await phone.button('Stop keeping TSLA offline').tap();
  await expect(page.getByTestId('storage')).toContainText('1 symbol ·');
  await phone.button('Clear cache').tap();
  await phone.button('Clear').tap();
  await expect(page.getByTestId('storage')).toContainText('No symbols');
  await phone.open();
  await phone.text('TSLA').first().tap();
  await expect(phone.text(/not saved on this phone/)).toBeVisible();
});
