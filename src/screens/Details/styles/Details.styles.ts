import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const detailsStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    headline: { padding: space.md },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginBottom: space.xs,
    },
    figures: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
    figure: { width: '50%', paddingLeft: space.sm, paddingVertical: space.sm },
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      borderRadius: radius.md,
      backgroundColor: colors.accentTint,
    },
    tileContent: {
      alignItems: 'center',
      paddingHorizontal: space.xs,
      paddingVertical: space.sm,
    },
  });
