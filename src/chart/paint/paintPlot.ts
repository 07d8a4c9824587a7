import type { SkCanvas } from '@shopify/react-native-skia';
import type { StagedEngine } from '../engine/state';
import { dateTicks } from '../scales/dateTicks';
import { dateLabel } from '../scales/labels';
import { xOfSlot } from '../view/viewport';
import { paintDateAxis } from './axes';
import { ruleDown } from './frame';
import { paintPane } from './paintPane';

export function paintPlot(canvas: SkCanvas, engine: StagedEngine): void {
  'worklet';
  const { stage, view, crosshair } = engine;
  const { scene, studio } = stage;
  const { colors } = scene.theme;
  const { width } = scene.layout.plot;
  const frame = { canvas, studio, scene, view };
  const ticks = dateTicks(scene.series, view, width);
  const dateTag = crosshair && {
    x: xOfSlot(view, width, crosshair.bar),
    text: dateLabel(scene.series.day[crosshair.bar]),
  };

  ticks.forEach(tick => ruleDown(frame, tick.x, 'rule', colors.grid));
  ruleDown(frame, width, 'rule', colors.border);
  if (dateTag) {
    ruleDown(frame, dateTag.x, 'dashed', colors.secondaryText);
  }
  stage.panes.forEach((_, index) => paintPane(frame, engine, index));
  paintDateAxis(frame, ticks, dateTag);
}
