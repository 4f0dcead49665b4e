// Serves the web app from a copy on the device, which only a whole, verified one replaces.
import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import type { PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { API_PATH } from '../../src/rules/api-path';
import { watchedDownloads } from './watched-downloads';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const FILE_PATH = /^[^?]*\./;

addPlugins([watchedDownloads]);
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API_PATH, FILE_PATH] }),
);

// An open page loads all its code at the start, so it runs on while the next launch gets this copy.
void self.skipWaiting();
clientsClaim();
