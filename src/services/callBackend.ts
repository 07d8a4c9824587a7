import type { ZodType } from 'zod';
import { errorReplySchema } from '../contract/errors';
import type { Backend } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The backend answered, and its answer was no. */
export class Refusal extends Error {
  constructor(readonly status: number, readonly code: string, message: string) {
    super(message);
  }
}

/** No answer came from the backend: no network, a timeout, or another's page such as a Wi-Fi login. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached');
  }
}

export interface BackendCall<T> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | null | undefined>;
  body?: unknown;
  token?: string;
  /** Checks a successful reply. An empty body is given to it as null. */
  reply: ZodType<T>;
  timeoutMs?: number;
}

function queryString(query: BackendCall<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Makes one JSON call. It rejects only with `Refusal` or `Unreachable`. */
export async function callBackend<T>(
  backend: Backend,
  call: BackendCall<T>,
): Promise<T> {
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(),
    call.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  );
  try {
    const response = await backend.fetch(
      backend.url + call.path + queryString(call.query),
      {
        method: call.method ?? 'GET',
        headers: {
          ...(call.body !== undefined && {
            'Content-Type': 'application/json',
          }),
          ...(call.token && { Authorization: `Bearer ${call.token}` }),
        },
        body: JSON.stringify(call.body),
        signal: timeout.signal,
      },
    );
    const body: unknown = JSON.parse((await response.text()) || 'null');
    if (response.ok) {
      return call.reply.parse(body);
    }
    const { code, message } = errorReplySchema.parse(body).error;
    throw new Refusal(response.status, code, message);
  } catch (error) {
    throw error instanceof Refusal ? error : new Unreachable();
  } finally {
    clearTimeout(timer);
  }
}
