import { emptyColumn, firstValueAt, type Column } from './columns';

export type Range = Record<'high' | 'low', Column>;

/**
 * The highest high and lowest low of the last `period` bars. As in `windows.ts`,
 * windows that share a bar are read outwards from it, back and then forward.
 */
export function channel({ high, low }: Range, period: number): Range {
  const { length } = high;
  const tops = emptyColumn(length);
  const bottoms = emptyColumn(length);
  for (let at = firstValueAt(high) + period - 1; at < length; at += period) {
    let top = high[at];
    let bottom = low[at];
    for (let oldest = at, i = at + period - 1; i >= at; oldest--, i--) {
      const above = high[oldest];
      const below = low[oldest];
      tops[i] = top = above > top ? above : top;
      bottoms[i] = bottom = below < bottom ? below : bottom;
    }
    top = high[at];
    bottom = low[at];
    const end = Math.min(at + period, length);
    for (let i = at + 1; i < end; i++) {
      const above = high[i];
      const below = low[i];
      top = above > top ? above : top;
      bottom = below < bottom ? below : bottom;
      if (top > tops[i]) {
        tops[i] = top;
      }
      if (bottom < bottoms[i]) {
        bottoms[i] = bottom;
      }
    }
  }
  return { high: tops, low: bottoms };
}

/**
 * Bars since the window's extreme. The newest wins a tie. It queues the bars
 * that no later one has matched, so each bar is handled twice at most.
 */
export function barsSince(
  extreme: keyof Range,
  values: Column,
  period: number,
): Column {
  const { length } = values;
  const high = extreme === 'high';
  const out = emptyColumn(length);
  const queue = new Int32Array(length);
  const start = firstValueAt(values);
  const firstFull = start + period - 1;
  for (let i = start, head = 0, tail = -1; i < length; i++) {
    const next = values[i];
    while (
      tail >= head &&
      (high ? values[queue[tail]] <= next : values[queue[tail]] >= next)
    ) {
      tail--;
    }
    queue[++tail] = i;
    if (queue[head] === i - period) {
      head++;
    }
    if (i >= firstFull) {
      out[i] = i - queue[head];
    }
  }
  return out;
}
