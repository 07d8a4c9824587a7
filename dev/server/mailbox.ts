import type { Mailer } from '../../server/mail/Mailer';

const KEPT_CODES = 20;

export interface MailedCode {
  email: string;
  code: string;
}

interface Mailbox extends Mailer {
  /** Newest first. */
  codes(): MailedCode[];
}

/** Stands in for the mail server: it keeps the codes, and sends nothing. */
export function createMailbox(print?: (line: string) => void): Mailbox {
  let codes: MailedCode[] = [];
  return {
    codes: () => codes,
    async sendCode(email, code) {
      codes = [{ email, code }, ...codes].slice(0, KEPT_CODES);
      print?.(`Sign-in code for ${email}: ${code}`);
    },
  };
}
