import memoize from 'lodash/memoize';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from '../theme';

export const paperThemeOf = memoize(({ dark, colors }: Theme): MD3Theme => {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accentStrong,
      onPrimary: colors.onAccent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      outlineVariant: colors.border,
    },
  };
});
