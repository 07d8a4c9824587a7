import type { RecordData } from '../../src/contract/records';
import { itemId } from '../../src/store/records';

export const list = (id: string, name = id, position = 1024) => ({
  kind: 'list' as const,
  id,
  data: { name, position },
});

export const item = (listId: string, symbol: string, position = 1024) => ({
  kind: 'item' as const,
  id: itemId(listId, symbol),
  data: { listId, symbol, position },
});

export const portfolio = (id: string, name = id) => ({
  kind: 'portfolio' as const,
  id,
  data: { name, baseCurrency: 'USD', position: 1024 },
});

export const transaction = (
  id: string,
  fields: Partial<RecordData<'transaction'>> = {},
) => ({
  kind: 'transaction' as const,
  id,
  data: {
    portfolioId: 'main',
    symbol: 'AAPL',
    type: 'Buy' as const,
    date: '2024-01-03',
    quantity: 10,
    price: 100,
    fee: 0,
    ratioFrom: null,
    ratioTo: null,
    amount: null,
    note: '',
    currency: 'USD',
    createdAt: '2024-01-03T10:00:00.000Z',
    ...fields,
  },
});

export const transactions = (
  count: number,
  fields?: Partial<RecordData<'transaction'>>,
) => Array.from({ length: count }, (_, n) => transaction(`t${n}`, fields));
