import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const cardStyles = ({
  colors,
  radius,
  space,
  shadow,
  outlinedCards,
}: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: radius.lg,
      ...(outlinedCards
        ? { borderWidth: 1, borderColor: colors.border }
        : { boxShadow: shadow }),
      overflow: 'hidden',
    },
    padded: { padding: space.md },
    sectionLabel: { marginTop: space.sm },
  });
