import { expect, test } from '../support';
import {
  choice,
  expectFigures,
  expectRows,
  field,
  fill,
  openWith,
  shown,
  trade,
} from './steps';

const expectOrder = (phone, symbols) =>
  expect(shown(phone, 'position-row')).toContainText(symbols);

test('the summary converts currencies, follows quotes and owns up to gaps', async ({
  phone,
  backend,
}) => {
  const { setPrice } = backend.controls;
  await setPrice({ symbol: 'AAPL', price: 110 });
  await setPrice({ symbol: 'SAP.DE', price: 120 });
  await setPrice({ symbol: 'EUR/USD', price: 1.25 });
  await openWith(
    phone,
    trade('Buy', 'AAPL', 10, 100),
    trade('Buy', 'SAP.DE', 10, 100, { currency: 'EUR' }),
  );
  await expectFigures(phone, 'Total value: $2,600.00', 'Cost: $2,250.00');
  await expect(phone.text('In USD at current rates.')).toBeVisible();
  await expect(phone.text('€1,200.00')).toBeVisible();

  await phone.airplaneMode(true);
  await expect(shown(phone, 'connection-notice')).toContainText('last updated');
  await expectFigures(phone, 'Total value: $2,600.00');

  await setPrice({ symbol: 'AAPL', price: 120 });
  await phone.seed([trade('Buy', 'DELISTED', 1, 50)]);
  await phone.airplaneMode(false);
  await expectFigures(phone, 'Total value: $2,700.00, partial');
  await expect(phone.text(/No price yet for DELISTED/)).toBeVisible();

  // A total too long for the card shrinks, and stays on one line.
  const { height } = (await phone.text('$2,700.00').boundingBox())!;
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.seed([trade('Buy', 'AAPL', 1e10, 100)]);
  const total = phone.text('$1,200,000,002,700.00');
  await expect.poll(() => total.boundingBox()).toMatchObject({ height });
});

test('rows drag, and sorting leaves that order alone', async ({
  phone,
  backend,
}) => {
  const sizes = { AAPL: 2, KO: 3, MSFT: 1 };
  for (const symbol of Object.keys(sizes)) {
    await backend.controls.setPrice({ symbol, price: 100 });
  }
  await openWith(
    phone,
    ...Object.entries(sizes).map(([symbol, size]) =>
      trade('Buy', symbol, size, 90),
    ),
  );
  await expectFigures(phone, 'Total value: $600.00');
  const handle = symbol =>
    phone.page.getByRole('slider', { name: `Reorder ${symbol}` });
  await phone.touch.drag(handle('MSFT'), handle('AAPL'));
  await expectOrder(phone, ['MSFT', 'AAPL', 'KO']);

  await phone.button('Sort').tap();
  await choice(phone, 'Value').tap();
  await expectOrder(phone, ['KO', 'AAPL', 'MSFT']);

  await phone.restart();
  await phone.button('Sort').tap();
  await choice(phone, 'Manual').tap();
  await expectOrder(phone, ['MSFT', 'AAPL', 'KO']);
});

test('a closed position is edited, protected and charted', async ({
  phone,
}) => {
  await openWith(
    phone,
    trade('Buy', 'AAPL', 10, 100),
    trade('Sell', 'AAPL', 10, 120, { date: '2024-03-01' }),
  );
  await shown(phone, 'closed-row').tap();
  await shown(phone, 'transaction-row').first().tap();
  await expect(field(phone, 'Quantity')).toHaveValue('10');
  await fill(phone, { Price: '125' });
  await phone.button('Save').tap();
  await expectFigures(phone, 'Realized P/L: +$250.00');

  await phone.button(/^Delete the purchase/).tap();
  await phone.button('Delete').tap();
  await expect(
    phone.text(/leave no shares for the sale of 10 shares on 1 Mar 2024/),
  ).toBeVisible();
  await phone.button('OK').tap();
  await expect(shown(phone, 'transaction-row')).toHaveCount(2);

  await shown(phone, 'transaction-row').first().tap();
  await phone.button('Delete transaction').tap();
  await phone.button('Delete').tap();
  await expectFigures(phone, 'Shares: 10');

  await phone.button('Chart').tap();
  await expect(phone.page).toHaveURL(/\/chart\/AAPL$/);
});

test('shares sold on two devices need review until one sale goes', async ({
  phone,
}) => {
  const sale = () => trade('Sell', 'AAPL', 10, 120);
  await openWith(phone, trade('Buy', 'AAPL', 10, 100), sale(), sale());
  await expectRows(phone, 'closed-row', [
    'AAPL, Needs review, Realized income, +$200.00',
  ]);

  await shown(phone, 'closed-row').tap();
  await expect(phone.text('You held no shares on 3 Jan 2024')).toBeVisible();
  await phone
    .button(/^Delete the sale/)
    .first()
    .tap();
  await phone.button('Delete').tap();
  await expect(shown(phone, 'transaction-row')).toHaveCount(2);
  await expect(phone.text(/Needs review/)).toBeHidden();
});

test('a free user makes, changes and deletes one portfolio', async ({
  phone,
}) => {
  async function pick(action) {
    await phone.button(/^Portfolio: /).tap();
    await phone.button(action).tap();
  }
  await phone.open('/portfolio');
  await pick('New portfolio');
  await fill(phone, { Name: 'Savings' });
  await phone.button('GBP').tap();
  await phone.button('Create').tap();

  await pick('Rename portfolio');
  await fill(phone, { Name: 'Pension' });
  await phone.button('Save').tap();

  await pick('Change base currency');
  await expect(choice(phone, 'Pound sterling')).toBeChecked();
  await choice(phone, 'Euro').tap();

  await phone.button('Portfolio: Pension').tap();
  await expect(choice(phone, 'Pension')).toContainText('EUR');
  await phone.button('New portfolio').tap();
  await expect(phone.button('Get Premium')).toBeVisible();
  await phone.button('Close').tap();

  await pick('Delete portfolio');
  await phone.button('Delete').tap();
  await expect(phone.button('Portfolio: Portfolio')).toBeVisible();
});
