import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, ThunkExtra } from './types';

/** `dispatch(addAppListener(...))` starts a listener and returns its unsubscribe. */
export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  ThunkExtra
>();
