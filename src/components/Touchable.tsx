import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { buttonStyles } from './styles/ActionButton.styles';
import { useStyles } from './useStyles';

export interface TouchableProps
  extends Omit<TouchableRippleProps, 'children' | 'style' | 'ref'> {
  /** Marks a button that is switched on. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A browser follows a long press with a click, which would land on whatever the press opened. */
function useLongPress(
  onLongPress: TouchableProps['onLongPress'],
): Partial<TouchableProps> | undefined {
  const held = useRef(false);
  return (
    onLongPress && {
      onLongPress: event => {
        held.current = true;
        onLongPress(event);
      },
      onTouchStart: () => {
        held.current = false;
      },
      onTouchEnd: event =>
        held.current && event.cancelable && event.preventDefault(),
    }
  );
}

/** A button with any content. It is at least a thumb's size, and shows that it was pressed. */
export function Touchable({
  selected,
  style,
  contentStyle,
  children,
  ...rest
}: TouchableProps) {
  const styles = useStyles(buttonStyles);
  const longPress = useLongPress(rest.onLongPress);
  return (
    <TouchableRipple
      role="button"
      borderless
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...rest}
      {...longPress}
      style={[styles.target, rest.disabled && styles.disabled, style]}
    >
      <View style={[styles.targetContent, contentStyle]}>{children}</View>
    </TouchableRipple>
  );
}
