import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const segmentStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    frame: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    line: { flexDirection: 'row' },
    laterLine: { borderTopWidth: 1, borderColor: colors.border },
    segment: { flex: 1 },
    laterSegment: { borderLeftWidth: 1, borderColor: colors.border },
    content: { padding: space.xs },
    chosen: {
      backgroundColor: colors.accentTint,
      boxShadow: `inset 0 -2px 0 ${colors.accentStrong}`,
    },
  });
