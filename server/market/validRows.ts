import type { ZodType } from 'zod';
import { describeFault } from '../faults';
import { sourceFailed } from './MarketSource';

/** Drops the odd malformed row. A reply of nothing else is a broken source, not an empty result. */
export function validRows<T>(schema: ZodType<T>, rows: unknown[]): T[] {
  const results = rows.map(row => schema.safeParse(row));
  const valid = results.flatMap(result =>
    result.success ? [result.data] : [],
  );
  const fault = results[0]?.error;
  if (valid.length === 0 && fault) {
    throw sourceFailed(
      'sent rows of the wrong shape',
      describeFault(fault, 'row'),
    );
  }
  return valid;
}
