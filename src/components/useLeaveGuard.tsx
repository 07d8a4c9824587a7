import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './sheets/ConfirmSheet';

const DISCARD = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
};

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  prompt: ReactNode;
  /** Leaves without asking, as after a save. It goes back unless given another way out. */
  leave(navigate?: () => void): void;
}

/** Asks before a screen with unsaved input is left, whichever way it is left. */
export function useLeaveGuard(
  unsaved: boolean,
  question = DISCARD,
): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) {
      navigation.dispatch(data.action);
    } else {
      setHeld(data.action);
    }
  });

  function leave(navigate: () => void = navigation.goBack) {
    allowed.current = true;
    navigate();
  }

  const prompt = (
    <ConfirmSheet
      open={held !== null}
      onClose={() => setHeld(null)}
      {...question}
      destructive
      onConfirm={() => held && leave(() => navigation.dispatch(held))}
    />
  );
  return { prompt, leave };
}
