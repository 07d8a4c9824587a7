import type { RequestHandler } from 'express';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Lets pages from this machine call the backend, since the browser preview has a port of its own. */
export const allowPreview: RequestHandler = (request, response, next) => {
  const origin = request.get('Origin') ?? '';
  if (
    URL.canParse(origin) &&
    [...LOOPBACK, request.hostname].includes(new URL(origin).hostname)
  ) {
    response.vary('Origin').set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      'Access-Control-Expose-Headers': 'Retry-After',
      'Access-Control-Max-Age': '600',
    });
  }
  if (request.method === 'OPTIONS') {
    response.status(204).end();
  } else {
    next();
  }
};
