import type { LinkingOptions } from '@react-navigation/native';
import { symbolSchema } from '../contract/market';
import type { StackRoutes } from './types';

/** Anything that is no symbol becomes empty, which `guardSymbolScreen` explains. */
const parse = {
  symbol: (text: string): string => symbolSchema.safeParse(text).data ?? '',
};

/** Only screens that are listed here can be opened by a link. Articles and forms cannot. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['longwick://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Watch: '',
          Portfolio: 'portfolio',
          News: 'news',
          Alerts: 'alerts',
          Settings: 'settings',
        },
      },
      Chart: { path: 'chart/:symbol', parse },
      Details: { path: 'details/:symbol', parse },
    },
  },
};
