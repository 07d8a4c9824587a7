import {
  buildStudy,
  computeIndicator,
  findIndicator,
  INDICATORS,
  searchIndicators,
  takesInk,
} from '../../src/indicators';
import { referenceBars, seriesOf } from './bars';

function studyOf(id, series = seriesOf(referenceBars), params = {}) {
  const definition = findIndicator(id);
  return buildStudy(
    definition,
    definition.schema().parse(params),
    series,
    'pink',
  );
}

test.each(INDICATORS)(
  '$id draws its outputs under different labels',
  ({ id }) => {
    const { traces, note } = studyOf(id);
    const drawn = Object.keys(computeIndicator(id, {}, seriesOf([]))).filter(
      name => name !== 'direction',
    );
    expect(note).toBeNull();
    expect(new Set(traces.map(({ label }) => label)).size).toBe(drawn.length);
  },
);

test('RSI has a fixed scale with guide levels', () => {
  expect(studyOf('rsi')).toMatchObject({
    title: 'RSI 14',
    pane: 'sub',
    unit: 'number',
    bounds: [0, 100],
    guides: [30, 70],
  });
});

test('bands are filled in the chosen ink', () => {
  expect(studyOf('bollinger')).toMatchObject({
    title: 'BB 20 2',
    unit: 'price',
    fills: [{ between: [0, 2], ink: 'pink' }],
  });
});

test('the MACD histogram is coloured by its sign', () => {
  const histogram = studyOf('macd').traces[2];
  expect(histogram.shape).toBe('columns');
  expect(histogram.trend).toBe(histogram.values);
});

test('on 100 bars the two-colour Ichimoku cloud reaches slot 124', () => {
  const { traces, fills } = studyOf(
    'ichimoku',
    seriesOf(referenceBars.slice(0, 100)),
  );
  expect(fills[0].ink).toBe('trend');
  expect(
    fills[0].between.map(i => traces[i].values.findLastIndex(Number.isFinite)),
  ).toEqual([124, 124]);
  expect(takesInk(findIndicator('ichimoku'))).toBe(false);
});

test('too few bars give a note in place of values', () => {
  const noteOn = count =>
    studyOf('sma', seriesOf(referenceBars.slice(0, count)), { period: 200 })
      .note;
  expect([noteOn(199), noteOn(200)]).toEqual(['Not enough data', null]);
});

test.each([null, 0])('a volume of %s throughout gives a note', volume => {
  const series = seriesOf(referenceBars.map(bar => ({ ...bar, volume })));
  expect(studyOf('obv', series)).toMatchObject({
    note: 'No volume data',
    traces: [],
  });
});

test.each([
  ['D', 252],
  ['W', 52],
  ['M', 12],
])(
  'volatility on %s bars counts %i to the year',
  (compression, barsPerYear) => {
    const series = seriesOf(referenceBars, compression);
    expect(studyOf('hv', series).traces[0].values).toEqual(
      computeIndicator('hv', { barsPerYear }, series).hv,
    );
  },
);

describe('search', () => {
  const idsFor = query => searchIndicators(query).map(({ id }) => id);

  test.each([
    ['rsi', 'rsi'],
    [' EMA ', 'ema'],
    ['%R', 'willr'],
    ['williams r', 'willr'],
    ['boll', 'bollinger'],
    ['stochrsi', 'stochrsi'],
    ['on-balance', 'obv'],
    ['dmi', 'adx'],
    ['moving av', 'sma'],
  ])('"%s" finds %s first', (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  test('"MA" finds the moving averages', () => {
    expect(idsFor('MA')).toEqual(expect.arrayContaining(['sma', 'ema', 'wma']));
  });

  test('nonsense finds nothing', () => {
    expect(idsFor('zz.*')).toEqual([]);
  });
});
