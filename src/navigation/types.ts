import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Watch: undefined;
  Portfolio: undefined;
  News: undefined;
  Alerts: undefined;
  Settings: undefined;
};

/** What Search does with the symbol that is chosen. */
type SearchPurpose =
  | { purpose: 'list'; listId: string }
  | { purpose: 'transaction'; portfolioId?: string }
  | { purpose: 'alert' };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: SearchPurpose;
  Chart: { symbol: string };
  Details: { symbol: string };
  Position: { portfolioId: string; symbol: string };
  TransactionEntry: {
    symbol: string;
    portfolioId?: string;
    transactionId?: string;
  };
  AlertEntry: { symbol?: string; alertId?: string } | undefined;
  Article: { url: string; source: string };
  SignIn: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
