import uniqBy from 'lodash/uniqBy';
import type { Listing, Market } from '../../contract/market';

type Search = (query: string, market: Market | null) => Promise<Listing[]>;

const PAIR = /^([a-z]{3})\s*([/-]?)\s*([a-z]{3})$/i;

/**
 * Searches the chosen market. A currency pair belongs to no market, and may be
 * typed as `EUR/USD`, `eur usd` or `EURUSD`. Six letters could as well be a name
 * (`NVIDIA`), so they are tried both ways.
 */
export async function findListings(
  search: Search,
  query: string,
  market: Market | null,
): Promise<Listing[]> {
  const [, base, mark, counter] = PAIR.exec(query) ?? [];
  const pair = base && `${base}/${counter}`.toUpperCase();
  const [pairs, others] = await Promise.all([
    pair ? search(pair, null) : [],
    mark === '/' ? [] : search(query, market),
  ]);
  return uniqBy(
    [...pairs.filter(({ symbol }) => symbol === pair), ...others],
    'symbol',
  );
}
