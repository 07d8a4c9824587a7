import type { Choice } from '../../components';
import type { WatchSort } from '../../store/watch';

export const SORTS: Choice<WatchSort>[] = [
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
  {
    value: 'changePct',
    label: '% change',
    detail: 'Biggest gain first',
    icon: 'percent-outline',
  },
  {
    value: 'price',
    label: 'Price',
    detail: 'Highest first',
    icon: 'tag-outline',
  },
];

export function symbolCount(count: number): string {
  return count === 1 ? '1 symbol' : `${count || 'No'} symbols`;
}

/** `12 symbols · by price` */
export function listSummary(count: number, sort: WatchSort): string {
  const order = SORTS.find(({ value }) => value === sort)?.label.toLowerCase();
  return sort === 'manual' || count === 0
    ? symbolCount(count)
    : `${symbolCount(count)} · by ${order}`;
}
