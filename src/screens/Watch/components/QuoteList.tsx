import { useCallback, useState, type ReactNode } from 'react';
import { ReorderList } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { refreshQuotes } from '../../../store/market/refreshQuotes';
import {
  moveItem,
  selectSortedItems,
  selectWatchSort,
} from '../../../store/watch';
import type { WatchItem } from '../../../types';
import { QuoteMenu } from './QuoteMenu';
import { QuoteRow } from './QuoteRow';

const idOf = (item: WatchItem) => item.id;
const symbolOf = (item: WatchItem) => item.symbol;

export function QuoteList({ listId }: { listId: string }) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(state => selectSortedItems(state, listId));
  const manual = useAppSelector(selectWatchSort) === 'manual';
  const [held, setHeld] = useState<WatchItem | null>(null);

  const renderRow = useCallback(
    (item: WatchItem, handle: ReactNode) => (
      <QuoteRow item={item} handle={handle} onHold={setHeld} />
    ),
    [],
  );
  const onMove = manual
    ? (from: number, to: number) => dispatch(moveItem(listId, from, to))
    : undefined;

  return (
    <>
      <ReorderList
        testID="watch-list"
        items={items}
        keyOf={idOf}
        nameOf={symbolOf}
        renderRow={renderRow}
        onMove={onMove}
        onRefresh={() => dispatch(refreshQuotes())}
      />
      <QuoteMenu
        items={items}
        index={items.findIndex(item => item.id === held?.id)}
        onMove={onMove}
        onClose={() => setHeld(null)}
      />
    </>
  );
}
