import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const premiumSectionStyles = ({ space }: Theme) =>
  StyleSheet.create({
    offer: { padding: space.md, gap: space.sm },
    buttons: { paddingHorizontal: space.md, paddingBottom: space.md },
  });
