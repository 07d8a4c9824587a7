import type { ErrorRequestHandler } from 'express';
import type { ErrorReply } from '../../src/contract/errors';
import { ApiError } from '../ApiError';

/** What Express's body parser adds to its errors. */
interface ParserError extends Error {
  status?: number;
  limit?: number;
}

function toApiError(error: ParserError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError(
      413,
      'BODY_TOO_LARGE',
      `The body is over the limit of ${error.limit} bytes`,
    );
  }
  // The parser's own message quotes the body, which may hold a sign-in code.
  if (error.status && error.status < 500) {
    return new ApiError(
      error.status,
      'BAD_REQUEST',
      'The body is not valid JSON in UTF-8',
    );
  }
  return new ApiError(500, 'INTERNAL', 'The server failed to answer', {
    reason: error.stack,
  });
}

export const answerError: ErrorRequestHandler = (
  error,
  request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) {
    request.log.error({ failure: code, reason: details.reason }, message);
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  const reply: ErrorReply = { error: { code, message } };
  response.status(status).json(reply);
};
