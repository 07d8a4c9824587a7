import fc from 'fast-check';
import { deviceChanged } from '../../src/store/deviceSlice';
import { connectionChanged } from '../../src/store/market/connectionSlice';
import { quotesFetched } from '../../src/store/market/quotesSlice';
import { openStore } from '../../src/store/openStore';
import { selectLive } from '../../src/store/records';
import * as watch from '../../src/store/watch';
import { createTestServices } from '../support/services';

async function listOf(...symbols) {
  const { store, load } = openStore(createTestServices());
  await load();
  const { dispatch, getState } = store;
  const id = dispatch(watch.createList('Tech'));
  const add = symbol => dispatch(watch.addSymbol(id, symbol));
  symbols.forEach(add);
  const rows = () => watch.selectSortedItems(getState(), id);
  return {
    id,
    dispatch,
    getState,
    add,
    rows,
    order: () => rows().map(item => item.symbol),
    quote: (symbol, lastPrice, changePct) =>
      dispatch(
        quotesFetched({
          quotes: [{ symbol, lastPrice, changePct }],
          fetchedAt: 0,
        }),
      ),
  };
}

test('a symbol joins a list once, and may join another', async () => {
  const { add, dispatch, order } = await listOf('AAPL');
  expect(add('AAPL')).toBe('duplicate');
  const other = dispatch(watch.createList('Other'));
  expect(dispatch(watch.addSymbol(other, 'AAPL'))).toBe('added');
  expect(order()).toEqual(['AAPL']);
});

test('a free list holds 50 symbols, and keeps more that premium added', async () => {
  const { add, dispatch, order } = await listOf(
    ...Array.from({ length: 50 }, (_, n) => `S${n}`),
  );
  expect(add('AAPL')).toBe('full');
  dispatch(deviceChanged({ premium: true }));
  expect(add('AAPL')).toBe('added');
  dispatch(deviceChanged({ premium: false }));
  expect(add('MSFT')).toBe('full');
  expect(order()).toHaveLength(51);
});

test('nothing is added offline', async () => {
  const { add, dispatch, order } = await listOf();
  dispatch(connectionChanged('offline'));
  expect(add('AAPL')).toBe('offline');
  expect(order()).toEqual([]);
});

test('deleting the current list deletes its items and shows the first that is left', async () => {
  const { id, dispatch, getState } = await listOf('AAPL');
  const other = dispatch(watch.createList('Other'));
  dispatch(watch.addSymbol(other, 'MSFT'));
  expect(watch.selectCurrentList(getState()).id).toBe(other);

  dispatch(watch.deleteList(other));
  expect(watch.selectCurrentList(getState()).id).toBe(id);
  expect(selectLive(getState(), 'item')).toMatchObject([{ symbol: 'AAPL' }]);
  expect(dispatch(watch.addSymbol(other, 'MSFT'))).toBe('noList');
});

test('undoing a removal restores its place; adding it again puts it last', async () => {
  const { add, dispatch, order, rows } = await listOf('A', 'B', 'C');
  const [first] = rows();
  dispatch(watch.removeItem(first));
  dispatch(watch.putItems([first]));
  expect(order()).toEqual(['A', 'B', 'C']);
  dispatch(watch.removeItem(first));
  add('A');
  expect(order()).toEqual(['B', 'C', 'A']);
});

test('sorts put unquoted symbols last and leave the manual order alone', async () => {
  const { dispatch, order, quote } = await listOf('D', 'B', 'C', 'A');
  quote('A', 9, -2);
  quote('B', 100, -10);
  quote('C', 20, 3);
  const by = watchSort => {
    dispatch(deviceChanged({ watchSort }));
    return order().join('');
  };
  expect(['symbol', 'price', 'changePct', 'manual'].map(by)).toEqual([
    'ABCD',
    'BCAD',
    'CABD',
    'DBCA',
  ]);
});

test('quotes that move no row give the same array', async () => {
  const { dispatch, quote, rows } = await listOf('A', 'B');
  dispatch(deviceChanged({ watchSort: 'price' }));
  quote('B', 20, 0);
  const before = rows();
  quote('B', 21, 5);
  expect(rows()).toBe(before);
});

test('any run of moves orders the list as it would an array', () => {
  const index = fc.nat({ max: 4 });
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(index, index), { maxLength: 30 }),
      async moves => {
        const expected = [...'ABCDE'];
        const { id, dispatch, order } = await listOf(...expected);
        for (const [from, to] of moves) {
          dispatch(watch.moveItem(id, from, to));
          expected.splice(to, 0, ...expected.splice(from, 1));
        }
        expect(order()).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
