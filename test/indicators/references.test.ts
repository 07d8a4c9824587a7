import mapValues from 'lodash/mapValues';
import { computeIndicator, INDICATORS } from '../../src/indicators';
import { referenceBars, seriesOf } from './bars';

const series = seriesOf(referenceBars);
const referenceOf = id => require(`../fixtures/indicators/${id}.json`);

function mismatches(values, expected, from) {
  return expected.flatMap((want, index) => {
    const got = values[index];
    const agrees =
      want === null
        ? Number.isNaN(got)
        : Math.abs(got - want) <= 1e-6 * Math.max(1, Math.abs(want));
    return index < from || agrees ? [] : [{ index, got, want }];
  });
}

/** Lines that start as soon as they can, where the reference holds them back. */
const EARLIER_STARTS = {
  atr: { atr: 13 },
  chandelier: { long: 21, short: 21 },
  macd: { macd: 25 },
  stoch: { k: 15 },
  stochrsi: { k: 29 },
};

test('there are 21 overlays and 39 sub-pane indicators, each with its own id', () => {
  expect(new Set(INDICATORS.map(({ id }) => id)).size).toBe(60);
  expect(INDICATORS.filter(({ pane }) => pane === 'overlay')).toHaveLength(21);
  expect(INDICATORS.filter(({ pane }) => pane === 'sub')).toHaveLength(39);
});

describe.each(INDICATORS)('$id', ({ id, schema }) => {
  const reference = referenceOf(id);

  test('has the usual parameters', () => {
    expect(schema().parse({})).toEqual(reference.params);
  });

  test(`matches ${reference.oracle}`, () => {
    const outputs = computeIndicator(id, reference.params, series);
    expect(
      mapValues(outputs, (values, name) =>
        mismatches(values, reference.outputs[name], reference.compareFrom),
      ),
    ).toEqual(mapValues(reference.outputs, () => []));
  });

  test('starts each line at the right bar', () => {
    const startOf = values => values.findIndex(Number.isFinite);
    expect(mapValues(computeIndicator(id, {}, series), startOf)).toEqual({
      ...mapValues(reference.outputs, startOf),
      ...EARLIER_STARTS[id],
    });
  });
});

test.each([
  ['ichimoku', 'spanA', 25],
  ['ichimoku', 'spanB', 25],
  ['alligator', 'jaw', 8],
  ['alligator', 'teeth', 5],
  ['alligator', 'lips', 3],
])('%s %s is projected %i bars past the last', (id, name, shift) => {
  const shorter = seriesOf(referenceBars.slice(0, -shift));
  const values = computeIndicator(id, {}, shorter)[name];
  expect(values).toHaveLength(referenceBars.length);
  expect(mismatches(values, referenceOf(id).outputs[name], 0)).toEqual([]);
});
