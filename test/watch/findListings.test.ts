import { findListings } from '../../src/screens/Search/findListings';

const REPLIES = {
  'EUR/USD in null': ['EUR/USD'],
  'NVI/DIA in null': ['NVD.DE'],
  'nvidia in US': ['NVDA'],
  'apple in US': ['AAPL', 'AAPL'],
};

async function find(query) {
  const search = jest.fn(async (text, market) =>
    (REPLIES[`${text} in ${market}`] ?? []).map(symbol => ({ symbol })),
  );
  const listings = await findListings(search, query, 'US');
  return {
    symbols: listings.map(({ symbol }) => symbol),
    calls: search.mock.calls.length,
  };
}

test.each(['EUR/USD', 'eur/usd', 'EURUSD', 'eur usd', 'EUR / USD', 'eur-usd'])(
  '%s finds the pair whatever the market',
  async query => {
    expect((await find(query)).symbols).toEqual(['EUR/USD']);
  },
);

test('a six-letter name stays a name, in its market', async () => {
  expect((await find('nvidia')).symbols).toEqual(['NVDA']);
});

test('other text takes one request, and lists each symbol once', async () => {
  expect(await find('apple')).toEqual({ symbols: ['AAPL'], calls: 1 });
});
