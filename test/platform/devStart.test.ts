import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

function startDev(settings) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts'],
    { env: settings, encoding: 'utf8', timeout: 60_000 },
  );
  return { status, stderr };
}

async function takePort() {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return {
    port: server.address().port,
    release: () => once(server.close(), 'close'),
  };
}

test.each(['WEB_PORT', 'PORT'])(
  'a taken %s is one plain sentence',
  async setting => {
    const [taken, free] = [await takePort(), await takePort()];
    await free.release();

    expect(
      startDev({ WEB_PORT: free.port, PORT: free.port, [setting]: taken.port }),
    ).toEqual({
      status: 1,
      stderr: `Port ${taken.port} is taken: stop what is using it, or set ${setting} to another.\n`,
    });
    await taken.release();
  },
);

test('a port that is no number is named', () => {
  expect(startDev({ WEB_PORT: 'eighty' })).toEqual({
    status: 1,
    stderr: 'WEB_PORT must be a port number from 1 to 65535.\n',
  });
});
