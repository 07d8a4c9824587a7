import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const textStyles = ({ font, fontSize }: Theme) =>
  StyleSheet.create({
    display: { fontFamily: font.bold, fontSize: fontSize.xxl, lineHeight: 36 },
    title: { fontFamily: font.bold, fontSize: fontSize.xl, lineHeight: 28 },
    heading: { fontFamily: font.bold, fontSize: fontSize.lg, lineHeight: 24 },
    body: { fontFamily: font.regular, fontSize: fontSize.md, lineHeight: 22 },
    small: { fontFamily: font.regular, fontSize: fontSize.sm, lineHeight: 20 },
    caption: {
      fontFamily: font.regular,
      fontSize: fontSize.xs,
      lineHeight: 16,
    },
    label: {
      fontFamily: font.medium,
      fontSize: fontSize.xs,
      lineHeight: 16,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
  });
