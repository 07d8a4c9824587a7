import without from 'lodash/without';
import {
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { createRequiredContext } from '../../utils/createRequiredContext';

/** Lets iOS finish dismissing one modal before it is asked to present the next. */
const HANDOVER_MS = 50;

interface Turns {
  /** The sheet that was opened last. */
  wanted: string | undefined;
  /** The sheet that is on screen, which may be sliding away. */
  shown: string | undefined;
  setOpened: Dispatch<SetStateAction<string[]>>;
  release(): void;
}

const [TurnsProvider, useTurns] = createRequiredContext<Turns>('SheetTurns');

/**
 * iOS drops a modal that is presented while its sibling is still on screen, so
 * sibling sheets take turns: the next rises once the last has gone.
 */
export function SheetTurns({ children }: { children: ReactNode }) {
  const [opened, setOpened] = useState<string[]>([]);
  const [shown, setShown] = useState<string>();
  const wanted = opened.at(-1);
  if (wanted && !shown) {
    setShown(wanted);
  }
  const turns = useMemo(
    () => ({
      wanted,
      shown,
      setOpened,
      release: () => setTimeout(() => setShown(undefined), HANDOVER_MS),
    }),
    [wanted, shown],
  );
  return <TurnsProvider value={turns}>{children}</TurnsProvider>;
}

export interface Turn {
  phase: 'away' | 'up' | 'leaving';
  /** Hands the screen on. Call it once for each turn, when the sheet has gone. */
  release(): void;
}

export function useTurn(open: boolean): Turn {
  const id = useId();
  const { wanted, shown, setOpened, release } = useTurns();

  useEffect(() => {
    if (open) {
      setOpened(ids => [...ids, id]);
      return () => setOpened(ids => without(ids, id));
    }
  }, [open, id, setOpened]);

  if (shown !== id) {
    return { phase: 'away', release };
  }
  return { phase: open && wanted === id ? 'up' : 'leaving', release };
}
