import min from 'lodash/min';
import { replay, rewind, type Replay } from './replay';
import type { Entry } from './types';

interface Version {
  entries: readonly Entry[];
  replayed: Replay;
}

/** Each ledger's last replay, found by its first entry. An edit makes a new entry, and never changes one. */
const lastVersions = new WeakMap<Entry, Version>();

function resume(entries: readonly Entry[], last: Version): Replay {
  let shared = 0;
  while (shared < entries.length && entries[shared] === last.entries[shared]) {
    shared++;
  }
  const changed = entries.slice(shared).concat(last.entries.slice(shared));
  const from = min(changed.map(entry => entry.date));
  return from === undefined
    ? last.replayed
    : replay(
        entries.filter(entry => entry.date >= from),
        rewind(last.replayed, from),
      );
}

/** The same as `replay`, but it takes up the ledger's last replay at the first date on which the two differ. */
export function replayChanges(entries: readonly Entry[]): Replay {
  const last = lastVersions.get(entries[0]);
  const replayed = last ? resume(entries, last) : replay(entries);
  if (entries.length > 0) {
    lastVersions.set(entries[0], { entries: entries.slice(), replayed });
  }
  return replayed;
}
