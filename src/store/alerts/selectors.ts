import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { selectLive } from '../records';
import type { RootState } from '../types';

/** State plays no part in the order, so a row stays under the thumb that toggles it. */
export const selectAlerts = createSelector(
  [(state: RootState) => selectLive(state, 'alert')],
  alerts => sortBy(alerts, ['symbol', 'condition', 'value']),
);
