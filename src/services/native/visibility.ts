import { AppState } from 'react-native';
import { createCell } from '../../utils/createCell';
import type { Signal } from '../types';

/** iOS's `inactive` counts as hidden: the app switcher can end the app from there without another word. */
export function createVisibility(): Signal {
  const visible = createCell(AppState.currentState === 'active');
  AppState.addEventListener('change', state => visible.set(state === 'active'));
  return visible;
}
