"use strict";
(() => {
  // src/rules/api-path.ts
  var API_PATH = /^\/(auth|me|rotations|observations)([/?]|$)/;

  // scripts/service-worker.ts
  var ANSWER_TIMEOUT_MS = 15e3;
  addEventListener("fetch", (event) => {
    const { request } = event;
    if (API_PATH.test(new URL(request.url).pathname)) event.stopImmediatePropagation();
  });
  var download = fetch;
  self.fetch = (request, options) => {
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), ANSWER_TIMEOUT_MS);
    return download(request, { ...options, signal: patience.signal }).finally(
      () => clearTimeout(timer)
    );
  };
  importScripts("./ngsw-worker.js");
})();
