import mapValues from 'lodash/mapValues';
import type { BillingKnobs } from './billing';
import { createCell, type Cell } from '../../src/utils/createCell';
import type { NotifierKnobs } from './notifier';

/** Everything about a pretend phone that can be turned from outside the app. */
export interface DeviceKnobs extends NotifierKnobs, BillingKnobs {
  online: Cell<boolean>;
  visible: Cell<boolean>;
  /** How far the phone's clock is ahead of the real one. */
  clockOffsetMs: Cell<number>;
  token: Cell<string | null>;
}

export type DeviceState = {
  [Name in keyof DeviceKnobs]: ReturnType<DeviceKnobs[Name]['current']>;
};

const NEW_PHONE: DeviceState = {
  online: true,
  visible: true,
  clockOffsetMs: 0,
  token: null,
  permission: 'undetermined',
  permissionAnswer: 'granted',
  notifications: [],
  systemSettingsVisits: 0,
  premium: false,
  purchasedBefore: false,
  appStore: 'sells',
};

export function createDeviceKnobs(
  state: Partial<DeviceState> = {},
): DeviceKnobs {
  return mapValues({ ...NEW_PHONE, ...state }, createCell) as DeviceKnobs;
}
