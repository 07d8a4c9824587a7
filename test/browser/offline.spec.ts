import { DAY_MS } from '../../src/contract/calendar';
import { expect, test, type Phone } from './support';
import {
  compress,
  datesInView,
  dragBy,
  goBackUntil,
  notice,
  openChart,
  plot,
  rangeLabel,
} from './support/history';

const HOUR_MS = 3_600_000;
/** The calendar time that this many trading days take, at most. */
const tradingDays = (count: number) => count * 1.5 * DAY_MS;

const readout = async ({ page }: Phone) =>
  (await page.getByTestId('chart-readout').getAttribute('aria-label'))!;

const closeShown = async (phone: Phone) =>
  Number(
    (await readout(phone)).match(/Close ([\d,.]+\d)/)![1].replace(/,/g, ''),
  );

const goBackTo = (phone: Phone, time: number) =>
  goBackUntil(phone, async () =>
    expect((await datesInView(phone)).first).toBeLessThanOrEqual(time),
  );

async function goBackToEdge(phone: Phone, text: string) {
  const edge = phone.page.getByText(text);
  await goBackUntil(phone, async () => expect(await edge.count()).toBe(1));
  await goBackUntil(phone, async () => {
    await dragBy(phone, 0.5);
    await expect(edge).toBeVisible({ timeout: 2000 });
  });
}

async function watchList(phone: Phone, symbol: string) {
  await phone.open();
  await phone.seed([
    {
      kind: 'list',
      id: 'tech',
      data: { name: 'Tech', position: 0, createdAt: new Date().toISOString() },
    },
    {
      kind: 'item',
      id: `item:tech:${symbol}`,
      data: { listId: 'tech', symbol, position: 0 },
    },
  ]);
}

const pieces = ({ page }: Phone, symbol: string) =>
  page.evaluate(async folder => {
    await window.longwick.finishWrites();
    return window.longwick.services.files.list(folder);
  }, `bars/${symbol}/pieces`);

test('Acceptance 11: Offline chart', async ({ phone }) => {
  await watchList(phone, 'AAPL');
  await phone.text('Apple Inc.').tap();
  const online = await rangeLabel(phone);
  await expect(notice(phone)).toBeHidden();
  await phone.button('Back').tap();

  await phone.airplaneMode(true);
  await phone.text('Apple Inc.').tap();
  expect(await rangeLabel(phone)).toBe(online);
  await expect(notice(phone)).toContainText(
    /Offline · last updated .*\d\d:\d\d/,
  );
});

test('a cold start with no network shows prices, and a watched chart that was never opened', async ({
  phone,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'KO', price: 71.25 });
  await watchList(phone, 'KO');
  await expect.poll(() => pieces(phone, 'KO')).toHaveLength(2);
  await phone.airplaneMode(true);
  await phone.restart();

  await expect(phone.text(/71\.25/)).toBeVisible();
  await expect(notice(phone)).toContainText('Offline · last updated');
  await phone.text('KO').tap();
  expect(await rangeLabel(phone)).toContain('KO daily chart, 100 bars');
});

test('3,000 bars that were scrolled through are there offline after a restart, and make the weeks', async ({
  phone,
}) => {
  await phone.set({
    clockOffsetMs: new Date().setUTCHours(15, 4, 0) - Date.now(),
  });
  await openChart(phone, 'AAPL');
  const longAgo = (await datesInView(phone)).last - tradingDays(3000);
  await goBackTo(phone, longAgo);

  await phone.airplaneMode(true);
  await phone.advanceClock(HOUR_MS);
  await phone.restart();
  await expect(notice(phone)).toContainText(/Offline · last updated 15:0\d/);
  await goBackTo(phone, longAgo);

  await compress(phone, 'Weekly');
  await goBackToEdge(phone, 'Older bars need a connection');
  expect((await datesInView(phone)).first).toBeLessThanOrEqual(longAgo);
});

