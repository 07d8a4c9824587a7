import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { reorderStyles } from '../styles/ReorderList.styles';
import { usePullToRefresh } from '../usePullToRefresh';
import { useStableCallback } from '../useStableCallback';
import { useStyles } from '../useStyles';
import { sidestep } from './dragGeometry';
import { Grip } from './DragHandle';
import { LiftedRow, ReorderRow, type RenderRow } from './ReorderRow';
import { useRowDrag } from './useRowDrag';

/** How many screens of rows are mounted, the visible one included. */
const MOUNTED_SCREENS = 5;
const FIRST_ROWS = 12;
const SCROLL_EVENT_MS = 16;

interface Props<T> {
  items: readonly T[];
  keyOf(item: T): string;
  /** What a screen reader calls the row: its handle is "Reorder AAPL". */
  nameOf(item: T): string;
  renderRow: RenderRow<T>;
  /** Leave it out, as under a sort, and rows have no handles. */
  onMove?(from: number, to: number): void;
  onRefresh?(): Promise<unknown>;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  testID?: string;
}

/**
 * A list whose rows, of any height, are dragged by a handle. Only rows near the
 * screen are mounted. It brings its own margins, and room for the add button.
 */
export function ReorderList<T>({
  items,
  keyOf,
  nameOf,
  renderRow,
  onMove,
  onRefresh,
  header,
  footer,
  testID,
}: Props<T>) {
  const styles = useStyles(reorderStyles);
  const keys = useMemo(() => items.map(keyOf), [items, keyOf]);
  const move = useStableCallback((from: number, to: number) => {
    if (from !== to && from in items && to in items) {
      onMove?.(from, to);
    }
  });
  const { drag, controls, frameRef, listRef, listProps } = useRowDrag<T>(
    keys,
    move,
  );
  const from = drag ? keys.indexOf(drag.key) : -1;

  return (
    <View ref={frameRef} style={styles.frame}>
      <FlatList
        {...listProps}
        ref={listRef}
        testID={testID}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <ReorderRow
            item={item}
            id={keys[index]}
            name={nameOf(item)}
            index={index}
            count={items.length}
            lifted={index === from}
            shift={drag && sidestep(index, from, drag.to) * drag.height}
            controls={controls}
            renderRow={renderRow}
            onMove={onMove && move}
          />
        )}
        initialNumToRender={FIRST_ROWS}
        // The dragged row owns the gesture, so it must stay mounted however far the list scrolls.
        windowSize={MOUNTED_SCREENS + 2 * (drag?.screens ?? 0)}
        removeClippedSubviews={false}
        scrollEnabled={!drag}
        scrollEventThrottle={SCROLL_EVENT_MS}
        refreshControl={usePullToRefresh(onRefresh)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
      {drag && from >= 0 && (
        <LiftedRow top={drag.top} travel={controls.travel}>
          {renderRow(items[from], <Grip />)}
        </LiftedRow>
      )}
    </View>
  );
}
