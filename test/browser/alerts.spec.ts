import range from 'lodash/range';
import { DAY_MS } from '../../src/contract/calendar';
import { expect, test } from './support';

const alert = (id, data = {}) => ({
  kind: 'alert',
  id: `${id}`,
  data: {
    symbol: 'AAPL',
    condition: 'above',
    value: 500,
    state: 'active',
    triggeredAt: null,
    ...data,
  },
});

const rows = page => page.getByTestId('alert-row');
const price = page => page.getByRole('textbox', { name: 'Price' });

test.beforeEach(({ backend }) =>
  backend.controls.setPrice({ symbol: 'AAPL', price: 110, previousClose: 100 }),
);

test('Acceptance 10: Alert trigger', async ({ phone, page }) => {
  await page.clock.install();
  await phone.open('/alerts');
  await phone.button('New alert').tap();
  await price(page).fill('109');
  await phone.button('Choose a symbol').tap();
  await page.getByLabel('Symbol or name').fill('AAPL');
  await phone.button(/^AAPL/).tap();
  await expect(page.getByTestId('alert-symbol')).toContainText('$110.00');
  await expect(price(page)).toHaveValue('109');
  expect(await phone.read('permission')).toBe('undetermined');
  await phone.button('Save').tap();
  await expect(rows(page)).toContainText('Price above $109.00');
  expect(await phone.read('permission')).toBe('granted');

  await page.clock.fastForward(60_000);
  await expect(rows(page)).toContainText('Triggered');
  await expect(page.getByRole('switch')).not.toBeChecked();

  await phone.restart();
  await expect(rows(page)).toContainText(/Triggered.*Last \$110\.00/);
  expect(await phone.read('notifications')).toMatchObject([
    {
      title: 'AAPL: Price above $109.00',
      body: 'Now $110.00, +10.00% on the day',
    },
  ]);
});

test('a background check notifies, and the notification opens the chart', async ({
  phone,
  page,
  backend,
}) => {
  await phone.open('/alerts');
  await phone.seed([alert('drop', { condition: 'below', value: 100 })]);
  await expect(rows(page)).toContainText('Last $110.00');
  await phone.button('Allow').tap();
  await expect(phone.button('Allow')).toBeHidden();

  await phone.set({ visible: false });
  await backend.controls.setPrice({ symbol: 'AAPL', price: 95 });
  await phone.runBackgroundCheck();
  const shown = await phone.read('notifications');
  expect(shown).toHaveLength(1);

  await phone.advanceClock(DAY_MS);
  await phone.set({ visible: true });
  await expect(rows(page)).toContainText(/Triggered \d+ \w+( \d{4})?, /);
  await page.evaluate(
    symbol => window.longwick.services.notifier.tap(symbol),
    shown[0].symbol,
  );
  await expect(page.getByTestId('chart-plot')).toHaveAccessibleName(
    /^AAPL daily chart/,
  );
});

test('the form explains bad input, and edits and deletes an alert', async ({
  phone,
  page,
}) => {
  await phone.open('/alerts');
  await phone.seed([alert('old', { state: 'disabled' })]);
  await phone.button(/Price above/).tap();
  await expect(price(page)).toHaveValue('500');

  await price(page).fill('high');
  await phone.button('Save').tap();
  await expect(phone.text('Enter a number, like 12.5')).toBeVisible();
  await phone.button('Back').tap();
  await phone.button('Keep editing').tap();
  await expect(price(page)).toHaveValue('high');
  await expect(page.getByRole('dialog')).toBeHidden();

  await price(page).fill('0');
  await phone.button('% change').tap();
  await expect(phone.text('Enter a number above 0')).toBeVisible();
  await page.getByRole('textbox').fill('12,5');
  await phone.button('Save').tap();
  await expect(rows(page)).toContainText(/Active.*Day change beyond ±12\.5%/);

  await phone.button(/Day change beyond/).tap();
  await phone.button('Delete alert').tap();
  await phone.button('Delete').tap();
  await expect(phone.text('Set your first alert')).toBeVisible();
});

test('a London price typed in pence is queried', async ({
  phone,
  page,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'BARC.L', price: 210 });
  await phone.open('/details/BARC.L');
  await phone.button('Set alert').tap();
  await expect(page.getByTestId('alert-symbol')).toContainText('£2.10');
  await price(page).fill('215.5');
  await phone.button('Save').tap();
  await phone.button(/^215.5 pence/).tap();
  await expect(price(page)).toBeHidden();

  await phone.button('Back').tap();
  await page.getByRole('tab', { name: 'Alerts' }).tap();
  await expect(rows(page)).toContainText('Price above £2.155');
});

test('a sixth active alert needs Premium, or another turned off', async ({
  phone,
  page,
}) => {
  await phone.open('/alerts');
  await phone.seed([
    ...range(5).map(n => alert(n, { value: 501 + n })),
    alert('sixth', { state: 'disabled' }),
  ]);
  const sixth = page.getByRole('switch', { name: /500\.00/ });
  await sixth.tap();
  await expect(page.getByRole('dialog')).toContainText('5 active alerts');
  await phone.button('Close').tap();
  await expect(sixth).not.toBeChecked();
  expect(await phone.read('permission')).toBe('undetermined');

  await page.getByRole('switch', { name: /501\.00/ }).tap();
  await expect(phone.text('4 active, limit 5')).toBeVisible();
  await sixth.tap();
  await expect(sixth).toBeChecked();
});

test('Premium bought at the limit makes room, up to a limit of its own', async ({
  phone,
  page,
}) => {
  await phone.open('/alerts');
  await phone.seed([
    ...range(99).map(n => alert(n, { value: 600 + n })),
    ...[500, 501].map(value => alert(value, { value, state: 'disabled' })),
  ]);
  const toggles = page.getByRole('switch');
  await expect(phone.text('99 active, limit 5')).toBeVisible();
  await toggles.nth(0).tap();
  await phone.button('Get Premium').tap();
  await toggles.nth(0).tap();
  await expect(phone.text('100 active, limit 100')).toBeVisible();

  await toggles.nth(1).tap();
  await expect(phone.text('Alert limit reached')).toBeVisible();
  await expect(phone.button('Get Premium')).toBeHidden();
});

test('a denied permission shows a banner until it is granted', async ({
  phone,
  page,
}) => {
  await phone.set({ permissionAnswer: 'denied' });
  await phone.open('/alerts');
  await phone.seed([alert('off', { state: 'disabled' })]);
  await page.getByRole('switch').tap();
  await expect(page.getByRole('switch')).toBeChecked();
  await phone.button('Open settings').tap();
  await expect.poll(() => phone.read('systemSettingsVisits')).toBe(1);

  await phone.set({ visible: false, permission: 'granted' });
  await phone.set({ visible: true });
  await expect(phone.button('Open settings')).toBeHidden();
});
