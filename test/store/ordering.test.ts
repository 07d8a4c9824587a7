import fc from 'fast-check';
import unionBy from 'lodash/unionBy';
import {
  byPosition,
  nextPosition,
  positionsAfterMove,
} from '../../src/store/records';

type Row = { id: string; position: number };

const rowsAt = (positions: number[]) =>
  positions
    .map((position, index) => ({ id: `row${index}`, position }))
    .sort(byPosition);

const move = (rows: Row[], from: number, to: number) =>
  unionBy(positionsAfterMove(rows, from, to), rows, 'id').sort(byPosition);

test('a new row goes last', () => {
  expect(nextPosition([])).toBe(1024);
  expect(nextPosition(rowsAt([3000, 12]))).toBe(4024);
});

test.each([
  [2, 0, 0],
  [0, 1, 2560],
  [0, 2, 4096],
])('a drag from %i to %i saves the moved row alone', (from, to, position) => {
  expect(positionsAfterMove(rowsAt([1024, 2048, 3072]), from, to)).toEqual([
    { id: `row${from}`, position },
  ]);
});

test.each([
  [-1, 1],
  [3, 0],
  [0, -1],
  [0, 3],
])(
  'a drag from %i to %i, in a list that a sync has shortened, saves nothing',
  (from, to) => {
    expect(positionsAfterMove(rowsAt([1024, 2048, 3072]), from, to)).toEqual(
      [],
    );
  },
);

test('a row lands where it is dropped, among tied positions too', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (positions, a, b) => {
        const rows = rowsAt(positions);
        const [from, to] = [a % rows.length, b % rows.length];
        const expected = rows.map(row => row.id);
        expected.splice(to, 0, ...expected.splice(from, 1));
        expect(move(rows, from, to).map(row => row.id)).toEqual(expected);
      },
    ),
    { seed: 1 },
  );
});

test('dropping into one gap again and again never runs out of room', () => {
  let rows = rowsAt([1024, 2048, 3072]);
  for (let drag = 0; drag < 200; drag++) {
    const dragged = rows[2].id;
    rows = move(rows, 2, 1);
    expect(rows[1].id).toBe(dragged);
  }
});
