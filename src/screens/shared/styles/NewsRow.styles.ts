import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const newsRowStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: { padding: space.md, gap: space.xs },
    byline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
      marginTop: space.xs,
    },
    source: { flexShrink: 1 },
  });
