import type { Compression, DayNumber } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { joinSeries, lastDay, sliceSeries } from '../../utils/series';
import { continues, repeats } from './compare';
import { nextPeriod } from './periods';

/** One symbol's pages. An empty page is null. */
export type FetchPage = (
  compression: Compression,
  before?: DayNumber,
) => Promise<PriceSeries | null>;

export interface Download {
  series: PriceSeries;
  atStart: boolean;
}

/** The source no longer has a finished bar as it gave it before: there was a split or a correction. */
export class Restated extends Error {}

/** The source knows the symbol and has no bars for it. */
export class NoBars extends Error {}

/** The bars just before `held`, proven to be on its price basis. Null at the start of history. */
export async function fetchOlder(
  fetchPage: FetchPage,
  held: PriceSeries,
  oldestIsFinished = true,
): Promise<PriceSeries | null> {
  const { compression, day } = held;
  if (oldestIsFinished) {
    const page = await fetchPage(compression, nextPeriod(day[0], compression));
    if (!page || !continues(page, held)) {
      throw new Restated();
    }
    if (page.day.length > 1) {
      return sliceSeries(page, 0, -1);
    }
  }
  // Only an empty page ends history.
  return fetchPage(compression, day[0]);
}

/** From the newest bar back to `since` at least, or to the start of history. */
export async function download(
  fetchPage: FetchPage,
  compression: Compression,
  since: DayNumber,
): Promise<Download> {
  const newest = await fetchPage(compression);
  if (!newest) {
    throw new NoBars();
  }
  const pages = [newest];
  while (pages[0].day[0] > since) {
    const isFinished = pages[0].day[0] < lastDay(newest);
    const older = await fetchOlder(fetchPage, pages[0], isFinished);
    if (!older) {
      return { series: joinSeries(...pages), atStart: true };
    }
    pages.unshift(older);
  }
  return { series: joinSeries(...pages), atStart: false };
}

/** Throws `Restated` unless the source still has the finished bars that `held` ends with. */
export async function confirm(
  fetchPage: FetchPage,
  held: PriceSeries,
): Promise<void> {
  const page = await fetchPage(held.compression, lastDay(held));
  if (!page || !repeats(page, held)) {
    throw new Restated();
  }
}
