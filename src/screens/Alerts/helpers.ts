import type { PriceAlert } from '../../types';
import { formatInstant } from '../../utils/formatDate';

const STATE_LABELS: Record<PriceAlert['state'], string> = {
  active: 'Active',
  triggered: 'Triggered',
  disabled: 'Off',
};

export function describeState(
  { state, triggeredAt }: PriceAlert,
  now: number,
): string {
  return state === 'triggered' && triggeredAt
    ? `${STATE_LABELS[state]} ${formatInstant(triggeredAt, now)}`
    : STATE_LABELS[state];
}

/** A lapsed subscription or a sync can leave more alerts on than the limit. */
export function describeUsage(active: number, limit: number): string {
  return `${active} active, limit ${limit}`;
}
