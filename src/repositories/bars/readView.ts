import type { Compression } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { countBefore, joinSeries, sliceSeries } from '../../utils/series';
import { repeats, uncut } from './compare';
import type { HeldBars } from './HeldBars';
import { MOST_DAYS_IN, rollUpDays } from './periods';
import {
  covers,
  piecesFor,
  runEnd,
  runStart,
  type Run,
  type Span,
} from './run';

/** Bars to show, as neighbouring parts, oldest first. */
export interface View {
  parts: PriceSeries[];
  atStart: boolean;
  fetchedAt: number;
}

async function readRun(held: HeldBars, run: Run, span: Span): Promise<View> {
  const pieces = piecesFor(run, span);
  return {
    parts: await held.read(run, pieces),
    atStart: run.atStart && pieces.length === run.pieces.length,
    fetchedAt: run.fetchedAt,
  };
}

async function buildFromDays(
  held: HeldBars,
  days: Run,
  compression: Compression,
  span: Span,
): Promise<View | null> {
  const length = MOST_DAYS_IN[compression];
  const since =
    Math.min(span.since, runEnd(days) - span.count * length) - length;
  const view = await readRun(held, days, { count: 0, since });
  const built = rollUpDays(
    joinSeries(...view.parts),
    compression,
    view.atStart,
  );
  if (since > runStart(days) && !(built && covers(built, span))) {
    // A halt in trading left fewer periods than the calendar has.
    return buildFromDays(held, days, compression, {
      ...span,
      since: -Infinity,
    });
  }
  return built && { ...view, parts: [built] };
}

/** `newer`, with what `older` has before it. Null unless they agree where they overlap. */
function splice(older: View, newer: View): View | null {
  const left = joinSeries(...older.parts);
  const right = joinSeries(...newer.parts);
  if (left.day[0] >= right.day[0] || !repeats(right, left)) {
    return null;
  }
  const tail = uncut(right, left);
  const head = sliceSeries(left, 0, countBefore(left, tail.day[0]));
  const parts = [joinSeries(head, tail)];
  return { ...newer, parts, atStart: older.atStart };
}

/** Fetched weeks or months, helped by the cached days where those are newer or go further back. */
async function readWithDays(
  held: HeldBars,
  run: Run,
  days: Run,
  span: Span,
): Promise<View> {
  const build = buildFromDays.bind(null, held, days, run.compression);
  const stored = await readRun(held, run, span);
  const series = joinSeries(...stored.parts);
  const own = { ...stored, parts: [series] };
  const daysGoFurther = !covers(series, span) && runStart(days) < runStart(run);

  if (days.edition <= run.edition) {
    const built = daysGoFurther && (await build(span));
    return (built && splice(built, own)) || own;
  }
  const lastFinished = series.day[Math.max(0, series.day.length - 2)];
  const built = await build(
    daysGoFurther ? span : { count: 0, since: lastFinished },
  );
  return (built && splice(own, built)) ?? (await build(span)) ?? own;
}

/** Whether nothing older can be shown. Either run may hold bars that the source had dropped when it gave the other. */
function reachesStart(
  shown: PriceSeries,
  run: Run,
  days: Run,
  span: Span,
): boolean {
  const first = shown.day[0];
  if (first > runStart(run)) {
    return false;
  }
  return first <= runStart(days)
    ? run.atStart || days.atStart
    : run.atStart && !covers(shown, span);
}

/** As much of the span as the cache has, without the network. */
export function readView(
  held: HeldBars,
  compression: Compression,
  span: Span,
): Promise<View | null> {
  return held.consult(async ({ [compression]: run, D: days }) => {
    if (!days || run === days) {
      return run ? readRun(held, run, span) : null;
    }
    if (!run) {
      return buildFromDays(held, days, compression, span);
    }
    const view = await readWithDays(held, run, days, span);
    return { ...view, atStart: reachesStart(view.parts[0], run, days, span) };
  });
}
