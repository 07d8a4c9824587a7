import type { Compression } from '../../contract/calendar';
import type { Clock } from '../../services/types';
import type { PriceSeries } from '../../types';
import {
  countBefore,
  joinSeries,
  lastDay,
  sliceSeries,
} from '../../utils/series';
import { finishedBars, repeats, sameBars } from './compare';
import {
  confirm,
  download,
  fetchOlder,
  Restated,
  type Download,
  type FetchPage,
} from './download';
import type { HeldBars } from './HeldBars';
import {
  piecesFor,
  runLength,
  runStart,
  toPieces,
  type Run,
  type Runs,
} from './run';

/** What a change is worked out from. Nothing here alters what is held. */
export interface Work {
  held: HeldBars;
  runs: Runs;
  fetchPage: FetchPage;
  clock: Clock;
}

function stamp({ runs, clock }: Work): Pick<Run, 'fetchedAt' | 'edition'> {
  const editions = Object.values(runs).map(run => run.edition);
  return { fetchedAt: clock.now(), edition: Math.max(0, ...editions) + 1 };
}

export function toRun(work: Work, { series, atStart }: Download): Run {
  const { compression } = series;
  const pieces = toPieces(series);
  const checkedAt = work.clock.now();
  return { compression, pieces, atStart, checkedAt, ...stamp(work) };
}

async function readTail(
  { held }: Work,
  run: Run,
  since = Infinity,
): Promise<PriceSeries> {
  const pieces = piecesFor(run, { count: 2, since });
  return joinSeries(...(await held.read(run, pieces)));
}

/** A lone bar is unfinished, so nothing can be proven to join it. */
function requireFinishedBar(run: Run): void {
  if (runLength(run) < 2) {
    throw new Restated();
  }
}

/** A compression's first page. It overlaps nothing, so another run vouches for its price basis. */
export async function firstRun(
  work: Work,
  compression: Compression,
): Promise<Run> {
  const fresh = await download(work.fetchPage, compression, Infinity);
  const witness = work.runs.D ?? work.runs.W ?? work.runs.M;
  if (witness) {
    await confirm(work.fetchPage, await readTail(work, witness));
  }
  return toRun(work, fresh);
}

/** The run brought up to today, across a gap of any length. Only its newest piece is replaced. */
export async function withNewest(work: Work, run: Run): Promise<Run> {
  requireFinishedBar(run);
  const lastFinished = lastDay(finishedBars(await readTail(work, run)));
  const fresh = await download(work.fetchPage, run.compression, lastFinished);
  const { series } = fresh;
  if (!repeats(series, await readTail(work, run, series.day[0]))) {
    throw new Restated();
  }
  if (series.day[0] < runStart(run)) {
    return toRun(work, fresh);
  }
  const [oldTail] = await work.held.read(run, run.pieces.slice(-1));
  const newTail = joinSeries(
    finishedBars(oldTail),
    sliceSeries(series, countBefore(series, lastFinished) + 1),
  );
  const pieces = sameBars(oldTail, newTail)
    ? run.pieces
    : [...run.pieces.slice(0, -1), ...toPieces(newTail)];
  return { ...run, pieces, ...stamp(work) };
}

/** The run with one more page of history, or marked as complete. */
export async function withOlder(work: Work, run: Run): Promise<Run> {
  requireFinishedBar(run);
  const [oldest] = await work.held.read(run, run.pieces.slice(0, 1));
  const older = await fetchOlder(work.fetchPage, oldest);
  return older
    ? { ...run, pieces: [...toPieces(older), ...run.pieces] }
    : { ...run, atStart: true };
}
