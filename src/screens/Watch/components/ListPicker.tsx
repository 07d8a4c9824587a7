import { useState } from 'react';
import {
  ChoiceSheet,
  ConfirmSheet,
  NameSheet,
  type MenuAction,
} from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { deviceChanged } from '../../../store/deviceSlice';
import {
  deleteList,
  renameList,
  selectItemsByList,
  selectLists,
} from '../../../store/watch';
import type { WatchList } from '../../../types';
import { symbolCount } from '../helpers';

interface Props {
  open: boolean;
  onClose(): void;
  current: WatchList;
  newList: MenuAction;
}

/** Chooses a list, and leads to renaming or deleting the current one. */
export function ListPicker({ open, onClose, current, newList }: Props) {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectLists);
  const items = useAppSelector(selectItemsByList);
  // Each holds a list's id, so that a sync which replaces the current list cannot redirect the edit.
  const [renaming, setRenaming] = useState<string | null>(null);
  const [deleting, setDeleting] = useState<string | null>(null);
  const sizeOf = (list: WatchList) =>
    symbolCount(items.get(list.id)?.length ?? 0);

  return (
    <>
      <ChoiceSheet
        open={open}
        onClose={onClose}
        title="Lists"
        choices={lists.map(list => ({
          value: list.id,
          label: list.name,
          detail: sizeOf(list),
        }))}
        value={current.id}
        onChoose={listId => dispatch(deviceChanged({ listId }))}
        actions={[
          newList,
          {
            label: 'Rename list',
            icon: 'pencil-outline',
            onPress: () => setRenaming(current.id),
          },
          {
            label: 'Delete list',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => setDeleting(current.id),
          },
        ]}
      />
      <NameSheet
        open={renaming === current.id}
        onClose={() => setRenaming(null)}
        title="Rename list"
        initialName={current.name}
        submitLabel="Save"
        onSubmit={name => dispatch(renameList(current, name))}
      />
      <ConfirmSheet
        open={deleting === current.id}
        onClose={() => setDeleting(null)}
        title={`Delete “${current.name}”?`}
        message={`It holds ${sizeOf(
          current,
        ).toLowerCase()}. Your charts, drawings and alerts are kept.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => dispatch(deleteList(current.id))}
      />
    </>
  );
}
