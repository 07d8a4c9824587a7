import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../Icon';
import { reorderStyles } from '../styles/ReorderList.styles';
import { useStyles } from '../useStyles';
import type { DragControls } from './useRowDrag';

const STEPS = [
  { name: 'increment', label: 'Move up' },
  { name: 'decrement', label: 'Move down' },
];

/** How a handle looks. */
export function Grip(props: ViewProps) {
  return (
    <View {...props} style={useStyles(reorderStyles).grip}>
      <Icon name="drag-horizontal-variant" color="outline" />
    </View>
  );
}

interface Props {
  name: string;
  index: number;
  count: number;
  controls: DragControls;
  onLift(): void;
  onMove(from: number, to: number): void;
}

/** Drags its row. To a screen reader it is a slider, and each swipe moves the row one place. */
export function DragHandle({
  name,
  index,
  count,
  controls,
  onLift,
  onMove,
}: Props) {
  const { travel, follow, drop } = controls;
  const pan = usePanGesture({
    minDistance: 0,
    onActivate: () => {
      'worklet';
      travel.set(0);
      scheduleOnRN(onLift);
    },
    onUpdate: event => {
      'worklet';
      travel.set(event.translationY);
      scheduleOnRN(follow, event.translationY);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(drop, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <Grip
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={`Reorder ${name}`}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={`${index + 1} of ${count}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(
            index,
            index + (nativeEvent.actionName === 'increment' ? -1 : 1),
          )
        }
      />
    </GestureDetector>
  );
}
