import { findIndicator } from '../../src/indicators';
import { openStore } from '../../src/store/openStore';
import { selectRecord, workspaceId } from '../../src/store/records';
import { changeSettings } from '../../src/store/settings';
import {
  addIndicator,
  changeWorkspace,
  editIndicator,
  refusalToAdd,
  removeIndicator,
  saveWorkspaces,
  selectChartLook,
  selectIndicators,
  usualSetup,
} from '../../src/store/workspace';
import { createTestServices } from '../support/services';

async function openChart(services = createTestServices(), symbol = 'AAPL') {
  const { store, load } = openStore(services);
  await load();
  const { dispatch, getState } = store;
  const active = () => selectIndicators(getState(), symbol);
  return {
    dispatch,
    active,
    look: (of = symbol) => selectChartLook(getState(), of),
    record: () => selectRecord(getState(), 'workspace', workspaceId(symbol)),
    change: patch => dispatch(changeWorkspace(symbol, patch)),
    add: (...ids) =>
      ids.forEach(id =>
        dispatch(addIndicator(symbol, usualSetup(active(), findIndicator(id)))),
      ),
  };
}

test('a chart follows Settings in whatever was not chosen for it', async () => {
  const { dispatch, change, look } = await openChart();
  change({ theme: 'highContrast', compression: 'W' });
  dispatch(changeSettings({ defaultChartType: 'area', theme: 'dark' }));
  expect(look()).toMatchObject({
    chartType: 'area',
    theme: 'highContrast',
    compression: 'W',
  });
  expect(look('MSFT')).toMatchObject({ theme: 'dark', compression: 'D' });
});

test.each([
  [null, 'line'],
  ['candle', 'line'],
  ['ohlc', 'line'],
  ['area', 'area'],
])('a currency pair saved as %s shows as %s', async (saved, shown) => {
  const { change, look } = await openChart(undefined, 'EUR/USD');
  change({ chartType: saved });
  expect(look().chartType).toBe(shown);
});

test('choosing what is already chosen stamps nothing', async () => {
  const { change, record } = await openChart();
  change({ compression: 'D', theme: null });
  expect(record()).toBeUndefined();
  change({ compression: 'W' });
  const first = record();
  change({ compression: 'W' });
  expect(record()).toBe(first);
});

test('saving resolves only once the workspace would survive a restart', async () => {
  const services = createTestServices();
  const { dispatch, change, add } = await openChart(services);
  const fullDisk = jest
    .spyOn(services.keyValue, 'setItem')
    .mockRejectedValue(new Error('No space'));
  change({ logScale: true });
  add('rsi');
  await expect(dispatch(saveWorkspaces())).rejects.toThrow();

  fullDisk.mockRestore();
  await dispatch(saveWorkspaces());
  const restarted = await openChart(services);
  expect(restarted.look().logScale).toBe(true);
  expect(restarted.active()).toMatchObject([{ params: { period: 14 } }]);
});

describe('indicators', () => {
  test('a fifth sub-pane is refused, and leaves room for overlays', async () => {
    const { add, active, record } = await openChart();
    add('rsi', 'macd', 'rsi', 'stoch', 'willr', 'sma');
    expect(record().indicators.map(({ id, pane }) => `${id} ${pane}`)).toEqual([
      'rsi 1',
      'macd 2',
      'rsi 3',
      'stoch 4',
      'sma 0',
    ]);
    expect(refusalToAdd(active(), findIndicator('willr'))).toMatch(
      'up to 4 sub-panes',
    );
  });

  test('eight overlays get eight inks, and keep them when one goes', async () => {
    const { dispatch, add, active } = await openChart();
    const inks = () => active().map(({ ink }) => ink);
    add(...Array(9).fill('sma'));
    const [first, ...rest] = new Set(inks());
    expect(rest).toHaveLength(7);
    dispatch(removeIndicator('AAPL', active()[0]));
    add('ema');
    expect(inks()).toEqual([...rest, first]);
  });

  test('an edit finds its indicator after a sync has rewritten the list', async () => {
    const { dispatch, add, active, change, record } = await openChart();
    add('rsi', 'sma', 'sma');
    const editing = active()[2];
    change({
      indicators: JSON.parse(JSON.stringify(record().indicators)).slice(1),
    });
    dispatch(
      editIndicator('AAPL', editing, { ...editing, params: { period: 50 } }),
    );
    expect(active().map(({ params }) => params.period)).toEqual([20, 50]);
  });

  test('what a later release saved is skipped, and kept through edits', async () => {
    const { dispatch, add, active, change, look, record } = await openChart();
    const unknown = [
      { id: 'zigzag', params: { mode: 'percent' }, pane: 0 },
      { id: 'constructor', params: {}, pane: 1 },
      { id: 'sma', params: { period: 5000 }, pane: 0 },
    ];
    const extended = {
      id: 'ema',
      params: { period: 9, source: 'hl2' },
      pane: 0,
      width: 2,
    };
    change({ theme: 'sepia', indicators: [...unknown, extended] });
    add('rsi');
    const [ema, rsi] = active();
    dispatch(editIndicator('AAPL', ema, { ...ema, params: { period: 21 } }));
    dispatch(removeIndicator('AAPL', rsi));

    expect(active()).toHaveLength(1);
    expect(look().theme).toBe('light');
    expect(record()).toMatchObject({
      theme: 'sepia',
      indicators: [
        ...unknown,
        { ...extended, params: { period: 21, source: 'hl2' } },
      ],
    });
  });

  test('the list keeps its identity through other edits', async () => {
    const { add, active, change } = await openChart();
    add('rsi');
    const before = active();
    change({ chartType: 'line' });
    expect(active()).toBe(before);
  });
});
