import { expect, test } from '../support';
import {
  addFromPosition,
  addThroughSearch,
  choice,
  enter,
  expectFigures,
  expectRows,
  field,
  fill,
  openWith,
  pickDate,
  portfolio,
  shown,
  trade,
} from './steps';

const tenShares = () => trade('Buy', 'AAPL', 10, 100);

test.beforeEach(({ backend }) =>
  backend.controls.setPrice({ symbol: 'AAPL', price: 110, previousClose: 115 }),
);

test('Acceptance 6: Long P/L', async ({ phone }) => {
  await phone.open('/portfolio');
  await expect(phone.text('Add your first transaction')).toBeVisible();
  await addThroughSearch(phone, 'AAPL');
  await expect(phone.text('Last $110.00')).toBeVisible();
  await enter(phone, 'Buy', { Quantity: '10', Price: '100', Fee: '0' });

  const row = 'AAPL, Long, 10 @ $100.00, $1,100.00, +$100.00 (+10.00%)';
  await expectRows(phone, 'position-row', [row]);
  // The share is down on the day, but these were bought today at a gain.
  await expectFigures(phone, 'Total value: $1,100.00', 'Day change: +$100.00');

  await phone.restart();
  await expectRows(phone, 'position-row', [row]);
});

test('Acceptance 7: Oversell blocked', async ({ phone }) => {
  await openWith(phone, tenShares());
  await addFromPosition(phone);
  await pickDate(phone, '2024-01-03');
  await enter(phone, 'Sell', { Quantity: '15', Price: '120' });

  await expect(phone.text('You held 10 shares on 3 Jan 2024')).toBeVisible();
  await expect(field(phone, 'Quantity')).toHaveValue('15');
  await expect(field(phone, 'Price')).toHaveValue('120');

  await phone.button('Back').tap();
  await phone.button('Discard').tap();
  await expect(shown(phone, 'transaction-row')).toHaveCount(1);
});

test('Acceptance 8: Split', async ({ phone }) => {
  await phone.open('/portfolio');
  await addThroughSearch(phone, 'AAPL');
  await expect(phone.text('Last $110.00')).toBeVisible();
  await enter(phone, 'Buy', { Quantity: '10', Price: '100' });

  await addFromPosition(phone);
  await phone.button('Split').tap();
  await fill(phone, { 'New shares': '2', 'Old shares': '1' });
  await expect(phone.text('10 → 20 shares')).toBeVisible();
  await phone.button('Save').tap();
  await expectFigures(phone, 'Shares: 20', 'Average price: $50.00');
});

test('Acceptance 9: Short P/L', async ({ phone, backend }) => {
  await backend.controls.setPrice({ symbol: 'TSLA', price: 40 });
  await phone.open('/details/TSLA');
  await phone.button('Add transaction').tap();
  await expect(phone.text('Last $40.00')).toBeVisible();
  await enter(phone, 'Short', { Quantity: '5', Price: '50' });

  await expect(phone.button('Save')).toBeHidden();
  await phone.button('Back').tap();
  await phone.page.getByRole('tab', { name: 'Portfolio' }).tap();
  await expectRows(phone, 'position-row', [
    'TSLA, Short, 5 @ $50.00, −$200.00, +$50.00 (+20.00%)',
  ]);
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('numbers and dates are saved as they were meant, once', async ({
    phone,
  }) => {
    await openWith(phone, tenShares());
    await addFromPosition(phone);
    await pickDate(phone, '2024-03-01');
    await enter(phone, 'Buy', { Quantity: '1,250', Price: '0,50' });
    await expect(phone.text(/1,250 could mean 1250 or 1.250/)).toBeVisible();

    await fill(phone, { Quantity: '1250', Note: '<b>Top-up</b>' });
    await expect(shown(phone, 'entry-outcome')).toHaveText('Total paid$625.00');
    // Two presses before the form has gone, as a phone's closing animation allows.
    await phone.button('Save').evaluate(save => [save.click(), save.click()]);
    await expectRows(phone, 'transaction-row', [
      'Buy, 1 Mar 2024 · 1,250 @ $0.50, −$625.00, <b>Top-up</b>',
      'Buy, 3 Jan 2024 · 10 @ $100.00, −$1,000.00',
    ]);
  });
});

