/** The preview relays the backend under this path of its own origin, so the backend needs no CORS. */
export const BACKEND_PATH = '/api';
