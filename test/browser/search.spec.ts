import { expect, test } from './support';
import { listRecords, watchRow } from './watchList';

test('Search retries a failure, drops a late reply, refuses a duplicate and reads a pair', async ({
  phone,
  page,
  backend,
}) => {
  await phone.open();
  await phone.seed([
    ...listRecords('Tech', ['AAPL']),
    { kind: 'settings', id: 'settings', data: { market: 'US' } },
  ]);
  await phone.button('Add symbol').tap();
  const field = page.getByLabel('Symbol or name');
  const results = page.getByTestId('search-result');

  await backend.controls.setNetwork({
    fault: 'serverError',
    paths: ['/search'],
  });
  await field.fill('siemens');
  await expect(phone.text('Search failed')).toBeVisible();
  await backend.controls.setNetwork({ fault: null });
  await phone.button('Retry').tap();
  await expect(phone.text('No results for “siemens”')).toBeVisible();
  await expect(phone.text(/^Searching United States only/)).toBeVisible();

  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await page.route(/q=microsoft/, route => hold(route));
  await field.fill('microsoft');
  const late = await held;
  await field.fill('apple');
  await expect(results).toHaveText([/^AAPL/]);
  await Promise.all([page.waitForResponse(/q=microsoft/), late.continue()]);

  await results.tap();
  await expect(page.getByTestId('toast')).toHaveText('Already in list');

  await field.fill('eurusd');
  await phone.button(/^EUR\/USD, .*, Currency$/).tap();
  await expect(page.getByTestId('toast')).toHaveText('Added EUR/USD');
  await expect(watchRow(phone, 'EUR/USD')).toContainText(/\d\.\d{4}/);
});

test('Details shows the figures and news, and its three actions lead on', async ({
  phone,
  page,
  backend,
}) => {
  await backend.controls.setPrice({
    symbol: 'M&M.NS',
    price: 110,
    previousClose: 100,
  });
  await phone.open('/details/m%26m.ns');
  await expect(phone.text('₹110.00')).toBeVisible();
  await expect(page.getByTestId('figure')).toHaveText([
    /^Open\d/,
    'Previous close100.00',
    /^Volume\d/,
    /^Day range\d.* – \d/,
    /^52-week high\d/,
    /^52-week low\d/,
    /^Market cap₹[\d.,]+[BT]$/,
    'ExchangeNSE',
  ]);
  await expect(page.getByTestId('news-row').first()).toBeVisible();

  await phone.button('Set alert').tap();
  await expect(page).toHaveURL('/AlertEntry?symbol=M%26M.NS');
  await phone.button('Back').tap();
  await phone.button('Add transaction').tap();
  await expect(page).toHaveURL('/TransactionEntry?symbol=M%26M.NS');
  await phone.button('Back').tap();

  await phone.button('Add to list').tap();
  await phone.button('New list').tap();
  await page.getByLabel('Name').fill('India');
  // A phone's field keeps the focus, and hears a second return key as the sheet slides away.
  await page.getByLabel('Name').evaluate(async field => {
    const enter = { key: 'Enter', bubbles: true };
    field.dispatchEvent(new KeyboardEvent('keydown', enter));
    await new Promise(resolve => setTimeout(resolve, 20));
    field.dispatchEvent(new KeyboardEvent('keydown', enter));
  });
  await phone.button('Back').tap();
  await phone.button('List: India').tap();
  await expect(page.getByRole('radio')).toHaveText([/^India1 symbol/]);
});
