import { NO_TERMS } from '../../src/ledger';
import { quotesFetched } from '../../src/store/market/quotesSlice';
import { openStore } from '../../src/store/openStore';
import {
  arrangeClosed,
  arrangeOpenRows,
  createPortfolio,
  deletePortfolio,
  movePosition,
  recordTransaction,
  removeTransaction,
  selectCurrentPortfolio,
  selectLedger,
  selectPortfolios,
  selectPositions,
} from '../../src/store/portfolio';
import { selectHeldSymbols, selectLive } from '../../src/store/records';
import { quote, TODAY } from '../ledger/entries';
import { createTestServices } from '../support/services';

async function openPhone(services = createTestServices()) {
  services.clock.set(`${TODAY}T12:00:00`);
  const { store, load, flush } = openStore(services);
  await load();
  const { dispatch, getState } = store;
  const currentId = () => selectCurrentPortfolio(getState())?.id;
  return {
    services,
    flush,
    dispatch,
    getState,
    currentId,
    positions: () => selectPositions(getState(), currentId()),
    ledger: symbol => selectLedger(getState(), currentId(), symbol),
    add: (type, symbol, quantity, price, fields = {}) =>
      dispatch(
        recordTransaction({
          ...NO_TERMS,
          portfolioId: currentId(),
          date: TODAY,
          currency: 'USD',
          note: '',
          type,
          symbol,
          quantity,
          price,
          ...fields,
        }),
      ),
  };
}

const symbolsOf = rows => rows.map(row => row.symbol);

test('the first transaction makes a portfolio in its currency, unless refused', async () => {
  const phone = await openPhone();
  expect(phone.add('Sell', 'AAPL', 1, 1).reason).toBe('OVERSELL');
  expect(phone.getState().records).toEqual({});

  phone.add('Buy', 'SAP.DE', 1, 100, { currency: 'EUR' });
  phone.add('Buy', 'AAPL', 1, 100);
  expect(selectPortfolios(phone.getState())).toMatchObject([
    { name: 'My portfolio', baseCurrency: 'EUR' },
  ]);
  expect(symbolsOf(phone.positions())).toEqual(['SAP.DE', 'AAPL']);
});

test('today ends at the phone’s own midnight', async () => {
  const phone = await openPhone();
  const tomorrow = { date: '2024-06-04' };
  phone.services.clock.set(`${TODAY}T23:59:00`);
  expect(phone.add('Buy', 'AAPL', 1, 1, tomorrow).reason).toBe('FUTURE_DATE');
  phone.services.clock.advance(60_000);
  expect(phone.add('Buy', 'AAPL', 1, 1, tomorrow)).toBeNull();
});

test('entry order survives a clock set back, an edit and a restart', async () => {
  const phone = await openPhone();
  phone.add('Buy', 'AAPL', 10, 100);
  phone.services.clock.advance(-3_600_000);
  expect(phone.add('Sell', 'AAPL', 10, 120)).toBeNull();
  const [{ id }] = phone.ledger('AAPL');
  expect(phone.add('Buy', 'AAPL', 10, 90, { id })).toBeNull();

  await phone.flush();
  const restarted = await openPhone(phone.services);
  expect(restarted.positions()[0].holding.realized.toNumber()).toBe(300);
});

test('a purchase goes only once its sale has', async () => {
  const phone = await openPhone();
  phone.add('Buy', 'AAPL', 10, 100);
  phone.add('Sell', 'AAPL', 8, 120);
  const [purchase, sale] = phone.ledger('AAPL');

  expect(phone.dispatch(removeTransaction(purchase)).entry).toBe(sale);
  expect(phone.ledger('AAPL')).toHaveLength(2);
  expect(phone.dispatch(removeTransaction(sale))).toBeNull();
  expect(phone.dispatch(removeTransaction(purchase))).toBeNull();
  expect(phone.positions()).toEqual([]);
});

test('portfolios share no shares, and a deleted one hides its own', async () => {
  const phone = await openPhone();
  phone.add('Buy', 'AAPL', 10, 100);
  const second = phone.dispatch(
    createPortfolio({ name: 'Pension', baseCurrency: 'USD' }),
  );
  expect(phone.add('Sell', 'AAPL', 1, 100).reason).toBe('OVERSELL');

  phone.add('Buy', 'KO', 1, 50);
  phone.dispatch(deletePortfolio(second));
  expect(symbolsOf(phone.positions())).toEqual(['AAPL']);
  expect(selectHeldSymbols(phone.getState())).toEqual(['AAPL']);
});

test('a quote refresh replays no ledger, and a transaction only its own', async () => {
  const phone = await openPhone();
  phone.add('Buy', 'AAPL', 10, 100);
  phone.add('Buy', 'KO', 10, 50);
  const [apple, cola] = phone.positions().map(row => row.holding);

  phone.dispatch(quotesFetched({ quotes: [quote('AAPL', 110)], fetchedAt: 0 }));
  expect(phone.positions()[0].holding).toBe(apple);

  phone.add('Sell', 'AAPL', 1, 110);
  expect(phone.positions()[0].holding.shares.long.toNumber()).toBe(9);
  expect(phone.positions()[1].holding).toBe(cola);
});

test('a drag past a closed position rewrites the moved row alone', async () => {
  const phone = await openPhone();
  ['MSFT', 'KO', 'AAPL'].forEach(symbol => phone.add('Buy', symbol, 1, 1));
  phone.add('Sell', 'KO', 1, 1);
  const before = selectLive(phone.getState(), 'position');

  phone.dispatch(movePosition(phone.currentId(), 'MSFT', 'AAPL'));
  const open = arrangeOpenRows(phone.positions(), {}, 'manual', 'USD');
  const rewritten = selectLive(phone.getState(), 'position').filter(
    row => !before.includes(row),
  );
  expect(symbolsOf(open)).toEqual(['AAPL', 'MSFT']);
  expect(symbolsOf(arrangeClosed(phone.positions()))).toEqual(['KO']);
  expect(symbolsOf(rewritten)).toEqual(['MSFT']);
});

test.each([
  ['manual', ['NONE', 'M&M.NS', 'AAPL']],
  ['symbol', ['AAPL', 'M&M.NS', 'NONE']],
  ['value', ['AAPL long', 'M&M.NS long', 'AAPL short', 'NONE long']],
  ['profit', ['AAPL long', 'AAPL short', 'M&M.NS long', 'NONE long']],
  ['profitPct', ['M&M.NS long', 'AAPL short', 'AAPL long', 'NONE long']],
])('sorting by %s never ranks rupees as dollars', async (sort, keys) => {
  const phone = await openPhone();
  phone.add('Buy', 'NONE', 1, 1);
  phone.add('Buy', 'M&M.NS', 1, 1000, { currency: 'INR' });
  phone.add('Buy', 'AAPL', 10, 100);
  phone.add('Short', 'AAPL', 1, 160);
  const quotes = {
    AAPL: quote('AAPL', 110),
    'M&M.NS': quote('M&M.NS', 3000, { currency: 'INR' }),
    'USD/INR': quote('USD/INR', 80),
  };
  const rows = arrangeOpenRows(phone.positions(), quotes, sort, 'USD');
  expect(rows.map(row => row.key)).toEqual(keys);
});
