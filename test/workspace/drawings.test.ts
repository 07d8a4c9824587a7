import fc from 'fast-check';
import { openStore } from '../../src/store/openStore';
import { selectLive } from '../../src/store/records';
import {
  basisOf,
  changeDrawings,
  restatedPoints,
  selectDrawings,
} from '../../src/store/workspace';
import { seriesOf } from '../indicators/bars';
import { createTestServices } from '../support/services';

const level = (price, symbol = 'NVDA') => ({
  symbol,
  tool: 'horizontal',
  points: [{ date: '2024-06-07', price }],
  style: {},
});

async function emptyStore() {
  const { store, load } = openStore(createTestServices());
  await load();
  return store;
}

test('drawings are records of their own, apart from the workspace', async () => {
  const { dispatch, getState } = await emptyStore();
  dispatch(
    changeDrawings([
      { id: 'a', data: level(1200) },
      { id: 'b', data: level(190, 'AAPL') },
    ]),
  );
  expect(selectDrawings(getState(), 'NVDA')).toMatchObject([{ id: 'a' }]);
  expect(selectLive(getState(), 'workspace')).toEqual([]);
});

test('reversing any run of changes passes back through each earlier state', async () => {
  const { dispatch, getState } = await emptyStore();
  const snapshot = () =>
    selectDrawings(getState(), 'NVDA').map(({ id, points }) => [id, points]);
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    data: fc.option(fc.nat().map(level), { freq: 3 }),
  });
  const step = fc.uniqueArray(change, { selector: ({ id }) => id });
  fc.assert(
    fc.property(fc.array(step), steps => {
      const trail = steps.map(changes => [
        snapshot(),
        dispatch(changeDrawings(changes)),
      ]);
      for (const [before, reversal] of trail.reverse()) {
        dispatch(changeDrawings(reversal));
        expect(snapshot()).toEqual(before);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});

describe('through a split', () => {
  const bars = [
    { date: '2024-06-06', close: 1210 },
    { date: '2024-06-07', close: 1200 },
  ];
  const drawing = { ...level(1200), basis: basisOf(seriesOf(bars)) };

  test('the basis is never the bar that is still trading', () => {
    expect(drawing.basis).toEqual({
      date: '2024-06-06',
      compression: 'D',
      close: 1210,
    });
    expect(basisOf(seriesOf(bars.slice(1)))).toBeNull();
  });

  test.each([
    [121, 120],
    [12_100, 12_000],
    [1210, 1200],
    [1210.4, 1200],
    [1197.9, 1188],
    [null, 1200],
  ])(
    'a basis that now closes at %s puts a line at 1,200 at %d',
    (close, price) => {
      expect(restatedPoints(drawing, close)).toEqual([
        { date: '2024-06-07', price: expect.closeTo(price, 9) },
      ]);
    },
  );
});
