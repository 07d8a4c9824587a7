import clamp from 'lodash/clamp';
import pickBy from 'lodash/pickBy';
import PQueue from 'p-queue';
import { shallowEqual } from 'react-redux';
import { toCalendarDate, type CalendarDate } from '../../contract/calendar';
import { Observable } from '../Observable';
import type { BarRepository } from './BarRepository';
import type { HeldBars } from './HeldBars';
import { runEnd, runStart, type Runs } from './run';
import type { SymbolHistory } from './SymbolHistory';

const AT_A_TIME = 2;

/** `unsaved` means that the bars came and the disk would not take them. */
export type KeptState =
  | { phase: 'downloading' | 'interrupted' | 'unsaved'; fraction: number }
  | { phase: 'complete'; since: CalendarDate };

/** A kept symbol with no state is waiting its turn. */
export type KeptStates = Record<string, KeptState | undefined>;

/** One page of months reaches back 83 years, and so tells how far the days have to go. */
function fractionHeld({ D: days, M: months }: Runs): number {
  if (!days || !months) {
    return 0;
  }
  const whole = runEnd(days) - runStart(months) + 1;
  return clamp((runEnd(days) - runStart(days)) / whole, 0, 1);
}

function flush(held: HeldBars): Promise<'unsaved' | void> {
  return held.flush().catch(() => 'unsaved' as const);
}

/** Downloads kept symbols' whole daily histories. Each page is saved as it comes, so a download resumes where it stopped. */
export class KeptHistories extends Observable<KeptStates> {
  private readonly queue = new PQueue({ concurrency: AT_A_TIME });
  private readonly busy = new Set<string>();
  private symbols = new Set<string>();

  constructor(private readonly bars: BarRepository) {
    super({});
  }

  /** Sets which symbols are kept. The download of any other stops after its present page. */
  keep(symbols: readonly string[]): void {
    this.symbols = new Set(symbols);
    this.bars.protect(symbols);
    this.publish(pickBy(this.current(), (_, key) => this.symbols.has(key)));
  }

  /** Downloads whatever is missing. Resolves with false when a download was interrupted. */
  readonly resume = async (): Promise<boolean> => {
    for (const symbol of this.symbols) {
      if (!this.busy.has(symbol)) {
        this.busy.add(symbol);
        this.queue.add(() =>
          this.bars.using(symbol, history => this.complete(symbol, history)),
        );
      }
    }
    await this.queue.onIdle();
    return Object.values(this.current()).every(
      state => state?.phase !== 'interrupted',
    );
  };

  private async complete(
    symbol: string,
    history: SymbolHistory,
  ): Promise<void> {
    const { held } = history;
    let runs = await held.consult(current => current);
    let fault: 'interrupted' | 'unsaved' | void = await flush(held);
    while (!fault && this.symbols.has(symbol) && !runs.D?.atStart) {
      this.report(symbol, {
        phase: 'downloading',
        fraction: fractionHeld(runs),
      });
      const step =
        runs.D && !runs.M ? history.refresh('M') : history.extend('D');
      fault = await step.then(
        () => flush(held),
        () => 'interrupted' as const,
      );
      runs = held.current();
    }
    this.busy.delete(symbol);
    if (fault) {
      this.report(symbol, { phase: fault, fraction: fractionHeld(runs) });
    } else if (runs.D) {
      this.report(symbol, {
        phase: 'complete',
        since: toCalendarDate(runStart(runs.D)),
      });
    }
  }

  private report(symbol: string, state: KeptState): void {
    const states = this.current();
    if (this.symbols.has(symbol) && !shallowEqual(states[symbol], state)) {
      this.publish({ ...states, [symbol]: state });
    }
  }
}
