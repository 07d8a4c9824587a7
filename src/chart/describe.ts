import type { Compression } from '../contract/calendar';
import type { Rest, Scene } from './engine/state';
import { dateLabel } from './scales/labels';
import { readBar, readStudy } from './scales/readout';
import { slotOfDay } from './view/timeline';
import { clamp } from './view/viewport';

const ADJECTIVES: Record<Compression, string> = {
  D: 'daily',
  W: 'weekly',
  M: 'monthly',
};

export function describeRange(symbol: string, rest: Rest): string {
  const dates = `${dateLabel(rest.firstDay)} to ${dateLabel(rest.lastDay)}`;
  return `${symbol} ${ADJECTIVES[rest.compression]} chart, ${
    rest.count
  } bars, ${dates}`;
}

/** The crosshair's bar, else the latest. */
export function describeBar(
  { series, symbol, studies }: Scene,
  rest: Rest | null,
): { bar: number; text: string } {
  const last = series.day.length - 1;
  const bar = clamp(
    slotOfDay(series, rest?.crosshairDay ?? series.day[last]),
    0,
    last,
  );
  const [date, ...figures] = readBar(series, bar, symbol).cells;
  const spoken = figures.map(({ heading, figure }) => `${heading} ${figure}`);
  const indicators = studies.map(study => {
    const values = readStudy(study, series, bar, symbol).map(
      value => value.named,
    );
    return `${study.title}: ${study.note ?? values.join(' ')}`;
  });
  return {
    bar,
    text: [
      date.heading,
      ...spoken,
      `Change ${date.figure}`,
      ...indicators,
    ].join(', '),
  };
}
