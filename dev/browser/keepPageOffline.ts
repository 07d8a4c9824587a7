import { BACKEND_PATH } from './relayedBackend';

/** Lets the page reload with the browser's network cut. Call it once the page's files have loaded. */
export async function keepPageOffline(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register(`/offline-worker.js?backend=${BACKEND_PATH}`);
  const { active } = await serviceWorker.ready;
  active?.postMessage(
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
}
