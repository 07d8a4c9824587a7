import type { Locator } from '@playwright/test';
import { audit } from './audit';
import { portfolio, trade } from './portfolio/steps';
import { expect, test, type Phone } from './support';
import { listRecords, watchRow } from './watchList';

async function auditScreen(phone: Phone, name: string, loaded: Locator) {
  await expect(loaded.first()).toBeVisible();
  await audit(phone.page, name);
}

async function auditOpenSheet(phone: Phone, name: string) {
  await expect(phone.button('Close')).toBeInViewport();
  await audit(phone.page, `${name} sheet`);
  await phone.button('Close').tap();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

async function auditSheets(phone: Phone, ...openers: (string | RegExp)[]) {
  for (const opener of openers) {
    await phone.button(opener).tap();
    await auditOpenSheet(phone, String(opener));
  }
}

test('Watch, Search and Details are accessible', async ({ phone, page }) => {
  await phone.open();
  await auditSheets(phone, 'New list');
  await phone.seed(listRecords('Tech', ['AAPL', 'EUR/USD']));
  await auditScreen(phone, 'Watch', phone.text('Apple Inc.'));
  await auditSheets(phone, 'List: Tech');

  await phone.button('Add symbol').tap();
  await page.getByLabel('Symbol or name').fill('apple');
  await auditScreen(phone, 'Search', page.getByTestId('search-result'));
  await phone.button('Back').tap();

  await phone.touch.longPress(watchRow(phone, 'AAPL'));
  await phone.button('Details').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await auditScreen(phone, 'Details', page.getByTestId('news-row'));

  await page.setViewportSize({ width: 320, height: 568 });
  await phone.airplaneMode(true);
  await phone.open('/details/EUR%2FUSD');
  await auditScreen(
    phone,
    'Details, with nothing to tap',
    phone.text(/^News will load/),
  );
});

test('the chart and its sheets are accessible', async ({ phone }) => {
  await phone.open('/chart/AAPL');
  await auditScreen(phone, 'Chart', phone.button('Zoom in'));
  await auditSheets(
    phone,
    'Chart type',
    'Indicators',
    'Draw',
    'Theme',
    'Go to',
  );
});

test('the portfolio and its form are accessible', async ({ phone, page }) => {
  await phone.open('/portfolio');
  await phone.seed([portfolio(), trade('Buy', 'AAPL', 10, 100)]);
  await auditScreen(phone, 'Portfolio', page.getByTestId('position-row'));
  await page.getByTestId('position-row').tap();
  await auditScreen(phone, 'Position', page.getByTestId('transaction-row'));
  await phone.button('Add transaction').tap();
  await phone.button('Save').tap();
  await auditScreen(
    phone,
    'Transaction form with errors',
    page.getByRole('alert'),
  );
});

test('News, Alerts, Settings and signing in are accessible in the dark', async ({
  phone,
  page,
}) => {
  const openTab = (name: string) => page.getByRole('tab', { name }).tap();
  await phone.set({ permission: 'denied' });
  await phone.open('/news');
  await phone.seed([
    { kind: 'settings', id: 'settings', data: { theme: 'dark' } },
    {
      kind: 'alert',
      id: 'high',
      data: {
        symbol: 'AAPL',
        condition: 'above',
        value: 1e6,
        state: 'active',
        triggeredAt: null,
      },
    },
  ]);
  await auditScreen(phone, 'News', page.getByTestId('news-row'));
  await phone.airplaneMode(true);
  await page.getByTestId('news-row').first().tap();
  await auditScreen(phone, 'Article, offline', phone.button('Back'));
  await phone.button('Back').tap();
  await phone.airplaneMode(false);

  await openTab('Alerts');
  await auditScreen(phone, 'Alerts', page.getByRole('switch'));
  await phone.button('New alert').tap();
  await auditScreen(phone, 'Alert form', phone.button('Save'));
  await phone.button('Back').tap();

  await openTab('Settings');
  await auditScreen(phone, 'Settings', page.getByTestId('storage'));
  await phone.button(/^Sign in/).tap();
  await auditScreen(phone, 'Sign in', page.getByLabel('Email address'));
  await page.getByLabel('Email address').fill('investor@example.com');
  await phone.button('Send code').tap();
  await auditScreen(phone, 'Code', phone.text('Check your email'));
});
