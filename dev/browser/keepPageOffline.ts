import { BACKEND_PATH } from './backendPath';

/** Lets the page reload with the browser's network cut. Call it once the app's files have loaded. */
export async function keepPageOffline(): Promise<void> {
  const { serviceWorker } = navigator;
  const isFirstVisit = !serviceWorker.controller;
  await serviceWorker.register(`/offline-worker.js?backend=${BACKEND_PATH}`);
  if (isFirstVisit) {
    const { active } = await serviceWorker.ready;
    active?.postMessage(
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
  }
}
