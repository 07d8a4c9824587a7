import { useLayoutEffect, useMemo, useState } from 'react';
import { useStableCallback } from '../components';
import {
  toCalendarDate,
  toDayNumber,
  type CalendarDate,
} from '../contract/calendar';
import { toAnchors, toSketch } from './drawings/pins';
import { aimFor } from './engine/commands';
import { setScene } from './engine/scene';
import { setMarkup, setSupply } from './engine/settings';
import type { Goal, Message, Rest, Scene } from './engine/state';
import { createLink, type Link } from './link';
import type { ChartCommands, ChartOptions, VisibleRange } from './types';
import { useScene } from './useScene';
import type { PlotPlace } from './view/layout';

/** Hand it to `ChartPlot`, `ChartReadout` and `ChartOverview`. */
export interface Chart extends ChartCommands {
  range: VisibleRange | null;
  /** For the chart's own components. */
  parts: {
    options: ChartOptions;
    scene: Scene | null;
    rest: Rest | null;
    link: Link;
    resize(size: PlotPlace): void;
  };
}

function deliver(
  message: Message,
  options: ChartOptions,
  onRest: (rest: Rest) => void,
): void {
  switch (message.kind) {
    case 'rested':
      return onRest(message.rest);
    case 'needsBars':
      return options.onNeedBars(message.total);
    case 'placed':
      return options.onPlace(message.tool, toAnchors(message.pins));
    case 'moved':
      return options.onMove(message.id, toAnchors(message.pins));
    case 'selected':
      return options.onSelect(message.id);
  }
}

/** Runs a chart on the UI thread. React hears from it only when it comes to rest or wants something. */
export function useChart(options: ChartOptions): Chart {
  const { edge, warmUpBars, drawings, selectedId } = options;
  const { tool, ink } = options.armed ?? {};
  const [size, resize] = useState<PlotPlace | null>(null);
  const [rest, setRest] = useState<Rest | null>(null);
  const hear = useStableCallback((message: Message) =>
    deliver(message, options, setRest),
  );
  const [link] = useState(() => createLink(hear));
  const scene = useScene(link, options, size);

  useLayoutEffect(() => {
    link.open();
    return link.close;
  }, [link]);
  useLayoutEffect(() => link.run(setScene, scene), [link, scene]);
  useLayoutEffect(
    () => link.run(setSupply, { edge, warmUpBars }),
    [link, edge, warmUpBars],
  );
  useLayoutEffect(() => {
    const sketches = drawings.map(toSketch);
    link.run(setMarkup, {
      sketches,
      selectedId,
      armed: tool && ink ? { tool, ink } : null,
    });
  }, [link, drawings, selectedId, tool, ink]);

  const commands = useMemo<ChartCommands>(() => {
    const aim = (kind: Goal['kind']) => (date: CalendarDate) =>
      link.run(aimFor, { kind, day: toDayNumber(date) });
    return {
      showDate: aim('date'),
      showSince: aim('since'),
    };
  }, [link]);

  const range = useMemo(
    () =>
      rest && {
        count: rest.count,
        first: toCalendarDate(rest.firstDay),
        last: toCalendarDate(rest.lastDay),
        atLatest: rest.atLatest,
      },
    [rest],
  );

  return { ...commands, range, parts: { options, scene, rest, link, resize } };
}
