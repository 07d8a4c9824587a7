import type { Study } from '../../indicators/study';
import type { Scene } from '../engine/state';
import { readStudy } from '../scales/readout';
import { tint } from './colors';
import type { Frame } from './frame';
import type { Studio } from './studio';
import { LINE_HEIGHT, paintPlate, textWidth, write } from './text';

const MARGIN = { side: 8, top: 3 };
const WORD_GAP = 6;
const STUDY_GAP = 6;
const PLATE_OPACITY = 0.78;
const PLATE_PADDING = 3;

interface Word {
  text: string;
  color: string;
  width: number;
}

interface Row {
  width: number;
  words: (Word & { x: number })[];
}

/** A pane's indicator names and their values at one bar. */
export interface Legend {
  bar: number;
  height: number;
  rows: Row[];
  /** The same for legends that look the same. */
  key: string;
}

function wordsOf(
  studio: Studio,
  scene: Scene,
  study: Study,
  bar: number,
  named: boolean,
): Word[] {
  'worklet';
  const { colors, inks } = scene.theme;
  const word = (text: string, color: string): Word => ({
    text,
    color,
    width: textWidth(studio, text) + WORD_GAP,
  });
  const words = [word(study.title, colors.text)];
  if (study.note) {
    return [...words, word(study.note, colors.secondaryText)];
  }
  readStudy(study, scene.series, bar, scene.symbol).forEach(value => {
    const { trend, ink } = value.trace;
    const trendColor =
      trend && (trend[bar] >= 0 ? colors.upText : colors.downText);
    words.push(
      word(named ? value.named : value.figure, trendColor ?? inks[ink]),
    );
  });
  return words;
}

function widthOf(words: Word[]): number {
  'worklet';
  return words.reduce((sum, word) => sum + word.width, 0);
}

/** A study's lines are named when that fits one row; otherwise their colours tell them apart. */
function setRows(
  studio: Studio,
  scene: Scene,
  studies: Study[],
  bar: number,
): Row[] {
  'worklet';
  const room = scene.layout.plot.width - MARGIN.side;
  const rows: Row[] = [];
  studies.forEach(study => {
    const named = wordsOf(studio, scene, study, bar, true);
    const words =
      widthOf(named) <= room
        ? named
        : wordsOf(studio, scene, study, bar, false);
    words.forEach((word, index) => {
      const needed = index === 0 ? widthOf(words) + STUDY_GAP : word.width;
      if (rows.length === 0 || rows[rows.length - 1].width + needed > room) {
        rows.push({ width: 0, words: [] });
      }
      const row = rows[rows.length - 1];
      const x = row.width + (index === 0 && row.width > 0 ? STUDY_GAP : 0);
      row.words.push({ ...word, x });
      row.width = x + word.width;
    });
  });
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
  studies: Study[],
  bar: number,
): Legend {
  'worklet';
  const rows = setRows(studio, scene, studies, bar);
  return {
    bar,
    rows,
    height: MARGIN.top + rows.length * LINE_HEIGHT,
    key: JSON.stringify(rows),
  };
}
