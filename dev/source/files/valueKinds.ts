import moment from 'moment';
import {
  calendarDateSchema,
  type CalendarDate,
} from '../../../src/contract/calendar';
import type { Spelling, ValueKind } from './readColumn';

const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/;
const NO_VALUE = /^(|-+|null|none|nan|#?n\/?a)$/i;
const CURRENCY_SIGN = /^[A-Z]{0,2}[$£€₹¥]\s*|\s*[$£€₹¥]$/g;
const UNMISTAKABLE_DATES = [
  'YYYY MM DD',
  'YYYYMMDD',
  'DD MMM YYYY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
  'DD MMM YY',
];
const EXPONENT_OF: Record<string, string> = { K: 'e3', M: 'e6', B: 'e9' };

/** The date is taken as written: a time or zone after it never moves it. */
function dateSpelling(...formats: string[]): Spelling<CalendarDate> {
  return text => {
    const written = text.replace(TIME_OF_DAY, '');
    if (calendarDateSchema.safeParse(written).success) {
      return written;
    }
    const parts = written.replace(/[\s,./-]+/g, ' ').replace(/\b\d\b/g, '0$&');
    for (const format of [...formats, ...UNMISTAKABLE_DATES]) {
      const date = moment.utc(parts, format, true);
      if (date.isValid()) {
        // Prices are history, so "62" is 1962.
        const ahead = !format.includes('YYYY') && date.year() > moment().year();
        return date.subtract(ahead ? 100 : 0, 'years').format('YYYY-MM-DD');
      }
    }
    return undefined;
  };
}

function numberSpelling(
  decimalMark: string,
  groupMark: string,
): Spelling<number | null> {
  const group = `[${groupMark}'’\\s]`;
  const whole = `(\\d*|[1-9]\\d{0,2}(${group}\\d{2,3})*${group}\\d{3})`;
  const shape = new RegExp(
    `^[-+]?${whole}([${decimalMark}]\\d*)?(e[-+]?\\d+)?$`,
    'i',
  );
  const groups = new RegExp(group, 'g');
  return text => {
    if (NO_VALUE.test(text)) {
      return null;
    }
    const bare = text
      .replace(CURRENCY_SIGN, '')
      .replace(/[KMB]$/, size => EXPONENT_OF[size]);
    const value =
      bare && shape.test(bare)
        ? Number(bare.replace(groups, '').replace(decimalMark, '.'))
        : NaN;
    return Number.isFinite(value) ? value : undefined;
  };
}

export const DATES: ValueKind<CalendarDate> = {
  name: 'date',
  spellings: [
    dateSpelling('MM DD YYYY', 'MM DD YY'),
    dateSpelling('DD MM YYYY', 'DD MM YY'),
    dateSpelling('YY MM DD'),
  ],
  remedy: 'Write dates like 2024-05-31',
};

export const NUMBERS: ValueKind<number | null> = {
  name: 'number',
  spellings: [numberSpelling('.', ','), numberSpelling(',', '.')],
  remedy: 'Write numbers like 1234.5000',
};
