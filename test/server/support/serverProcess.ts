import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { call } from './call';
import type { Inbox } from './inbox';

const ROOT = join(__dirname, '../../..');

/** Runs Node on the project's TypeScript. */
export function runNode(args: string[], settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

/** The production entry, in a process of its own. */
export async function startServerProcess(settings: Record<string, string>) {
  const { child, ended, output } = runNode(['server/main.ts'], {
    PORT: '0',
    HOST: '127.0.0.1',
    MAIL_FROM: 'Longwick <codes@example.com>',
    REQUESTS_PER_MINUTE: '100000000',
    LOG_LEVEL: 'info',
    ...settings,
  });
  const url = await new Promise<string>((resolve, reject) => {
    ended.then(() => reject(new Error(output())));
    child.stdout.on('data', function findAddress() {
      const found = /"url":"(.+?)"/.exec(output());
      if (found) {
        child.stdout.off('data', findAddress);
        resolve(found[1]);
      }
    });
  });

  return {
    url,
    close(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Asks one server for a code and gives it to another. Resolves with the token. */
export async function signInByMail(
  inbox: Inbox,
  email: string,
  askUrl: string,
  enterUrl = askUrl,
): Promise<string> {
  await call(askUrl, 'POST /auth/sign-in', { body: { email } });
  const body = { email, code: inbox.codeFor(email) };
  return (await call(enterUrl, 'POST /auth/sign-in', { body })).body.token;
}
