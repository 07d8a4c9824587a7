import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../src/contract/account';
import type { Mailer } from './Mailer';

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your Longwick sign-in code',
        text: [
          `Your Longwick sign-in code is ${code}`,
          `It works once, in the next ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
