import { useNavigation } from '@react-navigation/native';
import { AppText, Field, PickerBox } from '../../../components';
import type { Quote } from '../../../contract/market';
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
  return (
    <Field label="Symbol" error={error}>
      <PickerBox
        testID="alert-symbol"
        icon="magnify"
        invalid={Boolean(error)}
        accessibilityHint="Opens Search"
        onPress={() => navigation.navigate('Search', { purpose: 'alert' })}
      >
        {symbol ? (
          <>
            <AppText weight="bold">{symbol}</AppText>
            {quote && (
              <AppText variant="small" numberOfLines={2}>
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
      </PickerBox>
    </Field>
  );
}
