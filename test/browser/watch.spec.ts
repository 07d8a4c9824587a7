import type { Page } from '@playwright/test';
import { expect, pointIn, test } from './support';
import { listRecords, watchRow } from './watchList';

const expectOrder = (page: Page, ...symbols: string[]) =>
  expect(page.getByTestId('watch-row')).toHaveText(
    symbols.map(symbol => new RegExp(`^${symbol}`)),
  );

test('Acceptance 1: Create a list', async ({ phone, page, backend }) => {
  await backend.controls.setPrice({
    symbol: 'AAPL',
    price: 110,
    previousClose: 100,
  });
  await phone.open();
  await expect(phone.text('Create your first list')).toBeVisible();
  await phone.button('New list').tap();
  await page.getByLabel('Name').fill('Tech');
  await phone.button('Create').tap();

  await phone.button('Add symbol').tap();
  await page.getByLabel('Symbol or name').fill('apple');
  await phone.button('AAPL, Apple Inc., NASDAQ, Stock').tap();

  await expect(phone.button('List: Tech')).toBeVisible();
  await expect(
    phone.button('AAPL, Apple Inc., $110.00, +10.00 (+10.00%)'),
  ).toBeVisible();
  await watchRow(phone, 'AAPL').tap();
  await expect(page).toHaveURL('/chart/AAPL');
});

test('Acceptance 2: Reorder a list', async ({ phone, page }) => {
  await phone.open();
  await phone.seed(listRecords('Tech', ['AAPL', 'MSFT', 'NVDA']));
  await phone.touch.drag(
    page.getByLabel('Reorder NVDA'),
    page.getByLabel('Reorder AAPL'),
  );
  await expectOrder(page, 'NVDA', 'AAPL', 'MSFT');

  await phone.restart();
  await expectOrder(page, 'NVDA', 'AAPL', 'MSFT');
});

test('Acceptance 12: Free list limit', async ({ phone, page }) => {
  await phone.open();
  await phone.seed(['A', 'B', 'C'].flatMap(name => listRecords(name)));
  await phone.button('List: A').tap();
  await phone.button('New list').tap();
  await expect(phone.button('Get Premium')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveCount(0);
});

test('a list is renamed, with bad names refused at the field, and deleted after a question', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.seed([
    ...listRecords('Banks', ['JPM']),
    ...listRecords('Tech', ['AAPL']),
  ]);
  await phone.button('List: Banks').tap();
  await phone.button('Rename list').tap();
  const name = page.getByLabel('Name');
  await expect(name).toHaveValue('Banks');

  await name.fill('  ');
  await phone.button('Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await name.fill('x'.repeat(41));
  await expect(page.getByRole('alert')).toHaveText('Use at most 40 characters');
  await name.fill(' Lenders ');
  await phone.touch.tap({ x: 200, y: 200 });
  await phone.button('Save').tap();

  await phone.button('List: Lenders').tap();
  await phone.button('Delete list').tap();
  await expect(phone.text('Delete “Lenders”?')).toBeVisible();
  await phone.button('Delete').tap();
  await expectOrder(page, 'AAPL');
});

test('rows are sorted, and a long press moves, removes or opens one', async ({
  phone,
  page,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'IBM', price: 10 });
  await backend.controls.setPrice({ symbol: 'KO', price: 20 });
  await phone.open();
  await phone.seed(listRecords('Mix', ['IBM', 'KO']));
  async function sortBy(name: RegExp) {
    await phone.button('Sort').tap();
    await page.getByRole('radio', { name }).tap();
  }
  async function fromMenu(action: string) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await phone.touch.longPress(watchRow(phone, 'KO'));
    await phone.button(action).tap();
  }

  await sortBy(/^Price/);
  await expectOrder(page, 'KO', 'IBM');
  await expect(page.getByRole('slider')).toHaveCount(0);
  await sortBy(/^Manual/);
  await expectOrder(page, 'IBM', 'KO');

  await fromMenu('Move up');
  await expectOrder(page, 'KO', 'IBM');
  await fromMenu('Remove');
  await expectOrder(page, 'IBM');
  await phone.button('Undo').tap();
  await expectOrder(page, 'KO', 'IBM');
  await fromMenu('Details');
  await expect(page).toHaveURL('/details/KO');
});

test('offline, Watch shows saved prices with their age, and Search waits for the network', async ({
  phone,
  page,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'AAPL', price: 110 });
  await phone.open();
  await phone.seed(listRecords('Tech', ['AAPL']));
  await expect(phone.text('$110.00')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.restart();
  await expect(phone.text('$110.00')).toBeVisible();
  await expect(
    phone.text(/^Offline · last updated .*\d\d:\d\d$/),
  ).toBeVisible();

  await phone.button('Add symbol').tap();
  await expect(phone.text('Offline')).toBeVisible();
  await expect(page.getByLabel('Symbol or name')).not.toBeEditable();
  await phone.airplaneMode(false);
  await expect(page.getByLabel('Symbol or name')).toBeEditable();
});

test('a list of 500 mounts few rows, and scrolls under a row held at its edge', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.seed(
    listRecords(
      'All',
      Array.from({ length: 500 }, (_, n) => `S${n + 1}`),
    ),
  );
  const handle = page.getByLabel('Reorder S1', { exact: true });
  const start = await pointIn(handle);
  const list = page.getByTestId('watch-list');
  expect(await page.getByTestId('watch-row').count()).toBeLessThan(60);

  await phone.touch.stroke([start], [{ ...start, y: start.y + 200 }]);
  await expect(watchRow(phone, 'S1')).toHaveCount(2);
  await phone.touch.cancel();
  await expect(watchRow(phone, 'S1')).toHaveCount(1);
  await expect(handle).toHaveAttribute('aria-valuetext', '1 of 500');

  await phone.touch.stroke([start], [{ ...start, y: 800 }]);
  await expect
    .poll(() => list.evaluate(element => element.scrollTop), {
      intervals: [50],
    })
    .toBeGreaterThan(3000);
  await phone.touch.move({ ...start, y: 400 }, 1);
  await phone.touch.up();
  await expect
    .poll(async () => Number(await handle.getAttribute('aria-valuenow')))
    .toBeGreaterThan(40);
  await expect(handle).toBeInViewport();

  await phone.button('Add symbol').tap();
  await expect(phone.button('Get Premium')).toBeVisible();
});
