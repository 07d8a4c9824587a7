export interface Limits {
  lists: number;
  /** In one list. */
  symbols: number;
  portfolios: number;
  /** Only active alerts count. */
  alerts: number;
}

export type LimitName = keyof Limits;

export const FREE_LIMITS: Limits = {
  lists: 3,
  symbols: 50,
  portfolios: 1,
  alerts: 5,
};

export const PREMIUM_LIMITS: Limits = {
  lists: Infinity,
  symbols: Infinity,
  portfolios: Infinity,
  alerts: 100,
};
