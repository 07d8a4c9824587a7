import { useState, type ReactNode } from 'react';
import { NameSheet, type MenuAction } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanAddList } from '../../store/premium/selectors';
import { createList } from '../../store/watch';
import { usePremiumPrompt } from './PremiumPrompt';

interface NewList {
  sheets: ReactNode;
  /** Asks for the new list's name, or offers premium at the free limit. */
  action: MenuAction;
}

export function useNewList(
  onCreated?: (id: string, name: string) => void,
): NewList {
  const dispatch = useAppDispatch();
  const allowed = useAppSelector(selectCanAddList);
  const premium = usePremiumPrompt();
  const [naming, setNaming] = useState(false);

  const sheets = (
    <>
      <NameSheet
        open={naming}
        onClose={() => setNaming(false)}
        title="New list"
        placeholder="e.g. Tech"
        submitLabel="Create"
        onSubmit={name => {
          const id = dispatch(createList(name));
          onCreated?.(id, name);
        }}
      />
      {premium.prompt}
    </>
  );
  const onPress = () => (allowed ? setNaming(true) : premium.show('lists'));
  return { sheets, action: { label: 'New list', icon: 'plus', onPress } };
}
