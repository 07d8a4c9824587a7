import type { Backend, Signal } from '../../src/services/types';

/** A backend that fails as a phone's does while `online` is off. */
export function whileOnline(online: Signal, backend: Backend): Backend {
  return {
    url: backend.url,
    fetch: (url, init) =>
      online.current()
        ? backend.fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
  };
}
