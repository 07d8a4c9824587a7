import { expect, test } from './support';

const rows = page => page.getByTestId('news-row');
const articleHeading = page =>
  page.frameLocator('iframe[title=Article]').getByRole('heading');

test('news is about the market or the watched symbols', async ({
  phone,
  page,
}) => {
  await phone.open('/news');
  await expect(rows(page).first()).toContainText(/Sample.*\d\d:\d\d/);
  await phone.button('Watched').tap();
  await expect(phone.text('No watched symbols')).toBeVisible();

  await phone.seed([
    { kind: 'list', id: 'tech', data: { name: 'Tech', position: 0 } },
    {
      kind: 'item',
      id: 'item:tech:AAPL',
      data: { listId: 'tech', symbol: 'AAPL', position: 0 },
    },
  ]);
  await expect(rows(page).first()).toContainText('AAPL');
  await expect(rows(page).filter({ hasNotText: 'AAPL' })).toHaveCount(0);
});

test('offline, the saved news shows and an article waits for the network', async ({
  phone,
  page,
}) => {
  await phone.open('/news');
  const newest = await rows(page).first().textContent();
  await phone.airplaneMode(true);
  await phone.restart();
  await expect(rows(page).first()).toHaveText(newest);
  await expect(phone.text(/^Offline · last updated/)).toBeVisible();

  await rows(page).first().tap();
  await expect(phone.text(/opens when you are back online/)).toBeVisible();
  await phone.airplaneMode(false);
  expect(newest).toContain(await articleHeading(page).textContent());
  await expect(page.getByLabel('Loading article')).toBeHidden();
});

test('news and articles that fail can be retried', async ({
  phone,
  page,
  backend,
}) => {
  await backend.controls.setNetwork({ fault: 'serverError' });
  await phone.open('/news');
  await expect(phone.text('Could not load the news')).toBeVisible();
  // Out of sight the app makes no retries of its own, so only the button can.
  await phone.set({ visible: false });
  await backend.controls.setNetwork({ fault: null });
  await phone.button('Retry').tap();

  await page.evaluate(() => {
    const { services } = window.longwick;
    const working = services.ArticleView;
    services.ArticleView = ({ onError }) => {
      setTimeout(() => {
        onError();
        services.ArticleView = working;
      });
      return null;
    };
  });
  await rows(page).first().tap();
  await expect(phone.text('Could not open the article')).toBeVisible();
  await phone.button('Retry').tap();
  await expect(articleHeading(page)).toBeVisible();
});

test('a link that is not http or https is not opened', async ({
  phone,
  page,
}) => {
  const story = {
    id: '1',
    symbol: null,
    headline: '<b>Rates</b> hold',
    source: 'Wire',
    summary: '',
    url: 'data:text/html,story',
    publishedAt: '2024-05-01T15:00:00Z',
  };
  await phone.open('/alerts');
  await page.route('**/news*', route => route.fulfill({ json: [story] }));
  await page.getByRole('tab', { name: 'News' }).tap();
  await phone.text(story.headline).tap();

  await expect(phone.text('This link cannot be opened')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});
