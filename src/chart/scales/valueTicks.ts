const STEPS = [1, 2, 2.5, 5, 10];
const COMFORTABLE_GAP = 36;
const SMALLEST_GAP = 19;
/** Round steps are at most twice the step asked for, so asking for eight gives at least four. */
const TICKS_ASKED_FOR = 8;

/** Round numbers spread evenly over a decade of a log scale, densest first. */
const DECADE_SPLITS = [
  [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8],
  [1, 1.5, 2, 3, 5, 7],
  [1, 2, 5],
  [1, 3],
  [1],
];
/** Under this ratio of high to low, a log scale is nearly straight. */
const STRAIGHT_RATIO = 2.5;

interface ValueTicks {
  values: number[];
  /** The distance between neighbours, or null where each has its own size. */
  step: number | null;
}

function evenTicks(low: number, high: number, most: number): ValueTicks {
  'worklet';
  const least = (high - low) / most;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * (STEPS.find(size => size * power >= least) ?? 10);
  const values = [];
  for (let index = Math.ceil(low / step); index * step <= high; index++) {
    values.push(index * step);
  }
  return { values, step };
}

function logTicks(low: number, high: number, most: number): ValueTicks {
  'worklet';
  const perDecade = most / Math.log10(high / low);
  const splits = DECADE_SPLITS.find(each => each.length <= perDecade) ?? [1];
  const stride = Math.ceil(1 / perDecade);
  const values = [];
  const first = Math.floor(Math.log10(low) / stride) * stride;
  for (let decade = first; 10 ** decade <= high; decade += stride) {
    for (const split of splits) {
      const value = split * 10 ** decade;
      if (value >= low && value <= high) {
        values.push(value);
      }
    }
  }
  return { values, step: null };
}

/** Round values from `low` to `high`, for an axis `height` points tall. */
export function valueTicks(
  low: number,
  high: number,
  height: number,
  log: boolean,
): ValueTicks {
  'worklet';
  const most = Math.max(
    1,
    height / COMFORTABLE_GAP,
    Math.min(TICKS_ASKED_FOR, height / SMALLEST_GAP),
  );
  return log && high / low > STRAIGHT_RATIO
    ? logTicks(low, high, most)
    : evenTicks(low, high, most);
}
