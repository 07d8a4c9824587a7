import { item, list } from '../store/drafts';
import {
  askForCode,
  confirmRow,
  enterCode,
  goTo,
  INVESTOR,
  openSignedIn,
  syncStatus,
} from './account';
import { expect, test, type Phone } from './support';

test.use({ postgres: true });

const tech = (...symbols: string[]) => [
  list('tech', 'Tech'),
  ...symbols.map((symbol, index) => item('tech', symbol, (index + 1) * 1024)),
];

const rows = (phone: Phone) => phone.page.getByTestId('watch-row');

const expectRows = (phone: Phone, ...symbols: string[]) =>
  expect(rows(phone)).toHaveText(
    symbols.map(symbol => new RegExp(`^${symbol}`)),
  );

const drag = ({ page, touch }: Phone, symbol: string, onto: string) =>
  touch.drag(
    page.getByLabel(`Reorder ${symbol}`),
    page.getByLabel(`Reorder ${onto}`),
  );

async function remove(phone: Phone, symbol: string) {
  await phone.touch.longPress(rows(phone).filter({ hasText: symbol }));
  await phone.button('Remove').tap();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

test('two phones converge after offline edits, reorders and deletes on both', async ({
  phone,
  secondPhone,
  backend,
}) => {
  await openSignedIn(phone, backend);
  await phone.seed(tech('AAPL', 'MSFT', 'NVDA', 'IBM', 'JPM'));
  await phone.button('Sync now').tap();
  await expect(syncStatus(phone)).toContainText('Synced');
  await openSignedIn(secondPhone, backend);
  for (const each of [phone, secondPhone]) {
    await goTo(each, 'Watch');
    await expectRows(each, 'AAPL', 'MSFT', 'NVDA', 'IBM', 'JPM');
    await each.airplaneMode(true);
    await expect(each.page.getByTestId('connection-notice')).toBeVisible();
  }

  await drag(phone, 'JPM', 'AAPL');
  await remove(phone, 'MSFT');
  await expectRows(phone, 'JPM', 'AAPL', 'NVDA', 'IBM');

  await drag(secondPhone, 'AAPL', 'NVDA');
  await remove(secondPhone, 'IBM');
  await expectRows(secondPhone, 'MSFT', 'NVDA', 'AAPL', 'JPM');
  await secondPhone.button('List: Tech').tap();
  await secondPhone.button('Rename list').tap();
  await secondPhone.page.getByLabel('Name', { exact: true }).fill('Large caps');
  await secondPhone.button('Save').tap();

  await goTo(phone, 'Settings');
  await phone.restart();
  await expect(syncStatus(phone)).toContainText(
    /Sync paused.*2 changes waiting/s,
  );
  await phone.airplaneMode(false);
  await expect(syncStatus(phone)).toContainText('Synced');
  await secondPhone.airplaneMode(false);
  await expectRows(secondPhone, 'JPM', 'NVDA', 'AAPL');

  await goTo(phone, 'Watch');
  await phone.set({ visible: false });
  await phone.set({ visible: true });
  await expectRows(phone, 'JPM', 'NVDA', 'AAPL');
  await expect(phone.button('List: Large caps')).toBeVisible();
});

test('signing in explains each mistake, and a refused session asks to sign in again', async ({
  phone,
  page,
  backend,
  request,
}) => {
  await phone.open('/settings');
  await phone.seed(tech('AAPL'));
  await askForCode(phone, 'investor');
  await expect(page.getByRole('alert')).toContainText('Enter an address');

  await phone.airplaneMode(true);
  await page.getByLabel('Email address').fill('Investor@Example.com');
  await phone.button('Send code').tap();
  await expect(phone.text(/could not be reached/)).toBeVisible();
  await phone.airplaneMode(false);
  await phone.button('Send code').tap();

  await expect(phone.text(new RegExp(`sent to ${INVESTOR}`))).toBeVisible();
  const wrong =
    backend.state().codes[0].code === '123456' ? '654321' : '123456';
  await page.getByLabel('Code', { exact: true }).fill(wrong);
  await phone.button('Sign in').tap();
  await expect(page.getByRole('alert')).toContainText(/code/);
  await phone.button('Send a new code').tap();
  await expect(page.getByTestId('toast')).toContainText('new code');
  await enterCode(phone, backend);

  await request.post(`${backend.url}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${await phone.read('token')}` },
  });
  await phone.seed([list('blank', ' ', 2048)]);
  await expect(syncStatus(phone)).toContainText(
    /Sync paused.*1 change waiting/s,
  );
  await goTo(phone, 'Watch');
  const settingsTab = page.getByRole('tab', { name: 'Settings' });
  await expect(settingsTab).toHaveAccessibleName('Settings, sign in again');
  await expect(settingsTab).toContainText('!');
  await settingsTab.tap();
  await phone.button('Sign in again').tap();
  await expect(page.getByLabel('Email address')).toHaveValue(INVESTOR);
  await phone.button('Send code').tap();
  await enterCode(phone, backend);
  await expect(settingsTab).toHaveAccessibleName('Settings');
  await expect(settingsTab).not.toContainText('!');

  await phone.button('1 change refused').tap();
  await expect(phone.text(/Enter a name/)).toBeVisible();
});

test('another account starts clean, the owner’s data returns, and deleting the account keeps it', async ({
  phone,
  page,
  backend,
  request,
}) => {
  await openSignedIn(phone, backend);
  await phone.seed(tech('AAPL'));
  await confirmRow(phone, 'Sign out');

  await askForCode(phone, 'partner@example.com');
  await expect(page.getByRole('radio', { name: /Set it aside/ })).toBeChecked();
  await phone.button('Continue').tap();
  await enterCode(phone, backend);
  await goTo(phone, 'Watch');
  await expect(phone.text('Create your first list')).toBeVisible();

  await goTo(phone, 'Settings');
  await confirmRow(phone, 'Sign out');
  await askForCode(phone, INVESTOR);
  await enterCode(phone, backend);

  const token = await phone.read('token');
  await confirmRow(phone, 'Delete account', 'Delete');
  await expect(phone.button(/^Sign in/)).toBeVisible();
  const reply = await request.put(`${backend.url}/sync`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { records: [] },
  });
  expect(reply.status()).toBe(401);
  await goTo(phone, 'Watch');
  await expectRows(phone, 'AAPL');
});
