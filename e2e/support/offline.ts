import { readFileSync } from 'node:fs';
import { test as base, expect, faultsIn } from './fixtures';
import { builtFiles, Phone } from './phone';
import { drop } from './ward-wifi';

export const LATENCY_MS = 150;
export const EVERYTHING = /./;
export const WORKER = /^GET \/service-worker\.js/;
/** One that times out is reported without a message. */
export const FAILED_IMPORT = /Failed to fetch dynamically imported module|^Error$/;

export function laterScreens() {
  const holdsThem = (file) =>
    readFileSync(`dist/app${file}`, 'utf8').includes('Hand back to learner');
  return new RegExp(`^GET ${builtFiles().find(holdsThem)}`);
}

/** A phone that reaches the school by a name, over a slow network. */
export const test = base.extend({
  phone: async ({ page, context, wifi }, use) => {
    const faults = faultsIn(context);
    wifi.latency = LATENCY_MS;
    await use(new Phone(page, wifi.namedUrl));
    expect(faults.filter((fault) => !FAILED_IMPORT.test(fault))).toEqual([]);
  },
});

/** A phone may do this at any time, so only the worker's copy counts. */
export async function emptyBrowserCache(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

export async function relaunchOffline(phone, wifi) {
  wifi.on(EVERYTHING, drop);
  await emptyBrowserCache(phone.page);
  await phone.killAndRelaunch();
}

/** Has the browser look for a new worker now, as it does after a launch. Gives how that ended. */
export function checkForUpdate(phone) {
  return phone.page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    await registration.update().catch(() => undefined);
    const worker = registration.installing;
    while (worker && !['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => (worker.onstatechange = resolve));
    }
    return worker?.state ?? 'none found';
  });
}

export { expect };
