import mapValues from 'lodash/mapValues';
import type { CalendarDate } from '../contract/calendar';
import { ZERO, type Exact } from './exact';
import type { Held, Holding } from './holding';
import { exchangeRate, markIn, type Quotes } from './prices';
import { dayChange, isClosed, net, valueOf, type Mark } from './valuation';

const FIGURES = [
  'value',
  'cost',
  'unrealized',
  'realized',
  'dividends',
  'dayChange',
] as const;
type FigureName = (typeof FIGURES)[number];

export interface Total {
  /** Null when no part of it is known. */
  amount: number | null;
  /** Whether a missing price or rate left something out. */
  partial: boolean;
}

export interface Totals {
  figures: Record<FigureName, Total>;
  /** Symbols left out for want of a price. */
  unpriced: string[];
  /** Currencies left out for want of a rate. */
  unconverted: string[];
}

/** A holding's share of each figure, in its own currency. Null needs a price. */
function contributions(
  holding: Holding,
  mark: Mark | null,
  today: CalendarDate,
): Record<FigureName, Exact | null> {
  const { steps, basis, realized, dividends } = holding;
  const value = valueOf(holding, mark?.lastPrice);
  const cost = net(basis);
  const lastDate = steps[steps.length - 1]?.entry.date ?? '';
  const unmarkedChange = isClosed(holding) && lastDate < today ? ZERO : null;
  return {
    value,
    cost,
    unrealized: value && value.minus(cost),
    realized,
    dividends,
    dayChange: mark ? dayChange(holding, mark) : unmarkedChange,
  };
}

/** Adds up holdings in one currency at current rates. What is unknown is left out, never guessed. */
export function totalHoldings(
  positions: readonly Held[],
  baseCurrency: string,
  quotes: Quotes,
  today: CalendarDate,
): Totals {
  const sums = Object.fromEntries(
    FIGURES.map(name => [name, { sum: ZERO, known: false, partial: false }]),
  ) as Record<FigureName, { sum: Exact; known: boolean; partial: boolean }>;
  const unpriced = new Set<string>();
  const unconverted = new Set<string>();

  for (const { symbol, holding } of positions) {
    const { currency } = holding;
    const rate = exchangeRate(quotes, currency, baseCurrency);
    const parts = contributions(
      holding,
      markIn(quotes, symbol, currency),
      today,
    );

    for (const name of FIGURES) {
      const part = parts[name];
      const total = sums[name];
      if (part?.isZero()) {
        // Nothing is nothing at any rate.
        continue;
      }
      if (part && rate) {
        total.sum = total.sum.plus(part.times(rate));
        total.known = true;
      } else {
        total.partial = true;
        if (part) {
          unconverted.add(currency);
        } else {
          unpriced.add(symbol);
        }
      }
    }
  }

  return {
    figures: mapValues(sums, ({ sum, known, partial }) => ({
      amount: partial && !known ? null : sum.toNumber(),
      partial,
    })),
    unpriced: [...unpriced],
    unconverted: [...unconverted],
  };
}
