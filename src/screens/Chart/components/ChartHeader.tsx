import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppBar,
  AppText,
  ChangeFigure,
  IconButton,
  useStyles,
  useTheme,
} from '../../../components';
import type { BarHistory } from '../../../hooks/useBarHistory';
import { useQuote } from '../../../hooks/useQuote';
import {
  formatPercent,
  formatPrice,
  priceDecimals,
} from '../../../utils/format';
import { fitHeader } from '../headerFit';
import { headlineOf } from '../headline';
import { headerStyles, takenWidth } from '../styles/ChartHeader.styles';
import { BAR_TEXT } from '../styles/Dock.styles';

interface Props {
  symbol: string;
  history: BarHistory;
  /** Given in landscape, where it shares the header's row. */
  readout: ReactNode;
}

export function ChartHeader({ symbol, history, readout }: Props) {
  const theme = useTheme();
  const styles = useStyles(headerStyles);
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const quote = useQuote(symbol);
  const headline = quote && headlineOf(quote, history);
  const price = headline
    ? formatPrice(headline.lastPrice, priceDecimals(headline.lastPrice, symbol))
    : '';
  const hasReadout = Boolean(readout);
  const { stacked, symbolSize, titleWidth, readoutWidth } = fitHeader(
    { symbol, price, hasReadout },
    width - left - right - takenWidth(theme, hasReadout),
    Math.min(fontScale, BAR_TEXT.maxFontSizeMultiplier),
  );

  const figures = headline && (
    <View
      accessible
      testID="chart-quote"
      style={stacked ? styles.quoteUnder : styles.quoteBeside}
    >
      <AppText
        {...BAR_TEXT}
        variant={stacked ? 'small' : 'body'}
        weight="bold"
        color="onAppBar"
      >
        {price}
      </AppText>
      <View style={styles.change}>
        <ChangeFigure {...BAR_TEXT} variant="caption" weight="bold">
          {formatPercent(headline.changePct)}
        </ChangeFigure>
      </View>
    </View>
  );
  const name = quote && (
    <AppText {...BAR_TEXT} variant="caption" color="onAppBarMuted">
      {quote.name}
    </AppText>
  );
  return (
    <AppBar back dense={hasReadout}>
      <View style={[styles.title, { flexBasis: titleWidth }]}>
        <AppText
          {...BAR_TEXT}
          role="heading"
          weight="bold"
          color="onAppBar"
          style={{ fontSize: symbolSize }}
        >
          {symbol}
        </AppText>
        {stacked ? figures : name}
      </View>
      {hasReadout && (
        <View style={[styles.readout, { flexBasis: readoutWidth }]}>
          {readout}
        </View>
      )}
      {!stacked && figures}
      <IconButton
        icon="information-outline"
        label="Details"
        color="onAppBar"
        onPress={() => navigation.navigate('Details', { symbol })}
      />
    </AppBar>
  );
}
