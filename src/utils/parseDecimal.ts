import { z } from 'zod';

type DecimalMark = '.' | ',';

type ParsedDecimal =
  | { ok: true; value: number }
  | { ok: false; message: string };

const MAX_DECIMALS = 8;
const MAX_WHOLE_DIGITS = 15;
const MAX_TEXT_LENGTH = 64;

/** Thousands (1,234,567) or lakhs and crores (12,34,567), with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,'’\s])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function localeMark(): DecimalMark {
  return (0.5).toLocaleString().includes(',') ? ',' : '.';
}

function refuse(message: string): ParsedDecimal {
  return { ok: false, message };
}

/** The last point or comma is the decimal mark, unless it also appears earlier. */
function split(text: string) {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[at];
  return at < 0 || text.indexOf(mark) < at
    ? { whole: text, mark: null, fraction: '' }
    : { whole: text.slice(0, at), mark, fraction: text.slice(at + 1) };
}

/**
 * Reads a number as people type it: with either decimal mark, and with grouping
 * that can mean only one thing. `1,250` is refused where the comma is not the
 * phone's own decimal mark, since it could be 1250 or 1.25.
 */
export function parseDecimal(
  text: string,
  ownMark: DecimalMark = localeMark(),
): ParsedDecimal {
  const typed = text.trim();
  if (typed === '') {
    return refuse('Enter a number');
  }
  if (typed.length > MAX_TEXT_LENGTH) {
    return refuse('That is too long for a number');
  }

  const { whole, mark, fraction } = split(typed.replace(/^[-−+]\s*/, ''));
  const digits = GROUPED.test(whole) ? whole.replace(/\D/g, '') : whole;
  if (!/^\d+$/.test(digits + fraction)) {
    return refuse(`Enter a number, like 12${ownMark}5`);
  }

  const sign = /^[-−]/.test(typed) ? '-' : '';
  if (mark && mark !== ownMark && GROUPED.test(whole + mark + fraction)) {
    const large = sign + whole + fraction;
    const small = sign + whole + ownMark + fraction;
    return refuse(
      `${typed} could mean ${large} or ${small}. Type one of those.`,
    );
  }
  if (fraction.replace(/0+$/, '').length > MAX_DECIMALS) {
    return refuse(`Use at most ${MAX_DECIMALS} decimal places`);
  }
  if (digits.replace(/^0+/, '').length > MAX_WHOLE_DIGITS) {
    return refuse('That number is too large');
  }
  return { ok: true, value: Number(`${sign}${digits}.${fraction}`) || 0 };
}

/** A saved number as a field's text, which `parseDecimal` reads back unchanged. */
export function toDecimalText(
  value: number,
  ownMark: DecimalMark = localeMark(),
): string {
  return value
    .toLocaleString('en-US', {
      useGrouping: false,
      maximumFractionDigits: MAX_DECIMALS,
    })
    .replace('.', ownMark);
}

/** A number field's text, for form schemas: `decimalSchema.pipe(z.number().positive(…))`. */
export const decimalSchema = z.string().transform((text, context) => {
  const parsed = parseDecimal(text);
  if (!parsed.ok) {
    context.addIssue({ code: 'custom', message: parsed.message });
    return z.NEVER;
  }
  return parsed.value;
});
