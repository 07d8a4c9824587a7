import { z } from 'zod';
import {
  calendarDateSchema,
  type CalendarDate,
} from '../../src/contract/calendar';
import { isCurrencyPair, type Bar } from '../../src/contract/market';
import { validRows } from './validRows';

const figure = z.number().nullish();
const sideFigure = figure.catch(null);

const sourceBarSchema = z.object({
  date: calendarDateSchema,
  open: sideFigure,
  high: sideFigure,
  low: sideFigure,
  close: figure,
  volume: sideFigure,
});
export type SourceBar = z.infer<typeof sourceBarSchema>;

export interface CleanPage {
  /** Oldest first. */
  bars: Bar[];
  /** The oldest date that the page covers, dropped rows included. Absent on an empty page. */
  from?: CalendarDate;
}

const positiveOr = (price: number | null | undefined, otherwise: number) =>
  price && price > 0 ? price : otherwise;

/** Sorts a source's rows and mends or drops those that could not be drawn. */
export function cleanBars(symbol: string, rows: unknown[]): CleanPage {
  const byDate = new Map(
    validRows(sourceBarSchema, rows).map(row => [row.date, row]),
  );
  const sorted = Array.from(byDate.values()).sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );
  const hasVolume = !isCurrencyPair(symbol);
  const bars: Bar[] = [];
  for (const row of sorted) {
    const close = positiveOr(row.close, 0);
    if (close === 0) {
      continue;
    }
    const open = positiveOr(row.open, close);
    const high = positiveOr(row.high, close);
    const low = positiveOr(row.low, close);
    const volume = row.volume ?? -1;
    bars.push({
      date: row.date,
      open,
      high: Math.max(open, high, low, close),
      low: Math.min(open, high, low, close),
      close,
      volume: hasVolume && volume >= 0 ? volume : null,
    });
  }
  return { bars, from: sorted[0]?.date };
}
