import memoize from 'lodash/memoize';
import sortedIndexBy from 'lodash/sortedIndexBy';
import {
  toCalendarDate,
  toDayNumber,
  weekdayOf,
  type Compression,
} from '../../../src/contract/calendar';
import {
  BARS_PER_PAGE,
  type Bar,
  type NewsItem,
} from '../../../src/contract/market';
import { rollUp } from '../../../src/contract/rollUp';
import type { Backend } from '../../../src/services/types';

const SATURDAY = 5;
const cents = (price: number) => Math.round(price * 100) / 100;

function barOn(day: number): Bar {
  const close = cents(100 + 40 * Math.sin(day / 90) + 3 * Math.sin(day));
  const open = cents(close + Math.sin(day * 7));
  return {
    date: toCalendarDate(day),
    open,
    high: cents(Math.max(open, close) + 0.5),
    low: cents(Math.min(open, close) - 0.5),
    close,
    volume: Math.round(5e6 + 1e6 * Math.sin(day * 3)),
  };
}

function weekdays(from: number, count: number, step: 1 | -1) {
  const bars: Bar[] = [];
  for (let day = from; bars.length < count; day += step) {
    if (weekdayOf(day) < SATURDAY) {
      bars.push(barOn(day));
    }
  }
  return bars;
}

export const makeDays = (count: number, last = '2024-06-07') =>
  weekdays(toDayNumber(last), count, -1).reverse();

export function makeQuote(symbol: string, changes = {}) {
  return {
    symbol,
    name: `${symbol} Inc.`,
    exchange: 'NASDAQ',
    type: 'stock',
    currency: 'USD',
    lastPrice: 110,
    change: 1,
    changePct: 0.9,
    quotedAt: '2024-06-07T15:00:00Z',
    ...changes,
  };
}

export function makeStory(day: number, symbol: string | null): NewsItem {
  return {
    id: String(day),
    symbol,
    headline: `Story ${day} – shares move`,
    source: 'Example Wire',
    summary: '',
    url: `https://example.com/${day}`,
    publishedAt: `2024-06-0${day}T09:00:00Z`,
  };
}

const reply = (status: number, text: string) =>
  ({ ok: status === 200, status, text: async () => text } as Response);

const refusal = (status: number) =>
  reply(status, JSON.stringify({ error: { code: 'NO', message: 'No' } }));

const FAULTS = {
  rateLimited: async () => refusal(429),
  sourceDown: async () => refusal(502),
  loginPage: async () => reply(200, '<html>Sign in to this network</html>'),
  hang: (signal?: AbortSignal | null) =>
    new Promise<Response>((_, reject) =>
      signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    ),
};

/** One state of a symbol's history, at each compression. */
const toVersion = (days: Bar[]) =>
  memoize((compression: Compression) => rollUp(days, compression));

/** The backend's market routes in this process, with a history that a test can rewrite. */
export class Market implements Backend {
  url = '';
  pageSize = BARS_PER_PAGE;
  fault: keyof typeof FAULTS | null = null;
  requests: string[] = [];
  quotes = new Map<string, object>();
  news: NewsItem[] = [];
  /** Every version that each symbol has had, oldest first. */
  versions = new Map<string, ReturnType<typeof toVersion>[]>();
  /** Runs after a reply is worked out and before it is delivered. */
  inTransit: (address: string) => unknown = () => {};

  constructor(histories: Record<string, Bar[]> = {}) {
    Object.entries(histories).forEach(entry => this.publish(...entry));
  }

  bars(symbol: string, compression: Compression = 'D') {
    return this.versions.get(symbol)!.at(-1)!(compression);
  }

  publish(symbol: string, days: Bar[]) {
    const earlier = this.versions.get(symbol) ?? [];
    this.versions.set(symbol, [...earlier, toVersion(days)]);
    this.quotes.set(symbol, makeQuote(symbol));
  }

  addDays(symbol: string, count: number) {
    const days = this.bars(symbol);
    const next = toDayNumber(days.at(-1)!.date) + 1;
    this.publish(symbol, [...days, ...weekdays(next, count, 1)]);
  }

  /** Raises one bar's close. The newest, by default, as trading does. */
  raise(symbol: string, index = -1) {
    const days = this.bars(symbol);
    const bar = days.at(index)!;
    const close = bar.high + 50;
    this.publish(symbol, days.with(index, { ...bar, close, high: close }));
  }

  split(symbol: string, ratio: number) {
    const days = this.bars(symbol).map(bar => ({
      date: bar.date,
      open: bar.open / ratio,
      high: bar.high / ratio,
      low: bar.low / ratio,
      close: bar.close / ratio,
      volume: bar.volume && bar.volume * ratio,
    }));
    this.publish(symbol, days);
  }

  /** Delays matching replies until the returned function is called. */
  hold(pattern = /./) {
    let release!: () => void;
    const gate = new Promise<void>(resolve => (release = resolve));
    this.inTransit = address => pattern.test(address) && gate;
    return release;
  }

  /** The matching requests made since this was last called. */
  takeRequests(pattern = /./) {
    return this.requests.splice(0).filter(address => pattern.test(address));
  }

  async fetch(address: string, init?: RequestInit) {
    this.requests.push(address);
    const response = this.fault
      ? await FAULTS[this.fault](init?.signal)
      : this.answer(new URL(address, 'https://backend.invalid'));
    await this.inTransit(address);
    return response;
  }

  private answer({ pathname, searchParams }: URL) {
    const { symbol, symbols, compression, before } =
      Object.fromEntries(searchParams);
    const asked: (string | null)[] = symbols?.split(',') ?? [null];
    let rows: unknown[];
    if (pathname === '/quotes') {
      rows = asked.flatMap(each => this.quotes.get(each!) ?? []);
    } else if (pathname === '/news') {
      rows = this.news.filter(item => asked.includes(item.symbol));
    } else if (this.versions.has(symbol)) {
      const bars = this.bars(symbol, compression as Compression);
      const end = sortedIndexBy<{ date: string }>(
        bars,
        { date: before ?? '9999' },
        'date',
      );
      rows = bars.slice(Math.max(0, end - this.pageSize), end);
    } else {
      return refusal(404);
    }
    return reply(200, JSON.stringify(rows));
  }
}
