import { EmptyView, Page } from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentList } from '../../store/watch';
import { AdSlot } from '../shared/AdSlot';
import { useNewList } from '../shared/useNewList';
import { ListPage } from './components/ListPage';

export function WatchScreen() {
  const list = useAppSelector(selectCurrentList);
  const newList = useNewList();
  return (
    <>
      {list ? (
        <ListPage list={list} newList={newList.action} />
      ) : (
        <Page title="Watch" banner={<AdSlot />}>
          <EmptyView
            icon="playlist-plus"
            title="Create your first list"
            message="Keep the stocks and currency pairs you follow one tap from their charts."
            action={newList.action}
          />
        </Page>
      )}
      {newList.sheets}
    </>
  );
}
