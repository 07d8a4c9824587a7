import { NO_TERMS } from '../../src/ledger';

export const TODAY = '2024-06-03';

let made = 0;

/** Entries are stamped in the order that they are made. */
export function entry(type, date, fields = {}) {
  made += 1;
  return {
    ...NO_TERMS,
    id: `entry-${made}`,
    createdAt: new Date(Date.UTC(2024, 5, 3) + made).toISOString(),
    currency: 'USD',
    type,
    date,
    ...fields,
  };
}

const trade =
  type =>
  (date, quantity, price, fields = {}) =>
    entry(type, date, { quantity, price, ...fields });

export const buy = trade('Buy');
export const sell = trade('Sell');
export const short = trade('Short');
export const cover = trade('Cover');

export const split = (date, ratioTo, ratioFrom) =>
  entry('Split', date, { ratioTo, ratioFrom });

export const dividend = (date, amount, fields = {}) =>
  entry('Dividend', date, { amount, ...fields });

export const quote = (symbol, lastPrice, fields = {}) => ({
  symbol,
  name: symbol,
  exchange: 'NASDAQ',
  type: 'stock',
  currency: 'USD',
  lastPrice,
  change: 0,
  changePct: 0,
  quotedAt: `${TODAY}T15:00:00Z`,
  tradingDate: TODAY,
  ...fields,
});
