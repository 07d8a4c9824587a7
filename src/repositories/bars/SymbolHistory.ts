import noop from 'lodash/noop';
import PQueue from 'p-queue';
import {
  DAY_MS,
  type Compression,
  type DayNumber,
} from '../../contract/calendar';
import type { MarketApi } from '../../services/marketApi';
import type { Clock } from '../../services/types';
import { firstRun, withNewest, withOlder, type Work } from './changes';
import { Restated } from './download';
import type { HeldBars } from './HeldBars';
import { confirmWhole, refetchAll } from './refetch';
import { runStart, type Run, type Runs } from './run';

const RECHECK_MS = 7 * DAY_MS;
const RECHECK_RETRY_MS = 10 * 60_000;

export type BarApi = Pick<MarketApi, 'bars'>;

/** One of the ways in which a run changes. */
interface Growth {
  apply(work: Work, run: Run): Promise<Run>;
  /** Changes when the run has grown this way, so that two callers share one request. */
  mark(run: Run): number;
  /** How far back a refetch must reach to do this growth's job too. */
  reach(run: Run): DayNumber;
}

const NEWER: Growth = {
  apply: withNewest,
  mark: run => run.edition,
  reach: () => Infinity,
};

const OLDER: Growth = {
  // A reader who lacks bars of a complete run is seeing newer days in its place.
  apply: (work, run) => (run.atStart ? withNewest : withOlder)(work, run),
  mark: run => (run.atStart ? -Infinity : runStart(run)),
  reach: run => runStart(run) - 1,
};

const AFRESH: Growth = {
  apply: () => Promise.reject(new Restated()),
  mark: run => run.checkedAt ?? 0,
  reach: () => Infinity,
};

/** Grows one symbol's runs from the network, with one request in flight for each compression. */
export class SymbolHistory {
  private readonly turns: Partial<Record<Compression, PQueue>> = {};
  private recheckBegunAt = -Infinity;

  constructor(
    private readonly symbol: string,
    readonly held: HeldBars,
    private readonly api: BarApi,
    private readonly quietApi: BarApi,
    private readonly clock: Clock,
  ) {}

  /** Fetches the newest bars. */
  refresh(compression: Compression, api = this.api): Promise<void> {
    return this.grow(compression, NEWER, api);
  }

  /** Fetches one page of older bars. */
  extend(compression: Compression): Promise<void> {
    return this.grow(compression, OLDER, this.api);
  }

  /**
   * Once a week, compares each whole run with the source, for corrections that are
   * too old for a refresh to meet. Nobody waits for it, and it never rejects.
   */
  async recheck(api = this.quietApi): Promise<void> {
    const now = this.clock.now();
    const runs = await this.held.consult(current => current);
    const due = Object.values(runs).filter(
      ({ checkedAt = 0 }) => Math.abs(now - checkedAt) >= RECHECK_MS,
    );
    if (due.length > 0 && now - this.recheckBegunAt >= RECHECK_RETRY_MS) {
      this.recheckBegunAt = now;
      await this.compare(due, api).catch(noop);
    }
  }

  /** It takes no turn until it finds a difference, so paging and refreshing go on meanwhile. */
  private async compare(due: Run[], api: BarApi): Promise<void> {
    const { held } = this;
    const { basis } = held;
    for (const run of due) {
      try {
        await confirmWhole(this.workOn(held.current(), api), run);
      } catch (error) {
        if (error instanceof Restated && basis === held.basis) {
          await this.grow(run.compression, AFRESH, api);
        }
        return;
      }
      const grown = held.current()[run.compression];
      if (!grown || basis !== held.basis) {
        return;
      }
      held.put({ ...grown, checkedAt: this.recheckBegunAt });
    }
  }

  private workOn(runs: Runs, api: BarApi): Work {
    const { held, clock, symbol } = this;
    return { held, runs, clock, fetchPage: api.bars.bind(api, symbol) };
  }

  private async grow(
    compression: Compression,
    growth: Growth,
    api: BarApi,
  ): Promise<void> {
    const { held } = this;
    const mark = (): Promise<number | undefined> =>
      held.consult(({ [compression]: run }) => run && growth.mark(run));
    const asked = await mark();

    this.turns[compression] ??= new PQueue({ concurrency: 1 });
    await this.turns[compression].add(async () => {
      let done = asked !== ((await mark()) ?? asked);
      while (!done) {
        done = await held.consult(runs =>
          this.attempt(this.workOn(runs, api), compression, growth),
        );
      }
    });
  }

  /** False when the runs changed under the request, which must then be made again. */
  private async attempt(
    work: Work,
    compression: Compression,
    growth: Growth,
  ): Promise<boolean> {
    const { held } = this;
    const { basis } = held;
    const run = work.runs[compression];
    let commit: () => void;
    try {
      const grown = await (run
        ? growth.apply(work, run)
        : firstRun(work, compression));
      commit =
        Object.keys(work.runs).length > 0
          ? () => held.put(grown)
          : () => held.replace({ [compression]: grown });
    } catch (error) {
      if (!(error instanceof Restated)) {
        throw error;
      }
      const reach = run ? growth.reach(run) : Infinity;
      const runs = await refetchAll(work, compression, reach);
      commit = () => held.replace(runs);
    }
    if (basis !== held.basis || run !== held.current()[compression]) {
      return false;
    }
    commit();
    return true;
  }
}
