import NetInfo from '@react-native-community/netinfo';
import { createCell } from '../../utils/createCell';
import type { Signal } from '../types';

export interface Connectivity extends Signal {
  /** iOS tells a suspended app nothing, so a woken one has to ask. */
  recheck(): Promise<unknown>;
}

export function createConnectivity(visible: Signal): Connectivity {
  // Left alone, NetInfo probes an address of Google's. The app's own calls already show whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Unknown counts as online: a call that fails says more than one never made.
  const online = createCell(true);
  NetInfo.addEventListener(state => online.set(state.isConnected !== false));
  visible.subscribe(isVisible => isVisible && NetInfo.refresh());
  return { ...online, recheck: NetInfo.refresh };
}
