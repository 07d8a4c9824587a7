import { FlatList } from 'react-native';
import { EmptyView, FailureView, useStyles } from '../../../components';
import type { Market } from '../../../contract/market';
import { useAppSelector } from '../../../hooks/useStore';
import { selectConnection } from '../../../store/market/selectors';
import { MARKET_LABELS } from '../../shared/marketLabels';
import { searchStyles } from '../styles/Search.styles';
import type { ListingSearch } from '../useListingSearch';
import { ListingRow } from './ListingRow';

interface Props {
  search: ListingSearch;
  query: string;
  market: Market | null;
  listId?: string;
  onChoose(symbol: string): void;
}

export function Results({ search, query, market, ...row }: Props) {
  const styles = useStyles(searchStyles);
  const paused = useAppSelector(selectConnection) === 'rateLimited';
  const scope =
    market &&
    `Searching ${MARKET_LABELS[market]} only. Change the market in Settings.`;

  if (search.status === 'idle') {
    return (
      <EmptyView
        icon="magnify"
        title="Find a stock or a currency pair"
        message={scope ?? 'Type a symbol or part of a name.'}
      />
    );
  }
  if (search.status === 'failed') {
    return (
      <FailureView
        title="Search failed"
        message={
          paused
            ? 'Too many requests. Try again in a minute.'
            : 'The server could not be reached.'
        }
        onRetry={search.retry}
      />
    );
  }
  if (search.status === 'found' && search.listings.length === 0) {
    return (
      <EmptyView
        icon="magnify-close"
        title={`No results for “${query}”`}
        message={scope ?? 'Check the spelling, or try the company’s name.'}
      />
    );
  }
  return (
    <FlatList
      data={search.listings}
      keyExtractor={listing => listing.symbol}
      renderItem={({ item }) => <ListingRow {...row} listing={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.results}
    />
  );
}
