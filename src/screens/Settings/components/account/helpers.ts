import upperFirst from 'lodash/upperFirst';
import type { StoredRecord } from '../../../../store/records/table';
import { formatDate } from '../../../../utils/formatDate';

const KIND_NAMES: Partial<Record<string, string>> = {
  item: 'Watched symbol',
  position: 'Position order',
  workspace: 'Chart',
};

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
