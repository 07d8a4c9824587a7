import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  AddButton,
  ChoiceSheet,
  EmptyView,
  IconButton,
  Page,
  type Choice,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceChanged } from '../../store/deviceSlice';
import { selectConnection } from '../../store/market/selectors';
import {
  selectCurrentPortfolio,
  selectPositions,
  type PositionSort,
} from '../../store/portfolio';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { COMMON_SORTS } from '../shared/sorts';
import { KnownSymbolsSheet } from './components/KnownSymbolsSheet';
import { PortfolioPicker } from './components/PortfolioPicker';
import { PositionList } from './components/PositionList';
import { positionCount } from './helpers';

const SORTS: Choice<PositionSort>[] = [
  ...COMMON_SORTS,
  {
    value: 'value',
    label: 'Value',
    detail: 'Highest first',
    icon: 'wallet-outline',
  },
  {
    value: 'profit',
    label: 'P/L',
    detail: 'Biggest profit first',
    icon: 'plus-minus-variant',
  },
  {
    value: 'profitPct',
    label: 'P/L %',
    detail: 'Best return first',
    icon: 'percent-outline',
  },
];

export function PortfolioScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const portfolio = useAppSelector(selectCurrentPortfolio);
  const positions = useAppSelector(
    state => portfolio && selectPositions(state, portfolio.id),
  );
  const sort = useAppSelector(state => state.device.positionSort);
  const canSearch = useAppSelector(selectConnection) === 'online';
  const [sheet, setSheet] = useState<'picker' | 'sort' | 'symbol' | null>(null);
  const closeSheet = () => setSheet(null);
  const portfolioId = portfolio?.id;
  const filled = portfolio && positions && positions.length > 0;

  function add() {
    if (canSearch) {
      navigation.navigate('Search', { purpose: 'transaction', portfolioId });
    } else {
      setSheet('symbol');
    }
  }

  return (
    <Page
      title={portfolio?.name ?? 'Portfolio'}
      subtitle={positions && positionCount(positions)}
      picker={{ label: 'Portfolio', onPress: () => setSheet('picker') }}
      actions={
        filled && (
          <IconButton
            icon="sort"
            label="Sort"
            color="onAppBar"
            onPress={() => setSheet('sort')}
          />
        )
      }
    >
      {filled ? (
        <>
          <PositionList
            key={portfolioId}
            portfolio={portfolio}
            positions={positions}
            sort={sort}
          />
          <AddButton label="Add transaction" onPress={add} />
        </>
      ) : (
        <>
          <ConnectionNotice fetchedAt={null} />
          <EmptyView
            icon="briefcase-plus-outline"
            title="Add your first transaction"
            message="Record what you bought or sold short, and follow its profit or loss as prices move."
            action={{ label: 'Add transaction', onPress: add }}
          />
        </>
      )}

      <PortfolioPicker
        open={sheet === 'picker'}
        onClose={closeSheet}
        current={portfolio}
      />
      <ChoiceSheet
        open={sheet === 'sort'}
        onClose={closeSheet}
        title="Sort by"
        choices={SORTS}
        value={sort}
        onChoose={positionSort => dispatch(deviceChanged({ positionSort }))}
      />
      <KnownSymbolsSheet
        open={sheet === 'symbol'}
        onClose={closeSheet}
        onChoose={symbol =>
          navigation.navigate('TransactionEntry', { symbol, portfolioId })
        }
      />
    </Page>
  );
}
