import mapValues from 'lodash/mapValues';
import type { Compression } from '../../contract/calendar';
import type { PriceSeries } from '../../types';
import { buildSeries, COLUMNS, type Column } from '../../utils/series';
import type { CacheFiles } from '../cache/CacheFiles';
import type { Piece, Runs } from './run';

export const BARS_ROOT = 'bars';

interface BarIndex {
  usedAt: number;
  runs: Runs;
}

type StoredColumns = Record<Column, (number | null)[]>;

/** `EUR/USD` lives in `bars/EUR_2fUSD`. A percent sign would be decoded wherever a path becomes a file URL. */
export function pathOf(symbol: string): string {
  const name = symbol.replace(
    /[^A-Z0-9]/g,
    sign => `_${sign.charCodeAt(0).toString(16)}`,
  );
  return `${BARS_ROOT}/${name}`;
}

function toColumn(values: (number | null)[]): Float64Array {
  // JSON writes a missing volume as null, which a typed array would take for 0.
  const numbers = values.includes(null)
    ? values.map(value => value ?? NaN)
    : (values as number[]);
  return new Float64Array(numbers);
}

function withoutBars({ name, count, first, last }: Piece): Piece {
  return { name, count, first, last };
}

/** One symbol's files: its pieces, and the index that says which of them make up each run. */
export class BarFolder {
  private readonly index: string;
  private readonly pieces: string;

  constructor(private readonly files: CacheFiles, readonly path: string) {
    this.index = `${path}/index`;
    this.pieces = `${path}/pieces`;
  }

  readIndex(): Promise<BarIndex | null> {
    return this.files.inTurn(this.path, () =>
      this.files.readDocument<BarIndex>(this.index),
    );
  }

  async readPiece(
    { name }: Piece,
    compression: Compression,
  ): Promise<PriceSeries | null> {
    const stored = await this.files.read<StoredColumns>(
      `${this.pieces}/${name}`,
    );
    return (
      stored && buildSeries(compression, column => toColumn(stored[column]))
    );
  }

  /** New pieces go first and old ones last, so the index switches all three runs in one step. */
  save({ usedAt, runs }: BarIndex): Promise<void> {
    const { files } = this;
    return files.inTurn(this.path, async () => {
      const entries = await files.store.list(this.pieces);
      const unused = new Set(entries.map(entry => entry.name));
      const pieces = Object.values(runs).flatMap(run => run.pieces);
      for (const { name, series } of pieces) {
        if (!unused.delete(name) && series) {
          const columns = COLUMNS.map(key => [key, Array.from(series[key])]);
          await files.create(this.pieces, name, Object.fromEntries(columns));
        }
      }
      await files.writeDocument(this.index, {
        usedAt,
        runs: mapValues(
          runs,
          run => run && { ...run, pieces: run.pieces.map(withoutBars) },
        ),
      });
      for (const name of unused) {
        await files.store.remove(`${this.pieces}/${name}`);
      }
    });
  }
}
