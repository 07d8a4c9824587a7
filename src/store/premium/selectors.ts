import { selectLive, selectRecord } from '../records';
import type { RootState } from '../types';
import { FREE_LIMITS, PREMIUM_LIMITS, type Limits } from './limits';

export const selectIsPremium = (state: RootState): boolean =>
  state.device.premium;

/** Limits only ever refuse an addition. What is already over one stays. */
export const selectLimits = (state: RootState): Limits =>
  selectIsPremium(state) ? PREMIUM_LIMITS : FREE_LIMITS;

export const selectCanAddList = (state: RootState): boolean =>
  selectLive(state, 'list').length < selectLimits(state).lists;

export const selectCanAddSymbol = (state: RootState, listId: string): boolean =>
  selectLive(state, 'item').filter(item => item.listId === listId).length <
  selectLimits(state).symbols;

export const selectCanAddPortfolio = (state: RootState): boolean =>
  selectLive(state, 'portfolio').length < selectLimits(state).portfolios;

export const selectActiveAlertCount = (state: RootState): number =>
  selectLive(state, 'alert').filter(alert => alert.state === 'active').length;

/** An alert that is active already has its place, so it can always be edited. */
export const selectCanArmAlert = (state: RootState, id: string): boolean =>
  selectRecord(state, 'alert', id)?.state === 'active' ||
  selectActiveAlertCount(state) < selectLimits(state).alerts;
