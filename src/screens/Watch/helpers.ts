import upperFirst from 'lodash/upperFirst';
import type { Choice } from '../../components';
import type { WatchSort } from '../../store/watch';
import { counted } from '../../utils/counted';
import { COMMON_SORTS } from '../shared/sorts';

export const SORTS: Choice<WatchSort>[] = [
  ...COMMON_SORTS,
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
  return upperFirst(counted(count, 'symbol'));
}

/** `12 symbols · by price` */
export function listSummary(count: number, sort: WatchSort): string {
  const order = SORTS.find(({ value }) => value === sort)?.label.toLowerCase();
  return sort === 'manual' || count === 0
    ? symbolCount(count)
    : `${symbolCount(count)} · by ${order}`;
}
