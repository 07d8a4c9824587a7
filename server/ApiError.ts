import type { ZodError, ZodType } from 'zod';

interface Details {
  retryAfterSeconds?: number;
  /** Why it happened, for the log. Clients never see it. */
  reason?: string;
}

/** A failure whose code and message are meant for the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

/** The first fault found, led by the name of its field. */
export function describeFault(error: ZodError, whole: string): string {
  const [{ path, message }] = error.issues;
  return `${path.join('.') || whole}: ${message}`;
}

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

/** Node reports a refused connection to a name with two addresses by its code alone. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
