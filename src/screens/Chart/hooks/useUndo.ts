import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  changeDrawings,
  withUndoStep,
  type DrawingChange,
} from '../../../store/workspace';

/** Newest first. */
type Steps = DrawingChange[][];

export interface Undo {
  apply(changes: DrawingChange[]): void;
  undo(): void;
  redo(): void;
  canUndo: boolean;
  canRedo: boolean;
}

/** Changes drawings, and remembers how to go back for as long as the chart is open. */
export function useUndo(): Undo {
  const dispatch = useAppDispatch();
  const [[past, future], setSteps] = useState<[Steps, Steps]>([[], []]);
  const make = (changes: DrawingChange[]) => dispatch(changeDrawings(changes));
  return {
    apply: changes => setSteps([withUndoStep(past, make(changes)), []]),
    undo: () => setSteps([past.slice(1), [make(past[0]), ...future]]),
    redo: () => setSteps([[make(future[0]), ...past], future.slice(1)]),
    canUndo: past.length > 0,
    canRedo: future.length > 0,
  };
}
