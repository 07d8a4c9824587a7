import type { ThemeColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { buttonStyles } from './styles/ActionButton.styles';
import { Touchable, type TouchableProps } from './Touchable';
import { useStyles } from './useStyles';

interface Props
  extends Pick<TouchableProps, 'disabled' | 'selected' | 'style' | 'testID'> {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Use `onAppBar` in the app bar. */
  color?: keyof ThemeColors;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  style,
  ...rest
}: Props) {
  const styles = useStyles(buttonStyles);
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, rest.selected && styles.selected, style]}
      contentStyle={styles.centred}
    >
      <Icon name={icon} color={rest.selected ? 'accentStrong' : color} />
    </Touchable>
  );
}

/** The round "+" that floats at the bottom right of its parent. */
export function AddButton(props: Pick<Props, 'label' | 'onPress'>) {
  const styles = useStyles(buttonStyles);
  return (
    <IconButton {...props} icon="plus" color="onAccent" style={styles.add} />
  );
}
