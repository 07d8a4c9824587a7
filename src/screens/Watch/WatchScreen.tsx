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
            message="Follow stocks and currency pairs. Tap one to open its chart."
            action={newList.action}
          />
        </Page>
      )}
      {newList.sheets}
    </>
  );
}
