import uniq from 'lodash/uniq';
import { z, type ZodType } from 'zod';
import {
  calendarDateSchema,
  compressionSchema,
} from '../../src/contract/calendar';
import {
  marketSchema,
  MAX_QUERY_LENGTH,
  SYMBOLS_PER_REQUEST,
  symbolSchema,
} from '../../src/contract/market';

/** `before=` means the same as no `before`. */
const blankAsAbsent = <T>(schema: ZodType<T>) =>
  z.preprocess(value => (value === '' ? undefined : value), schema);

const symbolList = z
  .string()
  .transform(list => list.split(',').filter(symbol => symbol.trim()))
  .pipe(
    z
      .array(symbolSchema)
      .max(SYMBOLS_PER_REQUEST, `takes at most ${SYMBOLS_PER_REQUEST} symbols`),
  )
  .transform(symbols => uniq(symbols));

export const quotesQuery = z.object({
  symbols: symbolList.refine(symbols => symbols.length > 0, 'is required'),
});

export const barsQuery = z.object({
  symbol: symbolSchema,
  compression: blankAsAbsent(compressionSchema.default('D')),
  before: blankAsAbsent(calendarDateSchema.optional()),
});

export const searchQuery = z.object({
  q: z
    .string()
    .trim()
    .min(1, 'is required')
    .max(MAX_QUERY_LENGTH, `takes at most ${MAX_QUERY_LENGTH} characters`),
  market: blankAsAbsent(z.string().toUpperCase().pipe(marketSchema).optional()),
});

export const newsQuery = z.object({ symbols: symbolList.default([]) });
