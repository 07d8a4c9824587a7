import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  AppBarTitle,
  AppText,
  ChangeFigure,
  IconButton,
  useStyles,
} from '../../../components';
import { useQuote } from '../../../hooks/useQuote';
import type { PriceSeries } from '../../../types';
import {
  formatPercent,
  formatPrice,
  priceDecimals,
} from '../../../utils/format';
import { headlineOf } from '../headline';
import { deskStyles } from '../styles/ChartDesk.styles';
import { BAR_TEXT } from '../styles/Dock.styles';

interface Props {
  symbol: string;
  /** The bars on show, unless their last refresh failed. */
  series: PriceSeries | null;
  /** Given in landscape, where it shares the header's row. */
  readout: ReactNode;
}

export function ChartHeader({ symbol, series, readout }: Props) {
  const styles = useStyles(deskStyles);
  const navigation = useNavigation();
  const quote = useQuote(symbol);
  const headline = quote && headlineOf(quote, series);
  return (
    <AppBar back dense={Boolean(readout)}>
      <AppBarTitle title={symbol} subtitle={quote?.name} />
      {readout && <View style={styles.readout}>{readout}</View>}
      {headline && (
        <View accessible testID="chart-quote" style={styles.quote}>
          <AppText {...BAR_TEXT} weight="bold" color="onAppBar">
            {formatPrice(
              headline.lastPrice,
              priceDecimals(headline.lastPrice, symbol),
            )}
          </AppText>
          <View style={styles.change}>
            <ChangeFigure {...BAR_TEXT} variant="caption" weight="bold">
              {formatPercent(headline.changePct)}
            </ChangeFigure>
          </View>
        </View>
      )}
      <IconButton
        icon="information-outline"
        label="Details"
        color="onAppBar"
        onPress={() => navigation.navigate('Details', { symbol })}
      />
    </AppBar>
  );
}
