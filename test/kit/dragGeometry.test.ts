import fc from 'fast-check';
import sum from 'lodash/sum';
import {
  dropIndex,
  edgePressure,
  sidestep,
} from '../../src/components/reorder/dragGeometry';

test.each([
  [0, 1],
  [49, 1],
  [51, 2],
  [131, 3],
  [9999, 3],
  [-29, 1],
  [-31, 0],
  [-9999, 0],
])('the second row, moved %d points, lands at index %d', (distance, index) => {
  expect(dropIndex([60, 60, 100, 60], 1, distance)).toBe(index);
});

test('a row moved exactly to a place lands there, and the rest fill every other place', () => {
  const rows = fc.array(fc.integer({ min: 44, max: 200 }), {
    minLength: 1,
    maxLength: 30,
  });
  fc.assert(
    fc.property(rows, fc.nat(), fc.nat(), (heights, a, b) => {
      const [from, to] = [a % heights.length, b % heights.length];
      const distance =
        to > from
          ? sum(heights.slice(from + 1, to + 1))
          : -sum(heights.slice(to, from));
      expect(dropIndex(heights, from, distance)).toBe(to);

      const places = heights.map((_, index) =>
        index === from ? to : index + sidestep(index, from, to),
      );
      expect(new Set(places)).toEqual(new Set(heights.keys()));
    }),
    { seed: 1 },
  );
});

test('only a row near an end presses on it', () => {
  const pressures = [-20, 24, 300, 516, 700].map(top =>
    edgePressure(top, 60, 600),
  );
  expect(pressures).toEqual([-1, -0.5, 0, 0.5, 1]);
});
