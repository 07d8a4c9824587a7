import { useState } from 'react';
import type {
  Anchor,
  ChartDrawing,
  ChartOptions,
  ToolId,
} from '../../../chart/types';
import { newId } from '../../../store/records';
import {
  basisOf,
  DEFAULT_INK,
  type DrawingData,
} from '../../../store/workspace';
import type { Ink } from '../../../theme';
import type { PriceSeries } from '../../../types';
import { useDrawings } from './useDrawings';
import { useUndo, type Undo } from './useUndo';

/** `idle` keeps the drawing bar up with nothing selected, so that a delete can be undone. */
type Mode =
  | { name: 'off' | 'idle' }
  | { name: 'armed'; tool: ToolId }
  | { name: 'selected'; id: string }
  | { name: 'typing'; id: string; data: DrawingData };

export interface DrawingEditor extends Omit<Undo, 'apply'> {
  chartOptions: Pick<
    ChartOptions,
    'drawings' | 'armed' | 'selectedId' | 'onPlace' | 'onMove' | 'onSelect'
  >;
  /** Whether the drawing bar stands in for the toolbar. */
  active: boolean;
  selected: ChartDrawing | undefined;
  /** The text that is being edited, empty for a new one, or null when none is. */
  typing: string | null;
  arm(tool: ToolId): void;
  recolour(ink: Ink): void;
  startTyping(): void;
  /** Null leaves the text as it was. */
  finishTyping(text: string | null): void;
  remove(drawings: readonly ChartDrawing[]): void;
  close(): void;
}

export function useDrawingEditor(
  symbol: string,
  series: PriceSeries | null,
): DrawingEditor {
  const { saved, shown } = useDrawings(symbol);
  const { apply, ...undo } = useUndo();
  const [mode, setMode] = useState<Mode>({ name: 'off' });
  const [ink, setInk] = useState(DEFAULT_INK);

  const selected = shown.find(({ id }) => 'id' in mode && id === mode.id);
  const savedAs = (id: string | undefined) =>
    saved.find(drawing => drawing.id === id);
  const anchored = (points: Anchor[]) => ({
    points,
    basis: series && basisOf(series),
  });

  function put(id: string, data: DrawingData) {
    apply([{ id, data }]);
    setMode({ name: 'selected', id });
  }

  return {
    ...undo,
    chartOptions: {
      drawings: shown,
      armed: mode.name === 'armed' ? { tool: mode.tool, ink } : null,
      selectedId: selected?.id ?? null,
      onPlace(tool, points) {
        const data = {
          symbol,
          tool,
          style: { color: ink },
          ...anchored(points),
        };
        if (tool === 'text') {
          setMode({ name: 'typing', id: newId(), data });
        } else {
          put(newId(), data);
        }
      },
      onMove(id, points) {
        const drawing = savedAs(id);
        if (drawing) {
          put(id, { ...drawing, ...anchored(points) });
        }
      },
      onSelect: id => setMode(id ? { name: 'selected', id } : { name: 'off' }),
    },
    active: mode.name !== 'off',
    selected,
    typing: mode.name === 'typing' ? mode.data.style.text ?? '' : null,
    arm: tool => setMode({ name: 'armed', tool }),
    recolour(color) {
      const drawing = savedAs(selected?.id);
      setInk(color);
      if (drawing && color !== selected?.ink) {
        put(drawing.id, { ...drawing, style: { ...drawing.style, color } });
      }
    },
    startTyping() {
      const drawing = savedAs(selected?.id);
      if (drawing) {
        setMode({ name: 'typing', id: drawing.id, data: drawing });
      }
    },
    finishTyping(text) {
      if (mode.name !== 'typing') {
        return;
      }
      const { id } = mode;
      const data = savedAs(id) ?? mode.data;
      if (text === null || text === data.style.text) {
        setMode({ name: 'selected', id });
      } else {
        put(id, { ...data, style: { ...data.style, text } });
      }
    },
    remove(drawings) {
      apply(drawings.map(({ id }) => ({ id, data: null })));
      setMode({ name: 'idle' });
    },
    close: () => setMode({ name: 'off' }),
  };
}
