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

test('a taken port is one plain sentence', async () => {
  const squatter = createServer().listen(0, '127.0.0.1').unref();
  await once(squatter, 'listening');
  const { port } = squatter.address();

  expect(startDev({ PORT: port })).toEqual({
    status: 1,
    stderr: `Port ${port} is taken: stop what is using it, or set PORT to another.\n`,
  });
  squatter.close();
});

test('a port that is no number is named', () => {
  expect(startDev({ WEB_PORT: 'eighty' })).toEqual({
    status: 1,
    stderr: 'WEB_PORT must be a port number from 1 to 65535.\n',
  });
});
