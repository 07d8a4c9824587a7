import { findIndicator } from '../../src/indicators';
import { paramsForm } from '../../src/screens/Chart/forms';
import { createStudyCache } from '../../src/screens/Chart/studyCache';
import { referenceBars, seriesOf } from '../indicators/bars';

test('only the study whose settings changed is computed again', () => {
  const setup = (id, period) => ({
    definition: findIndicator(id),
    params: { period },
    ink: 'indigo',
  });
  const studiesOf = createStudyCache(seriesOf(referenceBars));
  const [, rsi] = studiesOf([setup('sma', 20), setup('rsi', 14)]);
  const after = studiesOf([setup('rsi', 14), setup('sma', 50)]);
  expect(after[0]).toBe(rsi);
  expect(after[1].title).toBe('SMA 50');
});

describe('the parameter form', () => {
  const read = (id, typed) => paramsForm(findIndicator(id)).safeParse(typed);

  test('takes spaces and a decimal comma', () => {
    expect(
      read('bollinger', { period: ' 20 ', multiplier: '2,5' }).data,
    ).toEqual({ period: 20, multiplier: 2.5 });
  });

  test.each([
    [{ fast: '' }, 'fast', 'Enter a whole number from 1 to 500'],
    [{ signal: 'nine' }, 'signal', 'Enter a whole number from 1 to 500'],
    [{ fast: '2.5' }, 'fast', 'Enter a whole number from 1 to 500'],
    [{ fast: '501' }, 'fast', 'Enter a whole number from 1 to 500'],
    [{ slow: '-3' }, 'slow', 'Enter a whole number from 1 to 500'],
    [{ slow: '12' }, 'slow', 'Enter more than the fast period'],
  ])('puts the fault in %j at its field alone', (typed, field, message) => {
    const { error } = read('macd', {
      fast: '12',
      slow: '26',
      signal: '9',
      ...typed,
    });
    expect(error.issues).toMatchObject([{ path: [field], message }]);
  });
});
