import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { BACKEND_PATH } from '../../../dev/browser/relayedBackend';
import { relayTo } from '../../../dev/browser/serve/relayTo';

const PUBLIC_FOLDER = path.resolve(__dirname, '../../../dev/browser/public');

/** Serves the built app, on a free port, in front of one backend. */
export async function startSite(backendUrl: string) {
  const root = process.env.LONGWICK_BUILD!;
  const server = express()
    .use(BACKEND_PATH, relayTo(backendUrl))
    .use(express.static(root), express.static(PUBLIC_FOLDER))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
