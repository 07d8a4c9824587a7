import upperFirst from 'lodash/upperFirst';
import type { StoredRecord } from '../../../../store/records/table';
import { formatQuantity } from '../../../../utils/format';
import { formatDate } from '../../../../utils/formatDate';

const KIND_NAMES: Partial<Record<string, string>> = {
  item: 'Watched symbol',
  position: 'Position order',
  workspace: 'Chart',
};

/** `1 change`, `1,200 changes` */
export function countChanges(count: number): string {
  return `${formatQuantity(count)} ${count === 1 ? 'change' : 'changes'}`;
}

/** Enough to find a record by: `Transaction · AAPL · 3 Jan 2024`. */
export function describeRecord({
  kind,
  data,
  deletedAt,
}: StoredRecord): string {
  return [
    KIND_NAMES[kind] ?? upperFirst(kind),
    data.name ?? data.symbol,
    typeof data.date === 'string' && formatDate(data.date),
    deletedAt && 'deleted',
  ]
    .filter(Boolean)
    .join(' · ');
}
