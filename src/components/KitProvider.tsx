import type { ComponentProps, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { themes, type ThemeName } from '../theme';
import { Glyph, type IconName } from './Icon';
import { paperThemeOf } from './paperTheme';
import { SheetTurns } from './sheets/SheetTurns';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Glyph name={name as IconName} size={size} color={color} />
  ),
};

interface Props {
  theme: ThemeName;
  children: ReactNode;
}

/** Everything that the kit's parts expect to find above them. */
export function KitProvider({ theme, children }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider
          theme={paperThemeOf(themes[theme])}
          settings={paperSettings}
        >
          <ThemeScope name={theme}>
            <StatusBar
              barStyle="light-content"
              backgroundColor="transparent"
              translucent
            />
            <ToastHost>
              <SheetTurns>{children}</SheetTurns>
            </ToastHost>
          </ThemeScope>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
