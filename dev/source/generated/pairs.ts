import type { DayNumber } from '../../../src/contract/calendar';
import type { Bar } from '../../../src/contract/market';
import type { Instrument } from '../Instrument';
import { mapPrices, toTick } from '../prices';
import { walkPrices, type Course } from './priceWalk';

type Currency = [
  code: string,
  name: string,
  dailyMovePercent: number,
  inDollars: Course,
];

/** In the order that the market names them in a pair. All start in the same year. */
// prettier-ignore
const CURRENCIES: Currency[] = [
  ['EUR', 'Euro', 0.45, [[2004, 1.26], [2008.4, 1.55], [2015.2, 1.1], [2022.7, 1], [2026, 1.14]]],
  ['GBP', 'British Pound', 0.5, [[2004, 1.8], [2007.8, 2.04], [2009, 1.5], [2016.4, 1.46], [2016.8, 1.25], [2026, 1.32]]],
  ['AUD', 'Australian Dollar', 0.6, [[2004, 0.75], [2011.5, 1.06], [2016, 0.73], [2026, 0.66]]],
  ['USD', 'US Dollar', 0, [[2004, 1]]],
  ['CAD', 'Canadian Dollar', 0.38, [[2004, 0.77], [2011.5, 1.03], [2016, 0.75], [2026, 0.72]]],
  ['CHF', 'Swiss Franc', 0.48, [[2004, 0.8], [2011.6, 1.15], [2019, 1], [2026, 1.22]]],
  ['INR', 'Indian Rupee', 0.25, [[2004, 0.022], [2011, 0.022], [2026, 0.0115]]],
  ['JPY', 'Japanese Yen', 0.55, [[2004, 0.0093], [2012, 0.0128], [2021, 0.0094], [2024, 0.0067]]],
];

function walkInDollars(
  [code, , move, course]: Currency,
  today: DayNumber,
): Bar[] {
  return walkPrices(
    { seed: code, market: null, course, volatility: move / 100, volume: 0 },
    today,
  );
}

/** Every pair comes from the same dollar rates, so converting by any route agrees. */
function cross(base: Bar, counter: Bar): Bar {
  const above = (bar: Bar) => bar.high / Math.max(bar.open, bar.close);
  const below = (bar: Bar) => Math.min(bar.open, bar.close) / bar.low;
  const open = base.open / counter.open;
  const close = base.close / counter.close;
  return {
    date: base.date,
    open,
    high: Math.max(open, close) * Math.max(above(base), below(counter)),
    low: Math.min(open, close) / Math.max(below(base), above(counter)),
    close,
    volume: null,
  };
}

function toInstrument(base: Currency, counter: Currency): Instrument {
  const [baseCode, baseName] = base;
  const [currency, counterName] = counter;
  return {
    listing: {
      symbol: `${baseCode}/${currency}`,
      name: `${baseName} / ${counterName}`,
      exchange: 'FX',
      type: 'fx',
      currency,
    },
    market: null,
    trading: true,
    history(today) {
      const counterBars = walkInDollars(counter, today);
      return walkInDollars(base, today).map((bar, index) =>
        mapPrices(cross(bar, counterBars[index]), price => toTick(price, 'fx')),
      );
    },
  };
}

/** Each pair the usual way round, and then each one inverted. */
export function generatedPairs(): Instrument[] {
  const usual = CURRENCIES.flatMap((base, index) =>
    CURRENCIES.slice(index + 1).map(counter => ({ base, counter })),
  );
  return [
    ...usual.map(({ base, counter }) => toInstrument(base, counter)),
    ...usual.map(({ base, counter }) => toInstrument(counter, base)),
  ];
}
