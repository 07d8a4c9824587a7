import type { DevBackend } from '../../dev/server/startDevBackend';
import { expect, type Phone } from './support';

export const INVESTOR = 'investor@example.com';

export const syncStatus = (phone: Phone) =>
  phone.page.getByTestId('sync-status');

export const goTo = (phone: Phone, tab: string) =>
  phone.page.getByRole('tab', { name: tab }).tap();

export async function askForCode(phone: Phone, email: string) {
  await phone.button(/^Sign in/).tap();
  await phone.page.getByLabel('Email address').fill(email);
  await phone.button('Send code').tap();
}

export async function enterCode(phone: Phone, backend: DevBackend) {
  const field = phone.page.getByLabel('Code', { exact: true });
  await expect(field).toBeVisible();
  await field.fill(backend.state().codes[0].code);
  await phone.button('Sign in').tap();
  await expect(syncStatus(phone)).toContainText('Synced');
}

/** Launches the app in Settings, and signs in. */
export async function openSignedIn(phone: Phone, backend: DevBackend) {
  await phone.open('/settings');
  await askForCode(phone, INVESTOR);
  await enterCode(phone, backend);
}

/** Taps a row of Settings, and says yes to its question. */
export async function confirmRow(phone: Phone, row: string, yes = row) {
  const sheet = phone.page.getByRole('dialog');
  await phone.button(row).tap();
  await sheet.getByRole('button', { name: yes, exact: true }).tap();
  await expect(sheet).toHaveCount(0);
}
