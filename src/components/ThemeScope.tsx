import { createContext, useContext, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { themes, type Theme, type ThemeName } from '../theme';
import { paperThemeOf } from './paperTheme';

const ThemeContext = createContext<Theme>(themes.light);

interface Props {
  name: ThemeName;
  children: ReactNode;
}

/** Sets the theme of everything inside it, sheets included. Scopes may nest. */
export function ThemeScope({ name, children }: Props) {
  const theme = themes[name];
  return (
    <ThemeContext value={theme}>
      <ThemeProvider theme={paperThemeOf(theme)}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
