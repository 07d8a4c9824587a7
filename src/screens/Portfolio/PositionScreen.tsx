import { useCallback, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  ActionButton,
  EmptyView,
  Page,
  SectionLabel,
  usePullToRefresh,
  useStyles,
} from '../../components';
import { useQuote } from '../../hooks/useQuote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { byDateAndEntry } from '../../ledger';
import type { RouteProps } from '../../navigation/types';
import { refreshQuotes } from '../../store/market/refreshQuotes';
import { holdingOf, selectLedger } from '../../store/portfolio';
import type { Transaction } from '../../types';
import { PricesNotice } from '../shared/PricesNotice';
import { HoldingCards } from './components/HoldingCards';
import { LedgerRow } from './components/LedgerRow';
import { RemovalSheets } from './components/RemovalSheets';
import { portfolioStyles } from './styles/Portfolio.styles';

export function PositionScreen({ navigation, route }: RouteProps<'Position'>) {
  const { portfolioId, symbol } = route.params;
  const styles = useStyles(portfolioStyles);
  const dispatch = useAppDispatch();
  const name = useQuote(symbol)?.name;
  const refreshControl = usePullToRefresh(() => dispatch(refreshQuotes()));
  const ledger = useAppSelector(state =>
    selectLedger(state, portfolioId, symbol),
  );
  const holding = holdingOf(ledger);
  const newestFirst = useMemo(
    () => [...ledger].sort(byDateAndEntry).reverse(),
    [ledger],
  );
  const [doomed, setDoomed] = useState<Transaction | null>(null);

  const openForm = useCallback(
    (transaction?: Transaction) =>
      navigation.navigate('TransactionEntry', {
        symbol,
        portfolioId,
        transactionId: transaction?.id,
      }),
    [navigation, symbol, portfolioId],
  );

  const footer = (
    <>
      <ActionButton
        kind="tinted"
        icon="chart-line"
        label="Chart"
        onPress={() => navigation.navigate('Chart', { symbol })}
      />
      <ActionButton grow label="Add transaction" onPress={openForm} />
    </>
  );
  return (
    <Page title={symbol} subtitle={name} footer={footer}>
      <PricesNotice symbols={[symbol]} />
      {ledger.length === 0 ? (
        <EmptyView
          icon="receipt-text-outline"
          title="No transactions"
          message={`Add one to hold ${symbol} in this portfolio.`}
        />
      ) : (
        <FlatList
          data={newestFirst}
          renderItem={({ item }) => (
            <LedgerRow
              transaction={item}
              problem={holding.problems.find(({ entry }) => entry === item)}
              onEdit={openForm}
              onDelete={setDoomed}
            />
          )}
          ListHeaderComponent={
            <View style={styles.stack}>
              <HoldingCards symbol={symbol} holding={holding} />
              <SectionLabel>Transactions</SectionLabel>
            </View>
          }
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
        />
      )}
      <RemovalSheets doomed={doomed} onClose={() => setDoomed(null)} />
    </Page>
  );
}
