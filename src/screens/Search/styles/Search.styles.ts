import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const searchStyles = ({ space }: Theme) =>
  StyleSheet.create({
    query: { padding: space.md, paddingBottom: space.sm },
    accessories: { flexDirection: 'row', alignItems: 'center' },
    results: { padding: space.md, paddingTop: space.sm, gap: space.sm },
    listing: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm + space.xs,
    },
    line: { flexDirection: 'row', columnGap: space.sm },
    wrapping: { flexWrap: 'wrap', alignItems: 'center' },
    shrinking: { flexShrink: 1 },
    exchange: { flexShrink: 1, marginLeft: 'auto' },
    name: { flex: 1 },
  });
