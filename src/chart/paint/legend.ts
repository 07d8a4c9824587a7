import type { Study } from '../../indicators/study';
import type { Scene } from '../engine/state';
import type { Band } from '../view/layout';
import { tint } from './colors';
import type { Frame } from './frame';
import { wordingsOf, type Word, type Wording } from './legendWords';
import type { Studio } from './studio';
import { LINE_HEIGHT, paintPlate, textWidth, write } from './text';

/** The most of a pane that is kept for its legend. */
export const LEGEND_SHARE = 0.36;
/** The most of the price pane that the crosshair's values may cover. The zoom buttons have the rest. */
const READING_SHARE = 0.74;
/** In a lower pane even one row lies over the lines, so it is kept short. */
const LOW_PANE = 44;

const MARGIN = { side: 8, top: 3 };
const WORD_GAP = 6;
const STUDY_GAP = 6;
const PLATE_OPACITY = 0.85;
const PLATE_PADDING = 3;

interface Row {
  width: number;
  words: (Word & { x: number })[];
}

/** A pane's indicator names and their values at one bar. */
export interface Legend {
  /** The crosshair's. Null stands for the latest. */
  bar: number | null;
  height: number;
  rows: Row[];
  /** The same for legends that look the same. */
  key: string;
}

function widthOf(studio: Studio, words: Word[]): number {
  'worklet';
  return words.reduce(
    (sum, word) => sum + textWidth(studio, word.text) + WORD_GAP,
    0,
  );
}

/** A study starts a new row sooner than break across two. */
function setRows(studio: Studio, studies: Word[][], room: number): Row[] {
  'worklet';
  const rows: Row[] = [];
  studies.forEach(words =>
    words.forEach((word, index) => {
      const width = widthOf(studio, [word]);
      const needed = index === 0 ? widthOf(studio, words) + STUDY_GAP : width;
      if (rows.length === 0 || rows[rows.length - 1].width + needed > room) {
        rows.push({ width: 0, words: [] });
      }
      const row = rows[rows.length - 1];
      const x = row.width + (index === 0 && row.width > 0 ? STUDY_GAP : 0);
      row.words.push({ ...word, x });
      row.width = x + width;
    }),
  );
  return rows;
}

/** The longest wording that leaves the plot clear. Under the crosshair, the values matter more than the plot. */
function fitRows(
  studio: Studio,
  scene: Scene,
  pane: Band & { studies: Study[] },
  bar: number | null,
): Row[] {
  'worklet';
  const room = scene.layout.plot.width - MARGIN.side;
  const rowsIn = (share: number): number =>
    Math.max(1, Math.floor((pane.height * share - MARGIN.top) / LINE_HEIGHT));
  const clear = rowsIn(LEGEND_SHARE);
  const most =
    bar === null ? clear : rowsIn(pane.top === 0 ? READING_SHARE : 1);
  const studies = pane.studies.map(study => {
    const ways = wordingsOf(scene, study, bar ?? scene.series.day.length - 1);
    // Where their names take more than a row, colours tell the lines apart.
    return widthOf(studio, ways.named) > room
      ? { ...ways, named: ways.plain }
      : ways;
  });
  const tries: [Wording, number][] = [
    ['named', clear],
    ['plain', clear],
    ['brief', most],
    ['first', most],
    ['title', most],
  ];
  let rows: Row[] = [];
  const longestWhenLow = bar === null ? 'first' : 'brief';
  const longest = pane.height < LOW_PANE ? longestWhenLow : 'named';
  const from = tries.findIndex(([wording]) => wording === longest);
  for (const [wording, limit] of tries.slice(from)) {
    const words = studies.map(ways => ways[wording]);
    rows = setRows(studio, words, room);
    if (rows.length <= limit) {
      return rows;
    }
  }

  const color = scene.theme.colors.secondaryText;
  for (let hidden = 1; rows.length > most; hidden++) {
    const titles = studies.slice(0, -hidden).map(ways => ways.title);
    rows = setRows(studio, [...titles, [{ text: `+${hidden}`, color }]], room);
  }
  return rows;
}

export function paintLegend(
  { canvas, studio, scene }: Frame,
  { rows }: Legend,
  paneTop: number,
): void {
  'worklet';
  const ground = tint(scene.theme.colors.surface, PLATE_OPACITY);
  rows.forEach((row, index) => {
    const y = paneTop + MARGIN.top + index * LINE_HEIGHT;
    const width = row.width - WORD_GAP + 2 * PLATE_PADDING;
    paintPlate(
      canvas,
      studio,
      { x: MARGIN.side - PLATE_PADDING, y, width, height: LINE_HEIGHT },
      ground,
    );
    row.words.forEach(word =>
      write(
        canvas,
        studio,
        word.text,
        MARGIN.side + word.x,
        y + LINE_HEIGHT / 2,
        word.color,
      ),
    );
  });
}

export function setLegend(
  studio: Studio,
  scene: Scene,
  pane: Band & { studies: Study[] },
  bar: number | null,
): Legend {
  'worklet';
  const rows = fitRows(studio, scene, pane, bar);
  return {
    bar,
    rows,
    height: MARGIN.top + rows.length * LINE_HEIGHT,
    key: JSON.stringify(rows),
  };
}
