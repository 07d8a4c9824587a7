import times from 'lodash/times';
import { drawingTextForm } from '../../src/screens/Chart/forms';
import {
  changeDrawings,
  refusalToDraw,
  selectDrawings,
  withUndoStep,
} from '../../src/store/workspace';
import { launch } from '../store/app';
import { createTestServices } from '../support/services';

let app;
beforeEach(async () => (app = await launch(createTestServices())));

const drawings = (symbol = 'NVDA') => selectDrawings(app.state(), symbol);

function draw(id, price, symbol = 'NVDA') {
  const points = [{ date: '2024-06-07', price }];
  const data = { symbol, tool: 'horizontal', points, style: {} };
  return app.dispatch(changeDrawings([{ id, data }]));
}

test('a chart takes 200 drawings, not counting deleted ones or another symbol’s', () => {
  draw('other', 190, 'AAPL');
  times(199, index => draw(`line ${index}`, index));
  expect(refusalToDraw(drawings())).toBeNull();

  const reversal = draw('last', 1200);
  expect(refusalToDraw(drawings())).toBe(
    'A chart holds up to 200 drawings. Delete one to add another.',
  );
  expect(refusalToDraw(drawings('AAPL'))).toBeNull();

  app.dispatch(changeDrawings(reversal));
  expect(refusalToDraw(drawings())).toBeNull();
});

test('drawings past the limit, as a sync can leave, are all kept', () => {
  times(205, index => draw(`line ${index}`, index));
  expect(drawings()).toHaveLength(205);
  expect(refusalToDraw(drawings())).toMatch('up to 200');
});

test('a drawing’s text takes 40 characters, not counting spaces around it', () => {
  const text = 'x'.repeat(40);
  expect(drawingTextForm.parse({ text: ` ${text} ` })).toEqual({ text });
  expect(
    drawingTextForm.safeParse({ text: `${text}x` }).error.issues,
  ).toMatchObject([{ path: ['text'], message: 'Use at most 40 characters' }]);
});

test('undo reaches back 100 steps, and forgets the oldest', () => {
  let past = [];
  for (let price = 1; price <= 105; price++) {
    past = withUndoStep(past, draw('line', price));
  }
  past.forEach(reversal => app.dispatch(changeDrawings(reversal)));
  expect(drawings()).toMatchObject([{ points: [{ price: 5 }] }]);
});
