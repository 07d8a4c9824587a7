import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../ApiError';

/** Limits each client address, counting in this process. */
export function limitRate(
  perMinute: number,
  skip?: (request: Request) => boolean,
): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    skip,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          429,
          'RATE_LIMITED',
          'Too many requests. Try again in a minute',
        ),
      ),
  });
}
