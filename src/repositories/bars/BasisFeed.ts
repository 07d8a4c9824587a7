import findLast from 'lodash/findLast';
import PQueue from 'p-queue';
import { shallowEqual } from 'react-redux';
import {
  toDayNumber,
  type CalendarDate,
  type Compression,
} from '../../contract/calendar';
import type { Unsubscribe } from '../../types';
import { countBefore } from '../../utils/series';
import { Observable } from '../Observable';
import type { BarRepository } from './BarRepository';
import type { HeldBars } from './HeldBars';
import { nextPeriod } from './periods';
import { runEnd, runStart } from './run';
import type { SymbolHistory } from './SymbolHistory';

export interface BarAddress {
  date: CalendarDate;
  compression: Compression;
}

export const keyOf = (bar: BarAddress): string => bar.compression + bar.date;

/** A finished bar's close, read from one piece: its own run's, or else the days'. */
function readClose(held: HeldBars, bar: BarAddress): Promise<number | null> {
  const start = toDayNumber(bar.date);
  const end = nextPeriod(start, bar.compression);
  return held.consult(async runs => {
    for (const run of [runs[bar.compression], runs.D]) {
      const piece = findLast(run?.pieces, ({ first }) => first < end);
      if (run && piece && end <= runEnd(run)) {
        const [series] = await held.read(run, [piece]);
        const index = countBefore(series, end) - 1;
        return series.day[index] >= start ? series.close[index] : null;
      }
    }
    return null;
  });
}

async function fetchBar(
  history: SymbolHistory,
  { date, compression }: BarAddress,
): Promise<void> {
  const day = toDayNumber(date);
  let run = history.held.current()[compression];
  if (!run || runEnd(run) <= day) {
    await history.refresh(compression);
    run = history.held.current()[compression];
  }
  while (run && !run.atStart && runStart(run) > day) {
    await history.extend(compression);
    run = history.held.current()[compression];
  }
}

/** The present closes of single bars, by `keyOf`. They come from the chart's own runs, and so share its price basis. */
export class BasisFeed extends Observable<Record<string, number | null>> {
  private readonly reads = new PQueue({ concurrency: 1 });
  private asked: readonly BarAddress[] = [];

  constructor(
    private readonly bars: BarRepository,
    private readonly symbol: string,
  ) {
    super({});
  }

  open(): Unsubscribe {
    return this.bars.watch(this.symbol, () => this.read());
  }

  /** Follows these bars, fetching those that the cache lacks. Resolves with whether that succeeded. */
  follow(asked: readonly BarAddress[]): Promise<boolean> {
    this.asked = asked;
    return this.bars
      .using(this.symbol, async history => {
        await this.read();
        for (const bar of asked) {
          if (this.current()[keyOf(bar)] === null) {
            await fetchBar(history, bar);
            await this.reads.onIdle();
          }
        }
        return true;
      })
      .catch(() => false);
  }

  private read(): Promise<void> {
    return this.reads.add(() =>
      this.bars.using(this.symbol, async ({ held }) => {
        const closes: Record<string, number | null> = {};
        for (const bar of this.asked) {
          closes[keyOf(bar)] ??= await readClose(held, bar);
        }
        if (!shallowEqual(closes, this.current())) {
          this.publish(closes);
        }
      }),
    );
  }
}
