import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const TAB_BAR_HEIGHT = 60;
export const PILL = { width: 52, height: 30 };

export const navigationStyles = ({ colors, font, fontSize, radius }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.page },
    tabLabel: { fontSize: fontSize.xs, lineHeight: 18 },
    badge: { color: colors.onAccent, fontFamily: font.bold },
    pill: {
      ...PILL,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
    currentPill: { backgroundColor: colors.accentTint },
  });

export const navigationTheme = ({ dark, colors, font }: Theme) => {
  const face = (fontFamily: string) => ({
    fontFamily,
    fontWeight: '400' as const,
  });
  return {
    dark,
    colors: {
      primary: colors.accentStrong,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.downText,
    },
    fonts: {
      regular: face(font.regular),
      medium: face(font.medium),
      bold: face(font.bold),
      heavy: face(font.bold),
    },
  };
};
