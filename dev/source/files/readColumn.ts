import maxBy from 'lodash/maxBy';

export interface Cell {
  text: string;
  line: number;
}

/** One way to spell a value. Undefined for text that is not spelled that way. */
export type Spelling<T> = (text: string) => T | undefined;

export interface ValueKind<T> {
  name: string;
  spellings: Spelling<T>[];
  /** What to do about a file that could be read two ways. */
  remedy: string;
}

export function faultAt({ text, line }: Cell, cause: string): Error {
  return new Error(`line ${line}: "${text}" ${cause}`);
}

/**
 * Reads cells that must share one spelling, so that 13/02/2024 settles what
 * 01/02/2024 means. It refuses cells that fit none, or fit two that disagree.
 */
export function readColumn<T>(
  cells: Cell[],
  { name, spellings, remedy }: ValueKind<T>,
): T[] {
  const readings = spellings.map(spelling => {
    const values: T[] = [];
    for (const { text } of cells) {
      const value = spelling(text);
      if (value === undefined) {
        break;
      }
      values.push(value);
    }
    return values;
  });

  const values = maxBy(readings, 'length') ?? [];
  const misfit = cells[values.length];
  if (misfit) {
    const fitsAlone = spellings.some(
      spelling => spelling(misfit.text) !== undefined,
    );
    throw faultAt(
      misfit,
      fitsAlone
        ? `is not spelled like the other ${name}s. ${remedy}`
        : `is not a ${name}. ${remedy}`,
    );
  }
  const fitting = readings.filter(reading => reading.length === cells.length);
  for (const other of fitting) {
    const index = values.findIndex((value, at) => value !== other[at]);
    if (index >= 0) {
      throw faultAt(
        cells[index],
        `could be ${values[index]} or ${other[index]}. ${remedy}`,
      );
    }
  }
  return values;
}
