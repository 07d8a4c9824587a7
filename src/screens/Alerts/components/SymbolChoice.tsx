import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  AppText,
  PageCard,
  Field,
  Icon,
  Touchable,
  useStyles,
} from '../../../components';
import type { Quote } from '../../../contract/market';
import { alertsStyles } from '../styles/Alerts.styles';
import { LastPrice } from './LastPrice';

interface Props {
  /** Empty until one is chosen. */
  symbol: string;
  quote: Quote | undefined;
  error?: string;
}

/** The alert's symbol and its price. A tap opens Search, which comes back with a new `symbol` param. */
export function SymbolChoice({ symbol, quote, error }: Props) {
  const navigation = useNavigation();
  const styles = useStyles(alertsStyles);
  return (
    <Field label="Symbol" error={error}>
      <PageCard flush>
        <Touchable
          testID="alert-symbol"
          accessibilityHint="Opens Search"
          onPress={() => navigation.navigate('Search', { purpose: 'alert' })}
          contentStyle={styles.symbol}
        >
          <View style={styles.fill}>
            {symbol ? (
              <>
                <AppText variant="heading">{symbol}</AppText>
                {quote && (
                  <AppText variant="small" numberOfLines={1}>
                    {quote.name}
                  </AppText>
                )}
                <LastPrice quote={quote} />
              </>
            ) : (
              <AppText weight="medium" color="accentStrong">
                Choose a symbol
              </AppText>
            )}
          </View>
          <Icon name="magnify" />
        </Touchable>
      </PageCard>
    </Field>
  );
}
