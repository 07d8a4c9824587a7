import type { SkCanvas } from '@shopify/react-native-skia';
import { paintDrawings } from '../drawings/paintDrawings';
import { barInFocus, type Pane, type StagedEngine } from '../engine/state';
import { dateTicks } from '../scales/dateTicks';
import { dateLabel, priceLabel, valueLabel } from '../scales/labels';
import { changeAt } from '../scales/readout';
import { valueAt, yOfValue } from '../scales/valueScale';
import { xOfSlot } from '../view/viewport';
import { paintDateAxis, paintValueAxis, paneTicks, type Tag } from './axes';
import { tint } from './colors';
import { ruleAcross, ruleDown, type Frame } from './frame';
import { recordLegend } from './legend';
import { paintLayers } from './paintLayers';
import { paintOf } from './studio';

const POINT_RADIUS = 3;
const ZONE_OPACITY = 0.06;

/** Marks the latest close, whatever is in view, and gives its tag. */
function paintLastPrice(frame: Frame, pane: Pane, focus: number): Tag {
  'worklet';
  const { series, theme, chartType, symbol, layout } = frame.scene;
  const last = series.day.length - 1;
  const close = series.close[last];
  const y = yOfValue(pane.scale, close);
  const hasBodies = chartType === 'candle' || chartType === 'ohlc';
  const bodyColor =
    changeAt(series, last) < 0 ? theme.colors.downText : theme.colors.upText;
  const color = hasBodies ? bodyColor : theme.colors.accentStrong;
  ruleAcross(frame, y, 'dotted', color);
  if (!hasBodies) {
    const x = xOfSlot(frame.view, layout.plot.width, focus);
    const paint = paintOf(frame.studio, 'fill', color);
    frame.canvas.drawCircle(
      x,
      yOfValue(pane.scale, series.close[focus]),
      POINT_RADIUS,
      paint,
    );
  }
  return { y, text: priceLabel(close, symbol), color };
}

/** The crosshair's level line and its tag, in the pane that it crosses. */
function paintCrosshairLevel(
  frame: Frame,
  pane: Pane,
  y: number,
  bar: number,
): Tag[] {
  'worklet';
  if (y < pane.top || y >= pane.top + pane.height) {
    return [];
  }
  const { theme, series, symbol } = frame.scene;
  ruleAcross(frame, y, 'dashed', theme.colors.secondaryText);
  const text = valueLabel(
    valueAt(pane.scale, y),
    pane.unit,
    series.close[bar],
    symbol,
  );
  return [{ y, text, color: theme.colors.text }];
}

/** An oscillator's guide levels, with the zone between the outermost tinted. */
function paintGuides(frame: Frame, pane: Pane): void {
  'worklet';
  const { theme, layout } = frame.scene;
  const heights = pane.guides.map(level => yOfValue(pane.scale, level));
  if (heights.length > 1) {
    const y = Math.min(...heights);
    const zone = {
      x: 0,
      y,
      width: layout.plot.width,
      height: Math.max(...heights) - y,
    };
    frame.canvas.drawRect(
      zone,
      paintOf(frame.studio, 'block', tint(theme.colors.accent, ZONE_OPACITY)),
    );
  }
  heights.forEach(y => ruleAcross(frame, y, 'dashed', theme.colors.outline));
}

function paintPane(frame: Frame, engine: StagedEngine, pane: Pane): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const { stage, crosshair } = engine;
  const { colors } = scene.theme;
  const { plot, valueAxisWidth } = scene.layout;
  const focus = barInFocus(engine);
  const ticks = paneTicks(frame, pane);
  const isPricePane = pane === stage.panes[0];
  const tags: Tag[] = [];

  canvas.save();
  const bounds = { x: 0, y: pane.top, width: plot.width, height: pane.height };
  canvas.clipRect(bounds, studio.graphics.ClipOp.Intersect, false);
  ticks.forEach(tick => ruleAcross(frame, tick.y, 'rule', colors.grid));
  paintGuides(frame, pane);
  if (isPricePane) {
    paintLayers(frame, stage.volume);
  }
  paintLayers(frame, pane);
  if (isPricePane) {
    tags.push(
      paintLastPrice(frame, pane, focus),
      ...paintDrawings(frame, engine),
    );
  }
  if (crosshair) {
    const y =
      crosshair.y ?? yOfValue(stage.panes[0].scale, scene.series.close[focus]);
    tags.unshift(...paintCrosshairLevel(frame, pane, y, focus));
  }
  if (pane.legend.bar !== focus) {
    pane.legend.picture.dispose();
    pane.legend = recordLegend(studio, scene, pane.studies, pane.top, focus);
  }
  canvas.drawPicture(pane.legend.picture);
  canvas.restore();

  const foot = pane.top + pane.height;
  canvas.drawLine(
    0,
    foot,
    plot.width + valueAxisWidth,
    foot,
    paintOf(studio, 'rule', colors.border),
  );
  paintValueAxis(frame, pane, pane.empty ? [] : ticks, tags);
}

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
  stage.panes.forEach(pane => paintPane(frame, engine, pane));
  paintDateAxis(frame, ticks, dateTag);
}
