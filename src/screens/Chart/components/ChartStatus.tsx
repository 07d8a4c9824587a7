import { useNavigation } from '@react-navigation/native';
import { EmptyView, FailureView, LoadingView } from '../../../components';
import type { BarHistory } from '../../../hooks/useBarHistory';

interface Props {
  symbol: string;
  history: BarHistory;
}

/** Stands in for the plot while there are no bars to draw. */
export function ChartStatus({ symbol, history }: Props) {
  const navigation = useNavigation();
  switch (history.status) {
    case 'unknown':
      return (
        <EmptyView
          icon="chart-line-variant"
          title={`No prices for ${symbol}`}
          message="Check the symbol. It may have been renamed or delisted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    case 'offline':
      return (
        <EmptyView
          icon="cloud-off-outline"
          title="Offline"
          message="This chart is not saved on this phone. It will load when you are back online."
        />
      );
    case 'failed':
      return (
        <FailureView
          title="The chart did not load"
          message="Prices are not available right now. Try again in a moment."
          onRetry={history.retry}
        />
      );
    default:
      return <LoadingView label={`Loading ${symbol}`} />;
  }
}
