import { z } from 'zod';
import type { Quote } from '../../contract/market';
import { recordDataSchemas } from '../../contract/records';
import {
  acceptsValue,
  isMet,
  type AlertCondition,
  type AlertRule,
} from '../../store/alerts/rules';
import { decimalSchema } from '../../utils/parseDecimal';
import { mayBePence } from '../../utils/pence';

export const alertFormSchema = z
  .object({
    symbol: z.string().min(1, 'Choose the symbol to watch'),
    condition: recordDataSchemas.alert.shape.condition,
    value: decimalSchema,
  })
  .refine(({ condition, value }) => acceptsValue(condition, value), {
    path: ['value'],
    message: 'Enter a number above 0',
  });

export type AlertFormValues = z.input<typeof alertFormSchema>;

const MEANINGS: Record<AlertCondition, string> = {
  above: 'Fires once, when the last price is above this.',
  below: 'Fires once, when the last price is below this.',
  pctChange:
    'Fires once, when the price is up or down by more than this since the previous close.',
};

/** Says what the alert, as typed so far, would do. */
export function explain(
  values: AlertFormValues,
  quote: Quote | undefined,
): string {
  const rule = alertFormSchema.safeParse(values).data;
  return rule && quote && isMet(rule, quote)
    ? 'This is already true, so the alert fires at the next refresh.'
    : MEANINGS[values.condition];
}

export function looksLikePence(
  { condition, value }: AlertRule,
  quote: Quote | undefined,
): boolean {
  return (
    quote !== undefined &&
    condition !== 'pctChange' &&
    mayBePence(value, quote.currency, quote.lastPrice)
  );
}
