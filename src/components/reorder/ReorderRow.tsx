import { memo, useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { makeWay, reorderStyles } from '../styles/ReorderList.styles';
import { useStyles } from '../useStyles';
import { DragHandle } from './DragHandle';
import type { DragControls } from './useRowDrag';

/** Draws a row. `handle` goes at its right end, and is null when rows cannot be moved. */
export type RenderRow<T> = (item: T, handle: ReactNode) => ReactNode;

interface Props<T> {
  item: T;
  id: string;
  name: string;
  index: number;
  count: number;
  /** Whether it is the row under the finger, which `LiftedRow` draws meanwhile. */
  lifted: boolean;
  /** How far it has stepped aside, or null when nothing is being dragged. */
  shift: number | null;
  controls: DragControls;
  renderRow: RenderRow<T>;
  onMove?(from: number, to: number): void;
}

function PlainReorderRow<T>({
  item,
  id,
  name,
  index,
  count,
  lifted,
  shift,
  controls,
  renderRow,
  onMove,
}: Props<T>) {
  const styles = useStyles(reorderStyles);
  const row = useRef<View>(null);
  const onLift = useCallback(
    () => row.current && controls.lift(id, row.current),
    [controls, id],
  );

  const content = useMemo(() => {
    const handle = { name, index, count, controls, onLift };
    return renderRow(
      item,
      onMove ? <DragHandle {...handle} onMove={onMove} /> : null,
    );
  }, [renderRow, item, name, index, count, controls, onLift, onMove]);

  return (
    <View
      ref={row}
      // A phone would otherwise create this view only as it is lifted, which cancels the gesture inside.
      collapsable={false}
      onLayout={event => controls.measure(id, event.nativeEvent.layout.height)}
      style={[styles.row, lifted && styles.vacated]}
    >
      <Animated.View
        style={[
          { transform: [{ translateY: shift ?? 0 }] },
          shift !== null && makeWay,
        ]}
      >
        {content}
      </Animated.View>
    </View>
  );
}

export const ReorderRow = memo(PlainReorderRow) as typeof PlainReorderRow;

interface LiftedRowProps {
  top: number;
  travel: SharedValue<number>;
  children: ReactNode;
}

/** The copy of a row that follows the finger, on the UI thread and above the list. */
export function LiftedRow({ top, travel, children }: LiftedRowProps) {
  const styles = useStyles(reorderStyles);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: travel.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.lifted, { top }, following]}>
      {children}
    </Animated.View>
  );
}
