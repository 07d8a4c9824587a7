import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const fadeIn = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
} as const;

export const toastStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.text,
    },
    message: {
      flex: 1,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
    },
    action: { paddingHorizontal: space.md, textDecorationLine: 'underline' },
  });
