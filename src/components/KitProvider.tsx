import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { themes, type ThemeName } from '../theme';
import { paperThemeOf } from './paperTheme';
import { SheetTurns } from './sheets/SheetTurns';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

interface Props {
  theme: ThemeName;
  children: ReactNode;
}

/** Everything that the kit's parts expect to find above them. */
export function KitProvider({ theme, children }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperThemeOf(themes[theme])}>
          <ThemeScope name={theme}>
            <StatusBar barStyle="light-content" />
            <ToastHost>
              <SheetTurns>{children}</SheetTurns>
            </ToastHost>
          </ThemeScope>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
