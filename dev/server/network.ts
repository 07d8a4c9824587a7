import { setTimeout as delay } from 'node:timers/promises';
import type { RequestHandler, Response } from 'express';
import { z } from 'zod';

const KEPT_REQUESTS = 2000;

const refuse = (
  response: Response,
  status: number,
  code: string,
  message: string,
) => response.status(status).json({ error: { code, message } });

const FAULTS = {
  rateLimited: response =>
    refuse(
      response.set('Retry-After', '60'),
      429,
      'RATE_LIMITED',
      'Too many requests',
    ),
  serverError: response =>
    refuse(response, 500, 'INTERNAL', 'The server failed to answer'),
  loginPage: response =>
    response.send(
      '<!doctype html><title>Wi-Fi</title><h1>Sign in to use this network</h1>',
    ),
  hang: () => {},
} satisfies Record<string, (response: Response) => void>;

type NetworkFault = keyof typeof FAULTS;

const conditionsSchema = z.object({
  latencyMs: z.number().min(0).max(120_000),
  fault: z.enum(Object.keys(FAULTS) as NetworkFault[]).nullable(),
  /** The paths that the latency and the fault apply to. Null means all. */
  paths: z.array(z.string()).nullable(),
});
export type NetworkConditions = z.infer<typeof conditionsSchema>;

export const networkChangeSchema = conditionsSchema.partial();

export interface NetworkState extends NetworkConditions {
  /** Oldest first, like `GET /bars?symbol=SPX&compression=D`. */
  requests: string[];
}

interface Network {
  state(): NetworkState;
  change(change: Partial<NetworkConditions>): void;
  clearRequests(): void;
  middleware: RequestHandler;
}

/** The network between app and backend, which can be watched, slowed and broken. */
export function createNetwork(): Network {
  let conditions: NetworkConditions = {
    latencyMs: 0,
    fault: null,
    paths: null,
  };
  let requests: string[] = [];

  return {
    state: () => ({ ...conditions, requests }),
    change(change) {
      conditions = { ...conditions, ...change };
    },
    clearRequests() {
      requests = [];
    },
    async middleware(request, response, next) {
      requests = [
        ...requests.slice(1 - KEPT_REQUESTS),
        `${request.method} ${request.url}`,
      ];
      const { latencyMs, fault, paths } = conditions;
      if (paths && !paths.some(path => request.path.startsWith(path))) {
        next();
        return;
      }
      if (latencyMs > 0) {
        await delay(latencyMs, undefined, { ref: false });
      }
      // As in production, the health check is never rate limited.
      if (fault && !(fault === 'rateLimited' && request.path === '/health')) {
        FAULTS[fault](response);
      } else {
        next();
      }
    },
  };
}
