import {
  toCalendarDate,
  toDayNumber,
  type CalendarDate,
} from '../../src/contract/calendar';
import { cleanBars, type CleanPage } from './cleanBars';
import { agrees, countBefore, historyOf, type History } from './history';
import { sourceFailed, type MarketSource } from './MarketSource';

const MAX_UNUSABLE_PAGES = 100;

interface HistoryReader {
  /** Adds the newest days to those held. If they disagree, the history starts again from the newest. */
  withNewest(symbol: string, held?: History): Promise<History>;
  /** Adds one older page. Null when the source has restated what is held. */
  withOlder(symbol: string, held: History): Promise<History | null>;
}

/** Grows a history only by pages shown to be on its price basis. */
export function createHistoryReader(source: MarketSource): HistoryReader {
  /** Reads past pages that cleaning empties, since only an empty page ends history. */
  async function read(
    symbol: string,
    start?: CalendarDate,
  ): Promise<CleanPage> {
    let before = start;
    for (let pages = 0; pages < MAX_UNUSABLE_PAGES; pages++) {
      const { bars, from } = cleanBars(
        symbol,
        await source.dailyBars(symbol, before),
      );
      const asked = before ? bars.slice(0, countBefore(bars, before)) : bars;
      if (asked.length > 0 || !from || (before && from >= before)) {
        return { bars: asked, from };
      }
      before = from;
    }
    throw sourceFailed(
      `sent ${MAX_UNUSABLE_PAGES} pages in a row with no prices`,
    );
  }

  return {
    async withNewest(symbol, held) {
      const { bars } = await read(symbol);
      if (!held || !agrees(held.days, bars)) {
        return historyOf(bars, bars.length === 0);
      }
      const older = held.days.slice(0, countBefore(held.days, bars[0].date));
      return historyOf(older.concat(bars), held.complete);
    },

    async withOlder(symbol, { days }) {
      const oldest = days[0].date;
      const readThroughOldest = () =>
        read(symbol, toCalendarDate(toDayNumber(oldest) + 1));

      let overlapping = await readThroughOldest();
      let older = overlapping.bars.slice(
        0,
        countBefore(overlapping.bars, oldest),
      );
      if (older.length === 0) {
        // The overlap filled the page. Read on without one, and check afterwards.
        older = (await read(symbol, overlapping.from ?? oldest)).bars;
        if (older.length > 0) {
          overlapping = await readThroughOldest();
        }
      }
      return agrees(days, overlapping.bars)
        ? historyOf(older.concat(days), older.length === 0)
        : null;
    },
  };
}
