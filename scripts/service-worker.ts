import { API_PATH } from '../src/rules/api-path';

declare function importScripts(address: string): void;

const ANSWER_TIMEOUT_MS = 15_000;

// Angular's worker answers every request, and turns a failed one into a 504 of its own.
// This listener comes first, and leaves sign-in and the API to the browser.
addEventListener('fetch', (event) => {
  const { request } = event as Event & { request: Request };
  if (API_PATH.test(new URL(request.url).pathname)) event.stopImmediatePropagation();
});

// It also waits for ever on a download that hangs, and has each retry wait on that same one.
const download = fetch;
self.fetch = (request, options) => {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), ANSWER_TIMEOUT_MS);
  return download(request, { ...options, signal: patience.signal }).finally(() =>
    clearTimeout(timer),
  );
};

importScripts('./ngsw-worker.js');
