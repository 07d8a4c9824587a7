import type { Pane } from '../engine/state';
import { dateCaption, type DateTick } from '../scales/dateTicks';
import { tickLabel } from '../scales/labels';
import { valueAt, yOfValue } from '../scales/valueScale';
import { valueTicks } from '../scales/valueTicks';
import { AXIS_PADDING, DATE_AXIS_HEIGHT, LABEL_SIZE } from '../view/layout';
import { clamp } from '../view/viewport';
import type { Frame } from './frame';
import { paintPlate, textWidth, write, writeWithin } from './text';

const TAG_HEIGHT = 18;
const TAG_MARGIN = 2;
const TAG_CLEARANCE = (TAG_HEIGHT + LABEL_SIZE) / 2 + TAG_MARGIN;

interface AxisLabel {
  y: number;
  text: string;
}

/** A label on a coloured plate. Ticks give way to it. */
export interface Tag extends AxisLabel {
  color: string;
  /** It moves aside for an earlier tag, where another would be left out. */
  yields?: boolean;
}

export function paneTicks(frame: Frame, pane: Pane): AxisLabel[] {
  'worklet';
  const { scale, guides } = pane;
  const margin = LABEL_SIZE / 2 + 1;
  const top = pane.top + margin;
  const bottom = pane.top + pane.height - margin;
  const low = valueAt(scale, bottom);
  const high = valueAt(scale, top);
  const { values, step } =
    pane.bounds && guides.length > 1
      ? { values: guides, step: null }
      : valueTicks(low, high, bottom - top, scale.log);
  const ticks: AxisLabel[] = [];
  values.forEach(value => {
    const y = yOfValue(scale, value);
    const crowded = ticks.some(tick => Math.abs(tick.y - y) < LABEL_SIZE);
    if (
      !crowded &&
      y >= top - 1 &&
      y <= bottom + 1 &&
      (value >= 0 || scale.low < 0)
    ) {
      ticks.push({
        y,
        text: tickLabel(value, step, Math.max(high, -low), pane.unit),
      });
    }
  });
  return ticks;
}

/** Earlier tags win where two would overlap. One beyond the pane stays at its edge. */
export function paintValueAxis(
  frame: Frame,
  pane: Pane,
  ticks: AxisLabel[],
  tags: Tag[],
): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const { plot, valueAxisWidth } = scene.layout;
  const { colors } = scene.theme;
  const x = plot.width + AXIS_PADDING;
  const room = valueAxisWidth - 2 * AXIS_PADDING + 2;
  const taken: number[] = [];
  const inPane = (y: number): number =>
    clamp(
      y,
      pane.top + TAG_HEIGHT / 2,
      pane.top + pane.height - TAG_HEIGHT / 2,
    );
  const tagNear = (y: number) =>
    taken.find(other => Math.abs(other - y) < TAG_HEIGHT);
  tags.forEach(tag => {
    let y = inPane(tag.y);
    const rival = tagNear(y);
    if (tag.yields && rival !== undefined) {
      y = inPane(rival + (y < rival ? -1 : 1) * (TAG_HEIGHT + 1));
    }
    if (tagNear(y) === undefined) {
      taken.push(y);
      const plate = {
        x: plot.width + 1,
        y: y - TAG_HEIGHT / 2,
        width: valueAxisWidth - 3,
        height: TAG_HEIGHT,
      };
      paintPlate(canvas, studio, plate, tag.color);
      writeWithin(canvas, studio, tag.text, x, y, colors.surface, room);
    }
  });
  ticks.forEach(({ y, text }) => {
    if (taken.every(other => Math.abs(other - y) >= TAG_CLEARANCE)) {
      writeWithin(canvas, studio, text, x, y, colors.secondaryText, room);
    }
  });
}

export function paintDateAxis(
  frame: Frame,
  ticks: DateTick[],
  tag: { x: number; text: string } | null,
): void {
  'worklet';
  const { canvas, studio, scene } = frame;
  const { plot, valueAxisWidth } = scene.layout;
  const { colors } = scene.theme;
  const y = plot.height + DATE_AXIS_HEIGHT / 2;
  const plate = { x: -1, y: y - TAG_HEIGHT / 2, width: 0, height: TAG_HEIGHT };
  if (tag) {
    plate.width = textWidth(studio, tag.text) + 2 * AXIS_PADDING;
    plate.x = clamp(
      tag.x - plate.width / 2,
      1,
      plot.width + valueAxisWidth - plate.width,
    );
    paintPlate(canvas, studio, plate, colors.text);
    write(canvas, studio, tag.text, plate.x + AXIS_PADDING, y, colors.surface);
  }
  const isClear = (x: number, width: number): boolean =>
    x >= 0 &&
    (!tag ||
      x + width + TAG_MARGIN < plate.x ||
      x - TAG_MARGIN > plate.x + plate.width);
  const labels = ticks
    .map(tick => {
      const width = textWidth(studio, tick.text);
      return { ...tick, x: tick.x - width / 2, width };
    })
    .filter(({ x, width }) => isClear(x, width));

  // Only a year may reach into the corner, since it leaves the caption nothing to say.
  const kept = labels.filter(
    ({ x, width, rank }) => rank === 'year' || x + width <= plot.width,
  );
  const caption = dateCaption(scene.series, frame.view, kept);
  const room = valueAxisWidth - AXIS_PADDING - 2;
  const corner = plot.width + AXIS_PADDING;
  const captioned = caption !== null && isClear(corner, room);
  if (captioned) {
    writeWithin(canvas, studio, caption, corner, y, colors.text, room);
  }
  (captioned ? kept : labels).forEach(({ text, x, rank }) => {
    const minor = rank === ticks[ticks.length - 1].rank;
    const color = minor ? colors.secondaryText : colors.text;
    write(canvas, studio, text, x, y, color);
  });
}
