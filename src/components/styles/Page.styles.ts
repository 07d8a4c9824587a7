import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const pageStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    filling: { flexGrow: 1 },
    scrolled: { padding: space.md, gap: space.sm },
    fields: { gap: space.md },
    footer: {
      backgroundColor: colors.surface,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: space.md,
    },
  });
