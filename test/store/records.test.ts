import {
  selectAlertSymbols,
  selectHeldSymbols,
  selectRecord,
  selectWatchedSymbols,
} from '../../src/store/records';
import { findRecord } from '../../src/store/records/table';
import { changeSettings, selectSettings } from '../../src/store/settings';
import { createTestServices } from '../support/services';
import { launch } from './app';
import { item, list, portfolio, transaction, transactions } from './drafts';

test('each write outranks the last, even when the clock goes back', async () => {
  const app = await launch(createTestServices());
  const stored = () => findRecord(app.state().records, list('tech'));
  app.services.clock.set('2024-05-01T12:00:00Z');
  app.save(list('tech'));
  expect(stored()).toMatchObject({
    updatedAt: '2024-05-01T12:00:00.000Z',
    deletedAt: null,
  });

  app.services.clock.set('2023-01-01T00:00:00Z');
  app.remove(list('tech'));
  app.remove(list('tech'), list('never saved'));
  expect(stored()).toMatchObject({
    updatedAt: '2024-05-01T12:00:00.001Z',
    deletedAt: '2024-05-01T12:00:00.001Z',
  });
  expect(app.live('list')).toEqual([]);
  expect(selectRecord(app.state(), 'list', 'tech')).toBeUndefined();

  app.save(list('tech', 'Back'));
  expect(app.live('list')).toEqual([
    {
      id: 'tech',
      name: 'Back',
      position: 1024,
      updatedAt: '2024-05-01T12:00:00.002Z',
    },
  ]);
});

test('a row saved as it was read does not carry its id and stamp into its data', async () => {
  const app = await launch(createTestServices());
  app.save(list('tech'));
  app.save({
    ...list('tech'),
    data: { ...app.live('list')[0], name: 'Chips' },
  });
  expect(findRecord(app.state().records, list('tech'))?.data).toEqual({
    name: 'Chips',
    position: 1024,
  });
});

test('an id from a link that names a built-in property finds nothing', async () => {
  const app = await launch(createTestServices());
  app.save(portfolio('main'));
  for (const id of ['constructor', '__proto__', 'toString']) {
    expect(selectRecord(app.state(), 'portfolio', id)).toBeUndefined();
  }
});

test('an edit leaves every other row, and every other kind, as the same objects', async () => {
  const app = await launch(createTestServices());
  app.save(list('tech'), ...transactions(600));
  const [lists, before] = [app.live('list'), app.live('transaction')];

  app.save(transaction('t300', { price: 7 }), transaction('new'));
  const changed = app
    .live('transaction')
    .filter((row, index) => row !== before[index]);
  expect(changed.map(row => row.id)).toEqual(['t300', 'new']);
  expect(selectRecord(app.state(), 'transaction', 't299')).toBe(before[299]);
  expect(app.live('list')).toBe(lists);
});

test('an earlier state still reads as it did', async () => {
  const app = await launch(createTestServices());
  app.save(...transactions(250));
  const earlier = app.state();
  app.save(transaction('t0', { price: 7 }), transaction('new'));
  expect(selectRecord(earlier, 'transaction', 'new')).toBeUndefined();
  expect(selectRecord(earlier, 'transaction', 't0')?.price).toBe(100);
  expect(selectRecord(app.state(), 'transaction', 'new')?.price).toBe(100);
});

test('followed symbols leave out deleted lists, deleted portfolios and idle alerts', async () => {
  const app = await launch(createTestServices());
  const alert = (symbol: string, state: 'active' | 'triggered') => ({
    kind: 'alert' as const,
    id: symbol,
    data: {
      symbol,
      state,
      condition: 'above' as const,
      value: 1,
      triggeredAt: null,
    },
  });
  app.save(
    list('a'),
    list('b'),
    item('a', 'MSFT'),
    item('a', 'AAPL'),
    item('b', 'SAP.DE'),
    portfolio('main'),
    portfolio('old'),
    transaction('kept'),
    transaction('hidden', { portfolioId: 'old', symbol: 'IBM' }),
    alert('TSLA', 'active'),
    alert('NVDA', 'triggered'),
  );
  app.remove(list('b'), portfolio('old'));
  const held = selectHeldSymbols(app.state());
  expect(held).toEqual(['AAPL']);
  expect(selectWatchedSymbols(app.state())).toEqual(['AAPL', 'MSFT']);
  expect(selectAlertSymbols(app.state())).toEqual(['TSLA']);

  app.save(transaction('same symbol'));
  expect(selectHeldSymbols(app.state())).toBe(held);
});

test('settings store only what was chosen', async () => {
  const app = await launch(createTestServices());
  const defaults = {
    defaultChartType: 'candle',
    theme: 'light',
    market: null,
    currencyDisplay: 'symbol',
  };
  expect(selectSettings(app.state())).toEqual(defaults);
  expect(app.state().records).toEqual({});

  app.save({ kind: 'settings', id: 'settings', data: { theme: 'sepia' } });
  app.dispatch(changeSettings({ market: 'DE' }));
  expect(selectSettings(app.state())).toEqual({ ...defaults, market: 'DE' });
  expect(app.state().records.settings[0].settings.data).toEqual({
    theme: 'sepia',
    market: 'DE',
  });
});
