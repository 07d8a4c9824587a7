interface Details {
  retryAfterSeconds?: number;
  /** Why it happened, for the log. Clients never see it. */
  reason?: string;
}

/** A failure whose code and message are meant for the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}
