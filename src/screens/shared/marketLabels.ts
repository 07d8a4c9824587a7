import type { Market } from '../../contract/market';

export const MARKET_LABELS: Record<Market, string> = {
  US: 'United States',
  CA: 'Canada',
  UK: 'United Kingdom',
  DE: 'Germany',
  AU: 'Australia',
  IN: 'India',
};
