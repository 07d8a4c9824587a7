import { findProblem } from '../../src/ledger';
import cases from '../fixtures/ledger-cases.json';
import { TODAY } from './entries';
import { summarizeHolding } from './summary';

/** Saves the rows one at a time, as a person would. They carry no ids. */
function saveInOrder(rows) {
  const saved = [];
  for (const [index, row] of rows.entries()) {
    const createdAt = new Date(index).toISOString();
    const candidate = { ...row, createdAt, currency: 'USD' };
    const problem = findProblem(saved, candidate, TODAY);
    if (problem) {
      return { saved, rejected: { index, reason: problem.reason } };
    }
    saved.push(candidate);
  }
  return { saved, rejected: null };
}

const money = amount => expect.closeTo(amount, 6);
const book = wanted =>
  wanted && {
    quantity: expect.closeTo(wanted.quantity, 9),
    averagePrice: money(wanted.averagePrice),
    unrealized: money(wanted.unrealized),
  };

test('there are 24 cases worked out with exact fractions', () => {
  expect(cases).toHaveLength(24);
});

test.each(cases.filter(c => c.expect.rejected))('$name', c => {
  expect(saveInOrder(c.transactions).rejected).toEqual(c.expect.rejected);
});

test.each(cases.filter(c => !c.expect.rejected))('$name', c => {
  const { saved, rejected } = saveInOrder(c.transactions);
  expect(rejected).toBeNull();
  expect(summarizeHolding(saved, c.quote.lastPrice)).toEqual({
    long: book(c.expect.long),
    short: book(c.expect.short),
    realized: money(c.expect.realized),
    dividends: money(c.expect.dividends),
    value: money(c.expect.value),
  });
});
