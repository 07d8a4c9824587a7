import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const signInStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    intro: { gap: space.sm },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    headingText: { flex: 1 },
    badge: {
      width: touchTarget,
      height: touchTarget,
      borderRadius: radius.round,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentTint,
    },
    links: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: space.sm,
    },
  });
