import { API_PATH } from '../rules/api-path';

declare function importScripts(address: string): void;

// Angular's worker answers every request, and turns a failed one into a 504 of its own.
// This listener comes first, and leaves sign-in and the API to the browser.
addEventListener('fetch', (event) => {
  const { request } = event as Event & { request: Request };
  if (API_PATH.test(new URL(request.url).pathname)) event.stopImmediatePropagation();
});

importScripts('./ngsw-worker.js');
