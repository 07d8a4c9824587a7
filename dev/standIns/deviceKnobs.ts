import mapValues from 'lodash/mapValues';
import type { BillingKnobs } from './billing';
import { createKnob, type Knob } from './knob';
import type { NotifierKnobs } from './notifier';

/** Everything about a pretend phone that can be turned from outside the app. */
export interface DeviceKnobs extends NotifierKnobs, BillingKnobs {
  online: Knob<boolean>;
  visible: Knob<boolean>;
  /** How far the phone's clock is ahead of the real one. */
  clockOffsetMs: Knob<number>;
  token: Knob<string | null>;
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
  return mapValues({ ...NEW_PHONE, ...state }, createKnob) as DeviceKnobs;
}
