import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReadoutPlace, Stage } from '../engine/state';
import { priceLabel } from '../scales/labels';
import { readBar, type ReadoutCell } from '../scales/readout';
import type { Studio } from './studio';
import { LINE_HEIGHT, textWidth, write } from './text';

const GAP = { least: 8, most: 22 };
const MOST_ENLARGEMENT = 1.12;
/** A column for each figure is given up sooner than shrink the text past this. */
const LEAST_SIZE = 0.95;
/** These stand for the widest of their kind, so that the columns hold still from bar to bar. */
const WIDEST = { date: '30 May 2000', volume: '000.00M' };
const PRICES = 4;
const INITIAL_WIDTH = 11;

interface Line {
  text: string;
  tone: 'strong' | 'muted' | 'change';
  initial?: string;
}

interface Column {
  lines: Line[];
  width: number;
}

function columnOf(studio: Studio, widest: string, lines: Line[]): Column {
  'worklet';
  const texts = [widest, ...lines.map(line => line.text)];
  const width = Math.max(...texts.map(text => textWidth(studio, text)));
  return { lines, width: width + (lines[0].initial ? INITIAL_WIDTH : 0) };
}

/** Each figure under its heading or, where that is too wide, the prices in pairs after their initials. */
function columnsOf(stage: Stage, cells: ReadoutCell[], room: number): Column[] {
  'worklet';
  const { studio, scene, extent } = stage;
  const [date, open, high, low, close, ...volume] = cells;
  const price = priceLabel(scene.series.close[extent.bars - 1], scene.symbol);
  const headed = (widest: string) => (cell: ReadoutCell) =>
    columnOf(studio, widest, [
      { text: cell.heading, tone: 'muted' },
      { text: cell.figure, tone: 'strong' },
    ]);
  const paired = (...pair: ReadoutCell[]) =>
    columnOf(
      studio,
      price,
      pair.map(({ heading, figure }) => ({
        text: figure,
        tone: 'strong',
        initial: heading[0],
      })),
    );
  const oneRow =
    WIDEST.date + price.repeat(PRICES) + WIDEST.volume.repeat(volume.length);
  const needed = textWidth(studio, oneRow) + (cells.length - 1) * GAP.least;
  return [
    columnOf(studio, WIDEST.date, [
      { text: date.heading, tone: 'strong' },
      { text: date.figure, tone: 'change' },
    ]),
    ...(needed * LEAST_SIZE <= room
      ? [open, high, low, close].map(headed(price))
      : [paired(open, low), paired(high, close)]),
    ...volume.map(headed(WIDEST.volume)),
  ];
}

export function paintReadout(
  canvas: SkCanvas,
  stage: Stage,
  place: ReadoutPlace,
  bar: number,
): void {
  'worklet';
  const { studio, scene } = stage;
  const { colors } = scene.theme;
  const { change, cells } = readBar(scene.series, bar, scene.symbol);
  const columns = columnsOf(stage, cells, place.width);
  const inked = columns.reduce((sum, column) => sum + column.width, 0);
  const gaps = columns.length - 1;
  const size = Math.min(
    MOST_ENLARGEMENT,
    place.width / (inked + gaps * GAP.least),
  );
  const gap = Math.min(GAP.most, (place.width / size - inked) / gaps);

  const muted = place.onAppBar ? colors.onAppBarMuted : colors.secondaryText;
  const moved = change > 0 ? colors.upText : colors.downText;
  const tones = {
    strong: place.onAppBar ? colors.onAppBar : colors.text,
    muted,
    change: place.onAppBar || change === 0 ? muted : moved,
  };

  canvas.translate(0, place.height / 2);
  canvas.scale(size, size);
  let x = 0;
  columns.forEach(({ lines, width }) => {
    lines.forEach(({ text, tone, initial }, row) => {
      const y = (row - 0.5) * LINE_HEIGHT;
      if (initial) {
        write(canvas, studio, initial, x, y, muted);
      }
      const indent = initial ? INITIAL_WIDTH : 0;
      write(canvas, studio, text, x + indent, y, tones[tone]);
    });
    x += width + gap;
  });
}
