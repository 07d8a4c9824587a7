import pick from 'lodash/pick';
import { z } from 'zod';
import type { CalendarDate } from '../../../contract/calendar';
import { noteSchema, type TransactionType } from '../../../contract/records';
import {
  faultInTerms,
  grossAmount,
  NO_TERMS,
  type Problem,
  type Reason,
  type Terms,
} from '../../../ledger';
import type { Transaction } from '../../../types';
import { decimalSchema, toDecimalText } from '../../../utils/parseDecimal';

export type NumberName =
  | 'quantity'
  | 'price'
  | 'fee'
  | 'shares'
  | 'perShare'
  | 'amount'
  | 'ratioTo'
  | 'ratioFrom';

/** What is typed. Every type's fields are kept, so trying another type loses nothing. */
export interface EntryValues extends Record<NumberName, string> {
  type: TransactionType;
  paidAs: 'perShare' | 'total';
  date: CalendarDate;
  /** Empty until the user chooses one. */
  currency: string;
  note: string;
}

export type ReadEntry = Terms & Pick<Transaction, 'date' | 'note'>;

const common = { date: z.string(), note: noteSchema.trim() };
const fee = z
  .string()
  .transform(text => text.trim() || '0')
  .pipe(decimalSchema);
const dividend = { ...common, type: z.literal('Dividend'), fee };

const shownFields = z.discriminatedUnion('type', [
  z.object({
    ...common,
    type: z.enum(['Buy', 'Sell', 'Short', 'Cover']),
    quantity: decimalSchema,
    price: decimalSchema,
    fee,
  }),
  z.discriminatedUnion('paidAs', [
    z.object({
      ...dividend,
      paidAs: z.literal('perShare'),
      shares: decimalSchema.pipe(
        z.number().positive('Enter how many shares it was paid on'),
      ),
      perShare: decimalSchema,
    }),
    z.object({
      ...dividend,
      paidAs: z.literal('total'),
      amount: decimalSchema,
    }),
  ]),
  z.object({
    ...common,
    type: z.literal('Split'),
    ratioTo: decimalSchema,
    ratioFrom: decimalSchema,
  }),
]);

function toEntry(fields: z.output<typeof shownFields>): ReadEntry {
  if (fields.type !== 'Dividend') {
    return { ...NO_TERMS, ...fields };
  }
  const entry = { ...NO_TERMS, ...pick(fields, 'type', 'date', 'note', 'fee') };
  if (fields.paidAs === 'total') {
    return { ...entry, amount: fields.amount };
  }
  const { shares: quantity, perShare: price } = fields;
  return { ...entry, quantity, price, amount: grossAmount(quantity, price) };
}

/** Reads the fields that the chosen type shows. Whether their numbers make sense is for the ledger to say. */
export const entrySchema = z
  .transform((values: EntryValues) => values as z.input<typeof shownFields>)
  .pipe(shownFields)
  .transform(toEntry);

export function blankValues(today: CalendarDate): EntryValues {
  return {
    type: 'Buy',
    paidAs: 'perShare',
    date: today,
    currency: '',
    quantity: '',
    price: '',
    fee: '',
    shares: '',
    perShare: '',
    amount: '',
    ratioTo: '2',
    ratioFrom: '1',
    note: '',
  };
}

function savedNumbers(saved: Transaction): Partial<EntryValues> {
  const quantity = toDecimalText(saved.quantity);
  const price = toDecimalText(saved.price);
  if (saved.type === 'Split') {
    return {
      ratioTo: toDecimalText(saved.ratioTo ?? 0),
      ratioFrom: toDecimalText(saved.ratioFrom ?? 0),
    };
  }
  if (saved.type !== 'Dividend') {
    return { quantity, price };
  }
  return saved.amount === grossAmount(saved.quantity, saved.price)
    ? { paidAs: 'perShare', shares: quantity, perShare: price }
    : { paidAs: 'total', amount: toDecimalText(saved.amount ?? 0) };
}

export function savedValues(saved: Transaction): EntryValues {
  return {
    ...blankValues(saved.date),
    ...savedNumbers(saved),
    type: saved.type,
    currency: saved.currency,
    fee: saved.fee ? toDecimalText(saved.fee) : '',
    note: saved.note,
  };
}

/** The field to show an entry's own problem beside. */
export function fieldAtFault(
  { reason, entry }: Problem,
  paidAs: EntryValues['paidAs'],
): keyof EntryValues | 'root' {
  const newSharesAtFault = faultInTerms({ ...entry, ratioFrom: 1 });
  const fields: Record<Reason, keyof EntryValues | 'root'> = {
    INVALID_DATE: 'date',
    FUTURE_DATE: 'date',
    INVALID_QUANTITY: 'quantity',
    INVALID_PRICE: 'price',
    INVALID_RATIO: newSharesAtFault ? 'ratioTo' : 'ratioFrom',
    INVALID_AMOUNT: paidAs === 'total' ? 'amount' : 'perShare',
    INVALID_FEE: 'fee',
    MIXED_CURRENCY: 'root',
    DUPLICATE_SPLIT: 'root',
    DIVIDEND_WITHOUT_LONG: 'root',
    OVERSELL: 'quantity',
    OVERCOVER: 'quantity',
  };
  return fields[reason];
}
