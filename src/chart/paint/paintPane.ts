import { paintDrawings } from '../drawings/paintDrawings';
import { barInFocus, type Pane, type StagedEngine } from '../engine/state';
import { priceLabel, valueLabel } from '../scales/labels';
import { changeAt } from '../scales/readout';
import { valueAt, yOfValue } from '../scales/valueScale';
import { xOfSlot } from '../view/viewport';
import { paintValueAxis, paneTicks, type Tag } from './axes';
import { tint } from './colors';
import { ruleAcross, type Frame } from './frame';
import { paintLegend, setLegend } from './legend';
import { keptPicture } from './recording';
import { paintSlide } from './slide';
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

export function paintPane(
  frame: Frame,
  engine: StagedEngine,
  index: number,
): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const { stage, crosshair } = engine;
  const { colors } = scene.theme;
  const { plot, valueAxisWidth } = scene.layout;
  const pane = stage.panes[index];
  const focus = barInFocus(engine);
  const tags: Tag[] = [];
  let ticks: ReturnType<typeof paneTicks> | undefined;
  const ticksOnce = () => (ticks ??= pane.empty ? [] : paneTicks(frame, pane));

  // What surrounds the layers holds still in most frames, so it is replayed.
  const setting = `${scene.theme.name} ${plot.width} ${valueAxisWidth} ${pane.top} ${pane.height}`;
  const scaleKey = JSON.stringify([
    pane.scale,
    pane.guides,
    pane.unit,
    pane.empty,
    pane.bounds,
  ]);
  const replay = (
    name: string,
    key: string,
    paint: (inner: Frame) => void,
  ): void =>
    canvas.drawPicture(
      keptPicture(studio, name + index, setting + key, inner =>
        paint({ ...frame, canvas: inner }),
      ),
    );

  canvas.save();
  const bounds = { x: 0, y: pane.top, width: plot.width, height: pane.height };
  canvas.clipRect(bounds, studio.graphics.ClipOp.Intersect, false);
  replay('grid', scaleKey, inner => {
    ticksOnce().forEach(tick => ruleAcross(inner, tick.y, 'rule', colors.grid));
    paintGuides(inner, pane);
  });
  if (index === 0) {
    paintSlide(frame, stage.volume);
  }
  paintSlide(frame, pane);
  if (index === 0) {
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
  const reading = crosshair?.bar ?? null;
  if (pane.legend.bar !== reading) {
    pane.legend = setLegend(studio, scene, pane, reading);
  }
  replay('legend', pane.legend.key, inner =>
    paintLegend(inner, pane.legend, pane.top),
  );
  canvas.restore();

  replay('axis', scaleKey + JSON.stringify(tags), inner => {
    const foot = pane.top + pane.height;
    inner.canvas.drawLine(
      0,
      foot,
      plot.width + valueAxisWidth,
      foot,
      paintOf(studio, 'rule', colors.border),
    );
    paintValueAxis(inner, pane, ticksOnce(), tags);
  });
}
