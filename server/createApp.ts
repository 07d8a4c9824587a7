import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Accounts } from './accounts/createAccounts';
import { ApiError } from './ApiError';
import { answerError } from './http/answerError';
import { limitRate } from './http/limitRate';
import { logRequests } from './http/logRequests';
import type { Relay } from './market/createRelay';
import { accountRoutes } from './routes/accountRoutes';
import { marketRoutes } from './routes/marketRoutes';

const DEFAULT_REQUESTS_PER_MINUTE = 600;
/** The part of a client's requests that may each send an email. */
const MAIL_SHARE = 0.1;

interface AppOptions {
  relay: Relay;
  accounts: Accounts;
  logger: Logger;
  requestsPerMinute?: number;
  /** How many proxies stand between a client and this server. */
  trustedProxies?: number;
}

export function createApp({
  relay,
  accounts,
  logger,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  trustedProxies = 0,
}: AppOptions): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);
  app.use(helmet());
  app.use((_request, response, next) => {
    // The app keeps its own cache, and must know how old its data is.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.use(logRequests(logger), limitRate(requestsPerMinute), compression());
  app.use(marketRoutes(relay));
  app.use(accountRoutes(accounts, Math.ceil(requestsPerMinute * MAIL_SHARE)));
  app.use(() => {
    throw new ApiError(404, 'NOT_FOUND', 'There is no such route');
  });
  app.use(answerError);
  return app;
}
