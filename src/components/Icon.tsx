import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ThemeColors } from '../theme';
import { useTheme } from './ThemeScope';

export type IconName = MaterialDesignIconsIconName;

const ICON_SIZE = { sm: 18, md: 24, lg: 36 };

interface GlyphProps {
  name: IconName;
  size: number;
  color?: string;
}

/** An icon in any colour. Screen readers skip it, since the control around it has the label. */
export function Glyph(props: GlyphProps) {
  return <MaterialDesignIcons {...props} aria-hidden />;
}

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: keyof ThemeColors;
}

export function Icon({
  name,
  size = 'md',
  color = 'secondaryText',
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
