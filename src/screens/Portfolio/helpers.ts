import upperFirst from 'lodash/upperFirst';
import type { Choice } from '../../components';
import { SIDES, type Held, type Side } from '../../ledger';
import type { CurrencyDisplay, Portfolio } from '../../types';
import { counted } from '../../utils/counted';
import {
  formatMoney,
  formatPercent,
  formatQuantity,
  priceDecimals,
} from '../../utils/format';

export const SIDE_LABELS: Record<Side, string> = {
  long: 'Long',
  short: 'Short',
};

export const CURRENCIES = [
  ['USD', 'US dollar'],
  ['EUR', 'Euro'],
  ['GBP', 'Pound sterling'],
  ['CAD', 'Canadian dollar'],
  ['AUD', 'Australian dollar'],
  ['INR', 'Indian rupee'],
  ['JPY', 'Japanese yen'],
  ['CHF', 'Swiss franc'],
].map(([code, name]) => ({ value: code, label: code, detail: name }));

type Figure = number | null | undefined;

/** Writes figures in one currency. */
export interface Money {
  amount(value: Figure): string;
  signed(value: Figure): string;
  /** A price a share, with as many places as its size needs. */
  price(value: Figure): string;
  /** A price that the user entered, with every place that they gave. */
  entered(value: number): string;
  /** `+$100.00 (+10.00%)` */
  profit(value: number | null, percent: number | null): string;
}

export function moneyIn(
  currency: string,
  display: CurrencyDisplay,
  symbol?: string,
): Money {
  const write = (value: Figure, decimals?: number) =>
    formatMoney(value, currency, display, { decimals });
  const signed = (value: Figure) =>
    formatMoney(value, currency, display, { signed: true });
  return {
    signed,
    amount: value => write(value),
    price: value => write(value, priceDecimals(value, symbol)),
    entered(value) {
      const [, places = ''] = formatQuantity(value).split('.');
      return write(value, Math.max(2, places.length));
    },
    profit: (value, percent) =>
      value === null
        ? 'No price yet'
        : `${signed(value)} (${formatPercent(percent)})`,
  };
}

/** `10 @ $100.00` */
export function lot(quantity: number, price: string): string {
  return `${formatQuantity(quantity)} @ ${price}`;
}

/** `3 open positions`. A long and a short in one symbol are two. */
export function positionCount(positions: readonly Held[]): string {
  const open = positions.flatMap(({ holding }) =>
    SIDES.filter(side => !holding.shares[side].isZero()),
  );
  return upperFirst(counted(open.length, 'open position'));
}

export function portfolioChoice({
  id,
  name,
  baseCurrency,
}: Portfolio): Choice<string> {
  return { value: id, label: name, detail: baseCurrency };
}
