import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { Listing, Market } from '../../src/contract/market';
import type { Instrument } from './Instrument';

/** Drops case, accents and punctuation, so that `eurusd` finds `EUR/USD`. */
const plain = (text: string) =>
  deburr(text)
    .toUpperCase()
    .replace(/[\s.,/&'-]/g, '');

/** Lower is closer, and -1 is no match. */
function closeness({ symbol, name }: Listing, wanted: string): number {
  return [
    plain(symbol) === wanted,
    plain(symbol).startsWith(wanted),
    plain(name).startsWith(wanted),
    plain(symbol).includes(wanted),
    plain(name).includes(wanted),
  ].indexOf(true);
}

export function searchListings(
  instruments: Instrument[],
  query: string,
  market?: Market,
): Listing[] {
  const wanted = plain(query);
  const matches = instruments
    .filter(
      instrument =>
        !market || !instrument.market || instrument.market === market,
    )
    .map(({ listing }) => ({
      listing,
      rank: wanted ? closeness(listing, wanted) : -1,
    }))
    .filter(({ rank }) => rank >= 0);
  return sortBy(matches, 'rank').map(({ listing }) => listing);
}
