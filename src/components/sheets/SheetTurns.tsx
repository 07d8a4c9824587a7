import isMatch from 'lodash/isMatch';
import uniqueId from 'lodash/uniqueId';
import without from 'lodash/without';
import {
  useCallback,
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

/** One appearance of a sheet. If it is opened again while it leaves, that is another. */
interface Showing {
  sheet: string;
  key: string;
}

interface Turns {
  /** The sheet that was opened last. */
  wanted: string | undefined;
  /** What is on screen, which may be sliding away. */
  shown: Showing | null;
  setOpened: Dispatch<SetStateAction<string[]>>;
  release(gone: Partial<Showing>): void;
}

const [TurnsProvider, useTurns] = createRequiredContext<Turns>('SheetTurns');

/**
 * iOS drops a modal that is presented while its sibling is still on screen, so
 * sibling sheets take turns: the next rises once the last has gone.
 */
export function SheetTurns({ children }: { children: ReactNode }) {
  const [opened, setOpened] = useState<string[]>([]);
  const [shown, setShown] = useState<Showing | null>(null);
  const wanted = opened.at(-1);
  if (wanted && !shown) {
    setShown({ sheet: wanted, key: uniqueId() });
  }
  const release = useCallback((gone: Partial<Showing>) => {
    setTimeout(
      () => setShown(now => (now && isMatch(now, gone) ? null : now)),
      HANDOVER_MS,
    );
  }, []);
  const turns = useMemo(
    () => ({ wanted, shown, setOpened, release }),
    [wanted, shown, release],
  );
  return <TurnsProvider value={turns}>{children}</TurnsProvider>;
}

interface Turn {
  key: string;
  leaving: boolean;
  /** Hands the screen on, once the sheet has gone. */
  end(): void;
}

/** This sheet's turn on screen, or null while it has none. */
export function useTurn(open: boolean): Turn | null {
  const sheet = useId();
  const { wanted, shown, setOpened, release } = useTurns();

  useEffect(() => {
    if (open) {
      setOpened(sheets => [...sheets, sheet]);
      return () => setOpened(sheets => without(sheets, sheet));
    }
  }, [open, sheet, setOpened]);

  useEffect(() => () => release({ sheet }), [release, sheet]);

  if (shown?.sheet !== sheet) {
    return null;
  }
  return {
    key: shown.key,
    leaving: !open || wanted !== sheet,
    end: () => release(shown),
  };
}
