import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { connectionTo } from '../../../server/database/connectionTo';

/** A TCP relay in front of PostgreSQL, so that a test can break the link and leave the server alone. */
export async function startDatabaseLink(databaseUrl) {
  const { host, port } = new Client(connectionTo(databaseUrl));
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let state = 'up';
  let fatalText = null;

  function become(next) {
    state = next;
    fatalText = null;
    sockets.forEach(socket => socket.destroy());
  }

  function relay(from, to) {
    sockets.add(from);
    from.on('data', data => {
      if (fatalText && data.includes(fatalText)) {
        become('cut');
      } else if (state === 'up') {
        to.write(data);
      }
    });
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
  }

  const server = createServer({ noDelay: true }, near => {
    if (state === 'cut') {
      near.destroy();
      return;
    }
    const far = connect({ ...target, noDelay: true });
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = new URL(databaseUrl);
  address.searchParams.set('host', '127.0.0.1');
  address.searchParams.set('port', server.address().port);

  return {
    url: address.href,
    cut: () => become('cut'),
    cutOn: text => (fatalText = text),
    silence: () => (state = 'silent'),
    restore: () => become('up'),
    close() {
      become('cut');
      server.close();
    },
  };
}
