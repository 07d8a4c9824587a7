import { useRef, useState } from 'react';
import {
  ActivityIndicator,
  Keyboard,
  View,
  type TextInput,
} from 'react-native';
import {
  EmptyView,
  IconButton,
  Page,
  TextField,
  useStyles,
  useTheme,
  useToast,
} from '../../components';
import { MAX_QUERY_LENGTH } from '../../contract/market';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { selectConnection } from '../../store/market/selectors';
import { selectRecord } from '../../store/records';
import { selectSettings } from '../../store/settings';
import { useAddSymbol } from '../shared/useAddSymbol';
import { Results } from './components/Results';
import { searchStyles } from './styles/Search.styles';
import { useListingSearch } from './useListingSearch';

export function SearchScreen({
  navigation,
  route: { params },
}: RouteProps<'Search'>) {
  const { colors } = useTheme();
  const styles = useStyles(searchStyles);
  const { market } = useAppSelector(selectSettings);
  const offline = useAppSelector(selectConnection) === 'offline';
  const list = useAppSelector(state =>
    params.purpose === 'list'
      ? selectRecord(state, 'list', params.listId)
      : undefined,
  );
  const [text, setText] = useState('');
  const query = offline ? '' : text.trim();
  const search = useListingSearch(query, market);
  const adder = useAddSymbol();
  const toast = useToast();
  const field = useRef<TextInput>(null);

  function clear() {
    setText('');
    field.current?.focus();
  }

  function choose(symbol: string) {
    // A second tap can land while the screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (params.purpose === 'transaction') {
      navigation.replace('TransactionEntry', {
        symbol,
        portfolioId: params.portfolioId,
      });
    } else if (params.purpose === 'alert') {
      navigation.popTo('AlertEntry', { symbol }, { merge: true });
    } else if (adder.add(params.listId, symbol)) {
      toast(`Added ${symbol}`);
      navigation.goBack();
    }
  }

  const subtitles = {
    list: list && `Add to ${list.name}`,
    transaction: 'For a new transaction',
    alert: 'For an alert',
  };

  return (
    <Page title="Search" subtitle={subtitles[params.purpose]}>
      <TextField
        ref={field}
        label="Symbol or name"
        placeholder="e.g. AAPL, Apple or EUR/USD"
        value={text}
        onChangeText={setText}
        editable={!offline}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={!offline}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.query}
        accessory={
          <View style={styles.accessories}>
            {search.status === 'searching' && (
              <ActivityIndicator color={colors.accent} aria-label="Searching" />
            )}
            {text !== '' && (
              <IconButton icon="close-circle" label="Clear" onPress={clear} />
            )}
          </View>
        }
      />
      {offline ? (
        <EmptyView
          icon="cloud-off-outline"
          title="Offline"
          message="Searching and adding symbols need a connection."
        />
      ) : (
        <Results
          search={search}
          query={query}
          market={market}
          listId={list?.id}
          onChoose={choose}
        />
      )}
      {adder.prompt}
    </Page>
  );
}
