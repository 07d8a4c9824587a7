import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import {
  AddButton,
  EmptyView,
  Page,
  SectionLabel,
  usePullToRefresh,
  useStyles,
} from '../../components';
import { useFollowQuotes } from '../../hooks/useQuote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAlerts } from '../../store/alerts/selectors';
import { refreshQuotes } from '../../store/market/refreshQuotes';
import {
  selectActiveAlertCount,
  selectLimits,
} from '../../store/premium/selectors';
import { PricesNotice } from '../shared/PricesNotice';
import { AlertRow } from './components/AlertRow';
import { PermissionNotice } from './components/PermissionNotice';
import { describeUsage } from './helpers';
import { alertsStyles } from './styles/Alerts.styles';
import { useArming } from './useArming';

export function AlertsScreen() {
  const navigation = useNavigation();
  const styles = useStyles(alertsStyles);
  const dispatch = useAppDispatch();
  const alerts = useAppSelector(selectAlerts);
  const active = useAppSelector(selectActiveAlertCount);
  const limits = useAppSelector(selectLimits);
  const { arm, permission, prompt } = useArming();
  const refreshControl = usePullToRefresh(() => dispatch(refreshQuotes()));
  const symbols = alerts.map(alert => alert.symbol);
  useFollowQuotes(symbols);

  const create = {
    label: 'New alert',
    onPress: () => navigation.navigate('AlertEntry'),
  };

  return (
    <Page title="Alerts">
      <PermissionNotice permission={permission} anyActive={active > 0} />
      {alerts.length === 0 ? (
        <EmptyView
          icon="bell-outline"
          title="Set your first alert"
          message="Get a notification when a price passes a level or moves sharply."
          action={create}
        />
      ) : (
        <View style={styles.fill}>
          <PricesNotice symbols={symbols} />
          <FlatList
            data={alerts}
            renderItem={({ item }) => <AlertRow alert={item} arm={arm} />}
            ListHeaderComponent={
              <SectionLabel>
                {describeUsage(active, limits.alerts)}
              </SectionLabel>
            }
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
          <AddButton {...create} />
        </View>
      )}
      {prompt}
    </Page>
  );
}
