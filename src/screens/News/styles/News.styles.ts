import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const newsStyles = ({ colors, space, touchTarget }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scopes: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      backgroundColor: colors.surface,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    list: { padding: space.md, gap: space.sm },
    spinner: { width: touchTarget },
  });
