import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Two number fields share a line only where each gets this much. */
const NARROWEST_FIELD = 150;

export const formStyles = ({ space }: Theme) =>
  StyleSheet.create({
    hinted: { gap: space.xs },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    half: { flexGrow: 1, flexBasis: NARROWEST_FIELD },
    outcome: { flex: 1 },
    save: { minWidth: '36%' },
  });
