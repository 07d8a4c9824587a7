import { IconButton, Page, ScrollBody, SectionLabel } from '../../components';
import { useNews } from '../../hooks/useNews';
import { useQuote } from '../../hooks/useQuote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { refreshQuotes } from '../../store/market/refreshQuotes';
import { selectQuoteFetchedAt } from '../../store/market/selectors';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { MissingQuote } from './components/MissingQuote';
import { QuoteCard } from './components/QuoteCard';
import { SymbolActions } from './components/SymbolActions';
import { SymbolNews } from './components/SymbolNews';

export function DetailsScreen({ navigation, route }: RouteProps<'Details'>) {
  const { symbol } = route.params;
  const dispatch = useAppDispatch();
  const quote = useQuote(symbol);
  const fetchedAt = useAppSelector(state =>
    selectQuoteFetchedAt(state, symbol),
  );
  const news = useNews([symbol]);

  return (
    <Page
      title={symbol}
      subtitle={quote?.name}
      actions={
        <IconButton
          icon="chart-line"
          label="Chart"
          color="onAppBar"
          onPress={() =>
            navigation.navigate('Chart', { symbol }, { pop: true })
          }
        />
      }
      footer={<SymbolActions symbol={symbol} />}
    >
      <ConnectionNotice fetchedAt={fetchedAt} />
      <ScrollBody
        onRefresh={() =>
          Promise.all([dispatch(refreshQuotes()), news.refresh()])
        }
      >
        {quote ? (
          <>
            <QuoteCard quote={quote} />
            <SectionLabel>Recent news</SectionLabel>
            <SymbolNews symbol={symbol} news={news} />
          </>
        ) : (
          <MissingQuote symbol={symbol} />
        )}
      </ScrollBody>
    </Page>
  );
}
