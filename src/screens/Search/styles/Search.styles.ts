import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const searchStyles = ({ space }: Theme) =>
  StyleSheet.create({
    query: { padding: space.md, paddingBottom: space.sm },
    accessories: { flexDirection: 'row', alignItems: 'center' },
    results: { padding: space.md, paddingTop: space.sm, gap: space.sm },
    venue: { maxWidth: '40%' },
  });
