import { createHash } from 'node:crypto';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWorker } from '../scripts/build-worker.js';
import { checkForUpdate, expect, relaunchOffline, test, WORKER } from './support/offline';
import { builtFiles } from './support/phone';
import { WENT_WELL } from './support/samples';
import { answer, checkpoint } from './support/ward-wifi';

const INDEX = /^GET \/index\.html/;
const script = (path) =>
  answer(200, readFileSync(path, 'utf8'), { 'content-type': 'text/javascript' });
const cacheNames = (phone) => phone.page.evaluate(() => caches.keys());

/** Publishes the app with another title, and its main script under another name. */
async function publishNewRelease({ scratch }, wifi) {
  const folder = join(scratch.path, 'next');
  cpSync('dist/app', folder, { recursive: true });
  const oldPage = readFileSync('dist/app/index.html', 'utf8');
  const [oldMain] = /main-[\w-]+\.js/.exec(oldPage);
  const page = oldPage.replace('Clinical Feedback', 'Next').replace(oldMain, 'main-next.js');
  writeFileSync(join(folder, 'index.html'), page);
  const main = {
    request: /^GET \/main-next\.js/,
    text: readFileSync(join(folder, oldMain), 'utf8'),
  };
  renameSync(join(folder, oldMain), join(folder, 'main-next.js'));
  wifi.on(main.request, script(join(folder, 'main-next.js')));
  await buildWorker(folder);
  wifi.on(INDEX, answer(200, page));
  wifi.on(WORKER, script(join(folder, 'service-worker.js')));
  return main;
}

/** Release 1.1's own worker, around Angular's, which then keeps a copy of today's files. */
function serveAngularWorker(wifi) {
  const urls = builtFiles();
  const hashOf = (url) =>
    createHash('sha1')
      .update(readFileSync(`dist/app${url}`))
      .digest('hex');
  const manifest = {
    configVersion: 1,
    index: '/index.html',
    assetGroups: [
      { name: 'app', installMode: 'prefetch', urls, patterns: [], cacheQueryOptions: {} },
    ],
    hashTable: Object.fromEntries(urls.map((url) => [url, hashOf(url)])),
    navigationUrls: [{ positive: true, regex: '^/[^.]*$' }],
  };
  wifi.on(WORKER, script('e2e/released/service-worker-1.1.js'));
  wifi.on(/^GET \/ngsw-worker\.js/, script('node_modules/@angular/service-worker/ngsw-worker.js'));
  wifi.on(/^GET \/ngsw\.json/, answer(200, manifest));
}

async function openDraft(phone) {
  await phone.signIn();
  await phone.waitUntilInstalled();
  await phone.handOver();
  await phone.writeFeedback();
}

test('a new release runs from the next launch, and never reloads the page', async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  expect(await checkForUpdate(phone)).toBe('activated');
  // The surname is never stored, so a reload would have cleared it.
  await phone.handBack();
  await expect(phone.page).toHaveTitle('Clinical Feedback');

  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Next');
  await phone.sees(WENT_WELL);
});

test('a launch finds a new release by itself', async ({ phone, service, wifi }) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  await phone.killAndRelaunch();
  await expect.poll(() => wifi.requests(INDEX), { timeout: 30_000 }).toHaveLength(2);
});

test('a release that arrives damaged leaves the copy as it was', async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  wifi.on(INDEX, answer(200, '<h1>Guest Wi-Fi</h1>'));
  expect(await checkForUpdate(phone)).toBe('redundant');
  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Clinical Feedback');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});

test("a wrong script that the browser's cache has kept does not block the update", async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  const main = await publishNewRelease(service, wifi);
  const forAYear = { 'content-type': 'text/javascript', 'cache-control': 'max-age=31536000' };
  wifi.on(main.request, answer(200, main.text.slice(0, main.text.length / 2), forAYear));
  expect(await checkForUpdate(phone)).toBe('redundant');
  wifi.on(main.request, answer(200, main.text, forAYear));
  expect(await checkForUpdate(phone)).toBe('activated');
  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Next');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});

test("release 1.1's copy lasts until the new one is whole, and then goes", async ({
  phone,
  wifi,
}) => {
  serveAngularWorker(wifi);
  await openDraft(phone);
  const angularCaches = await cacheNames(phone);
  expect(angularCaches.join()).toMatch(/^ngsw:/);

  wifi.mend();
  const slow = checkpoint();
  wifi.on(/^GET \/icon\.svg/, (askService) => slow.wait().then(() => askService()));
  await phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        const workers = navigator.serviceWorker;
        workers.onmessage = ({ data }) => data.type === 'OPERATION_COMPLETED' && resolve(null);
        workers.controller.postMessage({ action: 'CHECK_FOR_UPDATES', nonce: 1 });
      }),
  );
  const update = checkForUpdate(phone);
  await slow.arrived;
  expect(await cacheNames(phone)).toEqual(expect.arrayContaining(angularCaches));
  slow.release();
  expect(await update).toBe('activated');
  expect(await cacheNames(phone)).toEqual([expect.stringMatching(/^workbox-precache/)]);
  await expect(phone.field('Your surname')).toHaveValue('Okafor');

  await relaunchOffline(phone, wifi);
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});
