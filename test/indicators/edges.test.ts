import { computeIndicator, INDICATORS } from '../../src/indicators';
import { flatBars, indexBars, referenceBars, seriesOf } from './bars';

const last = (id, output, bars) =>
  computeIndicator(id, {}, seriesOf(bars))[output].at(-1);

const NEUTRAL_IN_A_WINDOW = [
  ['stoch', 'k', 50],
  ['stochrsi', 'k', 50],
  ['kdj', 'j', 50],
  ['willr', 'willr', -50],
  ['mfi', 'mfi', 50],
  ['cci', 'cci', 0],
  ['cmo', 'cmo', 0],
  ['ultosc', 'ultosc', 50],
  ['percentb', 'percentb', 0.5],
  ['bbwidth', 'bbwidth', 0],
  ['stddev', 'stddev', 0],
  ['hv', 'hv', 0],
  ['chop', 'chop', 50],
  ['vortex', 'plus', 1],
  ['fisher', 'fisher', 0],
  ['cmf', 'cmf', 0],
  ['emv', 'emv', 0],
];
const NEUTRAL_WITH_NO_PAST = [
  ['rsi', 'rsi', 50],
  ['adx', 'adx', 0],
  ['adx', 'plusDi', 0],
  ['tsi', 'tsi', 0],
  ['pvo', 'pvo', 0],
];

const halts = [0.0001, 0.1, 100, 699_999.99].flatMap(price => [
  flatBars(120, price),
  flatBars(120, price, 1234),
]);

describe('flat prices', () => {
  test.each([...NEUTRAL_IN_A_WINDOW, ...NEUTRAL_WITH_NO_PAST])(
    '%s %s is %d',
    (id, output, neutral) => {
      for (const halt of halts) {
        expect(last(id, output, halt)).toBeCloseTo(neutral, 10);
      }
    },
  );

  test.each(NEUTRAL_IN_A_WINDOW)(
    '%s %s returns to %d after prices that moved',
    (id, output, neutral) => {
      for (const halt of halts) {
        expect(
          last(id, output, [...referenceBars.slice(-77), ...halt]),
        ).toBeCloseTo(neutral, 10);
      }
    },
  );

  test('RSI holds its value through a halt of any length', () => {
    const halt = flatBars(12_000, referenceBars.at(-1).close);
    expect(last('rsi', 'rsi', [...referenceBars, ...halt])).toBe(
      last('rsi', 'rsi', referenceBars),
    );
  });

  test('equal moves stay equal when binary fractions round them apart', () => {
    const widening = Array.from({ length: 40 }, (_, i) => ({
      open: 10.1,
      high: (1010 + i) / 100,
      low: (1010 - i) / 100,
      close: 10.1,
      volume: 100,
    }));
    expect(last('adx', 'adx', widening)).toBe(0);
    expect(last('mfi', 'mfi', widening)).toBe(50);
    expect(last('cci', 'cci', widening)).toBe(0);
  });
});

describe('missing volume', () => {
  test.each(['vwma', 'vwap'])('%s is empty while nothing trades', id => {
    const bars = [...referenceBars, ...flatBars(20, 2874.56)];
    expect(last(id, id, bars)).toBeNaN();
    expect(last(id, id, [...bars, ...flatBars(1, 2900, 5)])).toBeCloseTo(
      2900,
      8,
    );
  });

  test.each(INDICATORS.filter(({ needsVolume }) => needsVolume))(
    '$id carries on past one bar without it, and is empty with none',
    ({ id }) => {
      const outputsWith = volumeOf =>
        computeIndicator(
          id,
          {},
          seriesOf(
            referenceBars.map((bar, i) => ({
              ...bar,
              volume: volumeOf(bar, i),
            })),
          ),
        );
      const [missing, zero] = [null, 0].map(gap =>
        outputsWith((bar, i) => (i === 200 ? gap : bar.volume)),
      );
      expect(missing).toEqual(zero);
      for (const values of Object.values(outputsWith(() => null))) {
        expect(values.every(Number.isNaN)).toBe(true);
      }
    },
  );
});

describe('bad input', () => {
  test.each([
    ['nope', {}, 'There is no indicator "nope"'],
    ['sma', { period: 0 }, 'period: Enter a whole number from 1 to 500'],
    ['sma', { period: 2.5 }, 'period: Enter a whole number from 1 to 500'],
    ['sma', { period: 1e9 }, 'period: Enter a whole number from 1 to 500'],
    ['sma', { period: '20' }, 'period: Enter a whole number from 1 to 500'],
    ['bollinger', { multiplier: NaN }, 'Enter a number from 0.1 to 20'],
    ['macd', { fast: 26 }, 'slow: Enter more than the fast period'],
    ['sar', { step: 0.3 }, 'max: Enter at least the step'],
  ])('%s %j is refused', (id, params, message) => {
    expect(() => computeIndicator(id, params, seriesOf(referenceBars))).toThrow(
      message,
    );
  });
});

describe('with its warm-up loaded, older bars do not visibly move', () => {
  const VIEW = 100;
  const RUNNING_TOTALS = ['obv', 'adl', 'pvt'];
  const whole = seriesOf(indexBars);

  test.each([
    ...INDICATORS.map(definition => [definition.id, {}, definition]),
    ...INDICATORS.filter(({ id }) =>
      ['ema', 'smma', 'tema', 'rsi'].includes(id),
    ).map(definition => [definition.id, { period: 200 }, definition]),
  ])('%s %j', (id, given, definition) => {
    const params = definition.schema().parse(given);
    const warmUp = definition.warmUp(params);
    const settled = computeIndicator(id, params, whole);
    for (const first of [2400, 3300, 4200, 4900]) {
      const loaded = seriesOf(
        indexBars.slice(first - warmUp, first + 2 * VIEW),
      );
      for (const [name, values] of Object.entries(
        computeIndicator(id, params, loaded),
      )) {
        const after = settled[name].slice(first, first + VIEW);
        const lift = RUNNING_TOTALS.includes(id)
          ? after[0] - values[warmUp]
          : 0;
        const moves = after.map((value, i) =>
          Math.abs(value - values[warmUp + i] - lift),
        );
        const height = Math.max(...after) - Math.min(...after);
        expect(Math.max(...moves)).toBeLessThanOrEqual(height / 1000);
      }
    }
  });
});
