import type { Unsubscribe } from '../../types';

export const startAlerts = () => (): Unsubscribe => () => {};
