import { NO_TERMS } from '../../../src/ledger';
import { expect } from '../support';

export const portfolio = (id = 'main', name = 'Main', position = 1) => ({
  kind: 'portfolio',
  id,
  data: { name, baseCurrency: 'USD', position },
});

let made = 0;

export function trade(type, symbol, quantity, price, fields = {}) {
  made += 1;
  return {
    kind: 'transaction',
    id: `transaction-${made}`,
    data: {
      ...NO_TERMS,
      portfolioId: 'main',
      date: '2024-01-03',
      currency: 'USD',
      note: '',
      createdAt: new Date(made).toISOString(),
      type,
      symbol,
      quantity,
      price,
      ...fields,
    },
  };
}

/** Opens the Portfolio tab on one portfolio that holds these records. */
export async function openWith(phone, ...records) {
  await phone.open('/portfolio');
  await phone.seed([portfolio(), ...records]);
}

export const shown = (phone, testId) =>
  phone.page.getByTestId(testId).filter({ visible: true });

export const field = (phone, name) =>
  phone.page.getByRole('textbox', { name, exact: true });

export const choice = (phone, name) => phone.page.getByRole('radio', { name });

export async function fill(phone, values) {
  for (const [name, text] of Object.entries(values)) {
    await field(phone, name).fill(text);
  }
}

export async function pickDate(phone, date) {
  await phone.button(/^Date: /).tap();
  await phone.page.getByLabel('Pick a day').fill(date);
  await phone.button('OK').tap();
}

/** Fills in the form that is showing, and taps Save. */
export async function enter(phone, type, values) {
  await phone.button(type).tap();
  await fill(phone, values);
  await phone.button('Save').tap();
}

export async function addThroughSearch(phone, symbol) {
  await phone.button('Add transaction').tap();
  await phone.page.getByRole('textbox').fill(symbol);
  await shown(phone, 'search-result').first().tap();
}

export async function addFromPosition(phone) {
  await shown(phone, 'position-row').tap();
  await expect(shown(phone, 'transaction-row').first()).toBeVisible();
  await phone.button('Add transaction').tap();
}

/** Rows as a screen reader says them. */
export function expectRows(phone, testId, labels) {
  return expect
    .poll(() =>
      shown(phone, testId).evaluateAll(rows => rows.map(row => row.ariaLabel)),
    )
    .toEqual(labels);
}

export async function expectFigures(phone, ...names) {
  for (const name of names) {
    await expect(
      phone.page.getByRole('group', { name, exact: true }),
    ).toBeVisible();
  }
}
