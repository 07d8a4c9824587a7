import type { Study } from '../../indicators/study';
import { wake, disposeEngine } from './loop';
import { setScene } from './scene';
import { createEngine, type Engine, type Scene } from './state';

const BARS = 30;

/**
 * Paints a few made-up bars on a spare engine and shows them nowhere. The first
 * chart of a run must load glyphs and compile its painting code, and this does
 * that while its bars are still on their way.
 */
export function rehearse(
  { host }: Engine,
  setting: Omit<Scene, 'series' | 'studies'>,
): void {
  'worklet';
  const ramp = (from: number): Float64Array =>
    Float64Array.from({ length: BARS }, (_, bar) => from + bar / BARS);
  const low = ramp(1);
  const high = ramp(2);
  const study: Study = {
    title: '',
    pane: 'sub',
    unit: 'number',
    traces: [{ label: '', values: low, shape: 'line', ink: 'indigo' }],
    fills: [],
    guides: [1, BARS],
    bounds: null,
    note: null,
  };
  const ignore = (): void => {};
  const spare = createEngine({
    ...host,
    soon: work => work(),
    nextFrame: ignore,
    show: ignore,
    showGap: ignore,
    tell: ignore,
  });
  const scene: Scene = {
    ...setting,
    series: {
      compression: 'D',
      day: low.map((_, bar) => bar),
      open: low,
      high,
      low,
      close: high,
      volume: low,
    },
    studies: [study],
  };
  setScene(spare, scene);
  wake(spare, 'soon');
  // Again, as when an older page arrives.
  setScene(spare, scene);
  disposeEngine(spare);
}
