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

type Typed = Record<string, string>;

/** Reads typed parameters, then holds them to the indicator's own rules, which also word the fault in a count. */
export function paramsForm({
  params,
  schema,
}: IndicatorDefinition): z.ZodType<Params, Typed> {
  const numbers: z.ZodType<Partial<Params>, Typed> = z.object(
    mapValues(params, ({ whole }) =>
      whole ? decimalSchema.catch(NaN) : decimalSchema,
    ),
  );
  return numbers.pipe(schema());
}
