import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  EmptyView,
  Page,
  Segments,
  useStyles,
  type Segment,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceChanged, type DeviceState } from '../../store/deviceSlice';
import { selectWatchedSymbols } from '../../store/records';
import { AdSlot } from '../shared/AdSlot';
import { Headlines } from './components/Headlines';
import { newsStyles } from './styles/News.styles';

const SCOPES: Segment<DeviceState['newsScope']>[] = [
  { value: 'market', label: 'Market' },
  { value: 'watched', label: 'Watched' },
];

export function NewsScreen() {
  const navigation = useNavigation();
  const styles = useStyles(newsStyles);
  const dispatch = useAppDispatch();
  const scope = useAppSelector(state => state.device.newsScope);
  const watched = useAppSelector(selectWatchedSymbols);

  return (
    <Page title="News" banner={<AdSlot />}>
      <View style={styles.scopes}>
        <Segments
          label="News about"
          options={SCOPES}
          value={scope}
          onChange={newsScope => dispatch(deviceChanged({ newsScope }))}
        />
      </View>
      <View style={styles.fill}>
        {scope === 'watched' && watched.length === 0 ? (
          <EmptyView
            icon="eye-outline"
            title="No watched symbols"
            message="Add symbols to a list, and their news appears here."
            action={{
              label: 'Go to Watch',
              onPress: () => navigation.navigate('Tabs', { screen: 'Watch' }),
            }}
          />
        ) : (
          <Headlines key={scope} symbols={scope === 'watched' ? watched : []} />
        )}
      </View>
    </Page>
  );
}
