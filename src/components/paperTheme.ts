import memoize from 'lodash/memoize';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from '../theme';

export const paperThemeOf = memoize(
  ({ dark, colors, font }: Theme): MD3Theme => {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...base,
      fonts: configureFonts({
        // The family carries the weight; naming one as well would embolden it twice.
        config: {
          fontFamily: font.medium,
          fontWeight: '400',
          letterSpacing: 0,
        },
      }),
      colors: {
        ...base.colors,
        primary: colors.accentStrong,
        onPrimary: colors.onAccent,
        secondaryContainer: colors.accentTint,
        onSecondaryContainer: colors.accentStrong,
        background: colors.page,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.border,
        onSurfaceVariant: colors.secondaryText,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.downText,
        inverseSurface: colors.text,
        inverseOnSurface: colors.page,
        inversePrimary: colors.accentTint,
      },
    };
  },
);
