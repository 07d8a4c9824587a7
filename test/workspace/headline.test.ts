import { toDayNumber } from '../../src/contract/calendar';
import { headlineOf } from '../../src/screens/Chart/headline';

const quote = {
  lastPrice: 110,
  change: 10,
  changePct: 10,
  tradingDate: '2024-02-12',
};

const endingOn = (date, compression = 'D') => ({
  compression,
  day: [toDayNumber('2024-02-05'), toDayNumber(date)],
  close: [90, 125],
});

test("the price over the chart is the close of the quote's own daily bar", () => {
  expect(headlineOf(quote, endingOn('2024-02-12'))).toEqual({
    lastPrice: 125,
    changePct: 25,
  });
});

test.each([
  ['no bars', null],
  ['bars that end earlier', endingOn('2024-02-09')],
  ['bars that end later', endingOn('2024-02-13')],
  ['weekly bars, whose last day is not known', endingOn('2024-02-12', 'W')],
])('with %s, it is the quote', (_, series) => {
  expect(headlineOf(quote, series)).toBe(quote);
});
