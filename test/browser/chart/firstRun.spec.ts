import { expect, test } from './support';

// The network is really cut here, so the page itself has to come from the preview's worker.
test.use({ serviceWorkers: 'allow' });

const GLIDE_MS = 150;

function pageFilesNotKept(page) {
  return page.evaluate(async () => {
    const files = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter(file => !file.includes('/api/'))
      .concat('/');
    const kept = await Promise.all(files.map(file => caches.match(file)));
    return files.filter((_file, index) => !kept[index]);
  });
}

test('add SPX, scroll back to 2000, zoom, cut the network and see the same bars', async ({
  phone,
  chart,
  page,
  context,
  backend,
}) => {
  test.slow();
  const barsInView = () => chart.barsInView();

  /** Zooms right out, flicks to the oldest bar, and reads both ends of the view with the crosshair. */
  async function readStartOfHistory() {
    await chart.expectLabel(/to 17 Apr 2020$/);
    await chart.shown();
    while ((await barsInView()) < 500) {
      const before = await barsInView();
      await phone.button('Zoom out').tap();
      await expect.poll(barsInView).toBeGreaterThan(before);
    }
    while (!(await phone.text('Start of history').isVisible())) {
      await chart.flick(20, 320);
      await phone.touch.hold(GLIDE_MS);
    }
    await chart.expectLabel(/500 bars, 3 Jan 2000 to/);

    await phone.touch.down(...chart.at(200));
    await chart.expectReadout(/^\d+ \w+ 2000/);
    await phone.touch.move(chart.at(2));
    await chart.expectReadout(
      /^3 Jan 2000, Open 1,469.25, High 1,478.00, Low 1,438.36, Close 1,455.22/,
    );
    await phone.touch.move(chart.at(chart.box.width - 2));
    await chart.expectReadout(/^\d+ \w+ 2001/);
    await chart.letGo();
    return [await chart.label(), await chart.readoutLabel()];
  }

  await phone.open();
  await phone.button('New list').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Indices');
  await phone.button('Create').tap();
  await phone.button('Add symbol').tap();
  await page.getByLabel('Symbol or name').fill('spx');
  await phone.button(/^SPX/).tap();
  await expect(phone.button('Add symbol')).toBeVisible();
  await phone.button(/^SPX/).tap();
  await chart.expectLabel(/^SPX daily chart, \d+ bars/);
  await chart.shown();

  const opening = await barsInView();
  await phone.touch.pinch(chart.at(170)[0], 60, 300, 12);
  await expect.poll(barsInView).toBeLessThan(opening / 2);
  await phone.button('Latest').tap();

  const seenOnline = await readStartOfHistory();
  await expect(page.getByTestId('connection-notice')).toHaveCount(0);

  await expect.poll(() => pageFilesNotKept(page)).toEqual([]);
  await context.setOffline(true);
  await backend.controls.clearRequests();
  await phone.restart();

  await expect(phone.text(/last updated \d\d:\d\d/)).toBeVisible();
  expect(await readStartOfHistory()).toEqual(seenOnline);
  expect(backend.state().requests).toEqual([]);
});
