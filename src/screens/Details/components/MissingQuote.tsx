import { useEffect, useState } from 'react';
import { EmptyView, FailureView, LoadingView } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { fetchQuotes } from '../../../store/market/refreshQuotes';
import { selectConnection } from '../../../store/market/selectors';

/** Asks for a quote that is not held, and says why when none comes. */
export function MissingQuote({ symbol }: { symbol: string }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectConnection) === 'offline';
  const [status, setStatus] = useState<'loading' | 'unknown' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status === 'loading' && !offline) {
      dispatch(fetchQuotes([symbol])).then(quotes =>
        setStatus(quotes ? 'unknown' : 'failed'),
      );
    }
  }, [dispatch, symbol, status, offline]);

  if (offline) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        title="No saved price"
        message={`${symbol} will load once you are back online.`}
      />
    );
  }
  if (status === 'loading') {
    return <LoadingView label={`Loading ${symbol}`} />;
  }
  return (
    <FailureView
      title={`No price for ${symbol}`}
      message={
        status === 'unknown'
          ? 'Check the symbol. It may have been renamed or delisted.'
          : 'The server did not answer.'
      }
      onRetry={() => setStatus('loading')}
    />
  );
}
