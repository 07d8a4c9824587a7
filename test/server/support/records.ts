const EPOCH = Date.parse('2024-05-01T12:00:00Z');

export const stamp = (ms: number) => new Date(EPOCH + ms).toISOString();

export const list = (id: string, name: string, at = 0) => ({
  kind: 'list',
  id,
  updatedAt: stamp(at),
  deletedAt: null,
  data: { name, position: 1024 },
});

export const trade = (id: string, note = '', at = 0) => ({
  kind: 'transaction',
  id,
  updatedAt: stamp(at),
  deletedAt: null,
  data: {
    portfolioId: 'V1StGXR8_Z5jdHi6B-myT',
    symbol: 'AAPL',
    type: 'Buy',
    date: '2024-04-30',
    quantity: 10,
    price: 170.33,
    fee: 1.5,
    ratioFrom: null,
    ratioTo: null,
    amount: null,
    note,
    currency: 'USD',
    createdAt: stamp(0),
  },
});
