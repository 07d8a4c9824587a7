import type { Unsubscribe } from '../../types';

export const startPremium = () => (): Unsubscribe => () => {};
