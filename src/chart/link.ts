import {
  BlendMode,
  ClipOp,
  createPicture,
  PaintStyle,
  Skia,
  StrokeCap,
  TileMode,
  VertexMode,
  type SkPicture,
} from '@shopify/react-native-skia';
import once from 'lodash/once';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { disposeEngine, wake } from './engine/loop';
import {
  createEngine,
  isStaged,
  type Engine,
  type Message,
  type StagedEngine,
  type Surface,
} from './engine/state';
import type { Graphics } from './paint/studio';

const graphics: Graphics = {
  Skia,
  ClipOp,
  PaintStyle,
  StrokeCap,
  TileMode,
  BlendMode,
  VertexMode,
};
const blankPicture = once(() => createPicture(() => {}));

type Run<Target> = <Args extends unknown[]>(
  worklet: (engine: Target, ...args: Args) => void,
  ...args: Args
) => void;

/** React's line to an engine on the UI thread. */
export interface Link {
  /** For worklets only: reading it on the JS thread would copy every bar back. */
  engine: SharedValue<Engine | null>;
  pictures: Record<Surface, SharedValue<SkPicture>>;
  gap: SharedValue<number>;
  open(): void;
  close(): void;
  /** Runs a worklet on the engine, then paints. */
  run: Run<Engine>;
  /** The same, and nothing while the chart has no bars. */
  runStaged: Run<StagedEngine>;
}

export function createLink(hear: (message: Message) => void): Link {
  const blank = blankPicture();
  const engine = makeMutable<Engine | null>(null);
  const gap = makeMutable(0);
  const pictures = {
    plot: makeMutable(blank),
    readout: makeMutable(blank),
    overview: makeMutable(blank),
  };

  function open(): void {
    'worklet';
    engine.value = createEngine({
      graphics,
      now: () => performance.now(),
      nextFrame: work => requestAnimationFrame(work),
      soon: work => queueMicrotask(work),
      show: (surface, picture) => pictures[surface].set(picture ?? blank),
      showGap: width => gap.set(width),
      tell: message => scheduleOnRN(hear, message),
    });
  }

  function close(): void {
    'worklet';
    if (engine.value) {
      disposeEngine(engine.value);
    }
    engine.value = null;
  }

  function perform<Args extends unknown[]>(
    worklet: (target: StagedEngine, ...args: Args) => void,
    args: Args,
    needsStage: boolean,
  ): void {
    'worklet';
    const target = engine.value;
    if (target && (!needsStage || isStaged(target))) {
      worklet(target as StagedEngine, ...args);
      wake(target, 'soon');
    }
  }

  return {
    engine,
    pictures,
    gap,
    open: () => scheduleOnUI(open),
    close: () => scheduleOnUI(close),
    run: (worklet, ...args) =>
      scheduleOnUI(perform<typeof args>, worklet, args, false),
    runStaged: (worklet, ...args) =>
      scheduleOnUI(perform<typeof args>, worklet, args, true),
  };
}
