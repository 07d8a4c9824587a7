import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { IconName } from './Icon';
import { buttonStyles } from './styles/ActionButton.styles';
import { useTheme } from './ThemeScope';
import { useStyles } from './useStyles';

const KINDS = {
  filled: { mode: 'contained', fill: 'accentStrong', text: 'onAccent' },
  tinted: { mode: 'contained-tonal', fill: 'accentTint', text: 'accentStrong' },
  outlined: { mode: 'outlined', fill: undefined, text: 'accentStrong' },
  text: { mode: 'text', fill: undefined, text: 'accentStrong' },
  danger: { mode: 'contained', fill: 'downText', text: 'onAccent' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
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
  busy,
  disabled,
  grow,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles(buttonStyles);
  const { mode, fill, text } = KINDS[kind];
  return (
    <PaperButton
      {...rest}
      compact
      mode={mode}
      buttonColor={fill && colors[fill]}
      textColor={colors[text]}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grow, style]}
      contentStyle={styles.buttonContent}
      labelStyle={styles.buttonLabel}
    >
      {label}
    </PaperButton>
  );
}
