import { buildHolding } from '../../src/ledger';
import { positionCount } from '../../src/screens/Portfolio/helpers';
import { buy, sell, short } from '../ledger/entries';

const DAY = '2024-01-02';

test('open positions are counted as their rows are', () => {
  const positions = Object.entries({
    BOTH: [buy(DAY, 10, 100), short(DAY, 5, 100)],
    LONG: [buy(DAY, 1, 100)],
    GONE: [buy(DAY, 1, 100), sell(DAY, 1, 100)],
  }).map(([symbol, entries]) => ({ symbol, holding: buildHolding(entries) }));
  expect(positionCount(positions)).toBe('3 open positions');
});
