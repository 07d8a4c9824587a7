import { parse, type Info } from 'csv-parse/sync';
import deburr from 'lodash/deburr';
import isEqual from 'lodash/isEqual';
import type { Cell } from './readColumn';

const DELIMITERS = [',', ';', '\t', '|'];

/** The headings that each column goes by, best first, in lower-case letters alone. */
const HEADINGS = {
  symbol: ['symbol', 'ticker'],
  date: ['date', 'datum', 'day', 'datetime', 'timestamp', 'time'],
  open: ['open', 'openprice', 'eroffnung', 'erster'],
  high: ['high', 'highprice', 'hoch'],
  low: ['low', 'lowprice', 'tief'],
  close: [
    'close',
    'closeprice',
    'closelast',
    'schluss',
    'schlusskurs',
    'last',
    'price',
  ],
  volume: ['volume', 'vol', 'sharestraded', 'stucke', 'volumen'],
};
type Column = keyof typeof HEADINGS;

const plain = (heading: string) =>
  deburr(heading)
    .toLowerCase()
    .replace(/\(.*\)|[^a-z]/g, '');

const headingOf = (column: Column, headings: string[]) =>
  HEADINGS[column].find(name => headings.includes(name));

/** The header is the first line that names a date and a close, so titles above it are passed over. */
function findHeader(lines: string[]): { index: number; delimiter: string } {
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(mark => {
      const headings = line.split(mark).map(plain);
      return headingOf('date', headings) && headingOf('close', headings);
    });
    if (delimiter) {
      return { index, delimiter };
    }
  }
  throw new Error('no line names both a Date and a Close column');
}

/** Cuts a price table into cells. A column that it lacks reads as empty cells. */
export function readTable(text: string): (column: Column) => Cell[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { index, delimiter } = findHeader(lines);
  const [header, ...rest] = parse(lines.fill('', 0, index).join('\n'), {
    delimiter,
    info: true,
    trim: true,
    comment: '#',
    comment_no_infix: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];

  const headings = header.record.map(plain);
  const width = header.record.findLastIndex(Boolean) + 1;
  // A line with no digit holds neither a date nor a price: it gives units, or a note.
  const rows = rest.filter(
    ({ record }) =>
      /\p{Nd}/u.test(record.join()) && !isEqual(record, header.record),
  );
  const ragged = rows.find(
    ({ record }) =>
      record.length < width || record.slice(headings.length).some(Boolean),
  );
  if (ragged) {
    throw new Error(
      `line ${ragged.info.lines}: the header has ${width} columns, and this line has ${ragged.record.length}`,
    );
  }

  return column => {
    const heading = headingOf(column, headings);
    const place = heading ? headings.indexOf(heading) : -1;
    if (heading && headings.lastIndexOf(heading) !== place) {
      throw new Error(
        `line ${header.info.lines}: two columns are named ${header.record[place]}`,
      );
    }
    return rows.map(({ record, info }) => ({
      text: record[place] ?? '',
      line: info.lines,
    }));
  };
}
