import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const watchStyles = ({ space }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    quote: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm + space.xs,
    },
    beforeHandle: { paddingRight: space.xs },
    line: { flexDirection: 'row', columnGap: space.sm },
    wrapping: { flexWrap: 'wrap' },
    figure: { flexShrink: 1, marginLeft: 'auto' },
  });
