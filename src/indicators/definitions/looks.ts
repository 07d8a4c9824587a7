import type { Plot } from '../definition';

export const BANDS = {
  plots: {
    upper: { label: 'Upper' },
    middle: { label: 'Mid' },
    lower: { label: 'Lower' },
  },
  fill: { between: ['upper', 'lower'] },
} as const;

export const SIGNAL = { label: 'Signal', ink: 'amber' } as const;

export const HISTOGRAM: Plot<'histogram'> = {
  label: 'Hist',
  shape: 'columns',
  trend: ({ histogram }) => histogram,
};

export const K_AND_D = {
  k: { label: '%K' },
  d: { label: '%D', ink: 'amber' },
} as const;
