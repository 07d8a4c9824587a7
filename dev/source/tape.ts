import { cleanBars, type SourceBar } from '../../server/market/cleanBars';
import {
  DAY_MS,
  toCalendarDate,
  toDayNumber,
} from '../../src/contract/calendar';
import type { Bar, Quote } from '../../src/contract/market';
import { isOpen, marketDays } from './exchanges';
import { seededRandom } from './generated/seededRandom';
import type { Instrument } from './Instrument';
import { mapPrices, toTick } from './prices';
import { quoteOf } from './quoteOf';

/** Enough rows to cover a year, even of a market that never closes. */
const YEAR_OF_ROWS = 366;
const SESSION_DAYS = 7 / 24;
const CLOSING_TIME_MS = (21 / 24) * DAY_MS;
/** The waves that move a price inside its day's range: period in seconds, and share of the range. */
const WAVES = [
  [9000, 0.28],
  [700, 0.14],
  [47, 0.06],
];

/** One instrument's prices as they stand now, and the ways to change them. */
export interface Tape {
  rows(): SourceBar[];
  quote(): Quote;
  /** Holds the price there until the next change. */
  setPrice(price: number, previousClose?: number): void;
  movePrice(percent: number): void;
  split(ratio: number): void;
  addBar(): void;
}

function closingAt(bar: Bar, close: number): Bar {
  return {
    ...bar,
    close,
    high: Math.max(bar.high, close),
    low: Math.min(bar.low, close),
  };
}

export function createTape(
  instrument: Instrument,
  now: () => number,
  moving: boolean,
): Tape {
  const { listing, market, trading } = instrument;
  const phase = seededRandom(listing.symbol).uniform() * 2 * Math.PI;
  const clean = (some: SourceBar[]) => cleanBars(listing.symbol, some).bars;
  let settled: SourceBar[] = [];
  let settledOn: number | undefined;
  let shares = instrument.shares;
  /** Once changed by hand, a tape no longer follows the clock. */
  let held = false;

  function whileTrading(bar: Bar): Bar {
    const seconds = Math.floor(now() / 1000);
    const place = WAVES.reduce(
      (sum, [period, share]) =>
        sum + share * Math.sin(phase + (2 * Math.PI * seconds) / period),
      0.5,
    );
    const elapsed =
      (marketDays(market, seconds * 1000) - toDayNumber(bar.date)) /
      SESSION_DAYS;
    return {
      ...closingAt(
        bar,
        toTick(bar.low + place * (bar.high - bar.low), listing.type),
      ),
      volume:
        bar.volume && Math.round(bar.volume * Math.min(1, 0.2 + 0.8 * elapsed)),
    };
  }

  function rows(): SourceBar[] {
    if (held) {
      return settled;
    }
    const today = Math.floor(marketDays(market, now()));
    if (settledOn !== today) {
      settled = instrument.history(today);
      settledOn = today;
    }
    return trading && moving
      ? settled.slice(0, -1).concat(clean(settled.slice(-1)).map(whileTrading))
      : settled;
  }

  const recentBars = () => clean(rows().slice(-YEAR_OF_ROWS));

  function hold(changed: SourceBar[]): void {
    settled = changed;
    held = true;
  }

  function quote(): Quote {
    const bars = recentBars();
    const closedAt = Date.parse(bars[bars.length - 1].date) + CLOSING_TIME_MS;
    return quoteOf(
      listing,
      bars,
      shares,
      trading || held ? now() : Math.min(now(), closedAt),
    );
  }

  function setPrice(price: number, previousClose?: number): void {
    const [newest, previous] = recentBars().reverse();
    const changed = [closingAt(newest, price)];
    if (previous && previousClose) {
      changed.push(closingAt(previous, previousClose));
    }
    hold(rows().map(row => changed.find(bar => bar.date === row.date) ?? row));
  }

  return {
    rows,
    quote,
    setPrice,

    movePrice: percent =>
      setPrice(toTick(quote().lastPrice * (1 + percent / 100), listing.type)),

    split(ratio) {
      shares &&= shares * ratio;
      hold(
        rows().map(row => ({
          ...mapPrices(row, price => Number((price / ratio).toPrecision(12))),
          volume: row.volume && Math.round(row.volume * ratio),
        })),
      );
    },

    addBar() {
      const before = rows();
      const [{ date: lastDate, close: open, volume }] = clean(before.slice(-1));
      let day = toDayNumber(lastDate) + 1;
      while (!isOpen(market, day)) {
        day++;
      }
      const date = toCalendarDate(day);
      const { normal } = seededRandom(listing.symbol + date);
      const near = () => toTick(open * Math.exp(0.01 * normal()), listing.type);
      hold(
        before.concat(
          clean([
            { date, open, high: near(), low: near(), close: near(), volume },
          ]),
        ),
      );
    },
  };
}
