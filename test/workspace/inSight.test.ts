import { isInSight } from '../../src/screens/Chart/inSight';
import { toSeries } from '../../src/utils/series';
import { wavyBars } from '../chart/support/bars';

const bars = wavyBars(300, { low: 90, high: 120 });
const range = { first: bars[200].date, last: bars[299].date };

test.each([
  ['text', 250, 105, true],
  ['text', 50, 105, false],
  ['horizontal', 50, 105, true],
  ['horizontal', 50, 380, false],
])(
  'a %s on bar %i at %d is in sight of the last 100 bars: %s',
  (tool, bar, price, seen) => {
    const drawing = { tool, points: [{ date: bars[bar].date, price }] };
    expect(isInSight(drawing, toSeries(bars, 'D'), range)).toBe(seen);
  },
);
