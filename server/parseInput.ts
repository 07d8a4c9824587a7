import type { ZodType } from 'zod';
import { ApiError } from './ApiError';
import { describeFault } from './faults';

export function parseInput<T>(schema: ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!parsed.success) {
    throw new ApiError(
      400,
      'BAD_REQUEST',
      describeFault(parsed.error, 'JSON body'),
    );
  }
  return parsed.data;
}
