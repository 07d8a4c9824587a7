import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { TOOLS } from '../../../chart';
import type { ChartDrawing, ToolId } from '../../../chart/types';
import { useBasisCloses } from '../../../hooks/useBasisCloses';
import { useAppSelector } from '../../../hooks/useStore';
import {
  DEFAULT_INK,
  inkNamed,
  restatedPoints,
  selectDrawings,
} from '../../../store/workspace';
import type { Drawing } from '../../../types';

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];

interface Drawings {
  saved: Drawing[];
  /** Those that this release can draw, at today's prices. */
  shown: ChartDrawing[];
}

export function useDrawings(symbol: string): Drawings {
  const saved = useAppSelector(
    state => selectDrawings(state, symbol),
    shallowEqual,
  );
  const bases = useMemo(
    () => saved.flatMap(({ basis }) => basis ?? []),
    [saved],
  );
  const closes = useBasisCloses(symbol, bases);

  return useMemo(() => {
    const closeOf = new Map(bases.map((basis, i) => [basis, closes[i]]));
    const shown = saved.flatMap(drawing => {
      const { id, basis, style } = drawing;
      const tool = TOOL_IDS.find(known => known === drawing.tool);
      if (!tool || drawing.points.length !== TOOLS[tool].ends) {
        return [];
      }
      return {
        id,
        tool,
        points: restatedPoints(drawing, basis && closeOf.get(basis)),
        ink: inkNamed(style.color) ?? DEFAULT_INK,
        text: style.text ?? '',
      };
    });
    return { saved, shown };
  }, [saved, bases, closes]);
}
