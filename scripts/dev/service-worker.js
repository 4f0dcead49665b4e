// A worker left at this address by `npm start` would go on showing that build. The browser
// replaces it with this one, which steps aside and loads the page from the dev server.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(stepAside()));

async function stepAside() {
  await self.registration.unregister();
  for (const name of await self.caches.keys()) await self.caches.delete(name);
  for (const page of await self.clients.matchAll()) void page.navigate(page.url);
}
