import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import type { Theme, ThemeColors } from '../theme';
import { textStyles } from './styles/AppText.styles';
import { useTheme } from './ThemeScope';
import { useStyles } from './useStyles';

export interface AppTextProps extends TextProps {
  /** display 28, title 22, heading 18, body 16, small 14, caption 12, label 12 in capitals. */
  variant?: keyof ReturnType<typeof textStyles>;
  weight?: keyof Theme['font'];
  color?: keyof ThemeColors;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  children,
  ...rest
}: AppTextProps) {
  const { colors, font } = useTheme();
  const styles = useStyles(textStyles);
  return (
    <Text
      {...rest}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: font[weight] },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
