import { expect, test } from './support';

test.use({
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
});

test('the dev panel works the app in its frame', async ({ page, backend }) => {
  const app = page.frameLocator('iframe[title="Longwick"]');
  const press = name => page.getByRole('button', { name }).click();
  await page.goto('/');

  await expect(app.getByTestId('ad-banner')).toBeVisible();
  await page.getByLabel('Premium').check();
  await expect(app.getByTestId('ad-banner')).toBeHidden();

  await backend.controls.setPrice({ symbol: 'AAPL', price: 100 });
  const data = {
    symbol: 'AAPL',
    condition: 'above',
    value: 104,
    state: 'active',
    triggeredAt: null,
  };
  await page.evaluate(alert => frames[0].longwick.seed([alert]), {
    kind: 'alert',
    id: 'alert',
    data,
  });
  await page.getByLabel('Notifications').selectOption('Allowed');
  await press('Up 5%');
  await expect(page.getByText('It shows at the next refresh')).toBeVisible();
  await press('Background check');
  await app.getByTestId('notification').dispatchEvent('click');
  await expect(page).toHaveURL('/chart/AAPL');

  await expect(app.getByLabel(/^AAPL daily chart, /)).toBeVisible();
  await page.getByLabel('Airplane mode').check();
  await expect(
    app.getByText(/^Offline/).filter({ visible: true }),
  ).toBeVisible();

  await page.getByLabel('Symbol').fill('NOSUCH');
  await press('Split 2:1');
  await expect(page.getByRole('status').first()).toContainText('NOSUCH');

  await page.request.post('/api/auth/sign-in', {
    data: { email: 'investor@example.com' },
  });
  await expect(page.getByText(backend.state().codes[0].code)).toBeVisible();

  await page.getByLabel('Slow network').click();
  await page.getByLabel('Rate limited').click();
  await expect
    .poll(backend.state)
    .toMatchObject({ latencyMs: 2000, fault: 'rateLimited' });
});
