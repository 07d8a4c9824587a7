import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import chunk from 'lodash/chunk';
import dropRightWhile from 'lodash/dropRightWhile';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { reasonOf } from '../../../server/faults';
import type { SourceBar } from '../../../server/market/cleanBars';
import { faultAt, readColumn } from './readColumn';
import { readTable } from './readTable';
import { DATES, NUMBERS } from './valueKinds';

const NUMBER_COLUMNS = ['open', 'high', 'low', 'close', 'volume'] as const;

/** Oldest first, ending on a row with a price. Faulty prices stay, for the backend to clean. */
export function parsePrices(text: string): SourceBar[] {
  if (text.includes('\0')) {
    throw new Error('it is not UTF-8 text. Save it as "CSV UTF-8"');
  }
  const cellsOf = readTable(text);
  const [, secondSymbol] = uniqBy(
    cellsOf('symbol').filter(cell => cell.text),
    'text',
  );
  if (secondSymbol) {
    throw faultAt(secondSymbol, 'is a second symbol. Give each its own file');
  }
  const dates = readColumn(cellsOf('date'), DATES);
  const numbers = NUMBER_COLUMNS.flatMap(cellsOf);
  const [open, high, low, close, volume] = chunk(
    readColumn(numbers, NUMBERS),
    dates.length,
  );

  const rows = dates.map((date, at) => ({
    date,
    open: open[at],
    high: high[at],
    low: low[at],
    close: close[at],
    volume: volume[at],
  }));
  const priced = dropRightWhile(
    sortBy(rows, 'date'),
    row => (row.close ?? 0) <= 0,
  );
  if (priced.length === 0) {
    throw new Error('no row has a close above zero');
  }
  return priced;
}

export function readPriceFile(path: string): SourceBar[] {
  try {
    return parsePrices(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${basename(path)}: ${reasonOf(error)}.`);
  }
}
