// The service worker. A new release takes over at once, and shows the next time the app is loaded.
// An open page is never reloaded: it goes on loading its screens from the cache of its own release.
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
// The build fills these in.
declare const FILES: PrecacheEntry[];
declare const SCREENS: string[];
declare const RELEASE: string;

setCacheNameDetails({ suffix: RELEASE });
void self.skipWaiting();
clientsClaim();

async function dropUnusedReleases(): Promise<void> {
  if ((await self.clients.matchAll()).length > 0) return;
  const oldestFirst = await caches.keys();
  const older = oldestFirst.slice(0, Math.max(0, oldestFirst.indexOf(cacheNames.precache)));
  await Promise.all(older.map((name) => caches.delete(name)));
}

precacheAndRoute(FILES, { directoryIndex: '' });
const answerWithApp = createHandlerBoundToURL('/index.html');

registerRoute(
  ({ request, url }) => request.mode === 'navigate' && SCREENS.includes(url.pathname),
  (options) => {
    options.event.waitUntil(dropUnusedReleases());
    return answerWithApp(options);
  },
);

registerRoute(
  ({ url }) => /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

// Where the browser can, it reads those files from the cache itself, without a detour through this worker.
self.addEventListener('install', (event: ExtendableEvent & { addRoutes?(rule: object): Promise<void> }) => {
  void event.addRoutes?.({
    condition: { or: [{ urlPattern: '/_expo/*' }, { urlPattern: '/assets/*' }] },
    source: 'cache',
  });
});
