import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const premiumStyles = ({ space }: Theme) =>
  StyleSheet.create({
    stack: { gap: space.sm },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    benefitText: { flex: 1 },
  });
