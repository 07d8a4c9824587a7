import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { ReorderList, SectionLabel } from '../../../components';
import { useAppDispatch } from '../../../hooks/useStore';
import { refreshQuotes } from '../../../store/market/refreshQuotes';
import {
  arrangeClosed,
  arrangeOpenRows,
  movePosition,
  type Position,
  type PositionSort,
  type RowGroup,
} from '../../../store/portfolio';
import type { Portfolio } from '../../../types';
import { PricesNotice } from '../../shared/PricesNotice';
import { useValuationQuotes } from '../useValuationQuotes';
import { ClosedRows, OpenRows } from './PositionRows';
import { SummaryCard } from './SummaryCard';

const keyOf = (group: RowGroup) => group.key;
const symbolOf = (group: RowGroup) => group.symbol;

interface Props {
  portfolio: Portfolio;
  positions: readonly Position[];
  sort: PositionSort;
}

export function PositionList({ portfolio, positions, sort }: Props) {
  const { id: portfolioId, baseCurrency } = portfolio;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const quotes = useValuationQuotes(positions, baseCurrency);
  const open = useMemo(
    () => arrangeOpenRows(positions, quotes, sort, baseCurrency),
    [positions, quotes, sort, baseCurrency],
  );
  const closed = useMemo(() => arrangeClosed(positions), [positions]);

  const onOpen = useCallback(
    (symbol: string) =>
      navigation.navigate('Position', { portfolioId, symbol }),
    [navigation, portfolioId],
  );
  const renderRow = useCallback(
    (group: RowGroup, handle: ReactNode) => (
      <OpenRows group={group} handle={handle} onOpen={onOpen} />
    ),
    [onOpen],
  );
  const move = (from: number, to: number) =>
    dispatch(movePosition(portfolioId, open[from].symbol, open[to].symbol));

  return (
    <>
      <PricesNotice symbols={open.map(symbolOf)} />
      <ReorderList
        testID="position-list"
        items={open}
        keyOf={keyOf}
        nameOf={symbolOf}
        renderRow={renderRow}
        onMove={sort === 'manual' && open.length > 1 ? move : undefined}
        onRefresh={() => dispatch(refreshQuotes())}
        header={
          <>
            <SummaryCard
              positions={positions}
              baseCurrency={baseCurrency}
              quotes={quotes}
            />
            {open.length > 0 && <SectionLabel>Positions</SectionLabel>}
          </>
        }
        footer={
          closed.length > 0 ? (
            <ClosedRows closed={closed} onOpen={onOpen} />
          ) : null
        }
      />
    </>
  );
}
