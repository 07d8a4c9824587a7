import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Room for the usual names, so that the ticks beside them line up. */
const VENUE_WIDTH = 58;

export const searchStyles = ({ space }: Theme) =>
  StyleSheet.create({
    query: { padding: space.md, paddingBottom: space.sm },
    accessories: { flexDirection: 'row', alignItems: 'center' },
    results: { padding: space.md, paddingTop: space.sm, gap: space.sm },
    venue: { minWidth: VENUE_WIDTH, maxWidth: '40%' },
  });
