import { useEffect, useState } from 'react';
import type { Chart } from '../../../chart';
import { useStableCallback, useToast } from '../../../components';
import {
  toCalendarDate,
  type CalendarDate,
  type Compression,
} from '../../../contract/calendar';
import type { BarHistory } from '../../../hooks/useBarHistory';
import { useServices } from '../../../services/ServicesContext';
import type { HistoryEdge } from '../../../types';
import { formatDate } from '../../../utils/formatDate';
import { nextStep, type Destination } from '../goTo';

interface Options {
  chart: Chart;
  history: BarHistory;
  onCompress(compression: Compression): void;
  onArrive(): void;
}

interface GoTo {
  start(destination: Destination): void;
  cancel(): void;
  /** From 0 to 1 while on the way, else null. */
  progress: number | null;
}

/** Why the chart stops at its oldest bar, short of where it was asked to go. */
function shortfall(
  oldest: CalendarDate,
  edge: HistoryEdge,
  online: boolean,
): string {
  const date = formatDate(oldest);
  if (edge === 'start') {
    return `History starts on ${date}`;
  }
  const reason = online ? 'did not load' : 'need a connection';
  return `Bars before ${date} ${reason}`;
}

/** Takes the chart to a destination, loading bars and changing compression on the way. */
export function useGoTo({
  chart,
  history,
  onCompress,
  onArrive,
}: Options): GoTo {
  const toast = useToast();
  const { online } = useServices();
  // `tried` is the last load that ended. Asking for it again would get no further.
  const [trip, setTrip] = useState<{ to: Destination; tried?: string }>();
  const [progress, setProgress] = useState(0);

  function show({ kind, date }: Destination, oldest: CalendarDate) {
    const reached = oldest <= date;
    (kind === 'date' ? chart.showDate : chart.showSince)(
      reached ? date : oldest,
    );
    // A range longer than the whole history is no surprise.
    if (!reached && (kind === 'date' || history.edge !== 'start')) {
      toast(shortfall(oldest, history.edge, online.current()));
    }
  }

  const advance = useStableCallback((signal: AbortSignal) => {
    const { series, status, edge, loadBackTo } = history;
    if (!trip || status === 'loading') {
      return;
    }
    const { to } = trip;
    const step = series && nextStep(to, series, edge);
    if (step?.kind === 'compress') {
      setTrip({ to });
      onCompress(step.compression);
    } else if (step?.kind === 'load' && step.date !== trip.tried) {
      const ended = () => signal.aborted || setTrip({ to, tried: step.date });
      loadBackTo(step.date, { onProgress: setProgress, signal }).then(
        ended,
        ended,
      );
    } else {
      if (series) {
        show(to, toCalendarDate(series.day[0]));
      }
      setTrip(undefined);
      onArrive();
    }
  });

  useEffect(() => {
    const loading = new AbortController();
    advance(loading.signal);
    return () => loading.abort();
  }, [advance, trip, history.status]);

  return {
    start(to) {
      setProgress(0);
      setTrip({ to });
    },
    cancel: () => setTrip(undefined),
    progress: trip ? progress : null,
  };
}
