import type { Clock } from '../../services/types';
import type { Unsubscribe } from '../../types';
import type { CacheFiles } from '../cache/CacheFiles';
import { BarFolder, pathOf } from './BarFolder';
import { BAR_CACHE_BYTES, CacheBudget } from './CacheBudget';
import { HeldBars } from './HeldBars';
import { SymbolHistory, type BarApi } from './SymbolHistory';

interface Lease {
  history: SymbolHistory;
  users: number;
}

/** Hands out each symbol's one history, which stays in memory only while it is in use. */
export class BarRepository {
  readonly budget: CacheBudget;
  private readonly leases = new Map<string, Lease>();
  private kept = new Set<string>();

  constructor(
    private readonly api: BarApi,
    private readonly quietApi: BarApi,
    private readonly clock: Clock,
    private readonly files: CacheFiles,
    capBytes = BAR_CACHE_BYTES,
  ) {
    this.budget = new CacheBudget(
      files,
      capBytes,
      path => this.kept.has(path) || this.leases.has(path),
    );
  }

  async using<T>(
    symbol: string,
    task: (history: SymbolHistory) => Promise<T>,
  ): Promise<T> {
    const [history, release] = this.lease(symbol);
    try {
      return await task(history);
    } finally {
      release();
    }
  }

  /** Holds the symbol's history in memory, and reports each change to it. */
  watch(symbol: string, onChange: () => void = () => {}): Unsubscribe {
    const [history, release] = this.lease(symbol);
    const unsubscribe = history.held.subscribe(onChange);
    return () => {
      unsubscribe();
      release();
    };
  }

  /** Names the symbols that are never removed to make room. */
  protect(symbols: readonly string[]): void {
    this.kept = new Set(symbols.map(pathOf));
  }

  clear(): Promise<void> {
    this.leases.forEach(({ history }) => history.held.replace({}));
    return this.budget.clear();
  }

  private lease(symbol: string): [SymbolHistory, Unsubscribe] {
    const path = pathOf(symbol);
    const lease = this.leases.get(path) ?? {
      history: this.open(symbol),
      users: 0,
    };
    this.leases.set(path, lease);
    lease.users++;
    return [
      lease.history,
      () => {
        if (--lease.users === 0) {
          this.leases.delete(path);
        }
      },
    ];
  }

  private open(symbol: string): SymbolHistory {
    const folder = new BarFolder(this.files, pathOf(symbol));
    const held = new HeldBars(folder, this.budget, this.clock);
    return new SymbolHistory(symbol, held, this.api, this.quietApi, this.clock);
  }
}
