import { expect, test } from './support';

const tab = (page, name) => page.getByRole('tab', { name });
const ads = page => page.getByTestId('ad-banner');

test('preferences are chosen from sheets and outlive a restart', async ({
  phone,
  page,
}) => {
  const chosen = Object.entries({
    Theme: 'Dark',
    'Default chart type': 'Area',
    'Market for search': 'Germany',
    'Currency display': 'Code',
  });
  await phone.open('/settings');
  for (const [setting, name] of chosen) {
    await phone.button(new RegExp(`^${setting}`)).tap();
    await page.getByRole('radio', { name }).tap();
  }

  await phone.restart();
  for (const [setting, name] of chosen) {
    await expect(phone.button(`${setting} ${name}`)).toBeVisible();
  }
  await expect(phone.text('Theme')).toHaveCSS('color', 'rgb(243, 244, 246)');
});

test('the notification row asks once, then leads to system settings', async ({
  phone,
}) => {
  await phone.set({ permissionAnswer: 'denied' });
  await phone.open('/settings');
  await phone.button(/^Notifications Not allowed yet/).tap();
  await phone.button(/^Notifications Blocked/).tap();
  await expect.poll(() => phone.read('systemSettingsVisits')).toBe(1);
});

test('ads show on Watch and News, and only to free users', async ({
  phone,
  page,
}) => {
  // A tab stays in the page once it has been visited.
  await phone.open('/settings');
  const consent = page.getByRole('switch', { name: /^Personalised ads/ });
  await expect(consent).not.toBeChecked();
  await tab(page, 'Alerts').tap();
  await tab(page, 'Portfolio').tap();
  await tab(page, 'Watch').tap();
  await expect(ads(page)).toHaveText(['Sample ad']);
  await tab(page, 'News').tap();
  await expect(ads(page)).toHaveCount(2);

  await tab(page, 'Settings').tap();
  await consent.tap();
  await expect(ads(page)).toHaveText([/personalised/, /personalised/]);

  await phone.button('Get Premium').tap();
  await expect(phone.text('Premium plan')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  await expect(consent).toBeHidden();
});

test('a refused purchase changes nothing, and an earlier one is restored', async ({
  phone,
}) => {
  await phone.set({ appStore: 'refuses' });
  await phone.open('/settings');
  await phone.button('Get Premium').tap();
  await expect(phone.text(/did not go through/)).toBeVisible();

  await phone.set({ appStore: 'sells' });
  await phone.button('Restore purchase').tap();
  await expect(phone.text(/has no Premium purchase/)).toBeVisible();
  await expect(phone.text('Free plan')).toBeVisible();

  await phone.set({ purchasedBefore: true });
  await phone.button('Restore purchase').tap();
  await expect(phone.text('Premium plan')).toBeVisible();
});

test('a build without billing or ads says so and shows no slot', async ({
  phone,
  page,
}) => {
  await phone.open('/alerts');
  await page.evaluate(() => {
    Object.assign(window.longwick.services, { billing: null, AdBanner: null });
  });
  await tab(page, 'News').tap();
  await tab(page, 'Settings').tap();

  await expect(phone.text(/^Purchases are unavailable/)).toBeVisible();
  await expect(phone.button('Get Premium')).toBeHidden();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
});
