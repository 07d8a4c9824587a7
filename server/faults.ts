import type { ZodError } from 'zod';

/** The first fault found, led by the name of its field. */
export function describeFault(error: ZodError, whole: string): string {
  const [{ path, message }] = error.issues;
  return `${path.join('.') || whole}: ${message}`;
}

/** Node reports a refused connection to a name with two addresses by its code alone. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
