import PQueue from 'p-queue';
import type { Compression, DayNumber } from '../../contract/calendar';
import type { MarketApi } from '../../services/marketApi';
import type { Clock } from '../../services/types';
import {
  firstRun,
  refetchAll,
  withNewest,
  withOlder,
  type Work,
} from './changes';
import { Restated } from './download';
import type { HeldBars } from './HeldBars';
import { runStart, type Run } from './run';

/** One of the two ways in which a run grows. */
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

/** Grows one symbol's runs from the network, with one request in flight for each compression. */
export class SymbolHistory {
  private readonly turns: Partial<Record<Compression, PQueue>> = {};

  constructor(
    private readonly symbol: string,
    readonly held: HeldBars,
    private readonly api: MarketApi,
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

  private async grow(
    compression: Compression,
    growth: Growth,
    api: MarketApi,
  ): Promise<void> {
    const { held, clock } = this;
    const fetchPage = api.bars.bind(api, this.symbol);
    const mark = (): Promise<number | undefined> =>
      held.consult(({ [compression]: run }) => run && growth.mark(run));
    const asked = await mark();

    this.turns[compression] ??= new PQueue({ concurrency: 1 });
    await this.turns[compression].add(async () => {
      let done = asked !== ((await mark()) ?? asked);
      while (!done) {
        done = await held.consult(runs =>
          this.attempt({ held, runs, fetchPage, clock }, compression, growth),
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
