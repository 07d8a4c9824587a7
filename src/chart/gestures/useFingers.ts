import { useMemo } from 'react';
import {
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { wake } from '../engine/loop';
import { isStaged, type StagedEngine } from '../engine/state';
import type { Link } from '../link';
import type { Finger } from './touches';

export type FingerWorklets = Record<
  'down' | 'move' | 'up' | 'cancel',
  (engine: StagedEngine, changed: Finger[]) => void
>;

/**
 * Hands raw touches to the engine, on the UI thread. The library's pan and
 * pinch report a focus that jumps when a finger lands or lifts, so the engine
 * follows each finger itself.
 */
export function useFingers(
  { engine }: Link,
  worklets: FingerWorklets,
): ReturnType<typeof useManualGesture> {
  const callbacks = useMemo(() => {
    function pass(phase: keyof FingerWorklets, event: GestureTouchEvent): void {
      'worklet';
      const target = engine.value;
      if (target && isStaged(target)) {
        worklets[phase](target, event.changedTouches);
        wake(target, 'nextFrame');
      }
    }
    return {
      onTouchesDown: (event: GestureTouchEvent) => {
        'worklet';
        pass('down', event);
      },
      onTouchesMove: (event: GestureTouchEvent) => {
        'worklet';
        pass('move', event);
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        pass('up', event);
        if (event.numberOfTouches === 0) {
          // A manual gesture never finishes by itself.
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel: (event: GestureTouchEvent) => {
        'worklet';
        pass('cancel', event);
      },
    };
  }, [engine, worklets]);
  return useManualGesture(callbacks);
}
