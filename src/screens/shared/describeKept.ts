import type { KeptState } from '../../repositories/bars/KeptHistories';
import { formatQuantity } from '../../utils/format';
import { formatDate } from '../../utils/formatDate';

/** One line on where a kept symbol's download stands. */
export function describeKept(state: KeptState | undefined): string {
  if (!state) {
    return 'Waiting to download';
  }
  if (state.phase === 'complete') {
    const days = `${formatQuantity(state.count)} ${
      state.count === 1 ? 'day' : 'days'
    }`;
    return `${days} since ${formatDate(state.since)}`;
  }
  const percent = `${Math.floor(state.fraction * 100)}%`;
  return {
    downloading: `Downloading · ${percent}`,
    interrupted: `Paused at ${percent} until the connection is back`,
    unsaved: 'Not saved. Free some space on this phone.',
  }[state.phase];
}
