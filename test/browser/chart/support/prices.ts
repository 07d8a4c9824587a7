import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { weekdays } from '../../../chart/support/bars';

function weekdayBars(
  count: number,
  lastDate: string,
  closeAt: (index: number) => number,
) {
  const price = (index: number) => Number(closeAt(index).toFixed(2));
  return weekdays(count, lastDate).map((date, index) => {
    const [open, close] = [price(index - 1), price(index)];
    const [high, low] = [Math.max(open, close), Math.min(open, close)];
    return {
      date,
      open,
      high,
      low,
      close,
      volume: 1000,
    };
  });
}

/** Repeats every 20 bars, so the price scale is the same wherever the view is. */
const waveAbout = (middle: number) => (index: number) =>
  middle * (1 + 0.15 * Math.sin((index * Math.PI) / 10));

export const PRICES = {
  WAVE: weekdayBars(400, '2024-05-31', waveAbout(105)),
  EDGE: weekdayBars(400, '2024-05-03', index => (index % 2 ? 90 : 120)),
  SPLIT: weekdayBars(400, '2024-06-07', waveAbout(1200)),
  FALL: weekdayBars(100, '2024-05-31', index => 300 - 2 * index),
  LONG: weekdayBars(
    3000,
    '2024-05-31',
    index => 100 + 60 * Math.sin(index / 90),
  ),
};

export function writePrices(folder: string) {
  mkdirSync(folder, { recursive: true });
  for (const [symbol, bars] of Object.entries(PRICES)) {
    const rows = [Object.keys(bars[0]), ...bars.map(Object.values)];
    writeFileSync(path.join(folder, `${symbol}.csv`), rows.join('\n'));
  }
}
