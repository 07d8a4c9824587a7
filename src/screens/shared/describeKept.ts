import type { KeptState } from '../../repositories/bars/KeptHistories';
import { formatDate } from '../../utils/formatDate';

/** One line on where a kept symbol's download stands. */
export function describeKept(state: KeptState | undefined): string {
  if (!state) {
    return 'Waiting to download';
  }
  if (state.phase === 'complete') {
    return `Saved back to ${formatDate(state.since)}`;
  }
  const percent = `${Math.floor(state.fraction * 100)}%`;
  return {
    downloading: `Downloading · ${percent}`,
    interrupted: `Paused at ${percent} until the connection is back`,
    unsaved: 'Not saved. Free some space on this phone.',
  }[state.phase];
}
