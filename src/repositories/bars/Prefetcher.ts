import PQueue from 'p-queue';
import type { Clock } from '../../services/types';
import type { Connection } from '../Connection';
import type { BarRepository } from './BarRepository';
import type { BarApi, SymbolHistory } from './SymbolHistory';

const AT_A_TIME = 3;
/** Well under the backend's rate limit, so that a long list never earns a pause. */
const REQUESTS_PER_ROUND = 60;
const FRESH_MS = 6 * 60 * 60_000;
const RETRY_MS = 10 * 60_000;

/** Quietly keeps recent daily bars on the phone, for charts that were never opened. */
export class Prefetcher {
  private readonly queue = new PQueue({ concurrency: AT_A_TIME });
  private readonly dueAt = new Map<string, number>();
  private readonly failed = new Set<string>();
  private allowance = 0;
  private readonly meteredApi: BarApi = {
    bars: (...page) => {
      this.allowance--;
      return this.quietApi.bars(...page);
    },
  };

  constructor(
    private readonly bars: BarRepository,
    private readonly connection: Connection,
    private readonly quietApi: BarApi,
    private readonly clock: Clock,
  ) {}

  /** Replaces what is left of the last round. Resolves with false when the connection cut this one short. */
  async round(symbols: readonly string[]): Promise<boolean> {
    this.queue.clear();
    this.allowance = REQUESTS_PER_ROUND;
    for (const symbol of symbols.filter(each => this.isDue(each))) {
      this.queue.add(async () => {
        await this.connection.idle();
        if (this.isDue(symbol)) {
          await this.bars.using(symbol, history => this.topUp(symbol, history));
        }
      });
    }
    await this.queue.onIdle();
    if (this.connection.current() === 'online') {
      return true;
    }
    // Only a symbol that failed while all else works is left alone for a while.
    this.failed.forEach(symbol => this.dueAt.delete(symbol));
    this.failed.clear();
    return false;
  }

  /** Ends the round, and has the next one look at every symbol again. */
  reset(): void {
    this.queue.clear();
    this.dueAt.clear();
  }

  private isDue(symbol: string): boolean {
    return (
      this.allowance > 0 &&
      this.connection.current() === 'online' &&
      (this.dueAt.get(symbol) ?? 0) <= this.clock.now()
    );
  }

  private async topUp(symbol: string, history: SymbolHistory): Promise<void> {
    const now = this.clock.now();
    this.dueAt.set(symbol, now + RETRY_MS);
    const fetchedAt = await history.held.consult(runs => runs.D?.fetchedAt);
    if (fetchedAt && Math.abs(now - fetchedAt) < FRESH_MS) {
      this.dueAt.set(symbol, fetchedAt + FRESH_MS);
      return;
    }
    if (this.allowance <= 0) {
      this.dueAt.delete(symbol);
      return;
    }
    try {
      await history.refresh('D', this.meteredApi);
      await history.recheck(this.meteredApi);
      this.dueAt.delete(symbol);
    } catch {
      this.failed.add(symbol);
    }
  }
}
