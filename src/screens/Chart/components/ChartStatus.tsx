import { useNavigation } from '@react-navigation/native';
import Animated from 'react-native-reanimated';
import {
  EmptyView,
  FailureView,
  LoadingView,
  useStyles,
} from '../../../components';
import type { BarHistory } from '../../../hooks/useBarHistory';
import { afterAMoment, deskStyles } from '../styles/ChartDesk.styles';

interface Props {
  symbol: string;
  history: BarHistory;
}

/** Stands in for the plot while there are no bars to draw. */
export function ChartStatus({ symbol, history }: Props) {
  const styles = useStyles(deskStyles);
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
      return (
        <Animated.View style={[styles.body, afterAMoment]}>
          <LoadingView label={`Loading ${symbol}`} />
        </Animated.View>
      );
  }
}
