import type { Clock } from '../../services/types';
import type { PriceSeries } from '../../types';
import { Observable } from '../Observable';
import type { BarFolder } from './BarFolder';
import type { CacheBudget } from './CacheBudget';
import type { Piece, Run, Runs } from './run';

class PieceLost extends Error {}

/** One symbol's runs. Memory leads and the disk follows, so a full disk stops no chart. */
export class HeldBars extends Observable<Runs> {
  /** Rises whenever the runs are replaced, after which bars fetched earlier may not be added. */
  basis = 0;
  private readonly opened: Promise<void>;
  private lastSave = Promise.resolve();

  constructor(
    private readonly folder: BarFolder,
    private readonly budget: CacheBudget,
    private readonly clock: Clock,
  ) {
    super({});
    this.opened = folder.readIndex().then(index => {
      if (index && this.basis === 0) {
        this.publish(index.runs);
      }
    });
  }

  /** Runs a task on the runs, and again on what is left of them if a piece proves unreadable. */
  async consult<T>(task: (runs: Runs) => T | Promise<T>): Promise<T> {
    await this.opened;
    try {
      return await task(this.current());
    } catch (error) {
      if (error instanceof PieceLost) {
        return this.consult(task);
      }
      throw error;
    }
  }

  /** For use inside `consult`. */
  read({ compression }: Run, pieces: Piece[]): Promise<PriceSeries[]> {
    const reads = pieces.map(async piece => {
      const series =
        piece.series ?? (await this.folder.readPiece(piece, compression));
      if (!series) {
        this.dropFrom(piece, compression);
        throw new PieceLost();
      }
      piece.series = series;
      return series;
    });
    return Promise.all(reads);
  }

  put(run: Run): void {
    this.publish({ ...this.current(), [run.compression]: run });
    this.save();
  }

  replace(runs: Runs): void {
    this.basis++;
    this.publish(runs);
    this.save();
  }

  /** Writes what is new and counts as a use. What fails to be written is tried again next time. */
  save(): void {
    const index = { usedAt: this.clock.now(), runs: this.current() };
    if (Object.keys(index.runs).length > 0) {
      this.lastSave = this.folder.save(index);
      this.lastSave
        .then(() => this.budget.account(this.folder.path, index.usedAt))
        .catch(() => {});
    }
  }

  /** Resolves once everything held is on the disk, and rejects when it cannot be put there. */
  flush(): Promise<void> {
    return this.lastSave.catch(() => {
      this.save();
      return this.lastSave;
    });
  }

  /** A run has no holes, so everything older goes with a lost piece. */
  private dropFrom(lost: Piece, compression: Run['compression']): void {
    const { [compression]: run, ...others } = this.current();
    if (run?.pieces.includes(lost)) {
      const pieces = run.pieces.slice(run.pieces.indexOf(lost) + 1);
      this.publish(
        pieces.length > 0
          ? { ...others, [compression]: { ...run, pieces, atStart: false } }
          : others,
      );
      this.save();
    }
  }
}
