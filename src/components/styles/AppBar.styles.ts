import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const BAR_HEIGHT = 56;

export const appBarStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.appBar },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: BAR_HEIGHT,
      paddingHorizontal: space.sm,
    },
    dense: { minHeight: touchTarget },
    title: { flex: 1, flexDirection: 'row' },
    words: {
      flexShrink: 1,
      paddingVertical: space.sm,
      paddingLeft: space.sm,
      paddingRight: space.xs,
    },
    picker: { flexShrink: 1, borderRadius: radius.md },
    pickerContent: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: space.xs,
    },
  });
