import { buildHolding, totalHoldings } from '../../src/ledger';
import { openStore } from '../../src/store/openStore';
import {
  findTradingDates,
  undatedQuotes,
  withTradingDates,
} from '../../src/store/portfolio';
import { buy, quote } from '../ledger/entries';
import { createTestServices } from '../support/services';

const FRIDAY = '2024-05-31';
const SUNDAY = '2024-06-02';

const undated = symbol =>
  quote(symbol, 95, {
    change: -5,
    tradingDate: null,
    quotedAt: `${SUNDAY}T10:00:00Z`,
  });

const positions = [
  { symbol: 'AAPL', holding: buildHolding([buy(FRIDAY, 10, 90)]) },
  { symbol: 'KO', holding: buildHolding([buy('2020-01-02', 1, 50)]) },
];
const quotes = { AAPL: undated('AAPL'), KO: undated('KO') };

test('only a recent trade under an undated quote needs a look at the bars', () => {
  expect(undatedQuotes(positions, quotes)).toEqual([quotes.AAPL]);
  expect(undatedQuotes(positions, { AAPL: quote('AAPL', 95) })).toEqual([]);
});

test('an undated quote is of the newest daily bar’s day, offline too', async () => {
  const bars = ['2024-05-30', FRIDAY].map(date => ({
    date,
    open: 95,
    high: 95,
    low: 95,
    close: 95,
    volume: 1,
  }));
  const services = createTestServices({
    backend: {
      url: 'https://backend.invalid',
      fetch: async () => Response.json(bars),
    },
  });
  const { store } = openStore(services);
  const find = () => store.dispatch(findTradingDates([quotes.AAPL]));

  const dated = { ...quotes, ...withTradingDates([quotes.AAPL], await find()) };
  const { figures } = totalHoldings(positions, 'USD', dated, SUNDAY);
  expect(figures.dayChange.amount).toBe(10 * 5 - 5);

  services.online.set(false);
  expect(await find()).toEqual({ AAPL: FRIDAY });
});
