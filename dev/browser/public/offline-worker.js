/* eslint-env serviceworker */

// A phone has the app installed, network or not. This gives the preview the
// same: its own files come from the network, else from the last copy. It never
// keeps the backend's replies, which are the app's to cache.

const CACHE = 'preview';
const PAGE = '/';
const backendPath = new URL(location.href).searchParams.get('backend');

async function networkFirst(event) {
  const { request } = event;
  const key = request.mode === 'navigate' ? PAGE : request;
  const cache = await caches.open(CACHE);
  try {
    const response = await fetch(request);
    if (response.ok) {
      event.waitUntil(cache.put(key, response.clone()));
    }
    return response;
  } catch {
    return (await cache.match(key)) ?? Response.error();
  }
}

async function keepIfMissing(file) {
  const cache = await caches.open(CACHE);
  return (await cache.match(file)) ?? cache.add(file);
}

function isOwnFile(address) {
  const { origin, pathname } = new URL(address);
  return origin === location.origin && !pathname.startsWith(`${backendPath}/`);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', event => event.waitUntil(clients.claim()));

self.addEventListener('fetch', event => {
  if (event.request.method === 'GET' && isOwnFile(event.request.url)) {
    event.respondWith(networkFirst(event));
  }
});

// The first visit loads its files before this worker exists, and names them here.
self.addEventListener('message', event => {
  const files = [PAGE, ...new Set(event.data.filter(isOwnFile))];
  event.waitUntil(Promise.allSettled(files.map(keepIfMissing)));
});
