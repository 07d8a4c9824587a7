import { openStore } from '../../src/store/openStore';
import { selectRecord } from '../../src/store/records';
import { createTestServices } from '../support/services';

export const NOW = '2024-05-01T15:00:00.000Z';

export const quoteOf = (fields = {}) => ({
  symbol: 'AAPL',
  name: 'Apple Inc.',
  exchange: 'NASDAQ',
  type: 'stock',
  currency: 'USD',
  lastPrice: 110,
  change: 1.2,
  changePct: 1.1,
  quotedAt: NOW,
  ...fields,
});

export const above = (value, symbol = 'AAPL') => ({
  symbol,
  condition: 'above',
  value,
});

/** A phone whose backend quotes every symbol with the fields in `market.quote`. */
export function createPhone(overrides = {}) {
  const market = { quote: {}, status: 200, asked: [] };
  async function fetch(url) {
    const symbols = new URL(url).searchParams.get('symbols')?.split(',') ?? [];
    market.asked.push(symbols);
    const body =
      market.status === 200
        ? symbols.map(symbol => quoteOf({ symbol, ...market.quote }))
        : { error: { code: 'REFUSED', message: 'Refused' } };
    return Response.json(body, { status: market.status });
  }
  const services = createTestServices({
    backend: { url: 'https://backend.invalid', fetch },
    ...overrides,
  });
  services.clock.set(NOW);
  return { services, market, knobs: services.knobs };
}

/** Starts a process on the phone. A second call is a restart. */
export async function launch(services) {
  const handle = openStore(services);
  await handle.load();
  const { dispatch, getState } = handle.store;
  const alert = id => selectRecord(getState(), 'alert', id);
  return { handle, dispatch, getState, alert };
}

export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A promise with its `resolve` beside it. */
export function gate() {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  return { opened, open };
}
