import fc from 'fast-check';
import mean from 'lodash/mean';
import sum from 'lodash/sum';
import mapValues from 'lodash/mapValues';
import { computeIndicator, INDICATORS } from '../../src/indicators';
import { barsSince, channel } from '../../src/indicators/kernels/extremes';
import { deviationsFromMean } from '../../src/indicators/kernels/meanDeviation';
import { alma } from '../../src/indicators/kernels/smoothing';
import { deviation, sma, wma } from '../../src/indicators/kernels/windows';
import { referenceBars, seriesOf } from './bars';

function fromMean(window) {
  const distances = window.map(x => x - window[0]);
  const centre = mean(distances);
  return distances.map(x => x - centre);
}

const KERNELS = [
  ['sma', sma, mean],
  [
    'wma',
    wma,
    window =>
      sum(window.map((x, k) => x * (k + 1))) / sum(window.map((_, k) => k + 1)),
  ],
  [
    'deviation',
    deviation,
    window => Math.sqrt(mean(fromMean(window).map(x => x ** 2))),
  ],
  [
    'highest',
    (high, period) => channel({ high, low: high }, period).high,
    window => Math.max(...window),
  ],
  [
    'lowest',
    (low, period) => channel({ high: low, low }, period).low,
    window => Math.min(...window),
  ],
  [
    'alma',
    (values, period) => alma(values, { period, offset: 0.85, sigma: 6 }),
    window => {
      const width = window.length / 6;
      const peak = 0.85 * (window.length - 1);
      const bell = window.map((_, k) =>
        Math.exp(-((k - peak) ** 2) / (2 * width ** 2)),
      );
      return sum(window.map((x, k) => x * bell[k])) / sum(bell);
    },
  ],
  [
    'age of lowest',
    (...args) => barsSince('low', ...args),
    window => window.length - 1 - window.lastIndexOf(Math.min(...window)),
  ],
];

const price = fc.oneof(
  fc.double({ min: 0.0001, max: 700_000, noNaN: true }),
  fc.constantFrom(0.1, 0.3),
);

const LONG_FALL = Array.from(
  { length: 100_000 },
  (_, i) =>
    700_000 *
    (0.0001 / 700_000) ** (i / 100_000) *
    (1 + 0.01 * Math.sin(i * i)),
);

describe.each(KERNELS)('%s', (_name, kernel, ofWindow) => {
  function worstError(values, period, indexes) {
    const results = kernel(Float64Array.from(values), period);
    return Math.max(
      0,
      ...indexes.map(i => {
        const want = ofWindow(values.slice(i - period + 1, i + 1));
        return results[i] === want ? 0 : Math.abs(results[i] / want - 1);
      }),
    );
  }

  test('equals the plain formula on every window, after any empty start', () => {
    fc.assert(
      fc.property(
        fc.array(price, { maxLength: 60, size: 'max' }),
        fc.integer({ min: 1, max: 25 }),
        fc.nat(5),
        (prices, period, empty) => {
          const values = [...Array(empty).fill(NaN), ...prices];
          const start = empty + period - 1;
          expect(
            worstError(values, period, [...values.keys()].slice(start)),
          ).toBeLessThan(1e-11);
          expect(
            kernel(Float64Array.from(values), period)
              .slice(0, start)
              .every(Number.isNaN),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  test('stays accurate over 100,000 bars that fall from 700,000 to 0.0001', () => {
    expect(
      worstError(LONG_FALL, 20, [19, 33_333, 77_777, 99_998, 99_999]),
    ).toBeLessThan(1e-13);
  });
});

describe('deviations from the mean', () => {
  function worstError(values, period, every = 1) {
    const results = deviationsFromMean(Float64Array.from(values), period, 1);
    let worst = 0;
    for (let i = period - 1; i < values.length; i += every) {
      const distances = fromMean(values.slice(i - period + 1, i + 1));
      const want = distances.at(-1) / mean(distances.map(Math.abs)) || 0;
      worst = Math.max(worst, Math.abs(results[i] - want));
    }
    return worst;
  }

  test('equal the plain formula through ties, halts and hundredfold jumps', () => {
    const cents = fc.oneof(
      fc.integer({ min: 1000, max: 1003 }),
      fc.integer({ min: 1000, max: 100_000 }),
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(cents, fc.constantFrom(1, 1, 1, 9)), {
          maxLength: 40,
          size: 'max',
        }),
        fc.integer({ min: 2, max: 25 }),
        (runs, period) => {
          const values = runs.flatMap(([each, count]) =>
            Array(count).fill(each / 100),
          );
          expect(worstError(values, period)).toBeLessThan(1e-9);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  test.each([20, 500])(
    'stay accurate over a long fall, at period %i',
    period => {
      expect(worstError(LONG_FALL, period, 997)).toBeLessThan(1e-13);
    },
  );
});

const bar = fc
  .tuple(price, price, price, price, fc.constantFrom(0, 1, 250, 4e9))
  .map(([open, close, a, b, volume]) => ({
    open,
    close,
    high: Math.max(open, close, a, b),
    low: Math.min(open, close, a, b),
    volume,
  }));

describe.each(INDICATORS)('$id', definition => {
  const { id, bounds: [floor, ceiling] = [-Infinity, Infinity] } = definition;
  const params = fc
    .record(
      mapValues(definition.params, ({ min, max, whole }) =>
        whole
          ? fc.integer({ min, max: 8 })
          : fc.double({ min, max, noNaN: true }),
      ),
    )
    .filter(values => definition.schema().safeParse(values).success);

  test('is finite, within its bounds and blind to later bars, on any bars', () => {
    fc.assert(
      fc.property(
        fc.array(bar, { maxLength: 40, size: 'max' }),
        params,
        (bars, values) => {
          const series = seriesOf(bars);
          const outputs = computeIndicator(id, values, series);
          const sooner = computeIndicator(
            id,
            values,
            seriesOf(bars.slice(0, -1)),
          );
          for (const [name, column] of Object.entries(outputs)) {
            const wrong = column.filter(
              (value, i) =>
                Math.abs(value) === Infinity ||
                value < floor - 1e-9 ||
                value > ceiling + 1e-9 ||
                (name !== 'lagging' &&
                  i < bars.length - 1 &&
                  !Object.is(value, sooner[name][i])),
            );
            expect([...wrong]).toEqual([]);
            expect(column.length).toBeGreaterThanOrEqual(bars.length);
            expect(column.buffer.byteLength).toBe(column.byteLength);
          }
        },
      ),
      {
        seed: 2,
        numRuns: 12,
        examples: [
          [[], {}],
          [referenceBars.slice(0, 1), {}],
        ],
      },
    );
  });

  test('leaves the bars as they were', () => {
    const bars = referenceBars.slice(0, 80);
    const series = seriesOf(bars);
    computeIndicator(id, {}, series);
    expect(JSON.stringify(series)).toBe(JSON.stringify(seriesOf(bars)));
  });
});
