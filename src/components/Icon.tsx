import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ThemeColors } from '../theme';
import { useTheme } from './ThemeScope';

export type IconName = MaterialDesignIconsIconName;

const ICON_SIZE = { sm: 18, md: 24, lg: 36 };

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: keyof ThemeColors;
}

/** Screen readers skip it, since the control around it has the label. */
export function Icon({
  name,
  size = 'md',
  color = 'secondaryText',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={colors[color]}
    />
  );
}
