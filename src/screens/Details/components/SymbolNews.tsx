import { AppText, PageCard, LoadingView, Notice } from '../../../components';
import type { useNews } from '../../../hooks/useNews';
import { NewsRow } from '../../shared/NewsRow';

const MOST_HEADLINES = 10;

interface Props {
  symbol: string;
  news: ReturnType<typeof useNews>;
}

export function SymbolNews({
  symbol,
  news: { items, status, refresh },
}: Props) {
  if (status === 'loading') {
    return <LoadingView label="Loading news" />;
  }
  if (status === 'failed') {
    return (
      <Notice
        inset
        message="News could not be loaded."
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }
  if (items.length === 0) {
    return (
      <PageCard>
        <AppText color="secondaryText">
          {status === 'offline'
            ? 'News will load once you are back online.'
            : `No recent news about ${symbol}.`}
        </AppText>
      </PageCard>
    );
  }
  return items
    .slice(0, MOST_HEADLINES)
    .map(item => <NewsRow key={item.id} item={item} subject={symbol} />);
}
