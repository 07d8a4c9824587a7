import PQueue from 'p-queue';
import { shallowEqual } from 'react-redux';
import type { Compression, DayNumber } from '../../contract/calendar';
import { Refusal } from '../../services/callBackend';
import type { HistoryEdge, PriceSeries, Unsubscribe } from '../../types';
import { joinSeries } from '../../utils/series';
import type { Connection } from '../Connection';
import { Observable } from '../Observable';
import type { BarRepository } from './BarRepository';
import { sameBars } from './compare';
import { NoBars } from './download';
import { readView, type View } from './readView';
import { covers, type Span } from './run';

/** Enough for the widest zoom. */
const OPENING_BARS = 500;
/** About a page. Each new series costs the chart its indicators again, so it grows in long steps. */
const GROWTH_BARS = 900;
/** The backend's answers for a malformed symbol and for an unknown one. */
const NO_SUCH_SYMBOL = [400, 404];

export interface BarState {
  series: PriceSeries | null;
  /** It is `ready` whenever there is a series, cached or fresh. `unknown` means that the symbol has no bars. */
  status: 'loading' | 'ready' | 'offline' | 'failed' | 'unknown';
  edge: HistoryEdge;
  fetchedAt: number | null;
  /** The last refresh failed though the phone had a network. */
  stale: boolean;
}

function isUnknown(error: unknown): boolean {
  return (
    error instanceof NoBars ||
    (error instanceof Refusal && NO_SUCH_SYMBOL.includes(error.status))
  );
}

function sameParts(left: PriceSeries[], right: PriceSeries[]): boolean {
  return (
    left.length === right.length &&
    left.every((part, index) => sameBars(part, right[index]))
  );
}

/** What one chart shows of one symbol at one compression: the cache first, and the network for what it lacks. */
export class BarFeed extends Observable<BarState> {
  private readonly reads = new PQueue({ concurrency: 1 });
  private readonly wanted: Span = { count: 0, since: Infinity };
  private view: View | null = null;
  private series: PriceSeries | null = null;
  private refreshFault: 'offline' | 'failed' | 'unknown' | null = null;
  private pagingFault: 'offline' | 'failed' | null = null;
  private isOpen = false;
  private isPaging = false;

  constructor(
    private readonly bars: BarRepository,
    private readonly connection: Connection,
    private readonly symbol: string,
    private readonly compression: Compression,
  ) {
    super({
      series: null,
      status: 'loading',
      edge: 'more',
      fetchedAt: null,
      stale: false,
    });
  }

  /** Shows what is cached and follows changes to it. */
  open(): Unsubscribe {
    const stop = this.bars.watch(this.symbol, () => this.read());
    this.isOpen = true;
    this.bars.using(this.symbol, ({ held }) =>
      this.read().then(() => held.save()),
    );
    return () => {
      stop();
      this.isOpen = false;
      this.report();
    };
  }

  /** Fetches the newest bars. Its success lets failed paging go on. */
  readonly refresh = async (): Promise<boolean> => {
    if (!this.series && this.connection.mayTry()) {
      this.refreshFault = null;
      this.report();
    }
    try {
      await this.bars.using(this.symbol, history =>
        history.refresh(this.compression),
      );
      this.refreshFault = this.pagingFault = null;
      this.bars.using(this.symbol, history => history.recheck());
    } catch (error) {
      this.refreshFault = isUnknown(error)
        ? 'unknown'
        : this.connection.blame();
    }
    await this.reads.onIdle();
    this.report();
    return this.refreshFault === null || this.refreshFault === 'unknown';
  };

  /** Cheap enough to call on every frame. */
  readonly needBars = (total: number): void => {
    if (total > this.wanted.count) {
      this.wanted.count = total;
      this.report();
    }
  };

  /** Pages back to `day`, after an earlier failure too. `Infinity` withdraws the request. */
  needSince(day: DayNumber): void {
    this.wanted.since = day;
    if (day < Infinity) {
      this.pagingFault = null;
    }
    this.report();
  }

  readonly retry = (): void => {
    if (this.refreshFault) {
      this.refresh();
    }
    this.refreshFault = this.pagingFault = null;
    this.report();
  };

  private isShort(): boolean {
    const { isOpen, series, view, wanted } = this;
    return isOpen && !!series && !view?.atStart && !covers(series, wanted);
  }

  private async page(): Promise<void> {
    this.isPaging = true;
    try {
      await this.read();
      while (this.isShort()) {
        await this.bars.using(this.symbol, history =>
          history.extend(this.compression),
        );
        await this.read();
      }
    } catch {
      this.pagingFault = this.connection.blame();
    }
    this.isPaging = false;
    this.report();
  }

  /** Never gives up a bar that is already shown, so that a restatement leaves the view in place. */
  private nextSpan(): Span {
    const days = this.series?.day ?? [];
    const least = this.isShort() ? days.length + GROWTH_BARS : OPENING_BARS;
    return {
      count: Math.max(this.wanted.count, least),
      since: Math.min(this.wanted.since, days[0] ?? Infinity),
    };
  }

  private read(): Promise<void> {
    return this.reads.add(async () => {
      let asked: Span;
      do {
        asked = { ...this.wanted };
        const span = this.nextSpan();
        const view = await this.bars.using(this.symbol, ({ held }) =>
          readView(held, this.compression, span),
        );
        if (!view || !sameParts(view.parts, this.view?.parts ?? [])) {
          this.series = view && joinSeries(...view.parts);
        }
        this.view = view;
        this.report();
      } while (this.isShort() && !shallowEqual(asked, this.wanted));
    });
  }

  private report(): void {
    const { series, view, refreshFault } = this;
    const isShort = this.isShort();
    if (!isShort) {
      this.pagingFault = null;
    } else if (!this.isPaging && !this.pagingFault) {
      this.page();
    }
    const resting = view?.atStart ? 'start' : 'more';
    const state: BarState = {
      series,
      status: series ? 'ready' : refreshFault ?? 'loading',
      edge: isShort ? this.pagingFault ?? 'loading' : resting,
      fetchedAt: view?.fetchedAt ?? null,
      stale:
        series !== null && refreshFault !== null && refreshFault !== 'offline',
    };
    if (!shallowEqual(state, this.current())) {
      this.publish(state);
    }
  }
}
