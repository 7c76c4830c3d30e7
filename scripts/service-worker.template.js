// Serves the app's own files from the device. The build puts `BUILD = {version, paths}` above.

const CACHE = `app-${BUILD.version}`;
/** Addresses that the server answers itself, also when a browser opens them as a page. */
const SERVER_PAGE = /^\/(auth\/|sync\/|health$)|\.\w+$/;

self.addEventListener("install", (event) => {
  const stored = caches.open(CACHE).then((cache) => cache.addAll(BUILD.paths));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  // The version before stays, as a tab that still runs it may yet ask for one of its scripts.
  const tidied = caches.keys().then((names) => {
    const outdated = names.filter((name) => name !== CACHE).slice(0, -1);
    return Promise.all(outdated.map((name) => caches.delete(name)));
  });
  event.waitUntil(tidied.then(() => self.clients.claim()));
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  const isApp = request.mode === "navigate" && !SERVER_PAGE.test(pathname);
  const path = isApp ? "/index.html" : pathname;
  const isCurrent = BUILD.paths.includes(path);
  if (!isCurrent && !path.startsWith("/_expo/")) return;
  const stored = caches.match(path, { cacheName: isCurrent ? CACHE : undefined, ignoreVary: true });
  event.respondWith(stored.then((response) => response ?? fetch(request)));
});
