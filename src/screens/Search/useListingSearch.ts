import { useEffect, useMemo, useState } from 'react';
import type { Listing, Market } from '../../contract/market';
import { useRepositories } from '../../hooks/useStore';
import { findListings } from './findListings';

const DEBOUNCE_MS = 300;

export interface ListingSearch {
  status: 'idle' | 'searching' | 'found' | 'failed';
  /** The last reply's listings stay while the next is awaited, so that the list does not blink. */
  listings: Listing[];
  retry(): void;
}

interface Reply {
  request: object;
  listings: Listing[] | null;
}

/** Searches once typing pauses. A reply to anything but the present query is dropped. */
export function useListingSearch(
  query: string,
  market: Market | null,
): ListingSearch {
  const { search } = useRepositories();
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState<Reply | null>(null);
  const request = useMemo(
    () => ({ query, market, attempt }),
    [query, market, attempt],
  );

  useEffect(() => {
    if (!request.query) {
      return setReply(null);
    }
    let wanted = true;
    const timer = setTimeout(async () => {
      const listings = await findListings(
        search,
        request.query,
        request.market,
      ).catch(() => null);
      if (wanted) {
        setReply({ request, listings });
      }
    }, DEBOUNCE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [search, request]);

  function status(): ListingSearch['status'] {
    if (reply?.request === request) {
      return reply.listings ? 'found' : 'failed';
    }
    return query ? 'searching' : 'idle';
  }

  return {
    status: status(),
    listings: reply?.listings ?? [],
    retry: () => setAttempt(attempt + 1),
  };
}
