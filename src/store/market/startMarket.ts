import type { Unsubscribe } from '../../types';

export const startMarket = () => (): Unsubscribe => () => {};
