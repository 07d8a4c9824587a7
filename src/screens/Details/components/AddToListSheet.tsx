import { MenuSheet, useToast, type MenuAction } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectConnection } from '../../../store/market/selectors';
import { selectItemsByList, selectLists } from '../../../store/watch';
import { useAddSymbol } from '../../shared/useAddSymbol';
import { useNewList } from '../../shared/useNewList';

interface Props {
  symbol: string;
  open: boolean;
  onClose(): void;
}

export function AddToListSheet({ symbol, ...sheet }: Props) {
  const lists = useAppSelector(selectLists);
  const items = useAppSelector(selectItemsByList);
  const offline = useAppSelector(selectConnection) === 'offline';
  const toast = useToast();
  const adder = useAddSymbol();
  const newList = useNewList(addTo);

  function addTo(listId: string, name: string) {
    if (adder.add(listId, symbol)) {
      toast(`Added to ${name}`);
    }
  }

  const targets = lists.map(({ id, name }): MenuAction => {
    const listed = items.get(id)?.some(item => item.symbol === symbol);
    return {
      label: name,
      icon: listed ? 'check-circle' : 'format-list-bulleted',
      detail: listed ? 'Already in list' : undefined,
      onPress: () => addTo(id, name),
    };
  });

  return (
    <>
      <MenuSheet
        {...sheet}
        title={`Add ${symbol} to`}
        subtitle={offline ? 'Offline. Connect to add symbols.' : undefined}
        actions={[...targets, newList.action].map(action => ({
          ...action,
          disabled: offline,
        }))}
      />
      {newList.sheets}
      {adder.prompt}
    </>
  );
}
