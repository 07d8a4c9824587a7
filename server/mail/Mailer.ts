export interface Mailer {
  /** Resolves once the message has been accepted for delivery. */
  sendCode(email: string, code: string): Promise<void>;
}
