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
import {
  formatPercent,
  formatPrice,
  priceDecimals,
} from '../../../utils/format';
import { deskStyles } from '../styles/ChartDesk.styles';
import { BAR_TEXT } from '../styles/Dock.styles';

interface Props {
  symbol: string;
  /** Given in landscape, where it shares the header's row. */
  readout: ReactNode;
}

export function ChartHeader({ symbol, readout }: Props) {
  const styles = useStyles(deskStyles);
  const navigation = useNavigation();
  const quote = useQuote(symbol);
  return (
    <AppBar back dense={Boolean(readout)}>
      <AppBarTitle title={symbol} subtitle={quote?.name} />
      {readout && <View style={styles.readout}>{readout}</View>}
      {quote && (
        <View accessible testID="chart-quote" style={styles.quote}>
          <AppText {...BAR_TEXT} weight="bold" color="onAppBar">
            {formatPrice(
              quote.lastPrice,
              priceDecimals(quote.lastPrice, symbol),
            )}
          </AppText>
          <View style={styles.change}>
            <ChangeFigure {...BAR_TEXT} variant="caption" weight="bold">
              {formatPercent(quote.changePct)}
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
