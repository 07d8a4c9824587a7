import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Room for a full batch of the longest symbols in one address. */
const MAX_HEADER_BYTES = 64 * 1024;
/** Longer than the minute that balancers commonly keep an idle connection. */
const KEEP_ALIVE_MS = 65_000;
const IDLE_SWEEP_MS = 50;

export interface Listening {
  url: string;
  /** Stops listening. Requests under way get `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<Listening> {
  const server = createServer(
    { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  );
  await once(server.listen(port, host), 'listening');
  const bound = server.address() as AddressInfo;
  const name = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;

  return {
    url: `http://${name}:${bound.port}`,
    async close(graceMs = 0) {
      const sweep = setInterval(
        () => server.closeIdleConnections(),
        IDLE_SWEEP_MS,
      );
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise(resolve => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
