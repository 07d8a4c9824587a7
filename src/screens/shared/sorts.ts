import type { Choice } from '../../components';

/** The orders that lists and portfolios both offer. */
export const COMMON_SORTS: Choice<'manual' | 'symbol'>[] = [
  {
    value: 'manual',
    label: 'Manual',
    detail: 'Drag rows into your own order',
    icon: 'drag-horizontal-variant',
  },
  {
    value: 'symbol',
    label: 'Symbol',
    detail: 'A to Z',
    icon: 'sort-alphabetical-ascending',
  },
];
