import type { Backend } from '../../src/services/types';

/** The preview relays the backend under this path of its own origin, so the backend needs no CORS. */
export const BACKEND_PATH = '/api';

export const relayedBackend: Backend = {
  url: BACKEND_PATH,
  fetch: (url, init) => fetch(url, init),
};
