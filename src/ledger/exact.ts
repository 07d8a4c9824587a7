import Decimal from 'decimal.js';

/** Enough digits to hold the product of any two stored numbers without rounding. */
export const Exact = Decimal.clone({ precision: 34 });
export type Exact = Decimal;

export const ZERO = new Exact(0);
export const ONE = new Exact(1);
