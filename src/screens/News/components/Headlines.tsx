import { FlatList, type ListRenderItem } from 'react-native';
import {
  EmptyView,
  FailureView,
  LoadingView,
  usePullToRefresh,
  useStyles,
} from '../../../components';
import type { NewsItem } from '../../../contract/market';
import { useNews } from '../../../hooks/useNews';
import { ConnectionNotice } from '../../shared/ConnectionNotice';
import { NewsRow } from '../../shared/NewsRow';
import { newsStyles } from '../styles/News.styles';

const renderRow: ListRenderItem<NewsItem> = ({ item }) => (
  <NewsRow item={item} />
);

/** The news of these symbols, or of the market when there are none. */
export function Headlines({ symbols }: { symbols: readonly string[] }) {
  const styles = useStyles(newsStyles);
  const { items, status, fetchedAt, stale, refresh } = useNews(symbols);
  const refreshControl = usePullToRefresh(refresh);

  if (status === 'loading') {
    return <LoadingView label="Loading news" />;
  }
  if (status === 'offline') {
    return (
      <EmptyView
        icon="cloud-off-outline"
        title="Offline"
        message="This news is not saved on this phone. It will load when you are back online."
      />
    );
  }
  if (status === 'failed') {
    return (
      <FailureView
        title="Could not load the news"
        message="The news service is not answering. Try again in a minute."
        onRetry={refresh}
      />
    );
  }
  return (
    <>
      <ConnectionNotice fetchedAt={fetchedAt} stale={stale} />
      {items.length > 0 ? (
        <FlatList
          data={items}
          renderItem={renderRow}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyView
          icon="newspaper-variant-outline"
          title="No recent news"
          message="New headlines appear here as they are published."
          action={{ label: 'Refresh', onPress: refresh }}
        />
      )}
    </>
  );
}
