import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Under this width a row's second line is set smaller, so that usual figures still share it. */
export const NARROW_SCREEN = 360;

export const portfolioStyles = ({ space }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    stack: { gap: space.sm },
    list: { padding: space.md, gap: space.sm },

    card: { gap: space.sm + space.xs },
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: space.sm + space.xs,
    },
    // A figure too wide for half the card takes a line of its own.
    cell: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },

    row: { flexDirection: 'row' },
    rowContent: {
      gap: space.xs / 2,
      paddingHorizontal: space.md,
      paddingVertical: space.sm + space.xs,
    },
    beforeControl: { paddingRight: 0 },
    control: { alignSelf: 'center' },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    words: { flexShrink: 1 },
    // What wraps starts at the left, so that a long row reads as one column.
    apart: { justifyContent: 'space-between' },
  });
