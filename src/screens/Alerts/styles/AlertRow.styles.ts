import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const STATE_COLORS = {
  active: 'accentStrong',
  triggered: 'noticeText',
  disabled: 'secondaryText',
} as const;

export const alertRowStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    main: { flex: 1 },
    content: {
      paddingLeft: space.md,
      paddingVertical: space.sm + space.xs,
      gap: space.xs / 2,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    symbol: { flexShrink: 1 },
    badge: {
      flexShrink: 1,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs / 2,
      borderRadius: radius.lg,
    },
    active: { backgroundColor: colors.accentTint },
    triggered: { backgroundColor: colors.noticeTint },
    disabled: { boxShadow: `inset 0 0 0 1px ${colors.border}` },
  });
