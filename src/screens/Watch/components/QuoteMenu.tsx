import { useNavigation } from '@react-navigation/native';
import { MenuSheet, useToast, type MenuAction } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectQuote } from '../../../store/market/selectors';
import { putItems, removeItem } from '../../../store/watch';
import type { WatchItem } from '../../../types';

/** For people who cannot drag. */
const STEPS = [
  { label: 'Move up', icon: 'arrow-up', step: -1 },
  { label: 'Move down', icon: 'arrow-down', step: 1 },
] as const;

interface Props {
  items: WatchItem[];
  /** The row that was held, or -1 while the menu is closed. */
  index: number;
  onMove?(from: number, to: number): void;
  onClose(): void;
}

export function QuoteMenu({ items, index, onMove, onClose }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const symbol = items[index]?.symbol ?? '';
  const name = useAppSelector(state => selectQuote(state, symbol)?.name);

  function remove(item: WatchItem) {
    dispatch(removeItem(item));
    toast(`Removed ${symbol}`, {
      label: 'Undo',
      onPress: () => dispatch(putItems([item])),
    });
  }

  const moves = STEPS.flatMap(({ step, ...look }): MenuAction[] =>
    onMove && items[index + step]
      ? [{ ...look, onPress: () => onMove(index, index + step) }]
      : [],
  );

  return (
    <MenuSheet
      open={index >= 0}
      onClose={onClose}
      title={symbol}
      subtitle={name}
      actions={[
        {
          label: 'Details',
          icon: 'information-outline',
          onPress: () => navigation.navigate('Details', { symbol }),
        },
        ...moves,
        {
          label: 'Remove',
          icon: 'playlist-remove',
          destructive: true,
          onPress: () => remove(items[index]),
        },
      ]}
    />
  );
}
