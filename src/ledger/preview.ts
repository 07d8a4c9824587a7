import mapValues from 'lodash/mapValues';
import { withEntry } from './order';
import type { Shares } from './replay';
import { replayChanges } from './resume';
import { NO_TERMS } from './terms';
import type { Entry, Place, Side } from './types';

type Counts = Record<Side, number>;

const count = (shares: Shares): Counts =>
  mapValues(shares, open => open.toNumber());

/** The shares open either side of `candidate`, were it saved. Null if it could not take effect. */
export function sharesAround(
  saved: readonly Entry[],
  candidate: Entry,
): { before: Counts; after: Counts } | null {
  const step = replayChanges(withEntry(saved, candidate)).steps.find(
    ({ entry }) => entry === candidate,
  );
  return step ? { before: count(step.before), after: count(step.after) } : null;
}

/** The shares that a trade or dividend would find open at this place in the ledger. */
export function sharesAt(saved: readonly Entry[], place: Place): Counts {
  const probe: Entry = { ...place, ...NO_TERMS, type: 'Buy', quantity: 1 };
  return sharesAround(saved, probe)?.before ?? { long: 0, short: 0 };
}
