import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { buttonStyles } from './styles/ActionButton.styles';
import { useTheme } from './ThemeScope';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

const TEXT_COLORS = {
  filled: 'onAccent',
  tinted: 'accentStrong',
  outlined: 'accentStrong',
  text: 'accentStrong',
  danger: 'onAccent',
} as const;

/** In hex. The ripple takes the label's colour, which shows on any fill. */
const RIPPLE_ALPHA = '29';

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row, as in a footer. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'filled',
  icon,
  busy,
  disabled,
  grow,
  accessibilityLabel,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles(buttonStyles);
  const color = TEXT_COLORS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      rippleColor={colors[color] + RIPPLE_ALPHA}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      contentStyle={styles.buttonContent}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size="sm" color={color} />}
      <AppText
        weight="bold"
        color={color}
        align="center"
        style={styles.buttonLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
