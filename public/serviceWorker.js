/* global FILES, VERSION */
// Keeps one whole build, so that the app starts with no server. scripts/support/offlineBuild.js puts
// the build's FILES and VERSION above this. An update never reloads a page: it serves the next start.

const SCOPE = self.registration.scope;
// Several copies of the app may share a server, and so its caches.
const CACHE_PREFIX = `voxel-editor ${SCOPE} `;
const CACHE = CACHE_PREFIX + VERSION;

const addressOf = (file) => new URL(file, SCOPE).href;

const ownCaches = async () => (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));

/** All of the build or none, so that an update that is cut short leaves the last one serving. */
async function storeBuild() {
    const cache = await caches.open(CACHE);
    await cache.addAll(FILES.map((file) => new Request(addressOf(file), { cache: 'no-cache' })));
    await self.skipWaiting();
}

/** A page of an older build may still ask for its mesh worker or an icon, by a hashed name. */
async function respond(request) {
    const address = request.url.replace(/[?#].*/, '').replace(/\/index\.html$/, '/');
    for (const cacheName of [CACHE, ...(await ownCaches())]) {
        const stored = await caches.match(address, { cacheName, ignoreVary: true });
        if (stored) return stored;
    }
    return fetch(request);
}

/** Once the only page runs this build, nothing needs an older one. A newer one may be on its way. */
async function dropOlderBuilds(pageScripts) {
    const pages = await self.clients.matchAll({ type: 'window' });
    const isCurrent = pageScripts.some((script) => FILES.map(addressOf).includes(script));
    if (pages.length > 1 || !isCurrent) return;
    const names = await ownCaches();
    const older = names.slice(0, Math.max(0, names.indexOf(CACHE)));
    await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(dropOlderBuilds(event.data.scripts)));
self.addEventListener('fetch', (event) => {
    const { method, url } = event.request;
    if (method === 'GET' && url.startsWith(SCOPE)) event.respondWith(respond(event.request));
});
