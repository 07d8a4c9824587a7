import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {
  findIndicator,
  takesInk,
  type IndicatorDefinition,
  type Params,
} from '../../indicators';
import { INKS, type Ink } from '../../theme';
import type { AppThunk, RootState } from '../types';
import { DEFAULT_INK, inkNamed } from './inks';
import { changeWorkspace, selectWorkspace, type Workspace } from './workspace';

type SavedIndicator = Workspace['indicators'][number];

const ROOM = {
  overlay: { most: 8, name: 'overlays' },
  sub: { most: 4, name: 'sub-panes' },
};

export interface IndicatorSetup {
  definition: IndicatorDefinition;
  params: Params;
  ink: Ink;
}

/** An indicator on a chart, with settings that this release can compute. */
export interface ActiveIndicator extends IndicatorSetup {
  saved: SavedIndicator;
}

/** Why a chart cannot take one more of these, or null when it can. */
export function refusalToAdd(
  active: readonly ActiveIndicator[],
  { pane }: IndicatorDefinition,
): string | null {
  const { most, name } = ROOM[pane];
  const used = active.filter(({ definition }) => definition.pane === pane);
  return used.length < most
    ? null
    : `A chart holds up to ${most} ${name}. Remove one to add another.`;
}

/** Overlays share a pane, so each takes an ink that no other has. */
function freeInk(
  active: readonly ActiveIndicator[],
  { pane }: IndicatorDefinition,
): Ink {
  const taken = active
    .filter(
      ({ definition }) => definition.pane === 'overlay' && takesInk(definition),
    )
    .map(({ ink }) => ink);
  const free = INKS.find(ink => !taken.includes(ink));
  return pane === 'overlay' && free ? free : DEFAULT_INK;
}

const selectSaved = (state: RootState, symbol: string) =>
  selectWorkspace(state, symbol).indicators;

/** Skips what a later release saved and this one cannot show. It stays in the workspace. */
export const selectIndicators = createSelector([selectSaved], list => {
  const active: ActiveIndicator[] = [];
  for (const saved of list) {
    const definition = findIndicator(saved.id);
    const params = definition?.schema().safeParse(saved.params).data;
    if (definition && params && !refusalToAdd(active, definition)) {
      const ink = inkNamed(saved.color) ?? freeInk(active, definition);
      active.push({ saved, definition, params, ink });
    }
  }
  return active;
});

export function usualSetup(
  active: readonly ActiveIndicator[],
  definition: IndicatorDefinition,
): IndicatorSetup {
  const params = definition.schema().parse({});
  return { definition, params, ink: freeInk(active, definition) };
}

/** Does nothing when the chart has no room for it. */
export const addIndicator =
  (symbol: string, { definition, params, ink }: IndicatorSetup): AppThunk =>
  (dispatch, getState) => {
    const list = selectSaved(getState(), symbol);
    const active = selectIndicators(getState(), symbol);
    if (refusalToAdd(active, definition)) {
      return;
    }
    const lastPane = Math.max(0, ...list.map(({ pane }) => pane));
    const added = {
      id: definition.id,
      params,
      pane: definition.pane === 'overlay' ? 0 : lastPane + 1,
      color: ink,
    };
    dispatch(changeWorkspace(symbol, { indicators: [...list, added] }));
  };

const replaceIndicator =
  (symbol: string, saved: SavedIndicator, next: SavedIndicator[]): AppThunk =>
  (dispatch, getState) => {
    const list = selectSaved(getState(), symbol);
    // A sync may have replaced or reordered the list while a form was open.
    const at = list.includes(saved)
      ? list.indexOf(saved)
      : list.findIndex(entry => isEqual(entry, saved));
    const indicators = list.flatMap((entry, i) => (i === at ? next : entry));
    dispatch(changeWorkspace(symbol, { indicators }));
  };

export function editIndicator(
  symbol: string,
  { saved }: ActiveIndicator,
  { params, ink }: IndicatorSetup,
): AppThunk {
  return replaceIndicator(symbol, saved, [
    { ...saved, params: { ...saved.params, ...params }, color: ink },
  ]);
}

export function removeIndicator(
  symbol: string,
  { saved }: ActiveIndicator,
): AppThunk {
  return replaceIndicator(symbol, saved, []);
}