test('a dividend is entered per share or as a total', async ({ phone }) => {
  const later = trade('Buy', 'AAPL', 30, 100, { date: '2024-06-03' });
  await openWith(phone, tenShares(), later);
  await addFromPosition(phone);
  await phone.button('Dividend').tap();
  await expect(field(phone, 'Shares')).toHaveValue('40');
  await pickDate(phone, '2024-02-01');
  await expect(field(phone, 'Shares')).toHaveValue('10');

  await fill(phone, { 'Amount per share': '0.24', Shares: '8' });
  await pickDate(phone, '2023-12-01');
  await phone.button('Save').tap();
  await expect(
    phone.text(/You had bought no shares by 1 Dec 2023/),
  ).toBeVisible();
  await pickDate(phone, '2024-07-01');
  await phone.button('Save').tap();
  await expectFigures(phone, 'Dividends: $1.92');

  await phone.button('Add transaction').tap();
  await phone.button('Dividend').tap();
  await phone.button('Total').tap();
  await fill(phone, { 'Total amount': '10', 'Fee or tax withheld': '1.5' });
  await phone.button('Save').tap();
  await expectFigures(phone, 'Dividends: $10.42', 'Realized P/L: $0.00');
});

test('a London price typed in pence is questioned', async ({
  phone,
  backend,
}) => {
  await backend.controls.setPrice({ symbol: 'BARC.L', price: 220 });
  await phone.open('/portfolio');
  await addThroughSearch(phone, 'BARC.L');
  await expect(phone.text('Last £2.2000')).toBeVisible();
  await enter(phone, 'Buy', { Quantity: '100', Price: '200' });
  await phone.button(/^200 pence/).tap();
  await expectFigures(phone, 'Total value: £220.00', 'Cost: £200.00');
});

test('offline, a known symbol is offered, and its currency asked for if unknown', async ({
  phone,
}) => {
  await phone.airplaneMode(true);
  await openWith(
    phone,
    { kind: 'list', id: 'list', data: { name: 'Tech', position: 1 } },
    {
      kind: 'item',
      id: 'item',
      data: { listId: 'list', symbol: 'SAP.DE', position: 1 },
    },
  );
  await phone.button('Add transaction').tap();
  await phone.button('SAP.DE').tap();
  await enter(phone, 'Buy', { Quantity: '2', Price: '150' });
  await expect(phone.text(/Choose the currency/)).toBeVisible();

  await phone.button('EUR').tap();
  await phone.button('Save').tap();
  await expectRows(phone, 'position-row', [
    'SAP.DE, Long, 2 @ €150.00, —, No price yet',
  ]);
});

test('from Details, the portfolio can be chosen', async ({ phone }) => {
  await phone.open('/details/AAPL');
  await phone.seed([
    portfolio(),
    portfolio('other', 'Pension', 2),
    tenShares(),
  ]);
  await phone.button('Add transaction').tap();
  await phone.button('Sell').tap();
  await expect(phone.text('10 held')).toBeVisible();
  await phone.button(/^Portfolio/).tap();
  await choice(phone, 'Pension').tap();
  await expect(phone.text('0 held')).toBeVisible();
  await expect(phone.text('Last $110.00')).toBeVisible();
  await enter(phone, 'Buy', { Quantity: '1', Price: '90' });

  await expect(phone.button('Save')).toBeHidden();
  await phone.button('Back').tap();
  await phone.page.getByRole('tab', { name: 'Portfolio' }).tap();
  await expectFigures(phone, 'Cost: $1,000.00');
  await phone.button('Portfolio: Main').tap();
  await choice(phone, 'Pension').tap();
  await expectFigures(phone, 'Cost: $90.00');
});
