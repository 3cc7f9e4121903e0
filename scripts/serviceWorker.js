/* global FILES, VERSION -- given by the build */

/** A connection that is there and does not answer must not keep the app from opening. */
const PAGE_TIMEOUT_MS = 3000;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(VERSION)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const removeOlder = (names) =>
    Promise.all(names.filter((name) => name !== VERSION).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(removeOlder)
      .then(() => self.clients.claim()),
  );
});

async function newestPage() {
  const response = await fetch('/index.html', { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(
    () => null,
  );
  return response?.ok ? response : caches.match('/index.html', { ignoreVary: true });
}

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (FILES.includes(pathname)) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
    );
  } else if (event.request.mode === 'navigate' && !pathname.startsWith('/api/'))
    event.respondWith(newestPage());
});
