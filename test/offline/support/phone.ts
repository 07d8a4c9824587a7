import { toCalendarDate } from '../../../src/contract/calendar';
import { createRepositories } from '../../../src/repositories';
import { BarFeed } from '../../../src/repositories/bars/BarFeed';
import { startMarket } from '../../../src/store/market/startMarket';
import { openStore } from '../../../src/store/openStore';
import { itemId, saveRecords } from '../../../src/store/records';
import { createTestServices } from '../../support/services';
import { makeDays, Market } from './market';

export const MINUTE = 60_000;
export const START = Date.parse('2024-06-07T15:04:00Z');

/** The disk and the market answer in microtasks, so one turn of the event loop ends all their work. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

export function controlTime() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: START,
      doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export async function wait(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

/** A phone, and a market whose symbols have these many days. */
export function setUp(lengths = { ACME: 5000 }) {
  const market = new Market();
  for (const [symbol, length] of Object.entries(lengths)) {
    market.publish(symbol, makeDays(length));
  }
  return { market, phone: createTestServices({ backend: market }) };
}

/** Starts the data layer alone. Doing so again on the same phone is a restart. */
export function launch(phone) {
  const app = createRepositories(phone);
  app.connection.watch();
  return app;
}

/** Starts the store as well, with everything that it runs in the background. */
export async function launchStore(phone) {
  const handle = openStore(phone);
  await handle.load();
  const stop = handle.store.dispatch(startMarket());
  await settle();
  return {
    ...handle.repositories,
    dispatch: handle.store.dispatch,
    select: (selector, ...rest) => selector(handle.store.getState(), ...rest),
    async quit() {
      stop();
      await handle.flush();
    },
  };
}

export async function watch(app, symbols) {
  const createdAt = new Date(START).toISOString();
  app.dispatch(
    saveRecords([
      { kind: 'list', id: 'a', data: { name: 'A', position: 0, createdAt } },
      ...symbols.map((symbol, position) => ({
        kind: 'item',
        id: itemId('a', symbol),
        data: { listId: 'a', symbol, position },
      })),
    ]),
  );
  await settle();
}

export function barsOf(series) {
  return Array.from(series?.day ?? [], (day, index) => ({
    date: toCalendarDate(day),
    open: series.open[index],
    high: series.high[index],
    low: series.low[index],
    close: series.close[index],
    volume: Number.isNaN(series.volume[index]) ? null : series.volume[index],
  }));
}

/** Does what `useBarHistory` does for a focused chart. */
export async function openChart(app, compression = 'D', symbol = 'ACME') {
  const feed = new BarFeed(app.bars, app.connection, symbol, compression);
  const shown = new Set();
  feed.subscribe(({ series }) => series && shown.add(series));
  const stops = [feed.open(), app.keepFresh(feed.refresh)];
  await settle();
  return {
    feed,
    /** Every series that it has published. */
    shown,
    state: feed.current,
    bars: () => barsOf(feed.current().series),
    async scrollTo(total) {
      feed.needBars(total);
      await settle();
    },
    close: () => stops.splice(0).forEach(stop => stop()),
  };
}

/** Opens a chart, scrolls back and leaves. */
export async function visit(app, total, compression = 'D', symbol = 'ACME') {
  const chart = await openChart(app, compression, symbol);
  await chart.scrollTo(total);
  const state = chart.state();
  chart.close();
  return state;
}

/** Compared as text, since a deep comparison of thousands of bars is slow. */
export function expectBars(series, expected) {
  const lines = bars => bars.map(bar => Object.values(bar).join()).join('\n');
  expect(series?.day.length ?? 0).toBe(expected.length);
  expect(lines(barsOf(series))).toBe(lines(expected));
}
