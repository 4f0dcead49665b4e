// Angular's worker answers every request, and turns a failed one into a 504 of its own.
// This listener comes first, and leaves sign-in and the API to the browser.
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (/^\/(auth|me|rotations|observations)(\/|$)/.test(pathname)) event.stopImmediatePropagation();
});

self.importScripts('./ngsw-worker.js');