test('offline, a chart never seen says so, and loads unasked on reconnect', async ({
  phone,
}) => {
  await phone.airplaneMode(true);
  await phone.open('/chart/MSFT');
  await expect(phone.text(/not saved on this phone/)).toBeVisible();
  await phone.airplaneMode(false);
  expect(await rangeLabel(phone)).toContain('MSFT daily chart');
});

test('a split restates old days, weeks and months, and the view stays put', async ({
  phone,
  backend,
}) => {
  await openChart(phone, 'KO');
  const closes = new Map<string, number>();
  async function closeInMidView() {
    const latest = await readout(phone);
    await phone.touch.longPress(plot(phone));
    await expect.poll(() => readout(phone)).not.toBe(latest);
    return closeShown(phone);
  }
  for (const name of ['Weekly', 'Monthly']) {
    await compress(phone, name);
    await expect
      .poll(async () => (await backend.state()).requests.join())
      .toContain(`compression=${name[0]}`);
    closes.set(name, await closeInMidView());
    await phone.touch.tap(plot(phone));
  }
  await compress(phone, 'Daily');
  await goBackTo(phone, (await datesInView(phone)).last - tradingDays(1200));
  const oldClose = await closeInMidView();
  const range = await rangeLabel(phone);

  await phone.airplaneMode(true);
  await backend.controls.split({ symbol: 'KO', ratio: 10 });
  await phone.airplaneMode(false);
  await expect.poll(() => closeShown(phone)).toBeCloseTo(oldClose / 10, 1);
  expect(await rangeLabel(phone)).toBe(range);

  await phone.airplaneMode(true);
  await phone.restart();
  for (const [name, close] of closes) {
    await compress(phone, name);
    expect((await closeInMidView()) / close).toBeCloseTo(0.1, 1);
    await phone.touch.tap(plot(phone));
  }
});

test('an absence longer than a page leaves no hole', async ({
  phone,
  backend,
}) => {
  await openChart(phone, 'KO');
  const { last: lastSeen } = await datesInView(phone);
  const latest = await readout(phone);
  await dragBy(phone, 0.2);
  await expect(phone.button('Latest')).toBeVisible();
  const range = await rangeLabel(phone);

  await phone.airplaneMode(true);
  await backend.controls.addBars({ symbol: 'KO', count: 1500 });
  await phone.airplaneMode(false);
  await expect.poll(() => readout(phone)).not.toBe(latest);
  expect(await rangeLabel(phone)).toBe(range);

  await dragBy(phone, -0.7);
  await expect
    .poll(async () => (await datesInView(phone)).last)
    .toBeGreaterThan(lastSeen);
  const { first, last } = await datesInView(phone);
  expect(first).toBeLessThan(lastSeen);
  expect(last - first).toBeLessThan(tradingDays(105));
});

for (const [fault, what] of [
  ['hang', 'hang'],
  ['loginPage', 'meet a login page'],
] as const) {
  test(`when requests ${what}, cached bars show at once and the cache is untouched`, async ({
    phone,
    page,
    backend,
  }) => {
    await page.clock.install();
    const range = await openChart(phone, 'KO');
    const before = await pieces(phone, 'KO');
    await backend.controls.setNetwork({ fault });
    await phone.restart();

    expect(await rangeLabel(phone)).toBe(range);
    await page.clock.fastForward(10_000);
    await expect(notice(phone)).toContainText(
      'Server unreachable · last updated',
    );
    expect(await pieces(phone, 'KO')).toEqual(before);

    await backend.controls.setNetwork({ fault: null });
    await page.clock.fastForward(15_000);
    await expect(notice(phone)).toBeHidden();
  });
}

test('Keep offline can be cancelled, resumes by itself, and is listed in Settings until the cache is cleared', async ({
  phone,
  page,
}) => {
  await watchList(phone, 'TSLA');
  await phone.text('TSLA').tap();
  await rangeLabel(phone);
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
  await openChart(phone, 'TSLA');
  await compress(phone, 'Weekly');
  await goBackToEdge(phone, 'Start of history');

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
