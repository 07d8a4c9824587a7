import { request, type RequestListener } from 'node:http';
import { pipeline } from 'node:stream/promises';

/** Passes requests on. When the backend is down the connection drops, as it would for a phone. */
export function relayTo(backendUrl: string): RequestListener {
  return (incoming, outgoing) => {
    const drop = () => outgoing.destroy();
    const { method, headers, url: path } = incoming;
    const upstream = request(
      backendUrl,
      { method, headers, path, agent: false },
      reply => {
        outgoing.writeHead(reply.statusCode!, reply.headers);
        pipeline(reply, outgoing).catch(drop);
      },
    );
    upstream.on('error', drop);
    outgoing.on('close', () => upstream.destroy());
    incoming.pipe(upstream);
  };
}
