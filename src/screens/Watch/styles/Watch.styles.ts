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
    line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    // A change that would leave the name less than this takes a line of its own.
    name: { flexGrow: 1, flexBasis: '30%' },
    figure: { flexShrink: 1, marginLeft: 'auto' },
  });
