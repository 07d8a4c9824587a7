import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

/** Without `minWidth`, a browser lets a long word push out of its row. */
const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
  minWidth: 0,
});

export const textStyles = ({ font, fontSize }: Theme) =>
  StyleSheet.create({
    display: face(font.bold, fontSize.xxl, 36),
    title: face(font.bold, fontSize.xl, 28),
    heading: face(font.bold, fontSize.lg, 24),
    body: face(font.regular, fontSize.md, 22),
    small: face(font.regular, fontSize.sm, 20),
    caption: face(font.regular, fontSize.xs, 16),
    label: {
      ...face(font.medium, fontSize.xs, 16),
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
  });
