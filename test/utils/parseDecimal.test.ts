import fc from 'fast-check';
import {
  decimalSchema,
  parseDecimal,
  toDecimalText,
} from '../../src/utils/parseDecimal';

describe.each(['.', ','])('where the decimal mark is "%s"', mark => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 7 ', 7],
    ['.5', 0.5],
    ['5,', 5],
    ['+3', 3],
    ['-1,5', -1.5],
    ['−2', -2],
    ['-0', 0],
    ['0,250', 0.25],
    ['0.250', 0.25],
    ['1234,567', 1234.567],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1,234.567', 1234.567],
    ['1.234,567', 1234.567],
    ['1,234,567', 1234567],
    ['1.234.567', 1234567],
    ['12,34,567.8', 1234567.8],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ["1'234.5", 1234.5],
    ['0.00000001', 1e-8],
    ['1.5000000000', 1.5],
  ])('%s is %d', (text, value) => {
    expect(parseDecimal(text, mark)).toEqual({ ok: true, value });
  });

  test.each([
    '',
    '-',
    '.',
    'abc',
    '12x',
    '1e3',
    '0x10',
    'Infinity',
    '1.2.3',
    '1,23.4',
    '1 2',
    '1,234.567,8',
    '--1',
  ])('"%s" is no number', text => {
    expect(parseDecimal(text, mark).message).toMatch(/^Enter a number/);
  });

  test('each limit has its own message', () => {
    expect(parseDecimal('0.123456789', mark).message).toMatch(
      '8 decimal places',
    );
    expect(parseDecimal('9'.repeat(16), mark).message).toMatch('too large');
    expect(parseDecimal('9'.repeat(1e6), mark).message).toMatch('too long');
  });

  test('a saved number comes back from its field unchanged', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e14, max: 1e14 }),
        fc.integer({ min: 0, max: 8 }),
        (digits, places) => {
          const value = Number(`${digits}e-${places}`);
          expect(parseDecimal(toDecimalText(value, mark), mark)).toEqual({
            ok: true,
            value,
          });
        },
      ),
      { seed: 1, numRuns: 500, examples: [[1251, 3]] },
    );
  });
});

test("a lone mark before three digits is a decimal only if it is the phone's own", () => {
  expect(parseDecimal('1.250', '.').value).toBe(1.25);
  expect(parseDecimal('1,250', ',').value).toBe(1.25);
  expect(parseDecimal('1,250', '.').message).toMatch(
    'could mean 1250 or 1.250',
  );
  expect(parseDecimal('1.250', ',').message).toMatch(
    'could mean 1250 or 1,250',
  );
});

test('the schema gives the number or the message', () => {
  expect(decimalSchema.parse('12,5')).toBe(12.5);
  expect(decimalSchema.safeParse('').error.issues[0].message).toBe(
    'Enter a number',
  );
});
