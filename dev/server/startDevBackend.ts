import express from 'express';
import { pino } from 'pino';
import { z } from 'zod';
import { createAccounts } from '../../server/accounts/createAccounts';
import { createApp } from '../../server/createApp';
import { migrate } from '../../server/database/migrate';
import { openDatabase } from '../../server/database/openDatabase';
import { answerError } from '../../server/http/answerError';
import { listen } from '../../server/http/listen';
import { logRequests } from '../../server/http/logRequests';
import { createPostgresAccountStore } from '../../server/repositories/postgresAccountStore';
import { createControlledRelay, type MarketControls } from './controlledRelay';
import { controlRoute } from './controlRoute';
import { createMailbox, type MailedCode } from './mailbox';
import { createMemoryAccountStore } from './memoryAccountStore';
import {
  createNetwork,
  networkChangeSchema,
  type NetworkConditions,
  type NetworkState,
} from './network';

interface DevBackendOptions {
  port: number;
  host?: string;
  marketDataUrl: string;
  marketDataKey?: string;
  /** Without it, accounts are kept in memory. */
  databaseUrl?: string;
  requestsPerMinute?: number;
  /** Receives sign-in codes, and the log's warnings and errors. */
  print?: (line: string) => void;
}

/** Each is also `POST /dev/<name>`, with its argument as JSON. */
export interface DevControls extends MarketControls {
  setNetwork(change: Partial<NetworkConditions>): Promise<void>;
  clearRequests(): Promise<void>;
}

/** Also `GET /dev/state`. */
export interface DevState extends NetworkState {
  accounts: 'memory' | 'postgres';
  codes: MailedCode[];
}

export interface DevBackend {
  url: string;
  controls: DevControls;
  state(): DevState;
  close(): Promise<void>;
}

/** The real backend, handed stand-ins, behind a network that can be controlled. */
export async function startDevBackend({
  port,
  host = '127.0.0.1',
  marketDataUrl,
  marketDataKey,
  databaseUrl,
  requestsPerMinute,
  print,
}: DevBackendOptions): Promise<DevBackend> {
  const logger = pino(
    { level: 'warn', base: null },
    { write: line => print?.(line.trimEnd()) },
  );
  if (databaseUrl) {
    await migrate(databaseUrl);
  }
  const database = databaseUrl ? openDatabase(databaseUrl, logger) : undefined;
  const store = database
    ? createPostgresAccountStore(database)
    : createMemoryAccountStore();
  const mailer = createMailbox(print);
  const accounts = createAccounts({ store, mailer });
  const { relay, controls, routes } = createControlledRelay(
    marketDataUrl,
    marketDataKey,
  );
  const network = createNetwork();
  const state = (): DevState => ({
    ...network.state(),
    accounts: database ? 'postgres' : 'memory',
    codes: mailer.codes(),
  });

  const app = express().set('etag', false);
  app.use('/dev', logRequests(logger));
  app.get('/dev/state', (_request, response) => {
    response.json(state());
  });
  app.use(
    routes,
    controlRoute('setNetwork', networkChangeSchema, network.change),
    controlRoute('clearRequests', z.unknown(), network.clearRequests),
    network.middleware,
    createApp({ relay, accounts, logger, requestsPerMinute }),
  );
  app.use(answerError);
  const server = await listen(app, port, host);

  return {
    url: server.url,
    state,
    controls: {
      ...controls,
      setNetwork: async change => network.change(change),
      clearRequests: async () => network.clearRequests(),
    },
    async close() {
      await server.close();
      await database?.close();
    },
  };
}
