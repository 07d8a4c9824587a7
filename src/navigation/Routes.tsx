import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AppWideNotice, useStyles } from '../components';
import { AlertEntryScreen } from '../screens/Alerts/AlertEntryScreen';
import { ChartScreen } from '../screens/Chart/ChartScreen';
import { DetailsScreen } from '../screens/Details/DetailsScreen';
import { ArticleScreen } from '../screens/News/ArticleScreen';
import { PositionScreen } from '../screens/Portfolio/PositionScreen';
import { TransactionEntryScreen } from '../screens/Portfolio/TransactionEntryScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useServices } from '../services/ServicesContext';
import { guardScreen } from './components/CrashBoundary';
import { NotSavedNotice } from './components/NotSavedNotice';
import { guardSymbolScreen } from './components/guardSymbolScreen';
import { linking } from './linking';
import { navigationTheme } from './styles/navigation.styles';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();
const notSaved = <NotSavedNotice />;

/** Every screen of the app: the tabs, and the stack above them. */
export function Routes() {
  const { notifier } = useServices();
  const theme = useStyles(navigationTheme);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) {
      return notifier.onTap(symbol => navigation.navigate('Chart', { symbol }));
    }
  }, [ready, notifier, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <AppWideNotice value={notSaved}>
        <Stack.Navigator
          screenLayout={guardScreen}
          screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen
            name="Chart"
            component={ChartScreen}
            layout={guardSymbolScreen}
            // A swipe to the right scrolls back through history, so it must not leave the screen.
            options={{ orientation: 'default', gestureEnabled: false }}
          />
          <Stack.Screen
            name="Details"
            component={DetailsScreen}
            layout={guardSymbolScreen}
          />
          <Stack.Screen name="Position" component={PositionScreen} />
          <Stack.Screen
            name="TransactionEntry"
            component={TransactionEntryScreen}
          />
          <Stack.Screen name="AlertEntry" component={AlertEntryScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </AppWideNotice>
    </NavigationContainer>
  );
}
