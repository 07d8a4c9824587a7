import fc from 'fast-check';
import {
  COMPRESSIONS,
  periodStart,
  toCalendarDate,
  toDayNumber,
  weekdayOf,
} from '../../src/contract/calendar';
import { nextStep, RANGES, rangeStart } from '../../src/screens/Chart/goTo';

const TODAY = toDayNumber('2024-05-17');
const tradingDays = Array.from({ length: 60 * 365 }, (_, back) => TODAY - back)
  .filter(day => weekdayOf(day) < 5)
  .reverse();
const calendars = Object.fromEntries(
  COMPRESSIONS.map(compression => [
    compression,
    tradingDays.map(day =>
      toDayNumber(periodStart(toCalendarDate(day), compression)),
    ),
  ]),
);

/** Follows the steps over a history of `listedDays` trading days, served `page` bars at a time. */
function travel(label, from, listedDays = tradingDays.length, page = 1000) {
  const visited = [from];
  let held = page;
  for (let steps = 0; steps < 20; steps++) {
    const compression = visited.at(-1);
    const all = [...new Set(calendars[compression].slice(-listedDays))];
    const series = { compression, day: Float64Array.from(all.slice(-held)) };

    const date = rangeStart(
      series,
      RANGES.find(range => range.label === label).months,
      toCalendarDate(TODAY),
    );
    const step = nextStep(
      { kind: 'since', date },
      series,
      held > all.length ? 'start' : 'more',
    );
    const since = start => all.filter(day => day >= toDayNumber(start)).length;
    if (step.kind === 'show') {
      return { visited, held, bars: since(periodStart(date, compression)) };
    }
    if (step.kind === 'compress') {
      visited.push(step.compression);
    }
    held =
      step.kind === 'load'
        ? Math.ceil((since(step.date) + 1) / page) * page
        : page;
  }
  throw new Error('It never arrived');
}

test.each([
  ['1M', 'D', ['D'], 23],
  ['1Y', 'D', ['D'], 263],
  ['1Y', 'W', ['W'], 53],
  ['5Y', 'D', ['D', 'W'], 262],
  ['5Y', 'M', ['M'], 61],
  ['Max', 'D', ['D', 'M'], 500],
  ['Max', 'W', ['W', 'M'], 500],
  ['1M', 'M', ['M', 'D'], 23],
])('%s from %s goes by %j to %i bars', (label, from, visited, bars) => {
  expect(travel(label, from)).toMatchObject({ visited, bars });
});

test.each([
  [300, 'D'],
  [900, 'W'],
])('Max of a stock listed for %i days is shown on %s', (days, compression) => {
  expect(travel('Max', 'D', days).visited.at(-1)).toBe(compression);
});

test('every range ends loaded, within the zoom limits, without turning back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RANGES),
      fc.constantFrom(...COMPRESSIONS),
      fc.integer({ min: 1, max: tradingDays.length }),
      fc.constantFrom(50, 1000),
      ({ label }, from, listedDays, page) => {
        const { visited, held, bars } = travel(label, from, listedDays, page);
        expect(bars).toBeLessThanOrEqual(Math.min(held, 500));
        expect(bars >= 20 || visited.at(-1) === 'D').toBe(true);
        expect(new Set(visited).size).toBe(visited.length);
      },
    ),
    { seed: 1 },
  );
});

test('a date is loaded with the half screen before it, on the same compression', () => {
  const destination = { kind: 'date', date: '2008-10-10', count: 100 };
  const holding = days => ({ compression: 'D', day: Float64Array.from(days) });
  const recent = holding(tradingDays.slice(-1000));
  expect(nextStep(destination, recent, 'more')).toEqual({
    kind: 'load',
    date: '2008-07-27',
  });
  expect(nextStep(destination, recent, 'start')).toEqual({ kind: 'show' });
  expect(nextStep(destination, holding(tradingDays), 'more')).toEqual({
    kind: 'show',
  });
});

test.each([
  ['D', '2024-05-17', '2024-05-19', '2024-04-17'],
  ['M', '2024-05-01', '2024-05-29', '2024-04-29'],
  ['W', '2024-05-13', '2024-05-15', '2024-04-15'],
  ['M', '2020-07-01', '2024-05-29', '2020-06-30'],
])(
  'a month back from a %s bar dated %s, on %s, is %s',
  (compression, dated, today, start) => {
    expect(
      rangeStart({ compression, day: [toDayNumber(dated)] }, 1, today),
    ).toBe(start);
  },
);
