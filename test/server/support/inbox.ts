import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which asks for a password and keeps what it receives. */
export async function startInbox() {
  const messages: { to: string[]; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, text: await text(stream) });
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://longwick:p%40ss@127.0.0.1:${
      (socket.address() as AddressInfo).port
    }`,
    messages,
    codeFor: (email: string) =>
      messages
        .findLast(({ to }) => to.includes(email))
        ?.text.match(/code is (\d+)/)?.[1],
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
