import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useStyles, useTheme, type IconName } from '../components';
import { useAppSelector } from '../hooks/useStore';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { NewsScreen } from '../screens/News/NewsScreen';
import { PortfolioScreen } from '../screens/Portfolio/PortfolioScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WatchScreen } from '../screens/Watch/WatchScreen';
import { selectAccount } from '../store/account/selectors';
import { guardScreen } from './components/CrashBoundary';
import {
  PILL,
  TAB_BAR_HEIGHT,
  navigationStyles,
} from './styles/navigation.styles';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const SIGN_IN_AGAIN: BottomTabNavigationOptions = {
  tabBarBadge: '!',
  tabBarAccessibilityLabel: 'Settings, sign in again',
};

function TabPill({ name, focused }: { name: IconName; focused: boolean }) {
  const styles = useStyles(navigationStyles);
  return (
    <View style={[styles.pill, focused && styles.currentPill]}>
      <Icon name={name} color={focused ? 'accentStrong' : 'secondaryText'} />
    </View>
  );
}

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <TabPill name={name} focused={focused} />,
  };
}

export function Tabs() {
  const { colors } = useTheme();
  const styles = useStyles(navigationStyles);
  const { bottom } = useSafeAreaInsets();
  const expired = useAppSelector(
    state => selectAccount(state).session === 'expired',
  );
  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accentStrong,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.tabLabel,
        tabBarBadgeStyle: styles.badge,
        tabBarIconStyle: PILL,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen
        name="Watch"
        component={WatchScreen}
        options={withIcon('eye-outline')}
      />
      <Tab.Screen
        name="Portfolio"
        component={PortfolioScreen}
        options={withIcon('briefcase-outline')}
      />
      <Tab.Screen
        name="News"
        component={NewsScreen}
        options={withIcon('newspaper-variant-outline')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={withIcon('bell-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ ...withIcon('cog-outline'), ...(expired && SIGN_IN_AGAIN) }}
      />
    </Tab.Navigator>
  );
}
