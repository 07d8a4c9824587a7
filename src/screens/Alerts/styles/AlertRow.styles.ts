import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const alertRowStyles = ({ space }: Theme) =>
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
      rowGap: space.xs / 2,
    },
    symbol: { flexShrink: 1 },
  });
