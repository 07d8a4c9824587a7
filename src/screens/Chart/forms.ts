import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import type { IndicatorDefinition, Params } from '../../indicators';
import { decimalSchema } from '../../utils/parseDecimal';

const MAX_TEXT_LENGTH = 40;

export const drawingTextForm = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter some text')
    .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters`),
});

/** Reads typed parameters, then holds them to the indicator's own rules. */
export function paramsForm({
  params,
  schema,
}: IndicatorDefinition): z.ZodType<Params, Record<string, string>> {
  return z.object(mapValues(params, () => decimalSchema)).pipe(schema());
}
