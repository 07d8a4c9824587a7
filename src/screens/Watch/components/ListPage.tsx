import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AddButton,
  ChoiceSheet,
  EmptyView,
  IconButton,
  Page,
  useStyles,
  type MenuAction,
} from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { deviceChanged } from '../../../store/deviceSlice';
import { selectCanAddSymbol } from '../../../store/premium/selectors';
import { selectItems, selectWatchSort } from '../../../store/watch';
import type { WatchList } from '../../../types';
import { AdSlot } from '../../shared/AdSlot';
import { usePremiumPrompt } from '../../shared/PremiumPrompt';
import { PricesNotice } from '../../shared/PricesNotice';
import { listSummary, SORTS } from '../helpers';
import { watchStyles } from '../styles/Watch.styles';
import { ListPicker } from './ListPicker';
import { QuoteList } from './QuoteList';

interface Props {
  list: WatchList;
  newList: MenuAction;
}

export function ListPage({ list, newList }: Props) {
  const styles = useStyles(watchStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(state => selectItems(state, list.id));
  const hasRoom = useAppSelector(state => selectCanAddSymbol(state, list.id));
  const sort = useAppSelector(selectWatchSort);
  const premium = usePremiumPrompt();
  const [sheet, setSheet] = useState<'lists' | 'sort' | null>(null);
  const closeSheet = () => setSheet(null);

  function search() {
    if (hasRoom) {
      navigation.navigate('Search', { purpose: 'list', listId: list.id });
    } else {
      premium.show('symbols');
    }
  }

  return (
    <Page
      title={list.name}
      subtitle={listSummary(items.length, sort)}
      picker={{ label: 'List', onPress: () => setSheet('lists') }}
      banner={<AdSlot />}
      actions={
        items.length > 0 && (
          <IconButton
            icon="sort"
            label="Sort"
            color="onAppBar"
            onPress={() => setSheet('sort')}
          />
        )
      }
    >
      <PricesNotice symbols={items.map(item => item.symbol)} />
      <View style={styles.fill}>
        {items.length > 0 ? (
          <QuoteList key={list.id} listId={list.id} />
        ) : (
          <EmptyView
            icon="chart-line"
            title="Add your first symbol"
            message="Tap + to search for a stock or a currency pair."
          />
        )}
        <AddButton label="Add symbol" onPress={search} />
      </View>

      <ListPicker
        open={sheet === 'lists'}
        onClose={closeSheet}
        current={list}
        newList={newList}
      />
      <ChoiceSheet
        open={sheet === 'sort'}
        onClose={closeSheet}
        title="Sort by"
        choices={SORTS}
        value={sort}
        onChoose={watchSort => dispatch(deviceChanged({ watchSort }))}
      />
      {premium.prompt}
    </Page>
  );
}
