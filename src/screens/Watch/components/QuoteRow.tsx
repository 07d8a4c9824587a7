import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  AppText,
  PageCard,
  ChangeFigure,
  Touchable,
  useStyles,
} from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectQuote } from '../../../store/market/selectors';
import { selectSettings } from '../../../store/settings';
import type { RootState } from '../../../store/types';
import type { WatchItem } from '../../../types';
import { NO_VALUE } from '../../../utils/format';
import { changeText, priceText } from '../../../utils/formatQuote';
import { watchStyles } from '../styles/Watch.styles';

const UNQUOTED = { name: 'No price yet', price: NO_VALUE, change: '' };
const READER_ACTIONS = [{ name: 'longpress', label: 'Details or remove' }];

/** Only what the row shows, so that a refresh which changes none of it renders nothing. */
function selectWords(state: RootState, symbol: string) {
  const quote = selectQuote(state, symbol);
  if (!quote) {
    return UNQUOTED;
  }
  const price = priceText(quote, selectSettings(state).currencyDisplay);
  return { name: quote.name, price, change: changeText(quote) };
}

interface Props {
  item: WatchItem;
  handle: ReactNode;
  onHold(item: WatchItem): void;
}

function PlainQuoteRow({ item, handle, onHold }: Props) {
  const { symbol } = item;
  const navigation = useNavigation();
  const styles = useStyles(watchStyles);
  const { name, price, change } = useAppSelector(
    state => selectWords(state, symbol),
    shallowEqual,
  );
  return (
    <PageCard flush style={styles.row}>
      <Touchable
        testID="watch-row"
        aria-label={`${symbol}, ${name}, ${price}, ${change}`}
        accessibilityHint="Opens the chart"
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={() => onHold(item)}
        onPress={() => navigation.navigate('Chart', { symbol })}
        onLongPress={() => onHold(item)}
        style={styles.fill}
        contentStyle={[styles.quote, Boolean(handle) && styles.beforeHandle]}
      >
        <View style={styles.line}>
          <AppText weight="bold">{symbol}</AppText>
          <AppText weight="bold" style={styles.figure}>
            {price}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="small"
            color="secondaryText"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
          <ChangeFigure variant="small" align="right" style={styles.figure}>
            {change}
          </ChangeFigure>
        </View>
      </Touchable>
      {handle}
    </PageCard>
  );
}

export const QuoteRow = memo(PlainQuoteRow);
