import {
  COMPRESSIONS,
  type Compression,
  type DayNumber,
} from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { countBefore, joinSeries, sliceSeries } from '../../utils/series';
import { toRun, type Work } from './changes';
import { continues, finishedBars, sameBars } from './compare';
import { confirm, download, Restated, type Download } from './download';
import { runStart, type Run, type Runs } from './run';

async function readWhole({ held }: Work, run: Run): Promise<PriceSeries> {
  return joinSeries(...(await held.read(run, run.pieces)));
}

/**
 * A source may serve only its last few years. Held bars from before them stay if they are on its
 * price basis, which its second bar shows: the first may be a week or month that it has cut.
 */
function withDroppedBars(fresh: PriceSeries, held: PriceSeries): PriceSeries {
  const at = countBefore(held, fresh.day[1]);
  return sameBars(sliceSeries(fresh, 1, 2), sliceSeries(held, at, at + 1))
    ? joinSeries(sliceSeries(held, 0, at), sliceSeries(fresh, 1))
    : fresh;
}

/** The run's span fetched afresh, and back to `since` at least. */
async function refetch(
  work: Work,
  run: Run,
  since = Infinity,
): Promise<Download> {
  const reach = run.atStart ? -Infinity : Math.min(runStart(run), since);
  const fresh = await download(work.fetchPage, run.compression, reach);
  if (fresh.series.day[0] <= runStart(run)) {
    return fresh;
  }
  const series = withDroppedBars(fresh.series, await readWhole(work, run));
  return { ...fresh, series };
}

/** Throws `Restated` unless a refetch would leave the run's finished bars, and the start of history, as they are. */
export async function confirmWhole(work: Work, run: Run): Promise<void> {
  const { series } = await refetch(work, run);
  const finished = finishedBars(await readWhole(work, run));
  const lead = runStart(run) - series.day[0];
  if (lead < 0 || (lead > 0 && run.atStart) || !continues(finished, series)) {
    throw new Restated();
  }
}

/** Every held span fetched afresh, and `wanted` back to `since` at least. */
export async function refetchAll(
  work: Work,
  wanted: Compression,
  since: DayNumber,
): Promise<Runs> {
  const downloads: Download[] = [];
  for (const compression of COMPRESSIONS) {
    const run = work.runs[compression];
    const isWanted = compression === wanted;
    if (run) {
      downloads.push(await refetch(work, run, isWanted ? since : Infinity));
    } else if (isWanted) {
      downloads.push(await download(work.fetchPage, compression, since));
    }
  }
  const [{ series: earliest }, ...later] = downloads;
  if (later.length > 0 && earliest.day.length > 1) {
    await confirm(work.fetchPage, earliest);
  }
  return Object.fromEntries(
    downloads.map(each => [each.series.compression, toRun(work, each)]),
  );
}
