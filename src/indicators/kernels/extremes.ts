import { emptyColumn, firstValueAt, type Column } from './columns';

interface Extremes {
  value: Column;
  /** Bars since the extreme. The newest wins a tie. */
  age: Column;
}

/** Queues the bars that no later one has matched, so each bar is handled twice at most. */
function extremes(values: Column, period: number, high: boolean): Extremes {
  const { length } = values;
  const value = emptyColumn(length);
  const age = emptyColumn(length);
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
    let best = queue[head];
    if (best === i - period) {
      best = queue[++head];
    }
    if (i >= firstFull) {
      value[i] = values[best];
      age[i] = i - best;
    }
  }
  return { value, age };
}

export function highest(values: Column, period: number): Extremes {
  return extremes(values, period, true);
}

export function lowest(values: Column, period: number): Extremes {
  return extremes(values, period, false);
}
